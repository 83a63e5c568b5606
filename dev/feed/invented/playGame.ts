import {sort} from 'd3-array';
import {periodEnd, REGULATION_PERIODS} from '../../../domain/sports/gameClock';
import {unpackCounts, type Counts} from '../../../domain/stats/counts';
import {feedClock, type FeedPlay} from '../format';
import type {Baller, Club} from './clubs';
import type {Dice} from './dice';

export interface Line extends Baller {
  counts: Counts;
}

export interface Side {
  club: Club;
  lines: Line[];
  onFloor: Line[];
  score: number;
  periods: number[];
}

const SUBSTITUTE_EVERY = 150;
const HOME_EDGE = 0.012;

/** Plays a game possession by possession, so that its score, box score and plays agree. */
export function playGame(dice: Dice, homeClub: Club, awayClub: Club) {
  const [home, away] = [homeClub, awayClub].map((club): Side => {
    const lines = club.roster.map(baller => ({
      ...baller,
      minutes: baller.minutes + dice.around(0, 2.5),
      touch:
        baller.touch + dice.around(club === homeClub ? HOME_EDGE : 0, 0.03),
      counts: unpackCounts([]),
    }));
    return {club, lines, onFloor: lines.slice(0, 5), score: 0, periods: []};
  }) as [Side, Side];
  const plays: FeedPlay[] = [];
  let period = 0;
  let second = 0;

  const who = (side: Side, habit: keyof Baller['habits'], not?: Line) =>
    dice.weighted(
      side.onFloor.filter(line => line !== not),
      line => line.habits[habit],
    );

  function shoot(
    side: Side,
    shooter: Line,
    worth: number,
    odds: number,
    coordinate?: FeedPlay['coordinate'],
  ) {
    const made = dice.chance(odds + shooter.touch);
    const points = made ? worth : 0;
    shooter.counts.pts += points;
    side.score += points;
    side.periods[period - 1]! += points;
    plays.push({
      period: {number: period},
      clock: {displayValue: feedClock(periodEnd(period) - second)},
      homeScore: home.score,
      awayScore: away.score,
      text: `${shooter.athlete.displayName} ${made ? 'makes' : 'misses'} ${worth === 1 ? 'free throw' : 'shot'}`,
      shootingPlay: true,
      scoringPlay: made,
      scoreValue: points,
      pointsAttempted: worth,
      participants: [{athlete: {id: shooter.athlete.id}}],
      coordinate,
    });
    return made;
  }

  function fieldGoal(side: Side, shooter: Line): boolean {
    const isThree = dice.chance(shooter.habits.threes);
    const twoPointFeet = dice.chance(0.6 - shooter.habits.threes / 2)
      ? dice.between(0, 4)
      : dice.between(5, 20);
    const feet = isThree ? dice.between(22.8, 25) : twoPointFeet;
    const angle = dice.between(-1.5, 1.5);
    const spot = {
      x: Math.round(25 + feet * Math.sin(angle)),
      y: Math.round(feet * Math.cos(angle)),
    };
    const twoPointOdds = feet < 5 ? 0.6 : 0.385;
    const made = shoot(
      side,
      shooter,
      isThree ? 3 : 2,
      isThree ? 0.33 : twoPointOdds,
      spot,
    );
    shooter.counts.fga += 1;
    shooter.counts.fgm += Number(made);
    shooter.counts.tpa += Number(isThree);
    shooter.counts.tpm += Number(isThree && made);
    return made;
  }

  /** Resolves one trip down the floor, and says whether the offense keeps the ball. */
  function trip(offense: Side, defense: Side): boolean {
    if (dice.chance(0.1)) {
      dice.pick(defense.onFloor).counts.pf += 1;
    }
    if (dice.chance(0.148)) {
      who(offense, dice.chance(0.4) ? 'passes' : 'shots').counts.tov += 1;
      who(defense, 'steals').counts.stl += Number(dice.chance(0.55));
      return false;
    }
    const shooter = who(offense, 'shots');
    if (dice.chance(0.16 - shooter.habits.threes / 8)) {
      dice.weighted(defense.onFloor, line =>
        Math.max(0.01, 5 - line.counts.pf),
      ).counts.pf += 1;
      shooter.counts.fta += 2;
      shooter.counts.ftm +=
        Number(shoot(offense, shooter, 1, 0.78)) +
        Number(shoot(offense, shooter, 1, 0.79));
      return false;
    }
    if (fieldGoal(offense, shooter)) {
      who(offense, 'passes', shooter).counts.ast += Number(dice.chance(0.66));
      return false;
    }
    who(defense, 'blocks').counts.blk += Number(dice.chance(0.11));
    const keepsBall = dice.chance(0.24);
    const {counts} = who(keepsBall ? offense : defense, 'boards');
    counts.reb += 1;
    counts[keepsBall ? 'oreb' : 'dreb'] += 1;
    return keepsBall;
  }

  function substitute(side: Side) {
    const share =
      (second + 3 * SUBSTITUTE_EVERY) / periodEnd(REGULATION_PERIODS);
    const owed = (line: Line) =>
      line.counts.pf >= 5
        ? -Infinity
        : line.minutes * share - line.counts.minutes;
    side.onFloor = sort(side.lines, line => -owed(line)).slice(0, 5);
  }

  let [offense, defense] = [home, away];
  let substitutedAt = 0;
  while (period < REGULATION_PERIODS || home.score === away.score) {
    period += 1;
    [home, away].forEach(side => side.periods.push(0));
    while (second < periodEnd(period)) {
      const lasts = Math.min(
        Math.round(dice.between(5, 22)),
        periodEnd(period) - second,
      );
      second += lasts;
      [...home.onFloor, ...away.onFloor].forEach(
        line => (line.counts.minutes += lasts / 60),
      );
      if (!trip(offense, defense)) {
        [offense, defense] = [defense, offense];
      }
      if (second - substitutedAt >= SUBSTITUTE_EVERY) {
        substitutedAt = second;
        [home, away].forEach(substitute);
      }
    }
  }
  return {home, away, plays};
}
