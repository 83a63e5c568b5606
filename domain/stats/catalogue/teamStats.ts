import {playsUsed, ratio, weightedMakes, type Counts} from '../counts';
import {offensiveReboundShare, paceOf} from '../possessions';
import type {TeamSeason} from '../season';
import type {Explained} from '../stat';

export const TEAM_STAT_GROUPS = {
  rating: 'Ratings',
  offense: 'Four factors: offense',
  defense: 'Four factors: defense',
};

export interface TeamStat extends Explained {
  group: keyof typeof TEAM_STAT_GROUPS;
  value(side: TeamSeason): number | null;
  /** What a team at the top, and at the bottom, of a factor does. */
  habits?: [best: string, worst: string];
}

const shooting = (c: Counts) => ratio(weightedMakes(c), c.fga);
const turnovers = (c: Counts) => ratio(c.tov, playsUsed(c));
const foulShots = (c: Counts) => ratio(c.fta, c.fga);

const ENTRIES = {
  netRating: {
    group: 'rating',
    name: 'Net rating',
    short: 'Net',
    meaning:
      'How much a team outscores opponents by in 100 possessions. The best single measure of a team.',
    formula: '100 × (TmPTS − OppPTS) ÷ Poss',
    format: 'signed',
    better: 'higher',
    value: side =>
      ratio(100 * (side.own.pts - side.against.pts), side.possessions),
  },
  offensiveRating: {
    group: 'rating',
    name: 'Offensive rating',
    short: 'Offense',
    meaning:
      'The points a team scores in 100 possessions, so fast and slow teams compare fairly.',
    formula: '100 × TmPTS ÷ Poss',
    format: 'tenths',
    better: 'higher',
    value: side => ratio(100 * side.own.pts, side.possessions),
  },
  defensiveRating: {
    group: 'rating',
    name: 'Defensive rating',
    short: 'Defense',
    meaning: 'The points a team allows in 100 possessions. Fewer is better.',
    formula: '100 × OppPTS ÷ Poss',
    format: 'tenths',
    better: 'lower',
    value: side => ratio(100 * side.against.pts, side.possessions),
  },
  pace: {
    group: 'rating',
    name: 'Pace',
    short: 'Pace',
    meaning:
      'The possessions a team gets in 40 minutes. Faster is a style, not a strength.',
    formula: '40 × Poss ÷ T',
    format: 'tenths',
    better: 'neither',
    value: paceOf,
  },
  teamShooting: {
    group: 'offense',
    name: 'Team shooting',
    short: 'Shooting',
    meaning:
      'The team’s field goal percentage with extra credit for threes. The biggest of the four factors in winning.',
    formula: '(TmFGM + 0.5 × Tm3PM) ÷ TmFGA',
    format: 'percent',
    better: 'higher',
    habits: ['shoot well', 'struggle to make shots'],
    value: side => shooting(side.own),
  },
  teamTurnovers: {
    group: 'offense',
    name: 'Team turnovers',
    short: 'Turnovers',
    meaning:
      'The share of a team’s plays that end with losing the ball. Fewer is better.',
    formula: 'TmTOV ÷ (TmFGA + 0.44 × TmFTA + TmTOV)',
    format: 'percent',
    better: 'lower',
    habits: ['take care of the ball', 'give the ball away often'],
    value: side => turnovers(side.own),
  },
  teamSecondChances: {
    group: 'offense',
    name: 'Team offensive rebounding',
    short: 'Second chances',
    meaning: 'The share of its own misses that a team wins back.',
    formula: 'TmORB ÷ (TmORB + OppDRB)',
    format: 'percent',
    better: 'higher',
    habits: ['win back their misses', 'get few second chances'],
    value: side => offensiveReboundShare(side.own, side.against),
  },
  teamFreeThrows: {
    group: 'offense',
    name: 'Team free throw rate',
    short: 'Free throws earned',
    meaning: 'The foul shots a team earns for each shot it takes.',
    formula: 'TmFTA ÷ TmFGA',
    format: 'hundredths',
    better: 'higher',
    habits: ['get to the line', 'seldom get to the line'],
    value: side => foulShots(side.own),
  },
  shootingAllowed: {
    group: 'defense',
    name: 'Shooting allowed',
    short: 'Shooting allowed',
    meaning:
      'Opponents’ field goal percentage with extra credit for threes. Lower is better.',
    formula: '(OppFGM + 0.5 × Opp3PM) ÷ OppFGA',
    format: 'percent',
    better: 'lower',
    habits: ['make opponents miss', 'let opponents shoot well'],
    value: side => shooting(side.against),
  },
  turnoversForced: {
    group: 'defense',
    name: 'Turnovers forced',
    short: 'Turnovers forced',
    meaning: 'The share of opponents’ plays that end with losing the ball.',
    formula: 'OppTOV ÷ (OppFGA + 0.44 × OppFTA + OppTOV)',
    format: 'percent',
    better: 'higher',
    habits: ['force turnovers', 'force few turnovers'],
    value: side => turnovers(side.against),
  },
  secondChancesAllowed: {
    group: 'defense',
    name: 'Second chances allowed',
    short: 'Second chances allowed',
    meaning:
      'The share of their own misses that opponents win back. Lower is better.',
    formula: 'OppORB ÷ (OppORB + TmDRB)',
    format: 'percent',
    better: 'lower',
    habits: ['hold opponents to one shot', 'give up second chances'],
    value: side => offensiveReboundShare(side.against, side.own),
  },
  freeThrowsAllowed: {
    group: 'defense',
    name: 'Free throws allowed',
    short: 'Free throws allowed',
    meaning:
      'The foul shots opponents get for each shot they take. Lower is better.',
    formula: 'OppFTA ÷ OppFGA',
    format: 'hundredths',
    better: 'lower',
    habits: ['defend without fouling', 'send opponents to the line often'],
    value: side => foulShots(side.against),
  },
} satisfies Record<string, Omit<TeamStat, 'id'>>;

export const ALL_TEAM_STATS: readonly TeamStat[] = Object.entries(ENTRIES).map(
  ([id, entry]) => ({...entry, id}),
);

export const TEAM_STATS = Object.fromEntries(
  ALL_TEAM_STATS.map(stat => [stat.id, stat]),
) as Record<keyof typeof ENTRIES, TeamStat>;
