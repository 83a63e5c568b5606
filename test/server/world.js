import {randomUUID} from 'node:crypto';
import {addressesAt, TEST_PORT_OFFSET} from '../../dev/addresses';
import {createFan} from '../../dev/demo/fans';
import {emulatorServer} from '../../dev/stack/emulatorServer';
import {dispatch as account} from '../../functions/src/account/actions';
import {changeUser} from '../../functions/src/account/users';
import {dispatch as chat} from '../../functions/src/chat/actions';
import {dispatch as community} from '../../functions/src/community/actions';
import {dispatch as desk} from '../../functions/src/desk/actions';
import {runBackfill} from '../../functions/src/jobs/backfill';
import {pollOnce} from '../../functions/src/jobs/tick';
import {dispatch as marketplace} from '../../functions/src/marketplace/actions';
import {dispatch as moderation} from '../../functions/src/moderation/actions';
import {report, TIPOFF} from '../support/builders';
import {missingIndexes} from '../support/indexes';
import {scriptedFeed} from '../support/scriptedFeed';

const AREAS = {account, chat, community, desk, marketplace, moderation};

export const LIVE = {
  status: 'live',
  period: 2,
  clock: '3:12',
  homeScore: 30,
  awayScore: 28,
};
export const FINAL = {status: 'final', period: 4, homeScore: 80, awayScore: 70};

/** Gives each test an empty project in the emulators, with a clock and a feed that it controls. */
export function freshWorld() {
  const world = {
    call: (uid, path, input) => {
      const [area, action] = path.split('.');
      return AREAS[area](world.server, uid, {
        action,
        input: {clientId: randomUUID(), ...input},
      });
    },
    async fan(handle, standing) {
      const uid = await createFan(world.server, handle);
      await (standing && changeUser(world.server, uid, standing));
      return uid;
    },
    read: async path => (await world.server.db.doc(path).get()).data(),
    list: async path =>
      (await world.server.db.collection(path).get()).docs.map(one =>
        one.data(),
      ),
    /** Every document in the database, by path. */
    async everything() {
      const {db} = world.server;
      const names = [
        ...(await db.listCollections()).map(({id}) => id),
        'messages',
        'revisions',
        'typing',
      ];
      const all = await Promise.all(
        names.map(name => db.collectionGroup(name).get()),
      );
      return all.flatMap(({docs}) => docs);
    },
    /** Has the feed report game test_1 like this, and runs the jobs. */
    async feedSays(change) {
      world.server.feed.games = [report(change)];
      await runBackfill(world.server);
      await pollOnce(world.server);
    },
  };
  let projectId;

  beforeEach(() => {
    projectId = `demo-${randomUUID().slice(0, 13)}`;
    Object.assign(world, {now: TIPOFF, warnings: []});
    world.server = {
      ...emulatorServer(addressesAt(TEST_PORT_OFFSET), projectId),
      now: () => world.now,
      warn: message => world.warnings.push(message),
      feed: scriptedFeed(),
      leagues: [{leagueId: 'test'}],
    };
  });
  afterEach(async () => {
    await world.server.db.terminate();
    expect(await missingIndexes(projectId)).toEqual([]);
  });
  return world;
}
