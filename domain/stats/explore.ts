import type {StatId} from './catalogue';
import {
  isRanked,
  leagueAverage,
  passes,
  rankedBy,
  type PlayerFilter,
} from './ranking';
import type {PlayerSeason, Season} from './season';
import {valueOf, type Stat} from './stat';

/** Top left, top right, bottom left, bottom right. */
type Quadrants = readonly [string, string, string, string];

interface Question {
  ask: string;
  x: StatId;
  y: StatId;
  quadrants: Quadrants;
}

// prettier-ignore
export const QUESTIONS = [
  {ask: 'Who scores a lot, and efficiently?', x: 'ptsPer36', y: 'tsPct', quadrants: ['Picks her spots', 'Efficient scorer', 'Quiet on offense', 'Volume scorer']},
  {ask: 'Who creates without turning it over?', x: 'astPer36', y: 'tovPer36', quadrants: ['Keeps it simple', 'Careful creator', 'Loose with the ball', 'Risk taker']},
  {ask: 'Who stretches the floor?', x: 'tpaPer36', y: 'threePct', quadrants: ['Selective shooter', 'Sharpshooter', 'Reluctant shooter', 'Keeps firing']},
  {ask: 'Who owns the paint?', x: 'rebPct', y: 'blkPct', quadrants: ['Shot blocker', 'Paint anchor', 'Perimeter player', 'Rebounder']},
  {ask: 'Who makes plays on defense?', x: 'stlPct', y: 'blkPct', quadrants: ['Rim protector', 'Does both', 'Stays home', 'Ball hawk']},
  {ask: 'Who thrives in a big role?', x: 'usgPct', y: 'per', quadrants: ['Ready for more', 'Carries the load', 'Supporting role', 'Stretched thin']},
] as const satisfies Question[];

export const questionFor = (x: Stat, y: Stat): Question | undefined =>
  QUESTIONS.find(question => question.x === x.id && question.y === y.id);

/** The plot runs each axis so that up and right are better, or simply more. */
export const directionOf = (stat: Stat) => (stat.better === 'lower' ? -1 : 1);

function quadrantsOf(x: Stat, y: Stat): Quadrants {
  const ends = (stat: Stat) =>
    (directionOf(stat) > 0 ? ['Low', 'High'] : ['High', 'Low']).map(
      level => `${level} ${stat.short}`,
    );
  const [left, right] = ends(x);
  const [bottom, top] = ends(y);
  return (
    questionFor(x, y)?.quadrants ?? [
      `${left} · ${top}`,
      `${right} · ${top}`,
      `${left} · ${bottom}`,
      `${right} · ${bottom}`,
    ]
  );
}

export interface Dot {
  player: PlayerSeason;
  x: number;
  y: number;
}

export interface Plot {
  dots: Dot[];
  centre: {x: number; y: number};
  quadrants: Quadrants;
  /** Those furthest into the top right quadrant. */
  standouts: Dot[];
}

export function plotOf(
  season: Season,
  x: Stat,
  y: Stat,
  filter: PlayerFilter,
): Plot {
  const dots: Dot[] = [];
  for (const {player, value} of rankedBy(season, x)) {
    const up = valueOf(y, season, player.stints);
    if (up !== null && isRanked(player, y) && passes(player, filter)) {
      dots.push({player, x: value, y: up});
    }
  }
  const centre = {
    x: leagueAverage(season, x) ?? 0,
    y: leagueAverage(season, y) ?? 0,
  };
  const across = (dot: Dot) => (dot.x - centre.x) * directionOf(x);
  const above = (dot: Dot) => (dot.y - centre.y) * directionOf(y);
  const standouts = dots
    .filter(dot => across(dot) > 0 && above(dot) > 0)
    .sort((a, b) => across(b) * above(b) - across(a) * above(a))
    .slice(0, 5);
  return {dots, centre, quadrants: quadrantsOf(x, y), standouts};
}
