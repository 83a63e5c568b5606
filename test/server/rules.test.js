import {readFileSync} from 'node:fs';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {serverTimestamp, setLogLevel, Timestamp} from 'firebase/firestore';
import {addressesAt, TEST_PORT_OFFSET} from '../../dev/addresses';

const EVERYONE = ['guest', 'owner', 'other', 'moderator'];
const SPORTS = [
  'leagues',
  'teams',
  'players',
  'directories',
  'games',
  'broadcasts',
  'boxScores',
  'statLines',
  'teamLogs',
  'seasonTables',
  'standings',
  'news',
];
const SERVER_ONLY = [
  'handles',
  'allowances',
  'hiddenMessages',
  'outbox',
  'announcements',
  'leases',
  'seasonImports',
  'leagueImports',
  'unpublished',
  'anythingElse',
];

const user = (handle, more) => ({
  handle,
  role: 'fan',
  banned: false,
  mutedUntil: null,
  pushToken: 'secret',
  notifyPrefs: {gameStart: true, replies: true, events: true},
  ...more,
});

/** Each stored document, with who may read it and who may delete it. */
const DOCUMENTS = [
  ...[...SPORTS, 'profiles', 'games/live/messages', 'games/live/revisions'].map(
    name => [`${name}/owner`, {userId: 'owner'}, EVERYONE, []],
  ),
  ...SERVER_ONLY.map(name => [`${name}/owner`, {userId: 'owner'}, [], []]),
  ...['follows', 'blocks', 'reactions', 'rsvps'].map(name => [
    `${name}/owner_old`,
    {userId: 'owner', postId: 'event'},
    ['owner'],
    ['owner'],
  ]),
  ['chatRooms/live', {state: 'open'}, EVERYONE, []],
  ['chatRooms/over', {state: 'archived'}, EVERYONE, []],
  ['games/over/typing/owner', {userId: 'owner'}, EVERYONE, []],
  ['users/owner', user('owner'), ['owner'], []],
  ['users/other', user('other'), ['other'], []],
  [
    'users/moderator',
    user('moderator', {role: 'moderator'}),
    ['moderator'],
    [],
  ],
  ['users/banned', user('banned', {banned: true}), [], []],
  ['users/muted', user('muted', {mutedUntil: Date.now() + 1e9}), [], []],
  [
    'posts/plain',
    {authorId: 'owner', hidden: false, type: 'general'},
    EVERYONE,
    [],
  ],
  [
    'posts/event',
    {authorId: 'other', hidden: false, type: 'open_gym'},
    EVERYONE,
    [],
  ],
  [
    'posts/hidden',
    {authorId: 'owner', hidden: true, type: 'open_gym'},
    ['owner', 'moderator'],
    [],
  ],
  [
    'comments/plain',
    {authorId: 'owner', postId: 'plain', hidden: false},
    EVERYONE,
    [],
  ],
  [
    'comments/hidden',
    {authorId: 'owner', postId: 'plain', hidden: true},
    ['moderator'],
    [],
  ],
  [
    'comments/onHidden',
    {authorId: 'other', postId: 'hidden', hidden: false},
    ['owner', 'moderator'],
    [],
  ],
  ['creators/other', {status: 'approved'}, EVERYONE, []],
  ['creators/owner', {status: 'pending'}, ['owner', 'moderator'], []],
  ['offerings/listed', {creatorId: 'other'}, EVERYONE, []],
  ['offerings/unlisted', {creatorId: 'owner'}, ['owner', 'moderator'], []],
  ['reports/one', {reporterId: 'owner'}, ['moderator'], []],
  ['moderationLog/one', {}, ['moderator'], []],
];

let environment;
const clients = {};
const as = name =>
  (clients[name] ??= (
    name === 'guest'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(name)
  ).firestore());

const store = documents =>
  environment.withSecurityRulesDisabled(context => {
    const db = context.firestore();
    return Promise.all(documents.map(([path, data]) => db.doc(path).set(data)));
  });

/** Who, of these people, is allowed to do this. The owner goes last, so that her success cannot mask another's. */
async function whoCan(act, people = EVERYONE) {
  const allowed = new Set();
  for (const name of [...people].sort(
    (a, b) => (a === 'owner') - (b === 'owner'),
  )) {
    await act(as(name), name).then(
      () => allowed.add(name),
      error => expect(error.code).toBe('permission-denied'),
    );
  }
  return people.filter(name => allowed.has(name));
}

