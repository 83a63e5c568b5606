import {range, sum} from 'd3-array';
import {randomLcg} from 'd3-random';
import {secondsPlayed} from '../../domain/sports/gameClock';
import {
  MADE_AND_TRIED,
  type FeedPlay,
  type FeedRow,
  type FeedSummary,
} from './format';

const secondOf = (play: FeedPlay) =>
  secondsPlayed(play.period.number, play.clock.displayValue);

interface Basket {
  second: number;
  points: number;
}

/** When she scored: by the plays where there are any, and else spread through the game. */
function basketsOf(
  row: FeedRow,
  keys: string[],
  plays: FeedPlay[],
  length: number,
): Basket[] {
  const made = (key: string) =>
    Number.parseInt(row.stats[keys.indexOf(key)] ?? '', 10) || 0;
  const threes = made(MADE_AND_TRIED.threes);
  const counts = [
    made(MADE_AND_TRIED.freeThrows),
    made(MADE_AND_TRIED.fieldGoals) - threes,
    threes,
  ];
  const hers = plays.filter(
    play =>
      play.scoringPlay && play.participants?.[0]?.athlete.id === row.athlete.id,
  );
  const roll = randomLcg(Number(row.athlete.id) || 1);
  return counts.flatMap((count, index) => {
    const points = index + 1;
    const known = hers.filter(play => play.scoreValue === points).map(secondOf);
    return range(count).map(nth => ({
      points,
      second: known[nth] ?? roll() * length,
    }));
  });
}

function rowSoFar(
  row: FeedRow,
  keys: string[],
  baskets: Basket[],
  share: number,
): FeedRow {
  const worth = (...points: number[]) =>
    baskets.filter(one => points.includes(one.points)).length;
  const makes: Record<string, number> = {
    [MADE_AND_TRIED.freeThrows]: worth(1),
    [MADE_AND_TRIED.fieldGoals]: worth(2, 3),
    [MADE_AND_TRIED.threes]: worth(3),
  };
  const stats = row.stats.map((cell, column) => {
    const key = keys[column] ?? '';
    const made = makes[key];
    if (made === undefined) {
      return String(
        key === 'points'
          ? sum(baskets, one => one.points)
          : Math.round(Number(cell) * share) || 0,
      );
    }
    const [allMade = 0, allTried = 0] = cell.split('-').map(Number);
    return `${made}-${made + Math.round((allTried - allMade) * share)}`;
  });
  return {...row, stats};
}

/** A finished game of `length` seconds, wound back to `second`. */
export function gameSoFar(
  {boxscore, plays = []}: FeedSummary,
  second: number,
  length: number,
) {
  const baskets = new Map<string, Basket[]>();
  const summary: FeedSummary = {
    plays: plays.filter(play => secondOf(play) <= second),
    boxscore: {
      players: boxscore.players?.map(
        ({team, statistics: [{keys, athletes}]}) => {
          const scored = athletes.map(row =>
            basketsOf(row, keys, plays, length).filter(
              basket => basket.second <= second,
            ),
          );
          baskets.set(team.id, scored.flat());
          const rows = athletes.map((row, index) =>
            rowSoFar(row, keys, scored[index]!, second / length),
          );
          return {team, statistics: [{keys, athletes: rows}]};
        },
      ),
    },
  };
  const scoreBy = (teamId: string, until: number) =>
    sum(baskets.get(teamId) ?? [], basket =>
      basket.second <= until ? basket.points : 0,
    );
  return {summary, scoreBy};
}
