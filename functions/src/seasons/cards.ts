import {leagueOf} from '../../../domain/ids';
import type {
  ComparisonCard,
  ComparisonRequest,
} from '../../../domain/stats/cards';
import {comparisonCardOf} from '../../../domain/stats/comparisonCard';
import {Season} from '../../../domain/stats/season';
import {
  joinTable,
  tableId,
  type TableKey,
} from '../../../domain/stats/seasonTable';
import {refuse} from '../shared/refusal';
import type {Server} from '../shared/server';
import {collection, readAll} from '../shared/store';

export const tableParts = (server: Server, key: TableKey) =>
  collection(server, 'seasonTables').where('table', '==', tableId(key));

export const readSeason = async (server: Server, key: TableKey) =>
  new Season(key, joinTable(await readAll(tableParts(server, key))));

export async function fillComparison(
  server: Server,
  request: ComparisonRequest,
): Promise<ComparisonCard> {
  const key = {
    leagueId: leagueOf(request.firstId),
    season: request.season,
    phase: request.phase,
  };
  return (
    comparisonCardOf(await readSeason(server, key), request) ??
    refuse(
      'not-found',
      'Both players need stats in the same league and season.',
    )
  );
}
