import {isEqual, pick} from 'es-toolkit';
import {statLineId} from '../../../domain/ids';
import {mergeLines, statLinesOf} from '../../../domain/sports/boxScore';
import {advanceGame, applyClock} from '../../../domain/sports/gameStatus';
import type {BoxReport, Game, GameReport} from '../../../domain/sports/models';
import {writeRoom} from '../chat/rooms';
import {orWarn, type Server} from '../shared/server';
import {collection, doc, mirror, readByIds} from '../shared/store';
import type {Importer} from '../feed/feed';
import {SeasonChanges} from '../seasons/seasonChanges';

export interface GameRecord {
  game: Game;
  box: BoxReport | null;
}

/** Given a game as it is stored, what it should be; null leaves it alone. */
export type GameEdit = (stored: GameRecord | null) => GameRecord | null;

const statLineDocs = (record: GameRecord | null) =>
  new Map(
    record?.game.hasFinalBoxScore
      ? statLinesOf(record.game.id, record.box?.lines ?? []).map(line => [
          statLineId(line.gameId, line.playerId),
          line,
        ])
      : [],
  );

const broadcastDocs = (record: GameRecord | null) =>
  new Map(
    record?.game.broadcasts.map((broadcast, index) => [
      `${record.game.id}_${index}`,
      {...broadcast, gameId: record.game.id},
    ]),
  );

/**
 * The one way a game changes. Its box score, stat lines, broadcasts, team logs
 * and chat room change in the same transaction, so a run that is cut short or
 * overlaps another loses and doubles nothing.
 */
export function storeGames(
  server: Server,
  edits: Map<string, GameEdit>,
): Promise<Game[]> {
  const ids = [...edits.keys()];
  return server.db.runTransaction(async transaction => {
    const games = await readByIds(
      transaction,
      collection(server, 'games'),
      ids,
    );
    const withRooms = ids.filter(id => games.get(id)?.chatRoomId);
    const [boxes, rooms] = await Promise.all([
      readByIds(transaction, collection(server, 'boxScores'), [
        ...games.keys(),
      ]),
      readByIds(transaction, collection(server, 'chatRooms'), withRooms),
    ]);
    const seasonChanges = new SeasonChanges();

    const results = [...edits].flatMap(([id, edit]) => {
      const [storedGame, storedBox] = [games.get(id), boxes.get(id)];
      const before = storedGame
        ? {
            game: storedGame,
            box: storedBox ? pick(storedBox, ['lines', 'flow']) : null,
          }
        : null;
      const after = edit(before);
      if (!after) {
        return [];
      }
      const {game, box} = after;
      if (!isEqual(before?.game, game)) {
        transaction.set(doc(server, 'games', id), game);
      }
      if (box && !isEqual(before?.box, box)) {
        transaction.set(doc(server, 'boxScores', id), {
          ...box,
          updatedAt: server.now(),
        });
      }
      mirror(
        transaction,
        collection(server, 'statLines'),
        statLineDocs(before),
        statLineDocs(after),
      );
      mirror(
        transaction,
        collection(server, 'broadcasts'),
        broadcastDocs(before),
        broadcastDocs(after),
      );
      if (game.chatRoomId) {
        writeRoom(
          server,
          transaction,
          rooms.get(id) ?? null,
          game,
          box?.lines ?? [],
        );
      }
      seasonChanges.note(before, after);
      return game;
    });
    seasonChanges.write(server, transaction);
    return results;
  });
}

/** What time does to a stored game. */
export const byTheClock =
  (server: Server): GameEdit =>
  stored =>
    stored && {...stored, game: applyClock(stored.game, server.now())};

/** What the feed says of a game, with its box score if that is wanted and can be had. */
export async function fromFeed(
  importer: Importer,
  report: GameReport,
  wantsBoxScore: boolean,
): Promise<[id: string, edit: GameEdit]> {
  const fetched =
    wantsBoxScore && report.detail !== 'forfeit'
      ? await orWarn(importer, `No box score for game ${report.id}`, () =>
          importer.feed.boxScore(report),
        )
      : null;
  const edit: GameEdit = stored => {
    const game = advanceGame(stored?.game, report, importer.now());
    const isBehind = game.status === 'final' && report.status !== 'final';
    if (!fetched || isBehind) {
      return {game, box: stored?.box ?? null};
    }
    const entered = stored?.box?.lines.filter(line => line.byModerator) ?? [];
    return {
      game: {...game, hasFinalBoxScore: game.status === 'final'},
      box: {...fetched, lines: mergeLines(fetched.lines, entered)},
    };
  };
  return [report.id, edit];
}
