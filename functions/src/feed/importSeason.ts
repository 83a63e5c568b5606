import {sort} from 'd3-array';
import {chunk, isEqual} from 'es-toolkit';
import {seasonId, type SeasonKey} from '../../../domain/ids';
import {advanceGame} from '../../../domain/sports/gameStatus';
import type {Game, GameReport} from '../../../domain/sports/models';
import {DAY, type Millis} from '../../../domain/time';
import {fromFeed, storeGames} from '../games/storeGames';
import {
  collection,
  deleteMatching,
  doc,
  read,
  readAll,
  type SeasonImport,
} from '../shared/store';
import type {Importer, LeagueReport} from './feed';
import {storeMembers, withColors} from './importTeams';

const GAMES_PER_COMMIT = 20;
const OMISSIONS_TO_DROP = 3;
/** Box scores are mostly corrected within days; a weekly audit finds the rest. */
const CORRECTIONS_EXPECTED_FOR = 3 * DAY;
const AUDIT_EVERY = 7 * DAY;

const NEVER_IMPORTED: SeasonImport = {
  checkedAt: 0,
  auditedAt: 0,
  auditedThrough: 0,
  omissions: {},
};

export const importProgress = async (importer: Importer, key: SeasonKey) =>
  (await read(doc(importer, 'seasonImports', seasonId(key)))) ?? NEVER_IMPORTED;

/** "If Necessary" games that turn out not to be simply vanish from the feed. */
async function dropOmitted(
  importer: Importer,
  omitted: Game[],
  before: Record<string, number>,
) {
  const omissions: Record<string, number> = {};
  for (const {id} of omitted.filter(
    game => game.status === 'scheduled' && game.homeScore === null,
  )) {
    const count = (before[id] ?? 0) + 1;
    if (count < OMISSIONS_TO_DROP) {
      omissions[id] = count;
    } else {
      await deleteMatching(
        collection(importer, 'broadcasts').where('gameId', '==', id),
      );
      await doc(importer, 'chatRooms', id).delete();
      await doc(importer, 'games', id).delete();
    }
  }
  return omissions;
}

/** Imports a season's teams, games and box scores. Past `deadline` it stops, and the next run resumes there. */
export async function importSeason(
  importer: Importer,
  league: LeagueReport,
  season: string,
  deadline: Millis,
): Promise<void> {
  const key = {leagueId: league.id, season};
  const progressRef = doc(importer, 'seasonImports', seasonId(key));
  const [progress, members, reports, storedGames] = await Promise.all([
    importProgress(importer, key),
    importer.feed.members(key),
    importer.feed.gamesIn(league, season),
    readAll(
      collection(importer, 'games')
        .where('leagueId', '==', league.id)
        .where('season', '==', season),
    ),
  ]);
  if (reports.length === 0 && storedGames.length > 0) {
    throw new Error('the feed lists no game');
  }
  await storeMembers(importer, key, withColors(members, reports));

  const startedAt = importer.now();
  const stored = new Map(storedGames.map(game => [game.id, game]));
  const isAudit = startedAt - progress.auditedAt >= AUDIT_EVERY;
  const wantsBoxScore = ({id, status, tipoffAt}: GameReport) =>
    status === 'final' &&
    (!stored.get(id)?.hasFinalBoxScore ||
      tipoffAt > startedAt - CORRECTIONS_EXPECTED_FOR ||
      (isAudit && tipoffAt >= progress.auditedThrough));
  const needsWork = (report: GameReport) => {
    const known = stored.get(report.id);
    // The tick follows live games, with fresher scores than these.
    const isTicking = known?.status === 'live' && report.status === 'live';
    const hasChanged = !isEqual(known, advanceGame(known, report, startedAt));
    return !isTicking && (hasChanged || wantsBoxScore(report));
  };

  const work = sort(reports.filter(needsWork), report => report.tipoffAt);
  const batches = chunk(work, GAMES_PER_COMMIT);
  const fetchBatch = (batch: GameReport[] = []) =>
    Promise.all(
      batch.map(report => fromFeed(importer, report, wantsBoxScore(report))),
    );
  let fetching = fetchBatch(batches[0]);
  for (const [index, batch] of batches.entries()) {
    const edits = new Map(await fetching);
    const isOutOfTime =
      importer.now() >= deadline && index + 1 < batches.length;
    // The next batch downloads while this one is written.
    fetching = fetchBatch(isOutOfTime ? [] : batches[index + 1]);
    await storeGames(importer, edits);
    if (isAudit) {
      const auditedThrough = Math.max(
        progress.auditedThrough,
        batch.at(-1)?.tipoffAt ?? 0,
      );
      await progressRef.set({...progress, auditedThrough});
    }
    if (isOutOfTime) {
      return;
    }
  }

  const listed = new Set(reports.map(report => report.id));
  const omitted = storedGames.filter(game => !listed.has(game.id));
  await progressRef.set({
    checkedAt: startedAt,
    auditedAt: isAudit ? startedAt : progress.auditedAt,
    auditedThrough: 0,
    omissions: await dropOmitted(importer, omitted, progress.omissions),
  });
}
