import {gameScore, playsUsed, scoringChances, weightedMakes} from '../counts';
import {perTerms} from '../per';
import {gameMinutes} from '../possessions';
import type {Stint} from '../season';
import {ENOUGH_SHOTS, type Entry} from './shootingStats';

/** Her share of the chances that came up while she was on the floor. */
const onCourtShare = (
  hers: (s: Stint) => number,
  chances: (side: Stint['side']) => number,
) =>
  ({
    format: 'percent',
    better: 'higher',
    top: s => hers(s) * gameMinutes(s.side.own),
    bottom: s => s.minutes * chances(s.side),
  }) satisfies Partial<Entry>;

export const ADVANCED_STATS = {
  tsPct: {
    name: 'True shooting',
    short: 'TS%',
    meaning:
      'How well she turns shots into points, counting threes and free throws.',
    formula: 'PTS ÷ (2 × (FGA + 0.44 × FTA))',
    format: 'percent',
    better: 'higher',
    minimum: ENOUGH_SHOTS,
    top: s => s.pts,
    bottom: s => 2 * scoringChances(s),
  },
  efgPct: {
    name: 'Effective FG',
    short: 'eFG%',
    meaning:
      'Field goal percentage, with extra credit for threes because they are worth more.',
    formula: '(FGM + 0.5 × 3PM) ÷ FGA',
    format: 'percent',
    better: 'higher',
    minimum: ENOUGH_SHOTS,
    top: weightedMakes,
    bottom: s => s.fga,
  },
  per: {
    name: 'Efficiency rating',
    short: 'PER',
    meaning:
      'Her whole box score as one per-minute number, where 15 is average. It sees little of her defense.',
    formula: 'Credit × Pace × Scale ÷ MIN',
    format: 'tenths',
    better: 'higher',
    top: (s, season) => {
      const {credit, paceFactor, scale} = perTerms(season, s);
      return credit * paceFactor * scale;
    },
    bottom: s => s.minutes,
  },
  usgPct: {
    name: 'Usage',
    short: 'USG%',
    meaning:
      'The share of her team’s plays that end with her shot, foul shots or turnover while she is on the floor.',
    formula:
      '(FGA + 0.44 × FTA + TOV) × T ÷ (MIN × (TmFGA + 0.44 × TmFTA + TmTOV))',
    ...onCourtShare(playsUsed, side => playsUsed(side.own)),
    better: 'neither',
  },
  gameScore: {
    name: 'Game Score',
    short: 'GmSc',
    meaning:
      'Her average night in one number that reads like points: 10 is solid, 20 is a star’s.',
    formula:
      '(PTS + 0.4 × FGM − 0.7 × FGA − 0.4 × (FTA − FTM) + 0.7 × ORB + 0.3 × DRB + STL + 0.7 × AST + 0.7 × BLK − 0.4 × PF − TOV) ÷ GP',
    format: 'tenths',
    better: 'higher',
    top: gameScore,
    bottom: s => s.games,
  },
  astPct: {
    name: 'Assist rate',
    short: 'AST%',
    meaning:
      'The share of her teammates’ baskets that she sets up while she is on the floor.',
    formula: 'AST ÷ (MIN ÷ T × TmFGM − FGM)',
    format: 'percent',
    better: 'higher',
    top: s => s.ast,
    bottom: s => (s.minutes / gameMinutes(s.side.own)) * s.side.own.fgm - s.fgm,
  },
  tovPct: {
    name: 'Turnover rate',
    short: 'TOV%',
    meaning:
      'The share of her own plays that end with losing the ball. Passers run high, as assists are not counted.',
    formula: 'TOV ÷ (FGA + 0.44 × FTA + TOV)',
    format: 'percent',
    better: 'lower',
    top: s => s.tov,
    bottom: playsUsed,
  },
  rebPct: {
    name: 'Rebound rate',
    short: 'TRB%',
    meaning:
      'The share of all rebounds that she gets while she is on the floor. One player in ten would get 10%.',
    formula: 'REB × T ÷ (MIN × (TmREB + OppREB))',
    ...onCourtShare(
      s => s.reb,
      ({own, against}) => own.reb + against.reb,
    ),
  },
  orebPct: {
    name: 'Offensive rebound rate',
    short: 'ORB%',
    meaning:
      'The share of her own team’s misses that she wins back while she is on the floor.',
    formula: 'ORB × T ÷ (MIN × (TmORB + OppDRB))',
    ...onCourtShare(
      s => s.oreb,
      ({own, against}) => own.oreb + against.dreb,
    ),
  },
  drebPct: {
    name: 'Defensive rebound rate',
    short: 'DRB%',
    meaning:
      'The share of the other team’s misses that she collects while she is on the floor.',
    formula: 'DRB × T ÷ (MIN × (TmDRB + OppORB))',
    ...onCourtShare(
      s => s.dreb,
      ({own, against}) => own.dreb + against.oreb,
    ),
  },
  stlPct: {
    name: 'Steal rate',
    short: 'STL%',
    meaning:
      'The share of the other team’s possessions that end with her steal while she is on the floor.',
    formula: 'STL × T ÷ (MIN × Poss)',
    ...onCourtShare(
      s => s.stl,
      side => side.possessions,
    ),
  },
  blkPct: {
    name: 'Block rate',
    short: 'BLK%',
    meaning:
      'The share of the other team’s two-point shots that she blocks while she is on the floor.',
    formula: 'BLK × T ÷ (MIN × (OppFGA − Opp3PA))',
    ...onCourtShare(
      s => s.blk,
      ({against}) => against.fga - against.tpa,
    ),
  },
} satisfies Record<string, Entry>;
