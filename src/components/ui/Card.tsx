import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radius, space} from '../../styles/tokens';
import {Row, Stack} from './Layout';
import {Tap} from './Tap';
import {Caption, Heading, Text} from './Text';

interface BlockProps {
  title?: string;
  /** Small print opposite the title. */
  note?: string;
  action?: {label: string; onPress(): void};
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A titled part of a page. */
export function Section({title, note, action, style, children}: BlockProps) {
  return (
    <Stack gap="sm" style={style ?? styles.section}>
      {title !== undefined && (
        <Row>
          <Heading style={styles.title}>{title}</Heading>
          {note !== undefined && (
            <Caption align="right" lines={2}>
              {note}
            </Caption>
          )}
          {action && (
            <Tap onPress={action.onPress} style={styles.action}>
              <Text tone="muted" align="right">
                {action.label}
              </Text>
            </Tap>
          )}
        </Row>
      )}
      {children}
    </Stack>
  );
}

export const Card = ({style, ...rest}: BlockProps) => (
  <Section style={[styles.card, style]} {...rest} />
);

const styles = StyleSheet.create({
  section: {marginTop: space.sm},
  card: {
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  title: {flexGrow: 1, flexShrink: 1},
  action: {marginVertical: -space.md},
});
