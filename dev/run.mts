import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {serve} from '@hono/node-server';
import {once} from 'es-toolkit';
import {Hono} from 'hono';
import {cors} from 'hono/cors';
import {MINUTE, SECOND} from '../domain/time';
import {importerOf} from '../functions/src/feed/settings';
import {runBackfill} from '../functions/src/jobs/backfill';
import {pollOnce, runTick} from '../functions/src/jobs/tick';
import {orWarn} from '../functions/src/shared/server';
import {collection} from '../functions/src/shared/store';
import {runCommand} from '../tools/runCommand';
import {addressesAt} from './addresses';
import {Chatter} from './demo/chatter';
import {wakeFunctions} from './demo/overHttp';
import {seedDemo} from './demo/seed';
import {feedApp} from './feed/feedApp';
import {artRoutes} from './server/art';
import {controlRoutes} from './server/controls';
import {localMedia} from './server/media';
import {deliverOutbox} from './server/outbox';
import {startEmulators} from './stack/emulators';
import {emulatorServer} from './stack/emulatorServer';
import {feedSource} from './stack/feedSource';
import {checkPrerequisites} from './stack/prerequisites';
import {serveApp} from './stack/serveApp.mjs';

const {values: flags} = parseArgs({
  options: {
    built: {type: 'boolean', default: false},
    quiet: {type: 'boolean', default: false},
  },
});
const addresses = addressesAt(Number(process.env.PORT_OFFSET ?? 0));

let starting: ReturnType<typeof startEmulators> | undefined;
// Everything else lives in this process, and ends with it.
const shutDown = once(async () => {
  console.warn = console.error = () => {};
  await starting?.then(emulators => emulators.stop()).catch(() => {});
  process.exit();
});
['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, shutDown));
process.on('uncaughtException', error => {
  console.error(error);
  process.exitCode = 1;
  shutDown();
});

await runCommand(async () => {
  const source = feedSource(process.env, addresses.devServer);
  await checkPrerequisites(addresses);
  console.log('Starting the Firebase emulators…');
  starting = startEmulators(addresses);
  const emulators = await starting;
  const importer = importerOf(emulatorServer(addresses), source.settings);
  await Promise.all([
    serveApp(addresses, flags.built),
    emulators.answering('firestore'),
  ]);

  const chatter = new Chatter(importer, addresses);
  const media = localMedia(join(emulators.folder, 'media'), addresses);
  const routes = new Hono()
    .use(cors({origin: addresses.app}))
    .route('/', controlRoutes({importer, source, chatter, addresses}))
    .route('/', feedApp(source.leagues))
    .route('/', artRoutes)
    .route('/', media.routes)
    .route('/', deliverOutbox(importer, media.remove));
  serve({
    fetch: routes.fetch,
    hostname: addresses.host,
    port: addresses.ports.devServer,
    overrideGlobalObjects: false,
  });

  console.log(`Importing ${source.name}…`);
  source.keepOneLive();
  await runBackfill(importer);
  if ((await collection(importer, 'games').limit(1).get()).empty) {
    throw new Error(
      `No games came from ${source.name}; the lines above say why.`,
    );
  }
  await pollOnce(importer);
  console.log('Adding invented fans, posts and creators…');
  await emulators.answering('auth');
  await seedDemo(importer);
  if (!flags.quiet) {
    await chatter.fillRooms();
  }
  await emulators.ready;
  chatter.pace = flags.quiet ? 'off' : 'calm';
  console.log(`Highpost is ready at ${addresses.app}`);

  // The emulator never fires schedules, so the same jobs run on timers.
  const tick = () =>
    orWarn(importer, 'The tick failed', () => runTick(importer));
  tick();
  setInterval(tick, MINUTE);
  setInterval(
    () => orWarn(importer, 'The backfill failed', () => runBackfill(importer)),
    10 * MINUTE,
  );
  setInterval(source.keepOneLive, 15 * SECOND);
  await wakeFunctions(addresses);
  await emulators.ended;
});
await shutDown();
