import type {Stat} from '../stat';

export type Entry = Omit<Stat, 'id' | 'group' | 'label'>;

export const ENOUGH_SHOTS: Stat['minimum'] = {
  of: s => s.fga,
  count: 25,
  noun: 'shots',
};

export const SHOOTING_STATS = {
  fgPct: {
    name: 'Field goal %',
    short: 'FG%',
    meaning: 'The share of her twos and threes that go in.',
    formula: 'FGM ÷ FGA',
    format: 'percent',
    better: 'higher',
    minimum: ENOUGH_SHOTS,
    top: s => s.fgm,
    bottom: s => s.fga,
  },
  twoPct: {
    name: 'Two-point %',
    short: '2P%',
    meaning: 'The share of her shots from inside the arc that go in.',
    formula: '(FGM − 3PM) ÷ (FGA − 3PA)',
    format: 'percent',
    better: 'higher',
    minimum: {of: s => s.fga - s.tpa, count: 25, noun: 'two-point shots'},
    top: s => s.fgm - s.tpm,
    bottom: s => s.fga - s.tpa,
  },
  threePct: {
    name: 'Three-point %',
    short: '3P%',
    meaning: 'The share of her shots from behind the arc that go in.',
    formula: '3PM ÷ 3PA',
    format: 'percent',
    better: 'higher',
    minimum: {of: s => s.tpa, count: 25, noun: 'threes'},
    top: s => s.tpm,
    bottom: s => s.tpa,
  },
  ftPct: {
    name: 'Free throw %',
    short: 'FT%',
    meaning: 'The share of her foul shots that go in.',
    formula: 'FTM ÷ FTA',
    format: 'percent',
    better: 'higher',
    minimum: {of: s => s.fta, count: 20, noun: 'free throws'},
    top: s => s.ftm,
    bottom: s => s.fta,
  },
  threeRate: {
    name: 'Three-point rate',
    short: '3PAr',
    meaning:
      'How many of her shots are threes. It describes her style: more is not better.',
    formula: '3PA ÷ FGA',
    format: 'percent',
    better: 'neither',
    minimum: ENOUGH_SHOTS,
    top: s => s.tpa,
    bottom: s => s.fga,
  },
  ftRate: {
    name: 'Free throw rate',
    short: 'FTr',
    meaning:
      'The foul shots she earns for each shot she takes. Players who attack the rim draw the most.',
    formula: 'FTA ÷ FGA',
    format: 'hundredths',
    better: 'higher',
    minimum: ENOUGH_SHOTS,
    top: s => s.fta,
    bottom: s => s.fga,
  },
} satisfies Record<string, Entry>;
