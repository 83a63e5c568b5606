import {bisectLeft, bisectRight, mean, quantileSorted, sum} from 'd3-array';
import {clamp} from 'es-toolkit';
import {QUALIFYING_MINUTES} from '../limits';
import {
  positionGroupOf,
  type PlayerSeason,
  type PositionGroup,
  type Season,
} from './season';
import {valueOf, type Explained, type Stat} from './stat';

export interface Rated {
  player: PlayerSeason;
  value: number;
}

/** A sample under this many times the minimum is labelled as small. */
const SMALL_SAMPLE = 2.5;

/** Her attempts as a multiple of those that the stat needs. */
function sampleSize(player: PlayerSeason, {minimum}: Stat): number {
  return minimum ? sum(player.stints, minimum.of) / minimum.count : Infinity;
}

export const isRanked = (player: PlayerSeason, stat: Stat) =>
  player.qualified && sampleSize(player, stat) >= 1;

export const hasFewMinutes = (player: PlayerSeason) =>
  player.minutes < QUALIFYING_MINUTES * SMALL_SAMPLE;

export const isSmallSample = (player: PlayerSeason, stat: Stat) =>
  hasFewMinutes(player) || sampleSize(player, stat) < SMALL_SAMPLE;

export const bestFirst =
  (stat: Explained) => (a: {value: number}, b: {value: number}) =>
    stat.better === 'lower' ? a.value - b.value : b.value - a.value;

/** Everyone with enough minutes and attempts, best first. */
export function rankedBy(season: Season, stat: Stat): Rated[] {
  return season.remember(`ranked ${stat.id}`, () => {
    const rated: Rated[] = [];
    for (const player of season.qualified) {
      const value = valueOf(stat, season, player.stints);
      if (value !== null && isRanked(player, stat)) {
        rated.push({player, value});
      }
    }
    return rated.sort(bestFirst(stat));
  });
}

function ascendingValues(season: Season, stat: Stat, among?: PositionGroup) {
  return season.remember(`values ${stat.id} ${among}`, () => {
    const values = rankedBy(season, stat)
      .filter(
        ({player}) => !among || positionGroupOf(player.position) === among,
      )
      .map(({value}) => value);
    return stat.better === 'lower' ? values : values.reverse();
  });
}

/** From 1 to 99, where higher is better even for turnovers. */
export function percentileOf(
  season: Season,
  stat: Stat,
  player: PlayerSeason,
  among?: PositionGroup,
): number | null {
  const value = valueOf(stat, season, player.stints);
  const values = ascendingValues(season, stat, among);
  if (value === null || !isRanked(player, stat) || values.length < 2) {
    return null;
  }
  const below =
    (bisectLeft(values, value) + bisectRight(values, value)) /
    2 /
    values.length;
  const beaten = stat.better === 'lower' ? 1 - below : below;
  return clamp(Math.round(100 * beaten), 1, 99);
}

/** A rate is the whole league's; a count is the mean of the qualified players. */
export function leagueAverage(season: Season, stat: Stat): number | null {
  return season.remember(`average ${stat.id}`, () =>
    stat.group === 'total' || stat.group === 'perGame'
      ? (mean(rankedBy(season, stat), ({value}) => value) ?? null)
      : valueOf(
          stat,
          season,
          season.remember('stints', () =>
            season.players.flatMap(player => player.stints),
          ),
        ),
  );
}

/** The median, and where the leading tenth begins. */
export function benchmarksOf(bestFirstValues: number[]) {
  return {
    typical: quantileSorted(bestFirstValues, 0.5) ?? null,
    elite: quantileSorted(bestFirstValues, 0.1) ?? null,
  };
}

export const highestValue = (season: Season, stat: Stat) =>
  ascendingValues(season, stat).at(-1) ?? 0;

/** Numbers a best-first list; equal values share a place. */
export function withPlaces<T extends {value: number}>(rows: readonly T[]) {
  let place = 0;
  return rows.map((row, index) => {
    place = rows[index - 1]?.value === row.value ? place : index + 1;
    return {...row, place};
  });
}

export interface PlayerFilter {
  position?: PositionGroup;
  /** A team's id or a conference's name. */
  within?: string;
  minutes?: number;
}

export function passes(player: PlayerSeason, filter: PlayerFilter): boolean {
  const {position, within, minutes = 0} = filter;
  return (
    player.minutes >= minutes &&
    (!position || positionGroupOf(player.position) === position) &&
    (!within ||
      player.stints.some(
        ({side: {team}}) => team.id === within || team.conference === within,
      ))
  );
}

export const leadersOf = (season: Season, stat: Stat, filter: PlayerFilter) =>
  withPlaces(
    rankedBy(season, stat).filter(({player}) => passes(player, filter)),
  );
