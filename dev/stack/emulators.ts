import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {copyFile, link, mkdir, rm, writeFile} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {context} from 'esbuild';
import {retry} from 'es-toolkit';
import {functionsBundle} from '../../tools/functionsBundle';
import {DEMO_FIREBASE, type Addresses} from '../addresses';
import {offlineEnvironment} from './emulatorServer';

/** The CLI reads nothing outside its project folder, so each set of ports gets a whole one. */
async function writeProject(
  folder: string,
  {host, ports, mediaPrefix, devServer}: Addresses,
) {
  const emulators = Object.fromEntries(
    (
      [
        'auth',
        'firestore',
        'functions',
        'eventarc',
        'tasks',
        'hub',
        'logging',
      ] as const
    ).map(name => [name, {host, port: ports[name]}]),
  );
  const config = {
    firestore: {rules: 'firestore.rules'},
    functions: {source: 'functions', runtime: 'nodejs24'},
    emulators: {
      ...emulators,
      firestore: {...emulators.firestore, websocketPort: ports.firestoreSocket},
      ui: {enabled: false},
      singleProjectMode: false,
    },
  };
  // The emulator asks for every setting, though it never fires the schedules that read the feed's.
  const settings = [
    `MEDIA_URL_PREFIX=${mediaPrefix}`,
    'CHAT_MIN_INSTANCES=0',
    `FEED_URL=${devServer}`,
    'FEED_LEAGUES=none',
  ];
  await rm(folder, {recursive: true, force: true});
  await mkdir(join(folder, 'functions'), {recursive: true});
  await Promise.all([
    writeFile(join(folder, 'firebase.json'), JSON.stringify(config)),
    writeFile(join(folder, 'functions/.env.local'), settings.join('\n')),
    copyFile('functions/package.json', join(folder, 'functions/package.json')),
    link('firestore.rules', join(folder, 'firestore.rules')),
  ]);
}

export async function startEmulators(
  addresses: Addresses,
  only = 'auth,firestore,functions',
) {
  const folder = resolve(`.cache/emulators-${addresses.portOffset}`);
  await writeProject(folder, addresses);
  const bundler = await context(functionsBundle(join(folder, 'functions')));
  await bundler.rebuild();
  await bundler.watch();

  // In its own process group, so that Ctrl-C reaches it once: a second signal makes it abandon Java.
  const cli = spawn(
    'firebase',
    ['emulators:start', '--only', only, '--project', DEMO_FIREBASE.projectId],
    {
      cwd: folder,
      detached: true,
      stdio: ['ignore', 'pipe', 'ignore'],
      env: {
        ...process.env,
        ...offlineEnvironment(addresses),
        NO_UPDATE_NOTIFIER: '1',
      },
    },
  );
  const exited = once(cli, 'exit');

  let lastWords = '';
  const ended = exited.then(() => {
    throw new Error(
      `The emulators stopped: ${lastWords.trim().split('\n').at(-1)} (logs are in ${folder}).`,
    );
  });
  const ready = new Promise<void>(onReady =>
    cli.stdout.on('data', (chunk: Buffer) => {
      lastWords = (lastWords + chunk).slice(-4000);
      if (lastWords.includes('All emulators ready')) {
        onReady();
      }
      if (chunk.includes('"severity":"ERROR"')) {
        console.error(String(chunk));
      }
    }),
  );
  return {
    folder,
    ended,
    ready: Promise.race([ready, ended]),
    /** Firestore answers long before the others, so work on it need not wait for them. */
    answering: (name: 'firestore' | 'auth') =>
      Promise.race([
        retry(
          () => fetch(`http://${addresses.host}:${addresses.ports[name]}`),
          {delay: 200, retries: 1000},
        ),
        ended,
      ]),
    async stop() {
      cli.kill('SIGINT');
      await Promise.all([exited, bundler.dispose()]);
    },
  };
}
