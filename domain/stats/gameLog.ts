import {greatest, mean, sort} from 'd3-array';
import {omit} from 'es-toolkit';
import {externalIdOf} from '../ids';
import {
  sumCounts,
  unpackCounts,
  type CountKey,
  type Counts,
  type PackedCounts,
} from './counts';
import {gamesIn, type LoggedGame, type Phase, type TeamLog} from './teamLog';

export interface Outing extends Omit<LoggedGame, 'lines' | 'against'> {
  teamId: string;
  won: boolean;
  counts: Counts;
}

const outingOf = (
  teamId: string,
  game: LoggedGame,
  packed: PackedCounts,
): Outing => ({
  ...omit(game, ['lines', 'against']),
  teamId,
  won: game.pointsFor > game.pointsAgainst,
  counts: unpackCounts(packed),
});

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
        ? outingOf(log.teamId, game, line[2])
        : [];
    }),
  );
  return sort(outings, outing => outing.tipoffAt);
}

/** Each player's last game for this team, by the feed's id. */
export function latestOutings(log: TeamLog) {
  const last = new Map(
    gamesIn(log).flatMap(game =>
      game.lines.map(([id, , counts]) => [id, {game, counts}] as const),
    ),
  );
  return new Map(
    [...last].map(([id, {game, counts}]) => [
      id,
      outingOf(log.teamId, game, counts),
    ]),
  );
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
