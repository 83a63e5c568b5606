import {isEqual, merge} from 'es-toolkit';
import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import {seasonId, type SeasonKey} from '../../../domain/ids';
import type {BoxReport, Game} from '../../../domain/sports/models';
import {
  logEntries,
  teamLogId,
  type TeamLog,
} from '../../../domain/stats/teamLog';
import type {Server} from '../shared/server';
import {doc} from '../shared/store';

interface Played {
  game: Game;
  box: BoxReport | null;
}

/** Leaves a note that the next publish picks up, whichever run gets there. */
export function markUnpublished(
  server: Server,
  transaction: Transaction,
  {leagueId, season}: SeasonKey,
  teamIds: readonly string[],
) {
  transaction.set(
    doc(server, 'unpublished', seasonId({leagueId, season})),
    {leagueId, season, teamIds: FieldValue.arrayUnion(...teamIds)},
    {merge: true},
  );
}

/** Gathers what a batch of games does to team logs, so that each log is written once. */
export class SeasonChanges {
  private readonly logs = new Map<string, TeamLog>();

  note(before: Played | null, after: Played) {
    if (after.game.status !== 'final' || isEqual(before, after)) {
      return;
    }
    const lines = after.game.hasFinalBoxScore ? (after.box?.lines ?? []) : [];
    for (const entry of logEntries(after.game, lines)) {
      const id = teamLogId(entry.teamId, entry.season);
      this.logs.set(id, merge(this.logs.get(id) ?? {}, entry));
    }
  }

  write(server: Server, transaction: Transaction) {
    const seasons = new Map<string, TeamLog[]>();
    for (const [id, log] of this.logs) {
      transaction.set(doc(server, 'teamLogs', id), log, {merge: true});
      seasons.set(seasonId(log), [...(seasons.get(seasonId(log)) ?? []), log]);
    }
    for (const logs of seasons.values()) {
      markUnpublished(
        server,
        transaction,
        logs[0]!,
        logs.map(log => log.teamId),
      );
    }
  }
}
