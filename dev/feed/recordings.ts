import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {once} from 'es-toolkit';
import type {
  FeedAthlete,
  FeedEvent,
  FeedLeague,
  FeedSeason,
  FeedSummary,
} from './format';

// Logos and photos live on outside hosts, which development never asks for anything.
const readText = (path: string) =>
  gunzipSync(readFileSync(path))
    .toString()
    .replace(/"https?:\/\/[^"]*"/g, '""');

const readLines = <T>(path: string) =>
  readText(path)
    .split('\n')
    .filter(line => line.trim())
    .map(line => JSON.parse(line) as T);

function recordedSeason(folder: string, year: number): FeedSeason {
  const summaries = once(() => {
    const all = readLines<FeedSummary & {header: {id: string}}>(
      join(folder, `summaries-${year}.jsonl.gz`),
    );
    return new Map(all.map(summary => [summary.header.id, summary]));
  });
  return {
    year,
    standings: JSON.parse(readText(join(folder, `standings-${year}.json.gz`))),
    events: once(() =>
      readLines<FeedEvent>(join(folder, `scoreboard-events-${year}.jsonl.gz`)),
    ),
    summary: eventId => summaries().get(eventId),
  };
}

/** The leagues in a folder laid out as docs/feed.md describes. */
export function recordedLeagues(root: string): FeedLeague[] {
  const folders = existsSync(root)
    ? readdirSync(root, {withFileTypes: true})
    : [];
  const leagues = folders
    .filter(entry => !entry.isFile())
    .flatMap(({name: slug}) => {
      const folder = join(root, slug);
      const seasons = readdirSync(folder)
        .flatMap(
          file =>
            /^scoreboard-events-(\d{4})\.jsonl\.gz$/.exec(file)?.[1] ?? [],
        )
        .sort()
        .reverse()
        .map(year => recordedSeason(folder, Number(year)));
      const bios = join(folder, 'athletes.jsonl.gz');
      const athletes = existsSync(bios) ? readLines<FeedAthlete>(bios) : [];
      return seasons.length
        ? {slug, seasons, athletes: new Map(athletes.map(one => [one.id, one]))}
        : [];
    });
  if (leagues.length === 0) {
    throw new Error(
      `FEED_RECORDINGS is ${root}, which holds no league folder with a scoreboard-events-YEAR.jsonl.gz.`,
    );
  }
  return leagues;
}
