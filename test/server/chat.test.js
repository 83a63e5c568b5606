import {range} from 'd3-array';
import {Timestamp} from 'firebase-admin/firestore';
import {MINUTE, SECOND} from '../../domain/time';
import {pollOnce} from '../../functions/src/jobs/tick';
import {FINAL, freshWorld, LIVE} from './world';

const world = freshWorld();
const gameId = 'test_1';
const say = (uid, text, more) =>
  world.call(uid, 'chat.send', {gameId, text, ...more});
const messages = async () =>
  (await world.list(`games/${gameId}/messages`)).filter(
    message => message.kind === 'fan',
  );
let ana, bea, chief;

beforeEach(async () => {
  await world.feedSays(LIVE);
  [ana, bea, chief] = await Promise.all([
    world.fan('ana'),
    world.fan('bea'),
    world.fan('chief', {role: 'moderator'}),
  ]);
});

test('the server sets a message’s author, team and clock, whatever is sent', async () => {
  await world.call(ana, 'account.setTeam', {teamId: 'test_A'});
  await say(ana, '  Let’s   go ', {author: {id: bea}, gameClock: 'Q9'});
  expect(await messages()).toMatchObject([
    {
      text: 'Let’s go',
      gameClock: 'Q2 3:12',
      author: {id: ana, handle: 'ana', team: {abbreviation: 'A'}},
    },
  ]);
});

test('a retry never doubles, even after the buzzer; anything new is then refused', async () => {
  const tried = {clientId: 'same-client-id'};
  await Promise.all([
    say(ana, 'once', tried),
    say(ana, 'once', tried),
    say(bea, 'hers', tried),
  ]);
  await world.feedSays(FINAL);
  await say(ana, 'once', tried);
  await expect(say(ana, 'too late')).rejects.toThrow(
    'This chat is closed to new messages.',
  );
  expect((await messages()).map(message => message.text)).toEqual([
    'once',
    'hers',
  ]);
});

test('60 in 10 minutes holds when two devices send at once', async () => {
  for (const count of range(56)) {
    await say(ana, `message ${count}`);
  }
  const device = async name => {
    for (const count of range(4)) {
      await say(ana, `${name} ${count}`);
    }
  };
  const outcomes = await Promise.allSettled([
    device('phone'),
    device('tablet'),
  ]);
  expect(outcomes.find(outcome => outcome.reason).reason.message).toBe(
    'That’s 60 messages in 10 minutes. Try again in 10 minutes.',
  );
  expect(await messages()).toHaveLength(60);
  world.now += 10 * MINUTE;
  await expect(say(ana, 'back again')).resolves.toBeUndefined();
});

test('repeats and abuse are refused, and nothing is stored', async () => {
  await say(ana, 'Defense');
  await expect(say(ana, ' DEFENSE ')).rejects.toThrow('You just said that.');
  await expect(say(ana, 'kill yourself')).rejects.toThrow('community rules');
  expect(await messages()).toHaveLength(1);
});

test('the name of a player in the game is never taken for a slur', async () => {
  await expect(say(ana, 'Coon from deep!')).rejects.toThrow('community rules');
  world.server.feed.lines[0].name = 'Jordan Coon';
  await pollOnce(world.server);
  await expect(say(ana, 'Coon from deep!')).resolves.toBeUndefined();
});

test('slow mode is a wait between one fan’s messages', async () => {
  await world.call(chief, 'chat.setSlowMode', {gameId, seconds: 15});
  await Promise.all([say(ana, 'one'), say(bea, 'one')]);
  world.now += 5 * SECOND;
  await expect(say(ana, 'two')).rejects.toThrow(
    'Slow mode is on. Try again in 10 seconds.',
  );
  world.now += 10 * SECOND;
  await say(ana, 'two');
  expect(await messages()).toHaveLength(3);
});

test('slow mode comes on by itself in a busy room, and lifts again', async () => {
  const {db} = world.server;
  const batch = db.batch();
  range(130).forEach(id =>
    batch.set(db.doc(`games/${gameId}/messages/${id}`), {
      createdAt: Timestamp.fromMillis(world.now),
    }),
  );
  await batch.commit();
  const waitAfter = async later => {
    world.now += later;
    await pollOnce(world.server);
    return (await world.read(`chatRooms/${gameId}`)).crowdWaitSeconds;
  };
  expect([await waitAfter(SECOND), await waitAfter(2 * MINUTE)]).toEqual([
    5, 0,
  ]);
});

test('a card’s numbers come from the server', async () => {
  await say(ana, '', {
    card: {kind: 'line', playerId: 'test_x', counts: {pts: 99}},
  });
  await expect(
    say(bea, '', {card: {kind: 'line', playerId: 'test_z'}}),
  ).rejects.toThrow('has not played');
  await expect(
    say(bea, '', {
      card: {
        kind: 'comparison',
        season: '2030',
        phase: 'regular',
        firstId: 'test_x',
        secondId: 'other_y',
      },
    }),
  ).rejects.toThrow('same league and season');
  expect(await messages()).toMatchObject([
    {card: {player: {name: 'Player x'}, counts: {pts: 20}}},
  ]);
});

describe('removal', () => {
  const messageId = 'ana_first-message';
  const target = {targetType: 'message', targetId: messageId, gameId};
  const copiesInRoom = async () =>
    JSON.stringify(await messages()).split('regrettable').length - 1;
  beforeEach(async () => {
    await say(ana, 'regrettable', {clientId: 'first-message'});
    await say(bea, 'wow', {quoteId: messageId});
  });

  test('hiding takes the text out of the room and its quotes; restoring brings it back', async () => {
    await world.call(chief, 'moderation.hide', target);
    expect(await copiesInRoom()).toBe(0);
    expect(await world.list(`games/${gameId}/revisions`)).toMatchObject([
      {removed: true},
    ]);
    await world.call(chief, 'moderation.dismiss', target);
    expect(await copiesInRoom()).toBe(2);
  });

  test('only its author can delete it, and then nobody can restore or quote it', async () => {
    await expect(
      world.call(bea, 'chat.deleteMessage', {gameId, messageId}),
    ).rejects.toThrow('your own messages');
    await world.call(chief, 'moderation.hide', target);
    await world.call(ana, 'chat.deleteMessage', {gameId, messageId});
    await world.call(chief, 'moderation.dismiss', target);
    await say(bea, 'what was it?', {quoteId: messageId});
    expect(await copiesInRoom()).toBe(0);
  });
});

test('a mute lasts for its time, a ban until it is lifted, and both are logged', async () => {
  await world.call(chief, 'moderation.mute', {userId: ana, minutes: 10});
  await expect(say(ana, 'hello')).rejects.toThrow(
    'A moderator muted you. Try again in 10 minutes.',
  );
  world.now += 10 * MINUTE;
  await say(ana, 'hello');
  await world.call(chief, 'moderation.ban', {userId: ana});
  await expect(say(ana, 'again')).rejects.toThrow('banned');
  await world.call(chief, 'moderation.reinstate', {userId: ana});
  await say(ana, 'again');
  expect(
    (await world.list('moderationLog')).map(entry => entry.action).sort(),
  ).toEqual([
    'Banned a fan',
    'Lifted a mute or ban',
    'Muted a fan for 10 minutes',
  ]);
});
