import {StyleSheet, View} from 'react-native';
import type {TeamBadge} from '../../../domain/sports/models';
import {paletteOf} from '../../styles/teamColors';
import {colors, radius, space} from '../../styles/tokens';
import {Crest} from '../ui/Avatar';
import {Tick} from '../ui/ListRow';
import {Tap} from '../ui/Tap';
import {Text} from '../ui/Text';

export function TeamTile({
  team,
  checked,
  onPress,
}: {
  team: TeamBadge;
  checked: boolean;
  onPress(): void;
}) {
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      label={team.name}
      onPress={onPress}
      style={[
        styles.tile,
        checked && {
          borderColor: colors.primary,
          backgroundColor: paletteOf(team.color).wash,
        },
      ]}>
      <Crest team={team} size={48} />
      <Text weight="semibold" align="center" lines={2}>
        {team.shortName}
      </Text>
      {checked && (
        <View style={styles.tick}>
          <Tick on />
        </View>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 116,
    alignItems: 'center',
    gap: space.sm,
    margin: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.track,
  },
  tick: {position: 'absolute', top: space.xs, right: space.xs},
});
