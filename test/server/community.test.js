import {range} from 'd3-array';
import {DAY, MINUTE} from '../../domain/time';
import {recount} from '../../functions/src/community/counts';
import {pollOnce} from '../../functions/src/jobs/tick';
import {TIPOFF} from '../support/builders';
import {FINAL, freshWorld, LIVE} from './world';

const world = freshWorld();
const post = (uid, change) =>
  world.call(uid, 'community.savePost', {
    type: 'general',
    body: 'Hello',
    ...change,
  });
const PARTY = {
  type: 'watch_party',
  title: 'Party',
  venue: 'The Back Room',
  startAt: TIPOFF + DAY,
  place: {lat: 40.7, lng: -74},
};
const answer = (name, userId, postId, choice) =>
  world.server.db
    .doc(`${name}/${userId}_${postId}`)
    .set({userId, postId, ...choice});
let ana, bea, chief;

beforeEach(async () => {
  [ana, bea, chief] = await Promise.all([
    world.fan('ana'),
    world.fan('bea'),
    world.fan('chief', {role: 'moderator'}),
  ]);
});

describe('posts', () => {
  test('an event needs a future start and a place; a linked game tags its teams', async () => {
    await world.feedSays({});
    await expect(
      post(ana, {...PARTY, startAt: world.now}),
    ).rejects.toMatchObject({
      message: 'Start time must be in the future',
      details: {field: 'startAt'},
    });
    await expect(post(ana, {...PARTY, place: null})).rejects.toMatchObject({
      details: {field: 'place'},
    });
    expect(
      (
        await world.read(
          `posts/${await post(ana, {...PARTY, gameId: 'test_1'})}`,
        )
      ).tags,
    ).toEqual(['test_B', 'test_A', 'test']);
  });

  test('a comparison’s score comes from the server', async () => {
    await world.feedSays(FINAL);
    const id = await post(ana, {
      body: '',
      card: {
        kind: 'comparison',
        season: '2030',
        phase: 'regular',
        firstId: 'test_x',
        secondId: 'test_y',
        score: 100,
      },
    });
    expect((await world.read(`posts/${id}`)).card).toMatchObject({
      first: {name: 'Player x'},
      score: 0,
    });
  });

  test('ten in ten minutes, and a retry is not another', async () => {
    for (const count of [0, ...range(10)]) {
      await post(ana, {clientId: `client-id-${count}`});
    }
    await expect(post(ana)).rejects.toThrow('That’s 10 posts in 10 minutes');
    expect(await world.list('posts')).toHaveLength(10);
  });

  test('an edit can’t unhide a post, alter its counts or change its author', async () => {
    const id = await post(ana, {clientId: 'client-id'});
    await world.call(chief, 'moderation.hide', {
      targetType: 'post',
      targetId: id,
    });
    await post(ana, {
      clientId: 'client-id',
      body: 'Edited',
      hidden: false,
      authorId: bea,
      counts: {like: 99},
    });
    await post(bea, {clientId: 'client-id', id, body: 'Hers'});
    expect(await world.read(`posts/${id}`)).toMatchObject({
      body: 'Edited',
      hidden: true,
      authorId: ana,
      counts: {like: 0},
      editedAt: world.now,
    });
  });

  test('only her own uploads are accepted, four at most, and none without a media store', async () => {
    const {mediaPrefix} = world.server;
    const hers = `${mediaPrefix}${ana}/one.jpg`;
    for (const url of [
      'https://elsewhere.example/a.jpg',
      `${mediaPrefix}${bea}/one.jpg`,
      `${mediaPrefix}${ana}/../${bea}/one.jpg`,
    ]) {
      await expect(post(ana, {imageUrls: [url]})).rejects.toThrow(
        'did not upload',
      );
    }
    await expect(post(ana, {imageUrls: Array(5).fill(hers)})).rejects.toThrow(
      'up to 4 photos',
    );
    await post(ana, {imageUrls: [hers]});
    world.server.mediaPrefix = '';
    await expect(post(ana, {imageUrls: [`${ana}/one.jpg`]})).rejects.toThrow(
      'did not upload',
    );
  });

  test('only its author deletes an event, and its RSVPs, comments and pictures go too', async () => {
    const url = `${world.server.mediaPrefix}${ana}/one.jpg`;
    const postId = await post(ana, {...PARTY, imageUrls: [url]});
    await answer('rsvps', bea, postId, {status: 'going'});
    await world.call(bea, 'community.saveComment', {postId, body: 'In!'});
    await expect(
      world.call(bea, 'community.deletePost', {postId}),
    ).rejects.toThrow('your own posts');
    await world.call(ana, 'community.deletePost', {postId});
    expect(
      (
        await Promise.all(['posts', 'rsvps', 'comments'].map(world.list))
      ).flat(),
    ).toEqual([]);
    expect(await world.list('outbox')).toMatchObject([
      {kind: 'removeImage', url},
    ]);
  });
});

test('counts are exact after 100 fans react at once, with every trigger delivered twice', async () => {
  const postId = await post(ana);
  await Promise.all(
    range(100).map(async fan => {
      await answer('reactions', `fan${fan}`, postId, {
        kind: fan < 70 ? 'fire' : 'clap',
      });
      await Promise.all(
        range(2).map(() => recount(world.server, 'reactions', postId)),
      );
    }),
  );
  expect((await world.read(`posts/${postId}`)).counts).toMatchObject({
    like: 0,
    fire: 70,
    clap: 30,
  });
});

