import {chunk, isEqual, uniq} from 'es-toolkit';
import {feedDay, feedDayStart} from './feedDay';
import {
  advanceGame,
  applyClock,
  GIVE_UP_AFTER,
  ROOM_LEAD,
  STALE_AFTER,
} from '../../../domain/sports/gameStatus';
import type {GameReport, League} from '../../../domain/sports/models';
import {DAY, HOUR} from '../../../domain/time';
import {byTheClock, fromFeed, storeGames} from '../games/storeGames';
import {orWarn} from '../shared/server';
import {collection, doc, read, readAll} from '../shared/store';
import type {Importer} from './feed';

const GAMES_PER_COMMIT = 10;

async function recordHealth(
  importer: Importer,
  league: League,
  answered: boolean,
) {
  const ref = doc(importer, 'leagueImports', league.id);
  const before = (await read(ref))?.failingSince ?? null;
  const failingSince = answered ? null : (before ?? importer.now());
  if (failingSince !== before) {
    await ref.set({failingSince}, {merge: true});
  }
  // Every open app listens to the league, so it changes only when the mark does.
  const isStale =
    failingSince !== null && importer.now() - failingSince >= STALE_AFTER;
  const staleSince = isStale ? failingSince : null;
  if (staleSince !== league.staleSince) {
    await doc(importer, 'leagues', league.id).update({staleSince});
  }
}

/** Brings a league's games of the day up to date, by the feed if it answers and by the clock regardless. */
export async function pollLeague(
  importer: Importer,
  league: League,
): Promise<void> {
  const now = importer.now();
  // Always by date: without one the scoreboard shows yesterday until mid-morning.
  const days = uniq([
    feedDay(now - GIVE_UP_AFTER - HOUR),
    feedDay(now + ROOM_LEAD),
  ]);
  const games = collection(importer, 'games').where(
    'leagueId',
    '==',
    league.id,
  );
  const [reports, ofTheDay, live] = await Promise.all([
    orWarn(importer, `The ${league.id} scoreboard failed`, async () =>
      (
        await Promise.all(
          days.map(day => importer.feed.gamesOn(league.id, day)),
        )
      ).flat(),
    ),
    readAll(
      games
        .where('tipoffAt', '>=', feedDayStart(days[0]!))
        .where('tipoffAt', '<', now + DAY),
    ),
    readAll(games.where('status', '==', 'live')),
  ]);
  const stored = new Map([...ofTheDay, ...live].map(game => [game.id, game]));
  const isSuspiciouslyEmpty =
    reports?.length === 0 && live.some(game => game.homeScore !== null);
  if (isSuspiciouslyEmpty) {
    importer.warn(
      `The ${league.id} scoreboard is empty during game ${live[0]?.id}`,
    );
  }
  await recordHealth(
    importer,
    league,
    reports !== undefined && !isSuspiciouslyEmpty,
  );

  const wantsBoxScore = ({id, status}: GameReport) =>
    status === 'live' ||
    (status === 'final' && !stored.get(id)?.hasFinalBoxScore);
  const hasNews = (report: GameReport) => {
    const known = stored.get(report.id);
    return (
      wantsBoxScore(report) || !isEqual(known, advanceGame(known, report, now))
    );
  };
  const edits = new Map([
    ...[...stored.values()]
      .filter(game => !isEqual(game, applyClock(game, now)))
      .map(game => [game.id, byTheClock(importer)] as const),
    ...(await Promise.all(
      (reports ?? [])
        .filter(hasNews)
        .map(report => fromFeed(importer, report, wantsBoxScore(report))),
    )),
  ]);
  for (const batch of chunk([...edits], GAMES_PER_COMMIT)) {
    await storeGames(importer, new Map(batch));
  }
}
