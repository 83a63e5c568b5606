import {StyleSheet} from 'react-native';
import type {PlayerSeason} from '../../../domain/stats/season';
import {dotted, withCommas} from '../../../domain/text';
import {Avatar} from '../ui/Avatar';
import {ListRow, type ListRowProps} from '../ui/ListRow';
import {Caption, Text} from '../ui/Text';

export const playerDetail = ({stints, position, minutes}: PlayerSeason) =>
  dotted(
    stints.map(stint => stint.side.team.abbreviation).join('/'),
    position,
    `${withCommas(minutes)} min`,
  );

export const PlayerAvatar = ({
  player,
  size,
}: {
  player: PlayerSeason;
  size?: number;
}) => (
  <Avatar
    name={player.name}
    uri={player.photoUrl}
    color={player.team.color}
    size={size}
  />
);

export const Place = ({place}: {place: number}) => (
  <Caption tabular style={styles.place}>
    {place}
  </Caption>
);

export const RankedValue = ({place, value}: {place: number; value: string}) => (
  <Text
    size="lead"
    weight="bold"
    tabular
    tone={place === 1 ? 'accent' : 'primary'}>
    {value}
  </Text>
);

interface PlayerRowProps extends Omit<ListRowProps, 'title'> {
  player: PlayerSeason;
  place?: number;
}

export function PlayerRow({player, place, ...rest}: PlayerRowProps) {
  const leading = (
    <>
      {place !== undefined && <Place place={place} />}
      <PlayerAvatar player={player} />
    </>
  );
  return (
    <ListRow
      title={player.name}
      detail={playerDetail(player)}
      leading={leading}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  place: {minWidth: 16},
});
