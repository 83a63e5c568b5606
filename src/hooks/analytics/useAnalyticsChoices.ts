import {useMemo} from 'react';
import {create} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {newestFullSeason} from '../../../domain/sports/leagues';
import {STATS} from '../../../domain/stats/catalogue';
import {
  TEAM_STATS,
  type TeamStat,
} from '../../../domain/stats/catalogue/teamStats';
import {QUESTIONS} from '../../../domain/stats/explore';
import type {PlayerFilter} from '../../../domain/stats/ranking';
import type {TableKey} from '../../../domain/stats/seasonTable';
import type {Stat} from '../../../domain/stats/stat';
import {useLeagues} from '../sports/useLeagues';

interface AnalyticsChoices extends Partial<TableKey> {
  filter: PlayerFilter;
  stat: Stat;
  across: Stat;
  up: Stat;
  teamStat: TeamStat;
}

/** Shared by the tab's four views, so a league or filter carries from one to the next. */
export const useAnalyticsChoices = create<AnalyticsChoices>(() => ({
  filter: {},
  stat: STATS.tsPct,
  across: STATS[QUESTIONS[0].x],
  up: STATS[QUESTIONS[0].y],
  teamStat: TEAM_STATS.netRating,
}));

export const choose = useAnalyticsChoices.setState;

export function useChosenTable() {
  const leagues = useLeagues();
  const [leagueId, wanted, phase = 'regular'] = useAnalyticsChoices(
    useShallow(
      choices => [choices.leagueId, choices.season, choices.phase] as const,
    ),
  );
  const league =
    leagues.data?.find(one => one.id === leagueId) ?? leagues.data?.[0];
  const key = useMemo(
    (): TableKey | undefined =>
      league && {
        leagueId: league.id,
        season:
          league.seasons.find(one => one === wanted) ??
          newestFullSeason(league),
        phase,
      },
    [league, phase, wanted],
  );
  return {leagues, league, key};
}
