import {where} from 'firebase/firestore';
import {seasonId, type SeasonKey} from '../../../domain/ids';
import {tableId, type TableKey} from '../../../domain/stats/seasonTable';
import {docRead, queryRead} from '../data/read';

export const leaguesRead = queryRead('leagues', 'all');
export const directoriesRead = queryRead('directories', 'all');

export const standingsRead = (key: SeasonKey) =>
  docRead('standings', seasonId(key));
export const teamRead = (teamId: string) => docRead('teams', teamId);
export const playerRead = (playerId: string) => docRead('players', playerId);

export const rosterRead = (teamId: string) =>
  queryRead(
    'players',
    `roster ${teamId}`,
    where('teamId', '==', teamId),
    where('onRoster', '==', true),
  );

export const seasonTableRead = (key: TableKey) =>
  queryRead('seasonTables', tableId(key), where('table', '==', tableId(key)));

export const teamLogsRead = (teamIds: string[], season: string) =>
  queryRead(
    'teamLogs',
    `${teamIds} ${season}`,
    where('teamId', 'in', teamIds),
    where('season', '==', season),
  );
