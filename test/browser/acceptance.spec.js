import {range} from 'd3-array';
import {DAY} from '../../domain/time';
import {TEST_LOGINS} from '../../dev/demo/logins';
import {report, team} from '../support/builders';
import {scriptedFeed} from '../support/scriptedFeed';
import {
  actAs,
  catchOpenedLinks,
  cutOff,
  expect,
  newFan,
  signUp,
  stored,
  test,
  unique,
} from './fixtures';

test('1. a fresh install offers "Follow teams", and a followed team’s next game reaches Home', async ({
  open,
}) => {
  const page = await open('/');
  await page.button('Follow teams').click();
  await page.button('Continue').click();
  await page.checkbox('Austin Larks').click();
  await page.button('Continue with 1 team').click();
  await page.button('Finish').click();

  const [next] = (await stored('games', 'status', 'scheduled'))
    .filter(game => [game.home?.name, game.away?.name].includes('Austin Larks'))
    .sort((a, b) => a.tipoffAt - b.tipoffAt);
  await expect(
    page.getByRole('group', {name: 'Up next'}).getByRole('button').first(),
  ).toHaveAccessibleName(
    new RegExp(`^${next.away.shortName} at ${next.home.shortName}`),
  );
  await expect(page.button('Follow teams')).toBeHidden();
});

test('2. a guest who taps compose signs in, and then the composer opens', async ({
  open,
}) => {
  const page = await open('/community');
  await page.button('Compose').click();
  await expect(page.text('Sign in to post')).toBeVisible();
  await signUp(page);
  await expect(page.field('What’s on your mind?')).toBeVisible();
});

