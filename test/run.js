import {spawnSync} from 'node:child_process';
import {runCommand} from '../tools/runCommand';
import {launchDev} from './support/launchDev';

const SUITES = {
  test: {
    // Browser tests expect the invented leagues. Those on recordings import them for themselves.
    stack: {
      flags: ['--built', '--quiet'],
      env: {FEED_RECORDINGS: '', FEED_URL: ''},
    },
    commands: ['jest', 'playwright test --project=browser'],
  },
  screenshots: {
    stack: {flags: ['--built']},
    commands: ['playwright test --project=tour'],
  },
};

runCommand(async () => {
  const {stack, commands} = SUITES[process.argv[2]];
  const dev = await launchDev(stack);
  const failed = commands.filter(
    command => spawnSync(command, {shell: true, stdio: 'inherit'}).status !== 0,
  );
  await dev.stop();
  if (failed.length > 0) {
    throw new Error(`Failed: ${failed.join(', ')}.`);
  }
});