test('the comment count follows retries, edits, hiding and deleting', async () => {
  const postId = await post(ana);
  const commentId = `${bea}_client-id`;
  const target = {targetType: 'comment', targetId: commentId};
  const countAfter = async (...call) => {
    await world.call(...call);
    return (await world.read(`posts/${postId}`)).counts.comments;
  };
  expect(
    await countAfter(bea, 'community.saveComment', {
      postId,
      clientId: 'client-id',
      body: 'One',
    }),
  ).toBe(1);
  expect(
    await countAfter(bea, 'community.saveComment', {
      postId,
      clientId: 'client-id',
      body: 'Edited',
    }),
  ).toBe(1);
  await expect(
    world.call(ana, 'community.deleteComment', {commentId}),
  ).rejects.toThrow('your own comments');
  expect([
    await countAfter(chief, 'moderation.hide', target),
    await countAfter(chief, 'moderation.hide', target),
  ]).toEqual([0, 0]);
  expect(await countAfter(chief, 'moderation.dismiss', target)).toBe(1);
  expect(await countAfter(bea, 'community.deleteComment', {commentId})).toBe(0);
});

test('three different people’s reports hide a post; dismissal restores it, and they stop counting', async () => {
  const target = {targetType: 'post', targetId: await post(ana)};
  const [cat, dee] = await Promise.all(
    ['cat', 'dee'].map(handle => world.fan(handle)),
  );
  const hiddenAfter = async (...reporters) => {
    for (const uid of reporters) {
      await world.call(uid, 'moderation.report', {target, reason: 'Spam'});
    }
    return (await world.read(`posts/${target.targetId}`)).hidden;
  };
  expect([
    await hiddenAfter(bea, bea, bea, cat),
    await hiddenAfter(dee),
  ]).toEqual([false, true]);
  expect((await world.list('reports'))[0].copy).toEqual({
    authorId: ana,
    text: 'Hello',
    imageUrls: [],
  });
  await world.call(chief, 'moderation.dismiss', target);
  expect(await hiddenAfter(bea, cat, dee, chief)).toBe(false);
});

describe('creators', () => {
  const application = {
    displayName: 'Threads',
    bio: 'Tees',
    category: 'merch',
    link: ' Shop.Example.com ',
    status: 'approved',
  };
  const offering = {
    clientId: 'client-id',
    title: 'Tee',
    externalUrl: 'shop.example.com/tee',
    category: 'merch',
  };
  const approve = (by, creatorId) =>
    world.call(by, 'marketplace.approve', {creatorId, appliedAt: TIPOFF});

  test('only approval makes a creator, who then manages only her own offerings', async () => {
    await world.call(ana, 'marketplace.apply', application);
    expect(await world.read(`creators/${ana}`)).toMatchObject({
      status: 'pending',
      link: 'https://shop.example.com/',
    });
    await expect(
      world.call(ana, 'marketplace.saveOffering', offering),
    ).rejects.toThrow('Only approved creators');
    await approve(chief, ana);
    await world.call(ana, 'marketplace.saveOffering', offering);
    await expect(
      world.call(bea, 'marketplace.deleteOffering', {
        offeringId: `${ana}_client-id`,
      }),
    ).rejects.toThrow('your own offerings');
    expect([
      (await world.read(`profiles/${ana}`)).role,
      (await world.read(`creators/${ana}`)).offeringCount,
    ]).toEqual(['creator', 1]);
  });

  test('a link changed during review is not approved unseen', async () => {
    world.now += MINUTE;
    await world.call(ana, 'marketplace.apply', application);
    await expect(approve(chief, ana)).rejects.toThrow(
      'just changed her application',
    );
  });

  test('a moderator can’t approve herself, and stays a moderator when another does', async () => {
    await world.call(chief, 'marketplace.apply', application);
    await expect(approve(chief, chief)).rejects.toThrow('Another moderator');
    await approve(await world.fan('umpire', {role: 'moderator'}), chief);
    expect((await world.read(`users/${chief}`)).role).toBe('moderator');
  });
});

test('each fan is due a game start, a reply and a reminder once, by her toggles', async () => {
  const keen = await world.fan('keen', {pushToken: 'a'});
  const quiet = await world.fan('quiet', {
    pushToken: 'b',
    notifyPrefs: {gameStart: false, replies: false, events: false},
  });
  const eventId = await post(ana, {...PARTY, startAt: world.now + 50 * MINUTE});
  for (const userId of [keen, quiet]) {
    await Promise.all(
      ['test_A', 'test_B'].map(targetId =>
        world.server.db
          .collection('follows')
          .add({userId, targetType: 'team', targetId}),
      ),
    );
    await answer('rsvps', userId, eventId, {status: 'going'});
    await world.server.db
      .doc(`blocks/${userId}_${bea}`)
      .set({userId, blockedId: bea});
    const postId = await post(userId);
    for (const replier of [ana, bea, userId]) {
      await world.call(replier, 'community.saveComment', {
        postId,
        body: 'Nice',
      });
    }
  }
  await world.feedSays(LIVE);
  await world.server.db.recursiveDelete(
    world.server.db.collection('announcements'),
  );
  await pollOnce(world.server);
  expect(
    (await world.list('outbox'))
      .map(item => `${item.userId} ${item.topic} ${item.title}`)
      .sort(),
  ).toEqual([
    'keen events Party',
    'keen gameStart Team B at Team A has tipped off',
    'keen replies ana replied to you',
  ]);
  expect(world.warnings).toEqual([]);
});
