import {accountApi} from '../../domain/api/account';
import {chatApi} from '../../domain/api/chat';
import {communityApi} from '../../domain/api/community';
import {deskApi} from '../../domain/api/desk';
import {marketplaceApi} from '../../domain/api/marketplace';
import {moderationApi} from '../../domain/api/moderation';
import {HOUR} from '../../domain/time';
import {addressesAt, TEST_PORT_OFFSET} from '../../dev/addresses';
import {callOverHttp} from '../../dev/demo/overHttp';
import {freshWorld} from './world';

const world = freshWorld();
const APIS = {
  account: accountApi,
  chat: chatApi,
  community: communityApi,
  desk: deskApi,
  marketplace: marketplaceApi,
  moderation: moderationApi,
};

// Written out here, not read from the API, so that loosening an action fails a test.
// Each caller may do what those above her may.
const FIRST_ALLOWED = {
  guest: ['chat.serverTime'],
  withoutHandle: ['account.claimHandle', 'account.deleteAccount'],
  banned: [
    'account.setTeam',
    'chat.deleteMessage',
    'community.deletePost',
    'community.deleteComment',
    'marketplace.deleteOffering',
  ],
  muted: [
    'account.setAvatar',
    'marketplace.apply',
    'marketplace.saveOffering',
    'moderation.report',
  ],
  fan: ['chat.send', 'community.savePost', 'community.saveComment'],
  moderator: [
    'chat.setSlowMode',
    'desk.saveBroadcast',
    'desk.saveNews',
    'desk.saveStatLine',
    'marketplace.approve',
    'marketplace.reject',
    'moderation.hide',
    'moderation.dismiss',
    'moderation.mute',
    'moderation.ban',
    'moderation.reinstate',
  ],
};

test('every action admits exactly the callers that it should', async () => {
  const actions = Object.entries(APIS).flatMap(([area, api]) =>
    Object.keys(api).map(name => `${area}.${name}`),
  );
  const uids = {
    withoutHandle: 'nobody',
    banned: await world.fan('banned', {banned: true, role: 'moderator'}),
    muted: await world.fan('muted', {mutedUntil: world.now + HOUR}),
    fan: await world.fan('fan'),
    moderator: await world.fan('chief', {role: 'moderator'}),
  };
  const expected = [];
  for (const [caller, more] of Object.entries(FIRST_ALLOWED)) {
    expected.push(...more);
    const outcomes = await Promise.all(
      actions.map(action =>
        world.call(uids[caller], action, {}).catch(error => error.code),
      ),
    );
    const admitted = actions.filter(
      (_, index) =>
        !['unauthenticated', 'permission-denied'].includes(outcomes[index]),
    );
    expect([caller, admitted.sort()]).toEqual([caller, [...expected].sort()]);
  }
  expect(expected).toHaveLength(actions.length);
});

test.each(Object.keys(APIS))(
  'the deployed %s callable turns a guest away',
  async area => {
    const {error} = await callOverHttp(
      addressesAt(TEST_PORT_OFFSET),
      null,
      area,
      Object.keys(APIS[area]).at(-1),
      {},
    );
    expect(error).toMatchObject({
      status: 'UNAUTHENTICATED',
      message: 'Sign in to do that.',
    });
  },
);
