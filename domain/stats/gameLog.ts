import {greatest, mean, sort} from 'd3-array';
import {externalIdOf} from '../ids';
import {sumCounts, unpackCounts, type CountKey, type Counts} from './counts';
import {gamesIn, type LoggedGame, type Phase, type TeamLog} from './teamLog';

export interface Outing extends Omit<LoggedGame, 'lines' | 'against'> {
  teamId: string;
  won: boolean;
  counts: Counts;
}

/** Her games, oldest first. */
export function outingsOf(
  logs: readonly TeamLog[],
  playerId: string,
  phase: Phase,
): Outing[] {
  const outings = logs.flatMap(log =>
    gamesIn(log).flatMap(game => {
      const line = game.lines.find(([id]) => id === externalIdOf(playerId));
      return line && game.phase === phase
        ? {
            ...game,
            teamId: log.teamId,
            won: game.pointsFor > game.pointsAgainst,
            counts: unpackCounts(line[2]),
          }
        : [];
    }),
  );
  return sort(outings, outing => outing.tipoffAt);
}

export const FORM_GAMES = 5;

export const rollingAverage = (values: readonly number[]) =>
  values.map(
    (_, index) =>
      mean(values.slice(Math.max(0, index + 1 - FORM_GAMES), index + 1)) ?? 0,
  );

export const seasonHigh = (outings: readonly Outing[], key: CountKey) =>
  greatest(outings, outing => outing.counts[key]);

const SPLITS: [string, (outing: Outing) => boolean][] = [
  ['Home', outing => outing.atHome],
  ['Away', outing => !outing.atHome],
  ['Wins', outing => outing.won],
  ['Losses', outing => !outing.won],
];

export function splitsOf(outings: readonly Outing[]) {
  return SPLITS.map(([name, belongs]) => {
    const games = outings.filter(belongs);
    return {
      name,
      games: games.length,
      counts: sumCounts(games.map(outing => outing.counts)),
    };
  });
}

/** The games in which they played against each other. */
export function meetingsOf(
  first: readonly Outing[],
  second: readonly Outing[],
) {
  return first.flatMap(hers => {
    const theirs = second.find(
      other => other.gameId === hers.gameId && other.teamId !== hers.teamId,
    );
    return theirs ? [[hers, theirs] as const] : [];
  });
}
