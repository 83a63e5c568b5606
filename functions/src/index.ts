import {initializeApp} from 'firebase-admin/app';
import {onDocumentWritten} from 'firebase-functions/firestore';
import {onCall, type CallableOptions} from 'firebase-functions/https';
import {defineInt, defineString} from 'firebase-functions/params';
import {onSchedule} from 'firebase-functions/scheduler';
import type {Dispatch} from './shared/actions';
import {serverOf} from './shared/server';

const FEED_URL = defineString('FEED_URL');
const FEED_LEAGUES = defineString('FEED_LEAGUES');
const MEDIA_URL_PREFIX = defineString('MEDIA_URL_PREFIX', {default: ''});
const CHAT_MIN_INSTANCES = defineInt('CHAT_MIN_INSTANCES', {default: 1});

const app = initializeApp();
const server = () => serverOf(app, MEDIA_URL_PREFIX.value());

// Each function loads only its own area, which keeps chat's cold start short.
const callable = (
  load: () => Promise<{dispatch: Dispatch}>,
  options: CallableOptions = {},
) =>
  onCall(options, async ({auth, data}) =>
    (await load()).dispatch(server(), auth?.uid, data),
  );

export const account = callable(() => import('./account/actions'), {
  timeoutSeconds: 540,
});
export const chat = callable(() => import('./chat/actions'), {
  minInstances: CHAT_MIN_INSTANCES,
});
export const community = callable(() => import('./community/actions'));
export const desk = callable(() => import('./desk/actions'), {
  memory: '512MiB',
});
export const marketplace = callable(() => import('./marketplace/actions'));
export const moderation = callable(() => import('./moderation/actions'));

const recountOn = (source: 'reactions' | 'rsvps') =>
  onDocumentWritten(
    {document: `${source}/{id}`, retry: true},
    async ({data}) => {
      const {recount} = await import('./community/counts');
      await recount(
        server(),
        source,
        data?.after.get('postId') ?? data?.before.get('postId'),
      );
    },
  );

export const countReactions = recountOn('reactions');
export const countRsvps = recountOn('rsvps');

async function importer() {
  const {importerOf} = await import('./feed/settings');
  return importerOf(server(), {
    FEED_URL: FEED_URL.value(),
    FEED_LEAGUES: FEED_LEAGUES.value(),
  });
}

export const tick = onSchedule(
  {schedule: 'every 1 minutes', timeoutSeconds: 120, memory: '512MiB'},
  async () => (await import('./jobs/tick')).runTick(await importer()),
);

export const backfill = onSchedule(
  {schedule: 'every 10 minutes', timeoutSeconds: 540, memory: '1GiB'},
  async () => (await import('./jobs/backfill')).runBackfill(await importer()),
);
