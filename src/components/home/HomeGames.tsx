import {useNavigation} from '@react-navigation/native';
import {sort} from 'd3-array';
import {localDay} from '../../../domain/sports/days';
import {isUpcoming} from '../../../domain/sports/gameStatus';
import type {Game} from '../../../domain/sports/models';
import {useRead} from '../../hooks/app/useRead';
import {involvesTeam} from '../../hooks/sports/useFollowedScope';
import {
  latestResultsRead,
  liveGamesRead,
  upcomingGamesRead,
  type GameScope,
} from '../../services/sports/games';
import {GameHero} from '../games/GameHero';
import {GamesCard} from '../games/GamesCard';
import {Card} from '../ui/Card';
import {NotLoaded} from '../ui/States';
import {Text} from '../ui/Text';

const UPCOMING = 3;
const RESULTS = 3;

/** A whole league's games must not crowd out her own teams'. */
const herTeamsFirst = (games: Game[], scope: GameScope) =>
  sort(games, game => !involvesTeam(game, scope));

export function GamesAhead({scope}: {scope: GameScope}) {
  const navigation = useNavigation();
  const [featured, ...alsoLive] = herTeamsFirst(
    useRead(liveGamesRead(scope), {live: true}).data ?? [],
    scope,
  );
  const upcoming = useRead(
    upcomingGamesRead(scope, localDay(Date.now()), UPCOMING + 1),
    {live: true},
  );
  const next =
    upcoming.data &&
    herTeamsFirst(upcoming.data.filter(isUpcoming), scope).slice(0, UPCOMING);
  const action = {
    label: 'Schedule',
    onPress: () =>
      navigation.navigate('Tabs', {
        screen: 'Schedule',
        params: {view: 'schedule'},
      }),
  };
  return (
    <>
      {featured && (
        <GameHero
          game={featured}
          onOpen={() => navigation.navigate('Game', {gameId: featured.id})}
        />
      )}
      <GamesCard title="Also live" games={alsoLive} />
      {next ? (
        <GamesCard
          title="Up next"
          action={action}
          games={sort(next, game => game.tipoffAt)}
        />
      ) : (
        <NotLoaded of={upcoming} rows={3} />
      )}
      {next?.length === 0 && (
        <Card title="Up next" action={action}>
          <Text tone="muted">
            Nothing is scheduled yet. New games show here as soon as they’re
            announced.
          </Text>
        </Card>
      )}
    </>
  );
}

export function LatestResults({scope}: {scope: GameScope}) {
  const results = useRead(latestResultsRead(scope), {live: true}).data ?? [];
  const latest = herTeamsFirst([...results].reverse(), scope).slice(0, RESULTS);
  return (
    <GamesCard
      title="Latest results"
      games={sort(latest, game => -game.tipoffAt)}
    />
  );
}
