import {Hono} from 'hono';
import {externalIdOf, leagueOf} from '../../domain/ids';
import {matchupOf} from '../../domain/sports/labels';
import type {Importer} from '../../functions/src/feed/feed';
import {importSeason} from '../../functions/src/feed/importSeason';
import {pollOnce} from '../../functions/src/jobs/tick';
import {collection, readAll} from '../../functions/src/shared/store';
import {DEMO_FIREBASE, type Addresses} from '../addresses';
import type {Chatter} from '../demo/chatter';
import type {PanelState} from '../panel/protocol';
import type {FeedSource} from '../stack/feedSource';

interface Controlled {
  importer: Importer;
  source: FeedSource;
  chatter: Chatter;
  addresses: Addresses;
}

async function readMailbox({
  host,
  ports,
}: Addresses): Promise<PanelState['mailbox']> {
  const response = await fetch(
    `http://${host}:${ports.auth}/emulator/v1/projects/${DEMO_FIREBASE.projectId}/oobCodes`,
  );
  const {oobCodes} = (await response.json()) as {
    oobCodes: {email: string; oobLink: string}[];
  };
  // Wrapped, as a real project's link reaches a phone.
  return oobCodes
    .map(({email, oobLink}) => ({
      email,
      path: `/__/auth/links?link=${encodeURIComponent(oobLink)}`,
    }))
    .reverse();
}

/** What the dev panel reads and presses. Games change at the feed, and reach the app through the importer. */
export function controlRoutes({
  importer,
  source,
  chatter,
  addresses,
}: Controlled) {
  let outage = false;
  const gamesThatAre = (status: string, count: number) =>
    readAll(
      collection(importer, 'games')
        .where('status', '==', status)
        .orderBy('tipoffAt')
        .limit(count),
    );

  return new Hono()
    .use('/apis/*', async (c, next) =>
      outage ? c.text('Forbidden', 403) : next(),
    )
    .get('/controls', async c => {
      const games = [
        ...(await gamesThatAre('live', 6)),
        ...(await gamesThatAre('scheduled', 3)),
      ];
      return c.json<PanelState>({
        outage,
        pace: chatter.pace,
        mailbox: await readMailbox(addresses),
        games: games
          .filter(game => source.replays.has(game.leagueId))
          .map(game => ({
            id: game.id,
            name: matchupOf(game),
            isLive: game.status === 'live',
          })),
      });
    })
    .post('/controls', async c => {
      const change = await c.req.json<Partial<PanelState>>();
      chatter.pace = change.pace ?? chatter.pace;
      outage = change.outage ?? outage;
      await pollOnce(importer);
      return c.json({});
    })
    .post('/controls/games/:id/:move{tip-off|finish|postpone}', async c => {
      const {id, move} = c.req.param();
      const replay = source.replays.get(leagueOf(id));
      if (move === 'tip-off') {
        replay?.tipOff(externalIdOf(id), Number(c.req.query('headStart') ?? 0));
      } else {
        replay?.settle(
          externalIdOf(id),
          move === 'finish' ? 'final' : 'postponed',
        );
      }
      await pollOnce(importer);
      if (move === 'postpone') {
        // A later day's game is beyond the tick's reach.
        const league = await importer.feed.league(leagueOf(id));
        await importSeason(importer, league, league.season, Infinity);
      }
      return c.json({});
    });
}
