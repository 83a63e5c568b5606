import {useQueries} from '@tanstack/react-query';
import {useCallback} from 'react';
import {outingsOf} from '../../../domain/stats/gameLog';
import {Season, type PlayerSeason} from '../../../domain/stats/season';
import {
  joinTable,
  keyOfTable,
  tableId,
  type TableKey,
  type TablePart,
} from '../../../domain/stats/seasonTable';
import type {TeamLog} from '../../../domain/stats/teamLog';
import {optionsFor} from '../../services/data/cache';
import {
  playerRead,
  seasonTableRead,
  teamLogsRead,
} from '../../services/sports/leagues';
import {oncePer} from '../../utils/oncePer';
import {useCached, useDerived, useRead} from '../app/useRead';
import {useServices} from '../app/useServices';

// Shared by every screen, along with whatever it has worked out so far.
const opened = oncePer(
  (parts: TablePart[], id: string) =>
    new Season(keyOfTable(id), joinTable(parts)),
);

export function useSeason(key: TableKey | undefined) {
  const id = key ? tableId(key) : '';
  return useDerived(
    useRead(key && seasonTableRead(key)),
    useCallback((parts: TablePart[]) => opened(parts, id), [id]),
  );
}

/** The same phase of every season that she played, newest first, as each arrives. */
export function useCareer(shown: Season, playerId: string): Season[] {
  const {db} = useServices();
  const keys = (useCached(playerRead(playerId)).data?.seasons ?? []).map(
    season => ({...shown.key, season}),
  );
  const tables = useQueries({
    queries: keys.map(key => optionsFor(db, seasonTableRead(key))),
  });
  return tables.flatMap(({data}, index) =>
    data ? opened(data, tableId(keys[index]!)) : [],
  );
}

export function useOutings({key}: Season, player: PlayerSeason) {
  const teamIds = player.stints.map(stint => stint.side.team.id);
  return useDerived(
    useRead(teamLogsRead(teamIds, key.season)),
    useCallback(
      (logs: TeamLog[]) => outingsOf(logs, player.id, key.phase),
      [key.phase, player.id],
    ),
  );
}
