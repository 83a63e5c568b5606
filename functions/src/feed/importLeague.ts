import {isEqual, omit, range} from 'es-toolkit';
import {DAY, HOUR, type Millis} from '../../../domain/time';
import {publishSeasons} from '../seasons/publish';
import {orWarn} from '../shared/server';
import {collection, doc, mirror, read, readByIds} from '../shared/store';
import type {Importer, LeaguePlan, LeagueReport} from './feed';
import {importProgress, importSeason} from './importSeason';
import {importRosters} from './importTeams';

const CHECK_EVERY = {currentSeason: HOUR, pastSeason: DAY, rosters: DAY};

function storeLeague(importer: Importer, report: LeagueReport) {
  const ref = doc(importer, 'leagues', report.id);
  return importer.db.runTransaction(async transaction => {
    const stored = await read(ref, transaction);
    const league = {
      seasons: [],
      qualified: {},
      staleSince: null,
      ...stored,
      ...omit(report, ['span']),
    };
    if (!isEqual(stored, league)) {
      transaction.set(ref, league);
    }
  });
}

async function importNews(importer: Importer, leagueId: string) {
  const stories = new Map(
    (await importer.feed.news(leagueId)).map(story => [story.id, story]),
  );
  const news = collection(importer, 'news');
  await importer.db.runTransaction(async transaction =>
    mirror(
      transaction,
      news,
      await readByIds(transaction, news, [...stories.keys()]),
      stories,
    ),
  );
}

/** Does whatever is due for one league, newest season first. */
export async function importLeague(
  importer: Importer,
  {leagueId, firstSeason}: LeaguePlan,
  deadline: Millis,
): Promise<void> {
  const league = await importer.feed.league(leagueId);
  await storeLeague(importer, league);
  await orWarn(importer, `No news for ${leagueId}`, () =>
    importNews(importer, leagueId),
  );
  const isDue = (last: Millis, every: Millis) =>
    importer.now() - last >= every && importer.now() < deadline;

  const newest = Number(league.season);
  for (const season of range(
    newest,
    Math.min(firstSeason ?? newest, newest) - 1,
    -1,
  ).map(String)) {
    const {checkedAt} = await importProgress(importer, {leagueId, season});
    if (
      isDue(
        checkedAt,
        CHECK_EVERY[season === league.season ? 'currentSeason' : 'pastSeason'],
      )
    ) {
      await orWarn(importer, `Could not import ${leagueId} ${season}`, () =>
        importSeason(importer, league, season, deadline),
      );
      await publishSeasons(importer);
    }
  }

  const progressRef = doc(importer, 'leagueImports', leagueId);
  if (
    isDue((await read(progressRef))?.rostersAt ?? 0, CHECK_EVERY.rosters) &&
    (await importRosters(importer, {leagueId, season: league.season}))
  ) {
    await progressRef.set({rostersAt: importer.now()}, {merge: true});
  }
}
