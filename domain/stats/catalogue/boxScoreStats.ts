import type {CountKey} from '../counts';
import type {Stat} from '../stat';

type Column = [
  key: CountKey,
  short: string,
  label: string,
  what: string,
  better: Stat['better'],
];

// prettier-ignore
const COLUMNS: Column[] = [
  ['pts', 'PTS', 'Points', 'The points she scores', 'higher'],
  ['reb', 'REB', 'Rebounds', 'The missed shots she collects', 'higher'],
  ['ast', 'AST', 'Assists', 'Her passes that lead straight to a basket', 'higher'],
  ['stl', 'STL', 'Steals', 'The times she takes the ball from the other team', 'higher'],
  ['blk', 'BLK', 'Blocks', 'The shots she knocks away', 'higher'],
  ['tov', 'TOV', 'Turnovers', 'The times she loses the ball', 'lower'],
  ['minutes', 'MIN', 'Minutes', 'Her time on the floor', 'neither'],
  ['oreb', 'ORB', 'Offensive rebounds', 'Her own team’s misses that she wins back', 'higher'],
  ['dreb', 'DRB', 'Defensive rebounds', 'The other team’s misses that she collects', 'higher'],
  ['fgm', 'FGM', 'Field goals made', 'The twos and threes she makes', 'higher'],
  ['fga', 'FGA', 'Field goals attempted', 'The twos and threes she takes', 'neither'],
  ['tpm', '3PM', 'Threes made', 'The shots she makes from behind the arc', 'higher'],
  ['tpa', '3PA', 'Threes attempted', 'The shots she takes from behind the arc', 'neither'],
  ['ftm', 'FTM', 'Free throws made', 'The one-point foul shots she makes', 'higher'],
  ['fta', 'FTA', 'Free throws attempted', 'The foul shots she earns', 'higher'],
  ['pf', 'PF', 'Fouls', 'The fouls called on her', 'lower'],
];

export const COLUMN_NAMES = Object.fromEntries(
  COLUMNS.map(([key, short, label]) => [key, {short, label}]),
) as Record<CountKey, {short: string; label: string}>;

export type BoxScoreStatId = Exclude<
  `${CountKey}${'PerGame' | 'Per36' | 'Total'}`,
  'minutesPer36'
>;

export const BOX_SCORE_STATS = COLUMNS.flatMap(
  ([key, short, label, what, better]): Stat[] => {
    const column = {
      short,
      label,
      better,
      top: s => s[key],
    } satisfies Partial<Stat>;
    const perGame: Stat = {
      ...column,
      id: `${key}PerGame`,
      group: 'perGame',
      name: `${label} per game`,
      meaning: `${what} in an average game.`,
      formula: `${short} ÷ GP`,
      format: 'tenths',
      bottom: s => s.games,
    };
    const per36: Stat = {
      ...column,
      id: `${key}Per36`,
      group: 'per36',
      name: `${label} per 36`,
      meaning: `${what} for every 36 minutes she plays, so starters and reserves compare fairly.`,
      formula: `${short} × 36 ÷ MIN`,
      format: 'tenths',
      top: s => s[key] * 36,
      bottom: s => s.minutes,
    };
    const total: Stat = {
      ...column,
      id: `${key}Total`,
      group: 'total',
      name: `Total ${label.toLowerCase()}`,
      meaning: `${what} over the whole season.`,
      formula: short,
      format: 'whole',
    };
    return key === 'minutes' ? [perGame, total] : [perGame, per36, total];
  },
);
