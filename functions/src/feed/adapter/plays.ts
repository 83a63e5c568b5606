import {z} from 'zod';
import {secondsPlayed} from '../../../../domain/sports/gameClock';
import type {ScoreMark} from '../../../../domain/sports/gameFlow';
import type {Shot} from '../../../../domain/stats/shots';
import {feedId, optional} from './shapes';

export const playShape = z.object({
  period: z.object({number: z.int().min(1)}),
  clock: z.object({displayValue: z.string()}),
  homeScore: z.int(),
  awayScore: z.int(),
  text: optional(z.string()),
  type: optional(z.object({text: z.string()})),
  shootingPlay: optional(z.boolean()),
  scoringPlay: optional(z.boolean()),
  scoreValue: optional(z.number()),
  pointsAttempted: optional(z.number()),
  coordinate: optional(z.object({x: z.number(), y: z.number()})),
  participants: optional(z.array(z.object({athlete: z.object({id: feedId})}))),
});

type Play = z.infer<typeof playShape>;

const BASKET_X = 25;
const COURT_LENGTH = 94;
const LONG_MISS_FEET = 22;

export const markOf = (play: Play): ScoreMark => ({
  second: secondsPlayed(play.period.number, play.clock.displayValue),
  home: play.homeScore,
  away: play.awayScore,
});

function isThree(play: Play, feet: number): boolean {
  if (play.pointsAttempted) {
    return play.pointsAttempted === 3;
  }
  return play.scoringPlay
    ? play.scoreValue === 3
    : /three point/i.test(play.text ?? '') || feet >= LONG_MISS_FEET;
}

/** The field goal attempt that a play describes, if it is one and has a place on the court. */
export function shotOf(play: Play): (Shot & {shooter: string})[] {
  const shooter = play.participants?.[0]?.athlete.id;
  const isFreeThrow = /free ?throw/i.test(`${play.type?.text} ${play.text}`);
  if (!play.shootingPlay || isFreeThrow || !shooter || !play.coordinate) {
    return [];
  }
  const x = play.coordinate.x - BASKET_X;
  const {y} = play.coordinate;
  const feet = Math.hypot(x, y);
  // An unplaced play carries a huge negative coordinate.
  return feet > COURT_LENGTH
    ? []
    : [
        {
          shooter,
          x,
          y,
          isThree: isThree(play, feet),
          made: play.scoringPlay === true,
        },
      ];
}
