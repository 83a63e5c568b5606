import {range} from 'd3-array';
import {TEST_LOGINS} from '../../dev/demo/logins';
import {addHistory} from '../support/chatHistory';
import {actAs, cutOff, expect, newFan, server, signUp, test} from './fixtures';

async function say(page, text) {
  await page.field('Message the room').fill(text);
  await page.button('Send').click();
}

const inRoom = (page, words) =>
  page.getByRole('log').getByText(words, {exact: true});
const twoFans = (open, game) =>
  Promise.all(
    range(2).map(async () => open(game.chat, {handle: await newFan()})),
  );
const fanMessages = async game =>
  (
    await server.db
      .collection(`games/${game.id}/messages`)
      .where('kind', '==', 'fan')
      .get()
  ).docs.map(one => one.get('text'));

async function scrollUp(page, distance = 500) {
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, -distance);
  await page.waitForTimeout(120);
}

/** How many different messages she passes on the way up. */
async function readToTheTop(page) {
  const seen = new Set();
  for (let step = 0; step < 90 && !seen.has('Message 0'); step++) {
    (await page.text(/^Message \d+$/).allTextContents()).forEach(text =>
      seen.add(text),
    );
    await scrollUp(page);
  }
  return seen.size;
}

async function longPress(page, words) {
  await inRoom(page, words).last().hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
}

test('typing, teams, replies, cheers and emoji pass between two fans', async ({
  open,
  game,
}) => {
  const [ana, bea] = await twoFans(open, game);
  await ana.button('Share stats and more').click();
  await ana.button(/^Show your team/).click();
  await ana.pickBySearch('larks');
  await expect(ana.text('Saved.')).toBeVisible();
  await ana.field('Message the room').pressSequentially('Why');
  await expect(bea.text(/^fan_\d+ is typing/)).toBeVisible();
  await say(ana, 'Why not a three?');
  await expect(bea.text(/· AUS · Q1 \d/)).toBeVisible();

  await longPress(bea, 'Why not a three?');
  await bea.button('Reply').click();
  await bea.field('Message the room').fill('Toe on the line ');
  await bea.button('Emoji').click();
  await bea.button('👀').click();
  await bea.button('Send').click();
  await bea.button('Cheer: fire').click();
  await expect(inRoom(ana, 'Toe on the line 👀')).toBeVisible();
  await expect(ana.button('Go to the quoted message')).toContainText(
    'Why not a three?',
  );
  await expect(inRoom(ana, '🔥')).toBeVisible();
});

test('a guest reads, and her draft is sent once she has signed in', async ({
  open,
  game,
}) => {
  const page = await open(game.chat);
  await page.field('Sign in to chat').fill('First time here');
  await page.button('Send').click();
  await signUp(page);
  await expect.poll(() => fanMessages(game)).toEqual(['First time here']);
});

test('a failed message stays with Retry, through a relaunch, and is sent once', async ({
  open,
  game,
}) => {
  const page = await open(game.chat, {handle: await newFan()});
  const reconnect = await cutOff(page, 'functions');
  await say(page, 'Still here');
  await expect(page.text('couldn’t be reached')).toBeVisible();
  await page.reload();
  await reconnect();
  await page.button('Retry').click();
  await expect(page.button(/: Still here$/)).toBeVisible();
  await expect(inRoom(page, 'Still here')).toHaveCount(1);
  expect(await fanMessages(game)).toEqual(['Still here']);
});

test('bad messages are refused in words, odd ones stay plain text, and offline the draft stays', async ({
  open,
  game,
}) => {
  const page = await open(game.chat, {handle: await newFan()});
  await say(page, '   ');
  await expect(page.text('Type a message first.')).toBeVisible();
  await say(page, 'x'.repeat(512));
  await expect(page.text('12 over')).toBeVisible();
  await expect(page.field('Message the room')).toHaveValue('x'.repeat(512));
  await say(page, 'kys');
  await expect(page.text('breaks the community rules')).toBeVisible();
  await page.button('Edit').click();
  await expect(page.field('Message the room')).toHaveValue('kys');

  for (const text of [
    '<img src=x> **bold**',
    'مرحبا بالجميع',
    'W'.repeat(300),
  ]) {
    await say(page, text);
    const {x, width} = await page
      .getByRole('button', {name: `: ${text}`})
      .boundingBox();
    expect([x > 0, x + width < 390]).toEqual([true, true]);
  }

  await page.context().setOffline(true);
  await say(page, 'From the tunnel');
  await expect(page.text('You’re offline')).toBeVisible();
  await expect(page.field('Message the room')).toHaveValue('From the tunnel');
});

test('scrolling up reaches all history with no gap, also after missing more than a hundred', async ({
  open,
  game,
}) => {
  await addHistory(server, game.id, range(130));
  const page = await open(game.chat);
  await expect(inRoom(page, 'Message 129')).toBeInViewport();
  await page.context().setOffline(true);
  await addHistory(server, game.id, range(130, 260));
  await page.context().setOffline(false);
  await expect(inRoom(page, 'Message 259')).toBeInViewport();

  expect(await readToTheTop(page)).toBe(260);
});

test('coming back to a room much later shows no gap, and the emoji tray hides no message', async ({
  open,
  game,
}) => {
  await addHistory(server, game.id, range(10));
  const page = await open(`/games/${game.id}`);
  await page.button('Join chat').click();
  await expect(inRoom(page, 'Message 9')).toBeVisible();
  await page.button('Back').click();
  await addHistory(server, game.id, range(10, 130));
  await page.button('Join chat').click();
  await expect(inRoom(page, 'Message 129')).toBeInViewport();
  await page.button('Emoji').click();
  await expect(page.button('🐐')).toBeVisible();
  await expect(inRoom(page, 'Message 129')).toBeInViewport();
  expect(await readToTheTop(page)).toBe(130);
});

