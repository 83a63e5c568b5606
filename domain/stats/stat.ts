import {withCommas} from '../text';
import type {Season, Stint} from './season';

export type StatFormat =
  'whole' | 'tenths' | 'hundredths' | 'percent' | 'signed';
export type StatGroup = 'perGame' | 'per36' | 'total' | 'shooting' | 'advanced';

export const STAT_GROUPS: Record<StatGroup, string> = {
  advanced: 'Advanced',
  shooting: 'Shooting',
  perGame: 'Per game',
  per36: 'Per 36',
  total: 'Totals',
};

export interface Explained {
  id: string;
  name: string;
  short: string;
  meaning: string;
  formula: string;
  format: StatFormat;
  /** 'neither' describes a style or role, where more is not better. */
  better: 'higher' | 'lower' | 'neither';
}

export interface Stat extends Explained {
  group: StatGroup;
  /** The name without "per game" or "per 36", for a table that says which. */
  label: string;
  /** Both are summed over a player's stints before one is divided by the other. */
  top(stint: Stint, season: Season): number;
  bottom?(stint: Stint): number;
  /** The attempts needed for a ranking, beyond the qualifying minutes. */
  minimum?: {of(stint: Stint): number; count: number; noun: string};
}

export const NO_VALUE = '–';

/** Under the qualifying minutes she keeps her basic stats; rates per minute would mislead. */
export const isShownFor = ({group}: Stat, player: {qualified: boolean}) =>
  player.qualified || (group !== 'advanced' && group !== 'per36');

export function valueOf(
  stat: Stat,
  season: Season,
  stints: readonly Stint[],
): number | null {
  let top = 0;
  let bottom = stat.bottom ? 0 : 1;
  for (const stint of stints) {
    top += stat.top(stint, season);
    bottom += stat.bottom?.(stint) ?? 0;
  }
  return bottom > 0 ? top / bottom : null;
}

const FORMATS: Record<StatFormat, (size: number) => string> = {
  whole: withCommas,
  tenths: size => size.toFixed(1),
  hundredths: size => size.toFixed(2),
  percent: size => `${(size * 100).toFixed(1)}%`,
  signed: size => size.toFixed(1),
};

export function formatValue(format: StatFormat, value: number | null): string {
  if (value === null) {
    return NO_VALUE;
  }
  const text = FORMATS[format](Math.abs(value));
  const plus = format === 'signed' ? '+' : '';
  return /[1-9]/.test(text) ? `${value < 0 ? '−' : plus}${text}` : text;
}

export const showStat = (
  stat: Stat,
  season: Season,
  stints: readonly Stint[],
) => formatValue(stat.format, valueOf(stat, season, stints));
