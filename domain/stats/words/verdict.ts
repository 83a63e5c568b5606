import {sort} from 'd3-array';
import {QUALIFYING_MINUTES} from '../../limits';
import {countOf, listInWords, surname} from '../../text';
import {STATS, type StatId} from '../catalogue';
import type {PlayerSeason, Season} from '../season';
import {zScore} from '../similarity';
import {valueOf} from '../stat';

export const COMPARISONS = {
  perGame: [
    'ptsPerGame',
    'rebPerGame',
    'astPerGame',
    'stlPerGame',
    'blkPerGame',
    'tovPerGame',
    'minutesPerGame',
    'fgPct',
    'threePct',
    'ftPct',
  ],
  per36: [
    'ptsPer36',
    'rebPer36',
    'astPer36',
    'stlPer36',
    'blkPer36',
    'tovPer36',
    'tsPct',
    'efgPct',
  ],
  advanced: [
    'per',
    'usgPct',
    'tsPct',
    'astPct',
    'rebPct',
    'stlPct',
    'blkPct',
    'tovPct',
    'threeRate',
    'ftRate',
  ],
} satisfies Record<string, StatId[]>;

export type Basis = keyof typeof COMPARISONS;

interface Edge {
  stats: Record<Basis, StatId | null>;
  topic: string;
  clear: string;
  wide: string;
  /** Mentioned only when there is little else to say. */
  isMinor?: true;
}

// prettier-ignore
export const EDGES: Edge[] = [
  {stats: {perGame: 'ptsPerGame', per36: 'ptsPer36', advanced: null}, topic: 'scoring', clear: 'scores more points', wide: 'scores far more points'},
  {stats: {perGame: null, per36: null, advanced: 'per'}, topic: 'overall production', clear: 'produces more overall', wide: 'produces far more overall'},
  {stats: {perGame: null, per36: 'tsPct', advanced: 'tsPct'}, topic: 'efficiency', clear: 'shoots more efficiently', wide: 'shoots far more efficiently'},
  {stats: {perGame: 'rebPerGame', per36: 'rebPer36', advanced: 'rebPct'}, topic: 'rebounding', clear: 'rebounds more', wide: 'rebounds far more'},
  {stats: {perGame: 'astPerGame', per36: 'astPer36', advanced: 'astPct'}, topic: 'assists', clear: 'sets up more baskets', wide: 'sets up far more baskets'},
  {stats: {perGame: 'tovPerGame', per36: 'tovPer36', advanced: 'tovPct'}, topic: 'turnovers', clear: 'turns it over less', wide: 'turns it over far less'},
  {stats: {perGame: 'stlPerGame', per36: 'stlPer36', advanced: 'stlPct'}, topic: 'steals', clear: 'gets more steals', wide: 'gets far more steals', isMinor: true},
  {stats: {perGame: 'blkPerGame', per36: 'blkPer36', advanced: 'blkPct'}, topic: 'blocks', clear: 'blocks more shots', wide: 'blocks far more shots', isMinor: true},
];

// In standard deviations of the league's qualified players.
export const ABOUT_EVEN = 0.35;
const WIDE_GAP = 1.5;

/** A run of words; `side` marks the first or second player's name. */
export interface Phrase {
  text: string;
  side?: 0 | 1;
}

export type Pair = readonly [PlayerSeason, PlayerSeason];

/** Surnames, unless they share one. */
export function shortNames([a, b]: readonly [{name: string}, {name: string}]) {
  return surname(a.name) === surname(b.name)
    ? ([a.name, b.name] as const)
    : ([surname(a.name), surname(b.name)] as const);
}

const SIDES = [0, 1] as const;

export function verdictOf(season: Season, pair: Pair, basis: Basis): Phrase[] {
  const names = shortNames(pair);
  const named = (side: 0 | 1, rest: string): Phrase[] => [
    {text: names[side], side},
    {text: ` ${rest}. `},
  ];
  const unqualified = SIDES.filter(side => !pair[side].qualified);
  if (unqualified.length > 0) {
    return [
      ...unqualified.flatMap(side =>
        named(
          side,
          `has played ${countOf(Math.floor(pair[side].minutes), 'minute')}`,
        ),
      ),
      {text: `A fair verdict needs ${QUALIFYING_MINUTES} from each.`},
    ];
  }

  const gaps = EDGES.flatMap(edge => {
    const id = edge.stats[basis];
    if (
      !id ||
      pair.some(({stints}) => valueOf(STATS[id], season, stints) === null)
    ) {
      return [];
    }
    const gap = zScore(season, id, pair[0]) - zScore(season, id, pair[1]);
    const firstLeads = gap > 0 !== (STATS[id].better === 'lower');
    return {edge, size: Math.abs(gap), leader: firstLeads ? 0 : 1};
  });
  const clear = sort(
    gaps.filter(gap => gap.size >= ABOUT_EVEN),
    gap => gap.edge.isMinor ?? false,
    gap => -gap.size,
  );
  const even = gaps.filter(gap => gap.size < ABOUT_EVEN).slice(0, 2);
  if (clear.length === 0) {
    return [{text: 'They are about even across the board.'}];
  }
  return [
    ...SIDES.flatMap(side => {
      const edges = clear
        .filter(gap => gap.leader === side)
        .filter(
          (gap, place) =>
            place < (gap.edge.isMinor && gap.size < WIDE_GAP ? 2 : 3),
        )
        .map(({edge, size}) => (size >= WIDE_GAP ? edge.wide : edge.clear));
      return edges.length ? named(side, listInWords(edges)) : [];
    }),
    ...(even.length
      ? [
          {
            text: `They are about even in ${listInWords(even.map(gap => gap.edge.topic))}.`,
          },
        ]
      : []),
  ];
}
