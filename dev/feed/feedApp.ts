import {extent, sort} from 'd3-array';
import {memoize} from 'es-toolkit';
import {Hono} from 'hono';
import {HTTPException} from 'hono/http-exception';
import {feedDay} from '../../functions/src/feed/feedDay';
import {feedDate, type FeedLeague, type FeedSeason} from './format';
import {articlesOf, storyPage} from './stories';

const DEFAULT_LIMIT = 100;

const compactDay = memoize((date: string) =>
  feedDay(Date.parse(date)).replaceAll('-', ''),
);

function found<T>(thing: T | undefined): T {
  if (!thing) {
    throw new HTTPException(404);
  }
  return thing;
}

/** Whoever was listed for the team's latest game. */
function rosterOf(league: FeedLeague, season: FeedSeason, teamId: string) {
  const played = season
    .events()
    .filter(event => event.status.type.name === 'STATUS_FINAL')
    .filter(event =>
      event.competitions[0].competitors.some(side => side.team.id === teamId),
    );
  const latest = sort(played, event => event.date).at(-1);
  const box =
    latest &&
    season
      .summary(latest.id)
      ?.boxscore.players?.find(one => one.team.id === teamId);
  return (box?.statistics[0].athletes ?? []).map(({athlete}) => ({
    ...league.athletes.get(athlete.id),
    ...athlete,
  }));
}

/** Serves leagues at the same paths, and with the same limits, as the live feed. */
export function feedApp(leagues: FeedLeague[]) {
  const leagueAt = (slug: string) =>
    found(leagues.find(league => league.slug === slug));
  const newest = (slug: string) => found(leagueAt(slug).seasons[0]);
  const site = '/apis/site/v2/sports/basketball/:slug';

  return new Hono()
    .get(`${site}/scoreboard`, c => {
      const slug = c.req.param('slug');
      const {dates = compactDay(feedDate(Date.now())), limit = DEFAULT_LIMIT} =
        c.req.query();
      if (!/^\d+$/.test(dates)) {
        return c.json(
          {code: 400, message: 'Date ranges are not supported.'},
          400,
        );
      }
      const {year, standings} = newest(slug);
      const all = leagueAt(slug).seasons.flatMap(season => season.events());
      const [startDate, endDate] = extent(
        all.filter(event => event.season.year === year),
        event => event.date,
      );
      return c.json({
        leagues: [
          {
            id: '1',
            name: standings.name,
            abbreviation: standings.abbreviation,
            season: {year, startDate, endDate},
          },
        ],
        events: all
          .filter(event => compactDay(event.date).startsWith(dates))
          .slice(0, Number(limit)),
      });
    })
    .get(`${site}/summary`, c => {
      const {seasons} = leagueAt(c.req.param('slug'));
      return c.json(
        found(
          seasons
            .map(season => season.summary(c.req.query('event') ?? ''))
            .find(Boolean),
        ),
      );
    })
    .get(`${site}/teams/:teamId/roster`, c => {
      const {slug, teamId} = c.req.param();
      return c.json({athletes: rosterOf(leagueAt(slug), newest(slug), teamId)});
    })
    .get(`${site}/news`, c => {
      const slug = c.req.param('slug');
      return c.json({
        articles: articlesOf(newest(slug), slug, new URL(c.req.url).origin),
      });
    })
    .get('/apis/v2/sports/basketball/:slug/standings', c => {
      const {seasons} = leagueAt(c.req.param('slug'));
      return c.json(
        found(seasons.find(({year}) => String(year) === c.req.query('season')))
          .standings,
      );
    })
    .get('/stories/:slug/:eventId', c =>
      c.html(
        found(storyPage(newest(c.req.param('slug')), c.req.param('eventId'))),
      ),
    );
}
