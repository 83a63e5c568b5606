import {mean, sum} from 'd3-array';
import {leagueScopedId} from '../ids';
import {STATS, type StatId} from './catalogue';
import {unitVector} from './nearest';
import type {PlayerSeason, Season} from './season';
import {valueOf} from './stat';

export const STYLE_STATS = [
  'ptsPer36',
  'rebPer36',
  'astPer36',
  'stlPer36',
  'blkPer36',
  'tovPer36',
  'tsPct',
  'threeRate',
] as const satisfies StatId[];

export type StyleStatId = (typeof STYLE_STATS)[number];

// Equal values can leave a spread of rounding error, which is no spread.
const NO_SPREAD = 1e-9;

/** How many standard deviations she is from the qualified players' mean. */
export function zScore(
  season: Season,
  id: StatId,
  player: PlayerSeason,
): number {
  const {centre, spread} = season.remember(`spread ${id}`, () => {
    const values = season.qualified.flatMap(
      one => valueOf(STATS[id], season, one.stints) ?? [],
    );
    const average = mean(values) ?? 0;
    const variance = mean(values, one => (one - average) ** 2) ?? 0;
    return {centre: average, spread: Math.sqrt(variance)};
  });
  const value = valueOf(STATS[id], season, player.stints);
  return value === null || spread < NO_SPREAD ? 0 : (value - centre) / spread;
}

export const styleOf = (season: Season, player: PlayerSeason) =>
  STYLE_STATS.map(id => zScore(season, id, player));

export const scoreOfCosine = (cosine: number) =>
  Math.abs(Math.round((100 * (1 + cosine)) / 2));

/** Null unless both qualify. */
export function similarityOf(season: Season, a: PlayerSeason, b: PlayerSeason) {
  if (!a.qualified || !b.qualified) {
    return null;
  }
  const first = unitVector(styleOf(season, a));
  const second = unitVector(styleOf(season, b));
  return scoreOfCosine(
    sum(first, (term, index) => term * (second[index] ?? 0)),
  );
}

/** Her top five, as the server found them. */
export function matchesOf(season: Season, player: PlayerSeason) {
  return player.similar.flatMap(([externalId, score]) => {
    const match = season.player(
      leagueScopedId(season.key.leagueId, externalId),
    );
    return match ? {player: match, score} : [];
  });
}