test.describe('standings', () => {
  test.beforeEach(({importLeague}) => {
    const results = [
      ['A', 10, 2],
      ['B', 8, 4],
    ].flatMap(([name, wins, losses]) =>
      range(wins + losses).map(number =>
        report({
          externalId: name + number,
          tipoffAt: Date.now() - (400 - number) * DAY,
          status: 'final',
          home: team(name),
          away: team('X'),
          homeScore: number < wins ? 80 : 60,
          awayScore: 70,
        }),
      ),
    );
    return importLeague(
      'test',
      scriptedFeed({
        games: results,
        lines: [],
        teams: [team('A', 'East'), team('B', 'West'), team('C')],
      }),
    );
  });

  test('3. at 8–4 behind 10–2, a team shows .667 and 2.0', async ({open}) => {
    const page = await open('/standings?league=test');
    await expect(page.button(/Team B/).locator('> div')).toContainText([
      '8',
      '4',
      '.667',
      '2.0',
    ]);
  });

  test('4. the Conference view groups teams, with "Independent" for one that has none', async ({
    open,
  }) => {
    const page = await open('/standings?league=test');
    await page.choice('Conference').click();
    await expect(page.text('Independent')).toBeVisible();
    const fromTheTop = await page
      .text(/^(East|West|Independent|Team \w)$/)
      .evaluateAll(all =>
        all
          .sort(
            (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
          )
          .map(one => one.textContent),
      );
    expect(fromTheTop).toEqual([
      'East',
      'Team A',
      'West',
      'Team B',
      'Independent',
      'Team C',
    ]);
  });
});

test('5. a chat message reaches a second device within 3 seconds', async ({
  open,
  game,
}) => {
  const sender = await open(`/games/${game.id}`, {handle: await newFan()});
  const reader = await open(game.chat, {handle: await newFan()});
  await sender.button('Join chat').click();
  await expect(reader.text('Tip-off')).toBeVisible();
  await sender.field('Message the room').fill("Let's go");
  await sender.button('Send').click();
  await expect(reader.text("Let's go")).toBeVisible({timeout: 3000});
});

test('6. at the final the chat input goes, and the history stays', async ({
  open,
  game,
}) => {
  const page = await open(game.chat, {handle: await newFan()});
  await actAs(await newFan(), 'chat.send', {
    gameId: game.id,
    text: 'What a finish',
  });
  await page.field('Message the room').fill('Half a thought');
  await game.move('finish');
  await expect(page.field('Message the room')).toBeHidden();
  await expect(page.text('Half a thought')).toBeVisible();

  await page.goto(`/games/${game.id}`);
  await page.button('Read chat').click();
  await expect(page.text('What a finish')).toBeVisible();
  await expect(page.text(/^Final · \w+ win/)).toBeVisible();
});

test('7. two players compare in a chart, each with five others scored from 0 to 100', async ({
  open,
}) => {
  const page = await open('/analytics/compare');
  await page.button('First player: pick one').click();
  await page.getByRole('radio').first().click();
  await page.button('Second player: pick one').click();
  await page.getByRole('radio').first().click();

  await expect(
    page.getByRole('group', {name: 'Side-by-side chart'}).locator('svg'),
  ).toHaveCount(16);
  const name = (
    await page.button(/^First player/).getAttribute('aria-label')
  ).split(': ')[1];
  const matches = page.getByRole('group', {name: /^Plays like/}).first();
  await expect(
    matches.getByRole('img', {name: /^Similarity (100|\d\d?) out of 100$/}),
  ).toHaveCount(5);
  await expect(matches).not.toContainText(name);
});

test('8. a watch party with a past start is blocked', async ({open}) => {
  const page = await open('/community/watch-parties', {handle: await newFan()});
  const title = unique('Party');
  await page.button('Compose').click();
  await page.field('Title').fill(title);
  await page.field('Venue').fill('The Back Room');
  await page.locator('canvas').click();
  await page.getByLabel('Start time').fill('2020-01-01T19:00');
  await page.button('Publish').click();
  await expect(page.text('Start time must be in the future')).toBeVisible();
  await expect(page.field('Title')).toHaveValue(title);
  expect(await stored('posts', 'title', title)).toEqual([]);
});

test('9. without location, open gyms are listed by time with no distances', async ({
  open,
}) => {
  const page = await open('/community/open-gyms', {permissions: []});
  await expect(page.button('Allow location in Settings')).toBeVisible();
  await expect(page.getByRole('article')).toContainText([
    'Morning run',
    'Beginners’ shootaround',
    'Over-35 pickup',
  ]);
  await expect(page.text(/\d mi$/)).toHaveCount(0);
});

test('10. three reports take a post off the feed and into the moderator’s queue', async ({
  open,
}) => {
  const [author, body] = [await newFan(), unique('Buy my tickets')];
  await actAs(author, 'community.savePost', {type: 'general', body});
  for (const handle of await Promise.all(range(3).map(newFan))) {
    const reporter = await open('/community', {handle});
    await reporter
      .getByRole('article')
      .filter({hasText: body})
      .getByLabel('Options')
      .click();
    await reporter.button('Report').click();
    await reporter.button('Spam or a scam').click();
    await expect(reporter.text('Reported.')).toBeVisible();
  }

  const guest = await open('/community');
  await expect(guest.getByRole('article').first()).toBeVisible();
  await expect(guest.text(body)).toBeHidden();
  await expect(
    (await open('/community', {handle: author})).text('under review'),
  ).toBeVisible();
  const moderator = await open('/moderation', {handle: TEST_LOGINS.Moderator});
  const queued = moderator.getByRole('article').filter({hasText: body});
  await expect(queued).toContainText('3 reports');

  await queued.getByRole('button', {name: 'Dismiss'}).click();
  await expect(queued).toBeHidden();
  await guest.button('New posts').click();
  await expect(guest.text(body)).toBeVisible();
});

test('11. after a relaunch in airplane mode, the schedule shows under the offline banner', async ({
  open,
  game,
}) => {
  const page = await open('/schedule');
  const row = page
    .button(new RegExp(`^${game.away.shortName} at ${game.home.shortName}`))
    .first();
  await expect(row).toBeVisible();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.includes('games?day')),
  );
  await cutOff(page);
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', {value: false}),
  );
  await page.reload();
  await expect(page.text(/^Offline — updated \d\d:\d\d/)).toBeVisible();
  await expect(row).toBeVisible();
});

test('12. a creator is listed only once approved, and "Open" launches her link', async ({
  open,
}) => {
  const name = unique('Arc Prints');
  const creator = await open('/marketplace', {handle: await newFan()});
  await creator.button('Apply').click();
  await creator.field('Display name').fill(name);
  await creator.field('Bio').fill('Prints of great shots.');
  await creator.choice('Art').click();
  await creator.field(/^Link/).fill(' Shop.Example.com ');
  await creator.button('Submit for review').click();
  await expect(creator.text('Your application is in review')).toBeVisible();

  const guest = await open('/marketplace?category=art');
  await expect(guest.text('Hardwood Prints')).toBeVisible();
  await expect(guest.text(name)).toBeHidden();
  const moderator = await open('/moderation/creators', {
    handle: TEST_LOGINS.Moderator,
  });
  await moderator
    .getByRole('article')
    .filter({hasText: name})
    .getByRole('button', {name: 'Approve'})
    .click();

  await creator.button('Your page').click();
  await creator.button('Add an offering').click();
  await creator.field('Title').fill('Logo three');
  await creator.field('Link').fill('shop.example.com/three');
  await creator.button('Save').click();
  await expect(creator.button('Open Logo three')).toBeVisible();

  await guest.reload();
  await guest.text(name).click();
  const opened = await catchOpenedLinks(guest);
  await guest.button('Open Logo three').click();
  expect(await opened()).toEqual(['https://shop.example.com/three']);
});
