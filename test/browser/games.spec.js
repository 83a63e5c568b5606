import {range} from 'd3-array';
import {DAY} from '../../domain/time';
import {uidOf} from '../../dev/demo/logins';
import {report, team} from '../support/builders';
import {scriptedFeed} from '../support/scriptedFeed';
import {
  catchOpenedLinks,
  cutOff,
  expect,
  newFan,
  server,
  test,
} from './fixtures';

// Clocks in the United States go back on 3 November 2030.
const TIPOFFS = {
  Early: '2030-11-03T06:30Z',
  Noon: '2030-11-03T20:00Z',
  Late: '2030-11-04T07:30Z',
  Unset: '2030-11-03T04:00Z',
};
const THE_THIRD = {
  'America/Los_Angeles': [
    'Noon, 12:00 PM',
    'Late, 11:30 PM',
    'Unset, Time TBA',
  ],
  'Europe/London': ['Early, 6:30 AM', 'Noon, 8:00 PM', 'Unset, Time TBA'],
  'Australia/Sydney': ['Early, 5:30 PM', 'Unset, Time TBA'],
};

test('a day is the fan’s own day, through a clock change and with a time to be announced', async ({
  open,
  importLeague,
}) => {
  const games = Object.entries(TIPOFFS).map(([name, at]) =>
    report({
      leagueId: 'zones',
      externalId: name,
      home: team(name),
      tipoffAt: Date.parse(at),
      timeTba: name === 'Unset',
    }),
  );
  await importLeague('zones', scriptedFeed({games}));
  for (const [timezoneId, expected] of Object.entries(THE_THIRD)) {
    const page = await open('/schedule?day=2030-11-03', {timezoneId});
    const shown = () =>
      page
        .button(/^Team B at/)
        .evaluateAll(rows =>
          rows.map(row => row.ariaLabel.match(/at Team (\w+, [^,]+)/)[1]),
        );
    await expect.poll(shown).toEqual(expected);
  }
});

test('unknown teams, a forfeit, no box score and no broadcaster each read sensibly', async ({
  open,
  importLeague,
}) => {
  const played = {
    tipoffAt: Date.now() - 400 * DAY,
    status: 'final',
    homeScore: 2,
    awayScore: 0,
  };
  const cases = [
    [{home: null, away: null}, 'Teams to be decided'],
    [{}, 'Channel TBA'],
    [{...played, detail: 'forfeit'}, 'This game was forfeited'],
    [played, 'No box score'],
    [{status: 'postponed', detail: 'canceled'}, 'Canceled'],
    [{tipoffAt: played.tipoffAt}, 'Result pending'],
  ];
  await importLeague(
    'odd',
    scriptedFeed({
      games: cases.map(([change], externalId) =>
        report({...change, leagueId: 'odd', externalId: String(externalId)}),
      ),
      boxScore: async () => null,
    }),
  );
  const page = await open('/');
  for (const [index, [, words]] of cases.entries()) {
    await page.goto(`/games/odd_${index}`);
    await expect(page.text(words)).toBeVisible();
    await expect(page.button('Join chat')).toBeHidden();
  }
});

test('days swipe, filter by league and jump to the nearest game', async ({
  open,
}) => {
  const page = await open('/schedule');
  await page.choice('HCB').click();
  await expect(page.getByRole('heading')).toHaveText(['HCB']);
  await page.mouse.move(330, 230);
  await page.mouse.down();
  await page.mouse.move(90, 230, {steps: 8});
  await page.mouse.up();
  await expect(page.tab('Tomorrow')).toHaveAttribute('aria-selected', 'true');

  await page.goto('/schedule?day=2001-01-01');
  await page.button(/^Next: /).click();
  await expect(page.text('Final').first()).toBeVisible();
});

test('the standings change on screen as a game ends', async ({open, game}) => {
  const page = await open('/standings');
  const row = page.button(new RegExp(game.home.name));
  const played = async () =>
    (await row.getAttribute('aria-label'))
      .match(/W (\d+), L (\d+)/)
      .slice(1)
      .reduce((total, count) => total + Number(count), 0);
  const before = await played();
  await game.move('finish');
  await expect.poll(played).toBe(before + 1);
});

