import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {TEST_PORT_OFFSET} from '../../dev/addresses';

/** Starts `npm run dev` on the test ports, and resolves once it says that it is ready. */
export async function launchDev({flags = [], env = {}}) {
  const dev = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/run.mts', ...flags],
    {
      env: {...process.env, ...env, PORT_OFFSET: TEST_PORT_OFFSET},
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  process.once('exit', () => dev.kill('SIGINT'));
  const exited = once(dev, 'exit');
  await new Promise((resolve, reject) => {
    dev.stdout.on('data', text => text.includes('is ready') && resolve());
    exited.then(() =>
      reject(new Error('The development stack did not start.')),
    );
  });
  return {
    async stop() {
      dev.kill('SIGINT');
      await exited;
    },
  };
}
