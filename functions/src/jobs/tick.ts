import {setTimeout as sleep} from 'node:timers/promises';
import {MINUTE, SECOND, type Millis} from '../../../domain/time';
import {paceRoom} from '../chat/rooms';
import type {Importer} from '../feed/feed';
import {pollLeague} from '../feed/pollLeague';
import {announceTipoffs, remindOfEvents} from '../notifications/announcements';
import {publishSeasons} from '../seasons/publish';
import {orWarn} from '../shared/server';
import {collection, readAll, readByIds} from '../shared/store';
import {withLease} from './lease';

const POLL_EVERY = 15 * SECOND;
const LEASE = 2 * MINUTE;

/** Resolves to whether any game is live. */
export async function pollOnce(importer: Importer): Promise<boolean> {
  const leagueIds = importer.leagues.map(plan => plan.leagueId);
  const leagues = await readByIds(
    importer.db,
    collection(importer, 'leagues'),
    leagueIds,
  );
  await Promise.all(
    [...leagues.values()].map(league =>
      orWarn(importer, `Could not poll ${league.id}`, () =>
        pollLeague(importer, league),
      ),
    ),
  );
  const live = await readAll(
    collection(importer, 'games').where('status', '==', 'live'),
  );
  await Promise.all([
    publishSeasons(importer),
    orWarn(importer, 'Could not announce tip-offs', () =>
      announceTipoffs(importer, live),
    ),
    orWarn(importer, 'Could not send event reminders', () =>
      remindOfEvents(importer),
    ),
    ...live.map(({id}) =>
      orWarn(importer, `Could not pace room ${id}`, () =>
        paceRoom(importer, id),
      ),
    ),
  ]);
  return live.length > 0;
}

/** One minute's work. Schedules fire no faster, so it polls up to four times while a game is live. */
export function runTick(
  importer: Importer,
  wait: (delay: Millis) => Promise<unknown> = sleep,
): Promise<void> {
  return withLease(importer, 'tick', LEASE, async () => {
    const start = importer.now();
    while (await pollOnce(importer)) {
      const elapsed = importer.now() - start;
      const nextPoll = (Math.floor(elapsed / POLL_EVERY) + 1) * POLL_EVERY;
      if (nextPoll >= MINUTE) {
        return;
      }
      await wait(nextPoll - elapsed);
    }
  });
}