test('search finds a team, with its record, roster and schedule; news opens its story', async ({
  open,
}) => {
  const page = await open('/');
  await page.button('Search').click();
  await page.search('  FORGE ');
  await expect(page.text('Austin Larks')).toBeHidden();
  await page.button(/^Pittsburgh Forge MBL/).click();
  await expect(
    page.text(/^\d+–\d+ · \d\w\w in the Eastern Conference$/),
  ).toBeVisible();
  await expect(page.button(/#\d+/)).toHaveCount(12);
  await page.tab('Schedule').click();
  await expect(page.getByRole('group', {name: 'Results'})).toContainText(
    'Final',
  );

  await page.goto('/news');
  const opened = await catchOpenedLinks(page);
  await page
    .getByRole('link', {name: /Invented Wire/})
    .first()
    .click();
  expect(await (await fetch((await opened())[0])).text()).toContain(
    'led the way',
  );
});

test('Home and Schedule narrow to a followed league or team', async ({
  open,
}) => {
  const page = await open('/onboarding');
  await page.checkbox(/^HCB/).click();
  await page.button(/^Continue/).click();
  await page.checkbox('Austin Larks').click();
  await page.button('Skip').click();
  const results = page
    .getByRole('group', {name: 'Latest results'})
    .getByRole('button');
  await page.tab('Larks').click();
  await expect(results).toContainText(['Larks', 'Larks', 'Larks']);
  await page.tab('HCB').click();
  await expect(results.filter({hasNotText: /Larks\b/})).toHaveCount(3);

  await page.goto('/schedule?day=2001-01-01');
  await page.choice('Following').click();
  await page.button(/^Next: /).click();
  await expect(page.button(/Final/)).toContainText(['Larks']);
});

test('Home works with 200 follows', async ({open, game}) => {
  const handle = await newFan();
  const userId = uidOf(handle);
  const batch = server.db.batch();
  for (const [targetType, count] of [
    ['team', 23],
    ['player', 177],
  ]) {
    (await server.db.collection(`${targetType}s`).limit(count).get()).forEach(
      ({id}) =>
        batch.set(server.db.doc(`follows/${userId}_${targetType}_${id}`), {
          userId,
          targetType,
          targetId: id,
        }),
    );
  }
  await batch.commit();
  const page = await open('/', {handle});
  await expect(
    page.button(
      new RegExp(`^${game.away.shortName} at ${game.home.shortName}, \\d+ – `),
    ),
  ).toBeVisible();
  await expect(page.text(/^[WL] (vs|at) /).first()).toBeVisible();
  await expect(page.getByRole('link', {name: /ago|just now/})).toHaveCount(4);
});

test.describe('when Firestore does not answer', () => {
  test('saved screens open after a relaunch, others say why not, and all recover', async ({
    open,
  }) => {
    const saved = {
      '/': /^Up next$/,
      '/standings': /^Forge$/,
      '/analytics': /Stats through/,
      '/teams/meridian_1': /^#\d+/,
    };
    const page = await open('/', {handle: await newFan()});
    for (const pass of range(2)) {
      const reconnect = pass === 1 && (await cutOff(page, 'firestore'));
      for (const [link, words] of Object.entries(saved)) {
        await page.goto(link);
        await expect(page.text(/^Offline — updated/)).toHaveCount(pass);
        await expect(page.text(words).first()).toBeVisible();
        await page.waitForTimeout(800);
      }
      if (reconnect) {
        await page.goto('/news');
        await expect(page.text('Not saved on this phone yet')).toBeVisible();
        await reconnect();
      }
    }
    await expect(page.text(/Invented Wire/).first()).toBeVisible({
      timeout: 60_000,
    });
    await expect(page.text(/^Offline/)).toBeHidden();
  });
});

test('a damaged cache is dropped', async ({open}) => {
  const page = await open('/standings');
  page.mayCrash = true;
  for (const junk of [
    '{"updatedAt":1,"da',
    '{"updatedAt":1,"data":{"rows":7}}',
  ]) {
    await page.waitForFunction(() =>
      Object.keys(localStorage).some(key => key.includes('standings/')),
    );
    await page.evaluate(
      value =>
        Object.keys(localStorage).forEach(key =>
          localStorage.setItem(key, value),
        ),
      junk,
    );
    await page.reload();
    await expect(page.text('Forge')).toBeVisible();
  }
});

test('a stale league says so until it recovers', async ({
  open,
  importLeague,
}) => {
  await importLeague('stale', scriptedFeed());
  const page = await open('/standings?league=stale');
  for (const staleSince of [Date.now(), null]) {
    await server.db.doc('leagues/stale').update({staleSince});
    await expect(page.text('SL scores may be out of date')).toHaveCount(
      staleSince ? 1 : 0,
    );
  }
});
