import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import type {ListedPlayer} from '../../../domain/sports/directory';
import {useRead} from '../../hooks/app/useRead';
import {useEveryone} from '../../hooks/sports/useLeagues';
import {playerRead} from '../../services/sports/leagues';
import {PAGE_EDGE, space} from '../../styles/tokens';
import {shortDate} from '../../utils/dates';
import {LineTile} from '../games/LineTile';
import {Section} from '../ui/Card';
import {Stack} from '../ui/Layout';

function LatestLine({player}: {player: ListedPlayer}) {
  const navigation = useNavigation();
  const stored = useRead(playerRead(player.id), {live: true}).data;
  const team = useEveryone().data?.teams.get(player.teamId);
  const line = stored?.latestGame;
  const result =
    line &&
    `${line.won ? 'W' : 'L'} ${line.atHome ? 'vs' : 'at'} ${line.opponent} · ${shortDate(line.tipoffAt)}`;
  return (
    <LineTile
      line={{
        ...line?.counts,
        name: player.name,
        photoUrl: stored?.photoUrl ?? null,
      }}
      color={team?.color ?? null}
      detail={result ?? (stored ? 'No games yet' : 'Latest game')}
      style={styles.tile}
      onPress={() => navigation.navigate('Player', {playerId: player.id})}
    />
  );
}

/** Each tile reads its own line as it scrolls into view, so two hundred follows cost no more than a few. */
export function YourPlayers({players}: {players: ListedPlayer[]}) {
  return players.length > 0 ? (
    <Section title="Your players">
      <Stack style={styles.bleed}>
        <FlashList
          horizontal
          data={players}
          keyExtractor={player => player.id}
          renderItem={({item}) => <LatestLine player={item} />}
          maintainVisibleContentPosition={{disabled: true}}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tiles}
        />
      </Stack>
    </Section>
  ) : null;
}

const styles = StyleSheet.create({
  bleed: {marginHorizontal: -PAGE_EDGE},
  tiles: {paddingLeft: PAGE_EDGE},
  tile: {width: 204, marginRight: space.sm},
});
