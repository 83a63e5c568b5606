import {sum} from 'd3-array';
import {
  periodName,
  REGULATION_PERIODS,
  secondsOnClock,
} from '../sports/gameClock';
import {homeLeadOf} from '../sports/gameStatus';
import {statusLabel} from '../sports/labels';
import type {BoxLine, Game, Scoreline} from '../sports/models';

export interface Moment {
  /** Names the event, so that it is posted once however often it is seen. */
  key: string;
  text: string;
}

const LATE_SECONDS = 300;
const BIG_NIGHTS = [
  {stat: 'pts', noun: 'points', marks: [50, 40, 30]},
  {stat: 'reb', noun: 'rebounds', marks: [20, 15]},
  {stat: 'ast', noun: 'assists', marks: [15, 12]},
  {stat: 'tpm', noun: 'threes', marks: [7]},
] as const;

function standing(game: Game, home: number, away: number, verb: string) {
  const leader = home > away ? game.home : game.away;
  return home === away
    ? `Tied at ${home}`
    : `${leader?.shortName ?? 'They'} ${verb} ${Math.max(home, away)}–${Math.min(home, away)}`;
}

const standingNow = (game: Game, verb: string) =>
  standing(game, game.homeScore ?? 0, game.awayScore ?? 0, verb);

function periodEnd(game: Game): Moment[] {
  const atBreak = game.detail === 'halftime' || game.detail === 'endOfPeriod';
  const ended = atBreak ? game.period : game.period - 1;
  if (ended < 1 || game.homePeriods.length < ended) {
    return [];
  }
  const [home = 0, away = 0] = [game.homePeriods, game.awayPeriods].map(
    scores => sum(scores.slice(0, ended)),
  );
  const name = ended === 2 ? 'Halftime' : `End of ${periodName(ended)}`;
  return [
    {
      key: `period-${ended}`,
      text: `${name} · ${standing(game, home, away, 'lead')}`,
    },
  ];
}

function lateSwing(before: Scoreline | undefined, game: Game): Moment[] {
  const isLate =
    game.period >= REGULATION_PERIODS &&
    secondsOnClock(game.clock) <= LATE_SECONDS;
  const swung =
    before?.status === 'live' &&
    before.homeScore !== null &&
    Math.sign(homeLeadOf(before)) !== Math.sign(homeLeadOf(game));
  return isLate && swung && !game.detail
    ? [
        {
          key: `swing-${game.homeScore}-${game.awayScore}`,
          text: standingNow(game, 'take the lead,'),
        },
      ]
    : [];
}

function bigNights(line: BoxLine): Moment[] {
  const {playerId, name, pts, reb, ast} = line;
  const nights = BIG_NIGHTS.flatMap(({stat, noun, marks}) => {
    const mark = marks.find(one => line[stat] >= one);
    return mark
      ? {
          key: `night-${playerId}-${stat}-${mark}`,
          text: `${name} is up to ${line[stat]} ${noun}`,
        }
      : [];
  });
  return Math.min(pts, reb, ast) >= 10
    ? [
        ...nights,
        {key: `night-${playerId}-triple`, text: `Triple-double for ${name}`},
      ]
    : nights;
}

export function momentsOf(
  before: Scoreline | undefined,
  game: Game,
  lines: readonly BoxLine[],
): Moment[] {
  if (game.status === 'final') {
    return [{key: 'final', text: `Final · ${standingNow(game, 'win')}`}];
  }
  if (game.status === 'postponed') {
    return [
      {key: 'postponed', text: `Game ${statusLabel(game).toLowerCase()}`},
    ];
  }
  if (game.status !== 'live' || game.period === 0) {
    return [];
  }
  return [
    ...(game.period === 1
      ? [{key: 'tipoff', text: 'Tip-off · Enjoy the game'}]
      : []),
    ...periodEnd(game),
    ...lines.flatMap(bigNights),
    ...lateSwing(before, game),
  ];
}
