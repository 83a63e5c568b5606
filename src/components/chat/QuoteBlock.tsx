import {StyleSheet} from 'react-native';
import {DELETED_USER} from '../../../domain/account/models';
import type {Quote} from '../../../domain/chat/models';
import {faded} from '../../styles/teamColors';
import {colors, radius, space} from '../../styles/tokens';
import {Stack} from '../ui/Layout';
import {Caption} from '../ui/Text';

export function QuoteBlock({quote, veiled}: {quote: Quote; veiled?: boolean}) {
  return (
    <Stack style={styles.quote}>
      {!veiled && (
        <Caption weight="semibold" tone="body" lines={1}>
          {quote.handle ?? DELETED_USER}
        </Caption>
      )}
      <Caption tone="body" lines={2}>
        {veiled ? 'Hidden message' : quote.text || 'Message removed'}
      </Caption>
    </Stack>
  );
}

const styles = StyleSheet.create({
  quote: {
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.tag,
    borderLeftWidth: 2,
    borderColor: colors.accent,
    backgroundColor: faded(colors.primary, 0.08),
  },
});
