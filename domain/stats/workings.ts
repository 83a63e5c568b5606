import {uniq} from 'es-toolkit';
import {withCommas} from '../text';
import {COLUMN_NAMES} from './catalogue/boxScoreStats';
import {COUNT_KEYS, type Counts} from './counts';
import {perTerms} from './per';
import {gameMinutes} from './possessions';
import type {Season, Stint, TeamSeason} from './season';

type Terms = Record<string, number>;

const TERM = /\d?[A-Za-z]\w*/g;

const COUNT_OWNERS = {'': '', Tm: 'her team’s ', Opp: 'opponents’ '};

const TERM_MEANINGS: Record<string, string> = {
  GP: 'games played',
  T: 'minutes the team has played',
  Poss: 'the team’s possessions, estimated from shots, rebounds and turnovers',
  Credit:
    'her box score in points: makes, assists, rebounds, steals and blocks, less misses, turnovers and fouls',
  Pace: 'the league’s pace ÷ her team’s',
  Scale: 'what brings the league’s average to 15',
  ...Object.fromEntries(
    Object.entries(COUNT_OWNERS).flatMap(([prefix, whose]) =>
      Object.values(COLUMN_NAMES).map(({short, label}) => [
        prefix + short,
        whose + label.toLowerCase(),
      ]),
    ),
  ),
};

const countTerms = (prefix: keyof typeof COUNT_OWNERS, counts: Counts): Terms =>
  Object.fromEntries(
    COUNT_KEYS.map(key => [prefix + COLUMN_NAMES[key].short, counts[key]]),
  );

export const teamTerms = (side: TeamSeason): Terms => ({
  ...countTerms('Tm', side.own),
  ...countTerms('Opp', side.against),
  T: gameMinutes(side.own),
  Poss: side.possessions,
});

export function stintTerms(season: Season, stint: Stint): Terms {
  const {credit, paceFactor, scale} = perTerms(season, stint);
  return {
    ...teamTerms(stint.side),
    ...countTerms('', stint),
    GP: stint.games,
    Credit: credit,
    Pace: paceFactor,
    Scale: scale,
  };
}

const showTerm = (value: number) =>
  value >= 1000
    ? withCommas(value)
    : String(Number(value.toPrecision(4))).replace('-', '−');

/** The formula with numbers in place of its terms. */
export const workThrough = (formula: string, terms: Terms) =>
  formula.replace(TERM, term => showTerm(terms[term] ?? NaN));

export const legendOf = (formula: string) =>
  uniq(formula.match(TERM) ?? []).map(term => ({
    term,
    meaning: TERM_MEANINGS[term],
  }));
