import type {StaticScreenProps} from '@react-navigation/native';
import {useEffect} from 'react';
import {leagueOf} from '../../../domain/ids';
import {seasonLabel} from '../../../domain/sports/labels';
import type {Season} from '../../../domain/stats/season';
import {dotted} from '../../../domain/text';
import {SimilarPlayers} from '../../components/analytics/SimilarPlayers';
import {StatsThrough} from '../../components/analytics/StatsThrough';
import {HeadToHead} from '../../components/compare/HeadToHead';
import {PairHeader} from '../../components/compare/PairHeader';
import {ShareComparison} from '../../components/compare/ShareComparison';
import {SideBySide} from '../../components/compare/SideBySide';
import {StyleCard} from '../../components/compare/StyleCard';
import {AfterFirstPaint} from '../../components/page/AfterFirstPaint';
import {Page} from '../../components/page/Page';
import {Screen} from '../../components/page/Screen';
import {Notice} from '../../components/ui/Notice';
import {Loaded, Missing} from '../../components/ui/States';
import {rememberPair} from '../../hooks/analytics/recentPairs';
import {phaseFrom} from '../../hooks/analytics/useOpenAnalytics';
import {useSeason} from '../../hooks/analytics/useSeason';
import {useSetParams} from '../../hooks/app/useView';
import {useLeague} from '../../hooks/sports/useLeagues';

type Params = {
  season: string;
  firstId: string;
  secondId?: string;
  phase?: 'playoff';
};

function problemWith({firstId, secondId}: Params, season: Season) {
  if (firstId === secondId) {
    return 'That’s the same player twice. Pick someone to compare her with.';
  }
  return [firstId, secondId].some(id => id && !season.player(id))
    ? 'A player in this link has no stats in this league and season. Pick another.'
    : undefined;
}

export function CompareScreen({route: {params}}: StaticScreenProps<Params>) {
  const setParams = useSetParams<Params>();
  const key = {
    leagueId: leagueOf(params.firstId),
    season: params.season,
    phase: phaseFrom(params.phase),
  };
  const league = useLeague(key.leagueId);
  const table = useSeason(key);
  const first = table.data?.player(params.firstId);
  const second =
    params.secondId === params.firstId
      ? undefined
      : table.data?.player(params.secondId);
  const pair = first && second && ([first, second] as const);
  const change = (firstId: string, secondId?: string) =>
    setParams({firstId, secondId});
  const where =
    league?.seasons.includes(key.season) &&
    `${league.shortName} ${seasonLabel(league.level, key.season)}${key.phase === 'playoff' ? ' playoffs' : ''}`;

  useEffect(() => {
    if (first && second) {
      rememberPair([first.id, second.id]);
    }
  }, [first, second]);

  return (
    <Screen
      title={dotted('Compare', where)}
      action={
        pair &&
        table.data && <ShareComparison season={table.data} pair={pair} />
      }>
      <Page key={[params.firstId, params.secondId].sort().join()}>
        <Loaded of={table}>
          {season => {
            const problem = problemWith(params, season);
            return season.players.length === 0 ? (
              <Missing what="comparison" />
            ) : (
              <>
                <PairHeader
                  season={season}
                  first={first}
                  second={second}
                  onChange={change}
                />
                {problem && <Notice text={problem} />}
                {pair && <SideBySide season={season} pair={pair} />}
                <AfterFirstPaint>
                  {pair?.every(player => player.qualified) && (
                    <StyleCard season={season} pair={pair} />
                  )}
                  {pair && <HeadToHead season={season} pair={pair} />}
                  {[first, second].map(
                    player =>
                      player && (
                        <SimilarPlayers
                          key={player.id}
                          season={season}
                          player={player}
                          onCompare={change}
                        />
                      ),
                  )}
                  <StatsThrough season={season} />
                </AfterFirstPaint>
              </>
            );
          }}
        </Loaded>
      </Page>
    </Screen>
  );
}
