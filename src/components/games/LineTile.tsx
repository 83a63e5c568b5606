import {StyleSheet} from 'react-native';
import type {PlayerIdentity} from '../../../domain/sports/models';
import {COLUMN_NAMES} from '../../../domain/stats/catalogue/boxScoreStats';
import type {Counts} from '../../../domain/stats/counts';
import {NO_VALUE} from '../../../domain/stats/stat';
import {colors, radius, space} from '../../styles/tokens';
import {Avatar} from '../ui/Avatar';
import {Row, Stack} from '../ui/Layout';
import {Tap, type TapProps} from '../ui/Tap';
import {Caption, Text} from '../ui/Text';

interface LineTileProps extends TapProps {
  line: Partial<Counts> & Pick<PlayerIdentity, 'name' | 'photoUrl'>;
  color: string | null;
  detail?: string;
}

/** One player's night at a glance. */
export function LineTile({line, color, detail, style, ...rest}: LineTileProps) {
  return (
    <Tap style={[styles.tile, style]} {...rest}>
      <Row>
        <Avatar name={line.name} uri={line.photoUrl} color={color} size={32} />
        <Stack fill>
          <Text weight="semibold" lines={1}>
            {line.name}
          </Text>
          <Caption lines={1}>
            {detail ??
              `${line.fgm}-${line.fga} FG · ${Math.round(line.minutes ?? 0)} min`}
          </Caption>
        </Stack>
      </Row>
      <Row wrap>
        {(['pts', 'reb', 'ast'] as const).map(key => (
          <Text key={key} size="lead" weight="bold" tabular>
            {line[key] ?? NO_VALUE}
            <Caption>{` ${COLUMN_NAMES[key].short}`}</Caption>
          </Text>
        ))}
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
