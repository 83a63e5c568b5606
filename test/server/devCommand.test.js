import {spawnSync} from 'node:child_process';
import {addressesAt, TEST_PORT_OFFSET} from '../../dev/addresses';

test.each([
  [
    'a busy port',
    {},
    `Port ${addressesAt(TEST_PORT_OFFSET).ports.app} is in use`,
  ],
  ['no Firebase CLI', {PATH: ''}, 'The Firebase CLI is not on your PATH'],
  [
    'a mistyped FEED_RECORDINGS',
    {FEED_RECORDINGS: 'nowhere'},
    'FEED_RECORDINGS is nowhere',
  ],
])('with %s, npm run dev stops in one sentence', (_, env, opening) => {
  const {status, stderr} = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/run.mts'],
    {
      env: {...process.env, PORT_OFFSET: TEST_PORT_OFFSET, ...env},
      encoding: 'utf8',
    },
  );
  expect([status, stderr]).toEqual([
    1,
    expect.stringMatching(new RegExp(`^${opening}.*\\.\\n$`)),
  ]);
});