beforeAll(async () => {
  const {host, ports} = addressesAt(TEST_PORT_OFFSET);
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: {
      host,
      port: ports.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  await environment.clearFirestore();
  await store(DOCUMENTS);
});
afterAll(() => environment.cleanup());

test.each(DOCUMENTS)('%s', async (path, data, readers, deleters) => {
  expect(await whoCan(db => db.doc(path).get())).toEqual(readers);
  expect(
    await whoCan(db =>
      db.doc(path).update({
        role: 'moderator',
        hidden: false,
        status: 'approved',
        counts: {like: 9},
      }),
    ),
  ).toEqual([]);
  expect(await whoCan(db => db.doc(`${path}2`).set(data))).toEqual([]);
  expect(await whoCan(db => db.doc(path).delete())).toEqual(deleters);
  await store([[path, data]]);
});

test.each([
  ['users', [], []],
  ['follows', ['userId', 'owner'], ['owner']],
  ['rsvps', ['postId', 'event'], []],
  ['posts', ['hidden', false], EVERYONE],
  ['posts', [], ['moderator']],
  ['comments', ['postId', 'plain'], ['moderator']],
  ['creators', ['status', 'approved'], EVERYONE],
  ['creators', ['status', 'pending'], ['moderator']],
  ['offerings', ['creatorId', 'other'], EVERYONE],
  ['offerings', [], ['moderator']],
])('listing %s where %j', async (name, [field, value], allowed) => {
  expect(
    await whoCan(db =>
      (field
        ? db.collection(name).where(field, '==', value)
        : db.collection(name)
      ).get(),
    ),
  ).toEqual(allowed);
});

const now = serverTimestamp();
const OWN_WRITES = {
  follow: [
    uid => `follows/${uid}_team_x`,
    {targetType: 'team', targetId: 'x', createdAt: now},
  ],
  block: [uid => `blocks/${uid}_x`, {blockedId: 'x', createdAt: now}],
  reaction: [uid => `reactions/${uid}_event`, {postId: 'event', kind: 'fire'}],
  rsvp: [uid => `rsvps/${uid}_event`, {postId: 'event', status: 'going'}],
  typing: [
    uid => `games/live/typing/${uid}`,
    {handle: 'owner', at: now, expireAt: Timestamp.now()},
  ],
};

describe.each(Object.entries(OWN_WRITES))('a %s', (_, [pathOf, fields]) => {
  const write = change => db =>
    db.doc(pathOf('owner')).set({...fields, userId: 'owner', ...change});

  test.each([...Object.keys(fields), 'userId', 'extra'])(
    'is refused with a wrong %s',
    async field => {
      expect(await whoCan(write({[field]: 'other'}))).toEqual([]);
    },
  );

  test('is written by its owner alone', async () => {
    expect(await whoCan(write())).toEqual(['owner']);
  });
});

test.each([
  ['follow', ['banned', 'muted']],
  ['reaction', ['muted']],
  ['rsvp', ['muted']],
  ['typing', []],
])(
  'of a banned, a muted and a deleted fan, who can write a %s',
  async (kind, allowed) => {
    const [pathOf, fields] = OWN_WRITES[kind];
    const write = (db, uid) =>
      db
        .doc(pathOf(uid))
        .set({...fields, userId: uid, ...(fields.handle && {handle: uid})});
    expect(await whoCan(write, ['banned', 'muted', 'deleted'])).toEqual(
      allowed,
    );
  },
);

test.each([
  ['reactions/owner_hidden', {postId: 'hidden', kind: 'like'}],
  ['rsvps/owner_plain', {postId: 'plain', status: 'going'}],
  ['rsvps/owner_gone', {postId: 'gone', status: 'going'}],
  ['games/over/typing/owner', OWN_WRITES.typing[1]],
])('%s has nothing open to answer', async (path, fields) => {
  expect(
    await whoCan(db => db.doc(path).set({...fields, userId: 'owner'})),
  ).toEqual([]);
});

test.each([
  [{pushToken: 'new', 'notifyPrefs.replies': false}, ['owner']],
  [{pushToken: 7}, []],
  [{'notifyPrefs.premium': true}, []],
  [{role: 'moderator'}, []],
  [{handle: 'other'}, []],
  [{mutedUntil: 0}, []],
])('changing a user document by %j', async (change, allowed) => {
  expect(await whoCan(db => db.doc('users/owner').update(change))).toEqual(
    allowed,
  );
});