test('the list holds still for a reader who scrolled up, and counts what is new', async ({
  open,
  game,
}) => {
  await addHistory(server, game.id, range(110));
  const page = await open(game.chat);
  await expect(inRoom(page, 'Message 109')).toBeInViewport();
  await page.waitForTimeout(500);
  await scrollUp(page, 600);
  await expect(page.button('Latest')).toBeVisible();
  const before = await inRoom(page, 'Message 96').boundingBox();
  await addHistory(server, game.id, range(110, 122));
  await expect(page.button('12 new')).toBeVisible();
  expect(await inRoom(page, 'Message 96').boundingBox()).toEqual(before);
  await page.button('12 new').click();
  await expect(inRoom(page, 'Message 121')).toBeInViewport();
});

test('a quote jumps to its old source, and hiding that takes both off an open screen', async ({
  open,
  game,
}) => {
  await addHistory(server, game.id, range(160));
  await actAs(await newFan(), 'chat.send', {
    gameId: game.id,
    text: 'This aged well',
    quoteId: 'history-00020',
  });
  const page = await open(game.chat);
  await page.button('Go to the quoted message').click();
  await expect(inRoom(page, 'Message 21')).toBeInViewport();

  await actAs(TEST_LOGINS.Moderator, 'moderation.hide', {
    targetType: 'message',
    targetId: 'history-00020',
    gameId: game.id,
  });
  await expect(inRoom(page, 'Message 20')).toHaveCount(0);
  await page.button('Latest').click();
  await expect(page.text('Message removed')).toBeVisible();
});

test('she can copy, report, block and delete', async ({open, game}) => {
  const [pest, troll] = [await newFan(), await newFan()];
  await actAs(pest, 'chat.send', {gameId: game.id, text: 'Spam here'});
  await actAs(troll, 'chat.send', {gameId: game.id, text: 'Boo'});
  const page = await open(game.chat, {
    handle: await newFan(),
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const act = async (words, ...buttons) => {
    await page.button(new RegExp(`: ${words}$`)).click();
    for (const name of buttons) {
      await page.button(name).click();
    }
  };
  await act('Boo', 'Copy');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Boo');
  await act('Spam here', 'Report', 'Spam or a scam');
  await act('Boo', `Block ${troll}`, 'Block');
  await say(page, 'Oops');
  await act('Oops', 'Delete', 'Delete');
  await expect(page.text(/^(Spam here|Boo|Oops)$/)).toHaveCount(0);

  await page.goto('/profile/blocked');
  await page.button(`Unblock ${troll}`).click();
  await expect(page.text('haven’t blocked anyone')).toBeVisible();
});

test('a moderator sets slow mode, mutes and hides from inside the room', async ({
  open,
  game,
}) => {
  const handle = await newFan();
  const fan = await open(game.chat, {handle});
  const moderator = await open(game.chat, {handle: TEST_LOGINS.Moderator});
  await say(fan, 'Borderline');
  await moderator.button('Share stats and more').click();
  await moderator.button('Set slow mode').click();
  await moderator.choice(/30 seconds/).click();
  await expect(fan.text('Slow mode · one message every 30 s')).toBeVisible();

  await longPress(moderator, 'Borderline');
  await moderator.button(`Mute ${handle}`).click();
  await moderator.button('10 minutes').click();
  await expect(moderator.text('Muted.')).toBeVisible();
  await longPress(moderator, 'Borderline');
  await moderator.button('Hide for everyone').click();
  await expect(inRoom(fan, 'Borderline')).toBeHidden();
  await say(fan, 'Hello?');
  await expect(fan.text('A moderator muted you')).toBeVisible();
});

test('the score opens the box score, and shared cards open Analytics', async ({
  open,
  game,
}) => {
  const [ana, bea] = await twoFans(open, game);
  await bea.button(/^Box score/).click();
  await expect(bea.text(/Starter/)).toHaveCount(5);
  await bea.button('Close').click();

  await ana.button('Share stats and more').click();
  await ana.button(/^Share a player’s line/).click();
  await ana.getByRole('radio').first().click();
  await bea.button(/PTS/).click();
  await expect(bea).toHaveURL(/\/players\//);

  await ana.button('Share stats and more').click();
  await ana.button(/^Share a comparison/).click();
  await ana.getByRole('radio').first().click();
  await ana
    .getByRole('dialog', {name: 'Second player'})
    .getByRole('radio')
    .first()
    .click();
  await bea.button('Back').click();
  await bea.button(/compared$/).click();
  await expect(bea.text('Head to head')).toBeVisible();
});

test('a stream delay holds back messages, score and result, even for a fan who has just joined', async ({
  open,
  game,
}) => {
  const page = await open(game.chat, {handle: await newFan()});
  await page.button(/^Match my stream/).click();
  await page.choice('15 s').click();
  await actAs(await newFan(), 'chat.send', {
    gameId: game.id,
    text: 'She made it!',
  });
  await game.move('finish');
  await page.reload();

  await expect(page.text('This chat is closed to new messages.')).toBeVisible();
  await expect(page.text(/She made it|Final|win/)).toHaveCount(0);
  await expect(page.button(/^Box score/)).toHaveAccessibleName(
    /, (–|\d) to (–|\d)(,|$)/,
  );
  await page.button(/^Box score/).click();
  await expect(page.text('Waiting for your stream')).toBeVisible();
  await page.button('Close').click();
  await expect(page.text('She made it!')).toBeVisible({timeout: 20_000});
  await expect(page.button(/^Box score/)).toHaveAccessibleName(/Final/);
});
