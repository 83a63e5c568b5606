import {periodName, REGULATION_PERIODS} from './gameClock';
import type {Game, Level, Scoreline, StatusDetail} from './models';

const DETAIL_LABELS: Record<Exclude<StatusDetail, 'endOfPeriod'>, string> = {
  halftime: 'Halftime',
  delayed: 'Delayed',
  canceled: 'Canceled',
  suspended: 'Suspended',
  forfeit: 'Forfeit',
  resultPending: 'Result pending',
};

export function statusLabel({
  status,
  detail,
  period,
  clock,
}: Scoreline): string {
  if (detail) {
    return detail === 'endOfPeriod'
      ? `End of ${periodName(period)}`
      : DETAIL_LABELS[detail];
  }
  switch (status) {
    case 'live':
      return period > 0 ? `${periodName(period)} ${clock}` : 'Live';
    case 'final':
      return period > REGULATION_PERIODS
        ? `Final · ${periodName(period)}`
        : 'Final';
    case 'postponed':
      return 'Postponed';
    case 'scheduled':
      return 'Scheduled';
  }
}

export const TEAM_TBD = 'TBD';

export const matchupOf = ({home, away}: Pick<Game, 'home' | 'away'>) =>
  `${away?.shortName ?? TEAM_TBD} at ${home?.shortName ?? TEAM_TBD}`;

/** The feed names a college season by the year in which it ends. */
export const seasonLabel = (level: Level, season: string) =>
  level === 'college' ? `${Number(season) - 1}–${season.slice(2)}` : season;
