export const COUNT_KEYS = [
  'minutes',
  'pts',
  'reb',
  'oreb',
  'dreb',
  'ast',
  'stl',
  'blk',
  'tov',
  'pf',
  'fgm',
  'fga',
  'tpm',
  'tpa',
  'ftm',
  'fta',
] as const;

export type CountKey = (typeof COUNT_KEYS)[number];
export type Counts = Record<CountKey, number>;

/** Counts in the order of COUNT_KEYS. It is a stored format: add keys only at the end. */
export type PackedCounts = number[];

export const packCounts = (counts: Counts): PackedCounts =>
  COUNT_KEYS.map(key => counts[key]);

export function unpackCounts(packed: readonly number[]): Counts {
  const counts = {} as Counts;
  COUNT_KEYS.forEach((key, index) => {
    counts[key] = packed[index] ?? 0;
  });
  return counts;
}

/** Adds `more` into `total`, place by place. */
export function addInto(total: number[], more: readonly number[]): number[] {
  for (let index = 0; index < more.length; index++) {
    total[index] = (total[index] ?? 0) + (more[index] ?? 0);
  }
  return total;
}

export const sumPacked = (all: readonly (readonly number[])[]) =>
  all.reduce<number[]>(addInto, []);

export const sumCounts = (all: readonly Counts[]) =>
  unpackCounts(sumPacked(all.map(packCounts)));

export const gameScore = (c: Counts) =>
  c.pts +
  0.4 * c.fgm -
  0.7 * c.fga -
  0.4 * (c.fta - c.ftm) +
  0.7 * c.oreb +
  0.3 * c.dreb +
  c.stl +
  0.7 * c.ast +
  0.7 * c.blk -
  0.4 * c.pf -
  c.tov;

/** Shots and trips to the line. A free throw is 0.44 of a trip, since most come in pairs. */
export const scoringChances = (c: Counts) => c.fga + 0.44 * c.fta;

export const playsUsed = (c: Counts) => scoringChances(c) + c.tov;

export const weightedMakes = (c: Counts) => c.fgm + 0.5 * c.tpm;

export const ratio = (top: number, bottom: number) =>
  bottom > 0 ? top / bottom : null;
