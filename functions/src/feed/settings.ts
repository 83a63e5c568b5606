import {z} from 'zod';
import type {Server} from '../shared/server';
import {createHttpFeed} from './adapter/httpFeed';
import type {Importer} from './feed';

const leagueEntry = z
  .string()
  .regex(
    /^[a-z][a-z\d-]*(:\d{4})?$/,
    'Set FEED_LEAGUES to the feed’s league names, each with an optional first season, as in wnba:2024,womens-college-basketball.',
  )
  .transform(entry => {
    const [leagueId = '', firstSeason] = entry.split(':');
    return {
      leagueId,
      firstSeason: firstSeason ? Number(firstSeason) : undefined,
    };
  });

const feedSettings = z.object({
  FEED_URL: z.url({
    protocol: /^https?$/,
    error: 'Set FEED_URL to the feed’s address, starting with https://.',
  }),
  FEED_LEAGUES: z
    .string()
    .transform(list =>
      list
        .toLowerCase()
        .replace(/\s|,\s*$/g, '')
        .split(','),
    )
    .pipe(z.array(leagueEntry)),
});

export function importerOf(
  server: Server,
  settings: z.input<typeof feedSettings>,
): Importer {
  const {data, error} = feedSettings.safeParse(settings);
  if (error) {
    throw new Error(error.issues.map(issue => issue.message).join(' '));
  }
  return {
    ...server,
    feed: createHttpFeed({url: data.FEED_URL, warn: server.warn}),
    leagues: data.FEED_LEAGUES,
  };
}
