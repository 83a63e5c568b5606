import {merge} from 'es-toolkit';
import {computeStandings} from '../../domain/sports/standings';
import {Season} from '../../domain/stats/season';
import {retally} from '../../domain/stats/tally';
import {logEntries, type TeamLog} from '../../domain/stats/teamLog';
import {createHttpFeed} from '../../functions/src/feed/adapter/httpFeed';
import {feedApp} from './feedApp';
import type {FeedLeague} from './format';

/** The production adapter, reading the local feed without a socket. */
export function inProcessFeed(
  leagues: FeedLeague[],
  warn: (message: string) => void = console.error,
) {
  const app = feedApp(leagues);
  return createHttpFeed({
    url: 'http://localhost',
    fetch: async request => app.request(request),
    timeout: false,
    warn,
  });
}

/** A whole season through the production adapter and domain code, with no database. */
export async function offlineSeason(
  leagues: FeedLeague[],
  leagueId: string,
  year: string,
) {
  const feed = inProcessFeed(leagues);
  const key = {leagueId, season: year, phase: 'regular' as const};
  const league = await feed.league(leagueId);
  const members = await feed.members(key);
  const games = await feed.gamesIn(league, year);
  const logsByTeam = new Map<string, TeamLog>();
  for (const game of games.filter(
    one => one.status === 'final' && one.detail !== 'forfeit',
  )) {
    for (const entry of logEntries(
      game,
      (await feed.boxScore(game))?.lines ?? [],
    )) {
      logsByTeam.set(
        entry.teamId,
        merge(logsByTeam.get(entry.teamId) ?? {}, entry),
      );
    }
  }
  const logs = [...logsByTeam.values()];
  const table = retally(key, {teams: [], players: []}, members, logs);
  return {
    members,
    games,
    logs,
    table,
    standings: computeStandings(league.level, members, games),
    season: new Season(key, table),
  };
}
