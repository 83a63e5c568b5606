import {makeModerator} from '../../functions/src/account/users';
import {freshWorld, LIVE} from './world';

const world = freshWorld();
const dump = async () =>
  JSON.stringify(
    (await world.everything()).map(one => [one.ref.path, one.data()]),
  ).toLowerCase();

async function claim(uid, handle, more) {
  await world.server.auth.createUser({uid});
  return world.call(uid, 'account.claimHandle', {
    handle,
    acceptsRules: true,
    ...more,
  });
}

test('a handle is unique whatever its case, even in a race, and comes with no role', async () => {
  const outcomes = await Promise.allSettled([
    claim('one', 'Swish', {role: 'moderator'}),
    claim('two', 'sWISH', {role: 'moderator'}),
  ]);
  expect(outcomes.flatMap(outcome => outcome.reason?.message ?? [])).toEqual([
    'That handle is taken. Try another.',
  ]);
  expect(await world.list('users')).toMatchObject([{role: 'fan'}]);
  await expect(claim('three', 'other', {acceptsRules: false})).rejects.toThrow(
    'Accept the community rules',
  );
});

test('an operator makes a moderator by her handle', async () => {
  const uid = await world.fan('chief');
  await makeModerator(world.server, ' @Chief ');
  expect((await world.read(`users/${uid}`)).role).toBe('moderator');
  await expect(makeModerator(world.server, 'nobody')).rejects.toThrow(
    'Nobody has the handle nobody',
  );
});

describe('deleting an account', () => {
  const gameId = 'test_1';
  let leaver, friend;

  beforeEach(async () => {
    await world.feedSays(LIVE);
    leaver = await world.fan('gone_girl', {pushToken: 'her-push-token'});
    friend = await world.fan('friend', {pushToken: 'other', role: 'moderator'});
    const {db, mediaPrefix} = world.server;
    const theirs = await world.call(friend, 'community.savePost', {
      type: 'general',
      body: 'Hi',
    });
    const hers = await world.call(leaver, 'community.savePost', {
      type: 'general',
      body: 'her words',
      imageUrls: [`${mediaPrefix}${leaver}/photo`],
    });
    await world.call(leaver, 'community.saveComment', {
      postId: theirs,
      body: 'her words',
    });
    await world.call(leaver, 'account.setAvatar', {
      avatarUrl: `${mediaPrefix}${leaver}/avatar`,
    });
    await world.call(leaver, 'chat.send', {
      gameId,
      clientId: 'client-id',
      text: 'her words',
    });
    await world.call(friend, 'chat.send', {
      gameId,
      text: 'Agreed',
      quoteId: `${leaver}_client-id`,
    });
    await world.call(leaver, 'marketplace.apply', {
      displayName: 'gone_girl shop',
      bio: 'Tees',
      category: 'merch',
      link: 'example.com',
    });
    await world.call(friend, 'marketplace.approve', {
      creatorId: leaver,
      appliedAt: world.now,
    });
    await world.call(leaver, 'marketplace.saveOffering', {
      title: 'Tee',
      externalUrl: 'example.com',
      category: 'merch',
    });
    await world.call(friend, 'moderation.report', {
      target: {targetType: 'post', targetId: hers},
      reason: 'Spam',
    });
    await world.call(friend, 'moderation.mute', {userId: leaver, minutes: 10});
    await db
      .doc(`games/${gameId}/typing/${leaver}`)
      .set({userId: leaver, handle: 'gone_girl'});
    await Promise.all(
      ['follows', 'blocks', 'reactions', 'rsvps'].map(name =>
        db.collection(name).add({userId: leaver}),
      ),
    );
  });

  test('leaves no handle, e-mail or token anywhere, even when cut short and run again', async () => {
    jest
      .spyOn(world.server.db, 'collectionGroup')
      .mockImplementationOnce(() => {
        throw new Error('cut');
      });
    await expect(
      world.call(leaver, 'account.deleteAccount', {eraseContent: false}),
    ).rejects.toThrow('cut');
    await world.call(leaver, 'account.deleteAccount', {eraseContent: false});
    await world.call(leaver, 'account.deleteAccount', {eraseContent: false});

    expect(await dump()).not.toMatch(/gone_girl|her-push-token/);
    expect(
      (
        await Promise.all(
          [
            'follows',
            'blocks',
            'reactions',
            'rsvps',
            'creators',
            'offerings',
          ].map(world.list),
        )
      ).flat(),
    ).toEqual([]);
    expect(await world.list('posts')).toContainEqual(
      expect.objectContaining({body: 'her words', authorId: null}),
    );
    expect(
      (await world.server.auth.listUsers()).users.map(user => user.uid),
    ).toEqual([friend]);
    await expect(
      world.call(leaver, 'account.claimHandle', {
        handle: 'again',
        acceptsRules: true,
      }),
    ).rejects.toThrow('was deleted');
    await expect(claim('newcomer', 'gone_girl')).resolves.toBeUndefined();
  });

  test('can erase her words and pictures too, quotes and reported copies included', async () => {
    await world.call(leaver, 'account.deleteAccount', {eraseContent: true});
    expect(await dump()).not.toMatch(/her words|gone_girl/);
    expect(
      (await world.list('outbox'))
        .map(item => item.url.split('/').at(-1))
        .sort(),
    ).toEqual(['avatar', 'photo']);
    expect(await world.list('posts')).toMatchObject([
      {body: 'Hi', counts: {comments: 0}},
    ]);
  });
});
