import {MINUTE} from '../../../domain/time';
import type {Importer} from '../feed/feed';
import {importLeague} from '../feed/importLeague';
import {orWarn} from '../shared/server';
import {withLease} from './lease';

const WORK_FOR = 6 * MINUTE;
const LEASE = 9 * MINUTE;

/** Imports leagues, seasons, rosters and news, for as long as one run may. */
export function runBackfill(importer: Importer): Promise<void> {
  return withLease(importer, 'backfill', LEASE, async () => {
    const deadline = importer.now() + WORK_FOR;
    for (const plan of importer.leagues) {
      await orWarn(importer, `Could not import ${plan.leagueId}`, () =>
        importLeague(importer, plan, deadline),
      );
    }
  });
}
