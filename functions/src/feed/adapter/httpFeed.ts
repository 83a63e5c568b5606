import {uniq, uniqBy} from 'es-toolkit';
import ky, {type Options} from 'ky';
import pLimit from 'p-limit';
import {externalIdOf, leagueOf} from '../../../../domain/ids';
import {shiftDay, type Day} from '../../../../domain/sports/days';
import {feedDay} from '../feedDay';
import {SECOND} from '../../../../domain/time';
import type {Feed, LeagueReport} from '../feed';
import {parseMembers, parseRoster} from './membership';
import {parseNews} from './news';
import {parseLeague, parseScoreboard} from './scoreboard';
import {parseSummary} from './summary';

// A higher limit silently returns far fewer games, and there is no paging.
const SCOREBOARD_LIMIT = 500;
const DIVISION_ONE = 50;
const REQUESTS_AT_ONCE = 6;
const STORIES = 40;

/** Every day on which a season could have a game. */
function daysOf(
  {season: current, span, level}: LeagueReport,
  season: string,
): Day[] {
  const usual =
    level === 'college'
      ? [`${Number(season) - 1}-10-01`, `${season}-04-30`]
      : [`${season}-01-01`, `${season}-12-31`];
  // The Finals can run past the end date that the feed states.
  const [first = '', last = ''] =
    season === current
      ? [feedDay(span.start), shiftDay(feedDay(span.end), 31)]
      : usual;
  const days = [];
  for (let day = first; day <= last; day = shiftDay(day, 1)) {
    days.push(day);
  }
  return days;
}

interface HttpFeedOptions extends Pick<Options, 'fetch' | 'timeout' | 'retry'> {
  url: string;
  warn(message: string): void;
}

/** Reads the JSON format described in docs/feed.md. */
export function createHttpFeed({url, warn, ...options}: HttpFeedOptions): Feed {
  const inTurn = pLimit(REQUESTS_AT_ONCE);
  const client = ky.create({
    prefixUrl: url,
    timeout: 6 * SECOND,
    retry: {limit: 2, retryOnTimeout: true, maxRetryAfter: 5 * SECOND},
    ...options,
  });
  const get = (
    path: string,
    searchParams: Record<string, string | number> = {},
  ) =>
    // ky's time-out ends at the headers; the signal also ends a body that stalls.
    inTurn(() =>
      client(path, {
        searchParams,
        signal: AbortSignal.timeout(25 * SECOND),
      }).json(),
    );
  const site = (leagueId: string) =>
    `apis/site/v2/sports/basketball/${leagueId}`;

  async function scoreboard(leagueId: string, dayOrMonth: string) {
    const json = await get(`${site(leagueId)}/scoreboard`, {
      dates: dayOrMonth.replaceAll('-', ''),
      limit: SCOREBOARD_LIMIT,
      ...(leagueId.includes('college') && {groups: DIVISION_ONE}),
    });
    return parseScoreboard(json, {leagueId, warn});
  }
  const gamesOn = async (leagueId: string, day: Day) =>
    (await scoreboard(leagueId, day)).games;

  return {
    gamesOn,
    async gamesIn(league, season) {
      const days = daysOf(league, season);
      const months = await Promise.all(
        uniq(days.map(day => day.slice(0, 7))).map(async month => {
          const {games, listed} = await scoreboard(league.id, month);
          const itsDays = days.filter(day => day.startsWith(month));
          return listed < SCOREBOARD_LIMIT
            ? games
            : (
                await Promise.all(itsDays.map(day => gamesOn(league.id, day)))
              ).flat();
        }),
      );
      return uniqBy(months.flat(), game => game.id).filter(
        game => game.season === season,
      );
    },
    league: async leagueId =>
      parseLeague(await get(`${site(leagueId)}/scoreboard`), leagueId),
    members: async ({leagueId, season}) =>
      parseMembers(
        await get(`apis/v2/sports/basketball/${leagueId}/standings`, {season}),
        leagueId,
      ),
    boxScore: async game =>
      parseSummary(
        await get(`${site(game.leagueId)}/summary`, {event: game.externalId}),
        game,
      ),
    async roster(teamId) {
      const leagueId = leagueOf(teamId);
      const json = await get(
        `${site(leagueId)}/teams/${externalIdOf(teamId)}/roster`,
      );
      return parseRoster(json, {leagueId, warn});
    },
    news: async leagueId =>
      parseNews(await get(`${site(leagueId)}/news`, {limit: STORIES}), {
        leagueId,
        warn,
      }),
  };
}
