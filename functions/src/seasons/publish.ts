import {isEqual, union, uniqBy} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {leagueScopedId, seasonId, type SeasonKey} from '../../../domain/ids';
import type {League, SeasonTeam} from '../../../domain/sports/models';
import {
  computeStandings,
  PLAYOFF_SPOTS,
} from '../../../domain/sports/standings';
import {latestOutings} from '../../../domain/stats/gameLog';
import {Season} from '../../../domain/stats/season';
import {
  joinTable,
  splitTable,
  type SeasonTable,
} from '../../../domain/stats/seasonTable';
import {retally} from '../../../domain/stats/tally';
import {PHASES, teamLogId, type TeamLog} from '../../../domain/stats/teamLog';
import {orWarn, type Server} from '../shared/server';
import {
  collection,
  doc,
  mirror,
  read,
  readAll,
  readByIds,
} from '../shared/store';
import {tableParts} from './cards';
import {readPlayerChanges, withAppearance} from './players';

function appearancesIn(key: SeasonKey, tables: SeasonTable[], logs: TeamLog[]) {
  const logsByTeam = new Map(
    logs.map(log => [
      log.teamId,
      {players: log.players, latest: latestOutings(log)},
    ]),
  );
  const newestFirst = [...tables].reverse().flatMap(table => table.players);
  return new Map(
    uniqBy(newestFirst, player => player.id).flatMap(({id, stints}) => {
      const teamId = leagueScopedId(key.leagueId, stints.at(-1)?.team ?? '');
      const log = logsByTeam.get(teamId);
      const [identity, outing] = [log?.players?.[id], log?.latest.get(id)];
      const playerId = leagueScopedId(key.leagueId, id);
      return identity && outing
        ? [
            [
              playerId,
              withAppearance(playerId, identity, outing, key.season),
            ] as const,
          ]
        : [];
    }),
  );
}

async function standingsOf(
  server: Server,
  key: SeasonKey,
  league: League,
  members: SeasonTeam[],
) {
  // Read outside the transaction, so that a season of games is not locked. A game
  // that changes meanwhile marks the season unpublished again.
  const results = await readAll(
    collection(server, 'games')
      .where('leagueId', '==', key.leagueId)
      .where('season', '==', key.season)
      .where('status', '==', 'final'),
  );
  return computeStandings(league.level, members, results);
}

async function publishSeason(
  server: Server,
  transaction: Transaction,
  key: SeasonKey,
) {
  const id = seasonId(key);
  const [due, league, directory, standings] = await Promise.all([
    read(doc(server, 'unpublished', id), transaction),
    read(doc(server, 'leagues', key.leagueId), transaction),
    read(doc(server, 'directories', id), transaction),
    read(doc(server, 'standings', id), transaction),
  ]);
  if (!due || !league || !directory) {
    return;
  }
  const members = directory.teams;
  const logIds = members
    .filter(team => due.teamIds.includes(team.id))
    .map(team => teamLogId(team.id, key.season));
  const [rows, logsById] = await Promise.all([
    standingsOf(server, key, league, members),
    readByIds(transaction, collection(server, 'teamLogs'), logIds),
  ]);
  const logs = [...logsById.values()];
  const phases = await Promise.all(
    PHASES.map(async phase => {
      const tableKey = {...key, phase};
      const parts = await readAll(tableParts(server, tableKey), transaction);
      return {
        tableKey,
        parts,
        table: retally(tableKey, joinTable(parts), members, logs),
      };
    }),
  );
  const tables = phases.map(({table}) => table);
  const writePlayers = await readPlayerChanges(
    server,
    transaction,
    appearancesIn(key, tables, logs),
  );

  writePlayers();
  for (const {tableKey, parts, table} of phases) {
    const [before, after] = [parts, splitTable(tableKey, table)].map(
      all => new Map(all.map(one => [`${one.table}_${one.part}`, one])),
    );
    mirror(transaction, collection(server, 'seasonTables'), before!, after!);
  }
  if (!isEqual(standings?.rows, rows)) {
    transaction.set(doc(server, 'standings', id), {
      ...key,
      rows,
      playoffSpots: PLAYOFF_SPOTS[league.level],
      updatedAt: server.now(),
    });
  }
  const regular = new Season(phases[0]!.tableKey, phases[0]!.table);
  const published: League = {
    ...league,
    seasons: union(league.seasons, [key.season]).sort().reverse(),
    qualified: {...league.qualified, [key.season]: regular.qualified.length},
  };
  if (!isEqual(league, published)) {
    transaction.set(doc(server, 'leagues', league.id), published);
  }
  transaction.delete(doc(server, 'unpublished', id));
}

/** Brings standings, season stats, similarity and players up to date wherever games have changed. */
export async function publishSeasons(server: Server): Promise<void> {
  for (const {leagueId, season} of await readAll(
    collection(server, 'unpublished'),
  )) {
    await orWarn(server, `Could not publish ${leagueId} ${season}`, () =>
      server.db.runTransaction(transaction =>
        publishSeason(server, transaction, {leagueId, season}),
      ),
    );
  }
}
