import {STATS} from '../../domain/stats/catalogue';
import {leadersOf} from '../../domain/stats/ranking';
import {inProcessFeed} from '../../dev/feed/offlineSeason';
import {recordedLeagues} from '../../dev/feed/recordings';
import {readSeason} from '../../functions/src/seasons/cards';
import {expect, server, test} from './fixtures';

// Last season is over, so no other test can change it.
const key = {
  leagueId: 'meridian',
  season: String(new Date().getFullYear() - 1),
  phase: 'regular',
};
let season, star, rival;

test.beforeAll(async () => {
  season = await readSeason(server, key);
  [star, rival] = leadersOf(season, STATS.ptsPerGame, {}).map(
    row => row.player,
  );
});

test('leaders go by any stat and filter, and say when nobody qualifies', async ({
  open,
}) => {
  const page = await open(`/analytics?season=${key.season}`);
  await page.button('Stat: True shooting').click();
  await page.pickBySearch(' REBOUNDS game', /^Rebounds per game/);
  await page.button(/^Position/).click();
  await page.choice('Guards').click();
  await page.button(/^Team or conference/).click();
  await page.pickBySearch('Western Conference');
  const [best] = leadersOf(season, STATS.rebPerGame, {
    position: 'G',
    within: 'Western Conference',
  });
  await expect(page.button(new RegExp(`^1 ${best.player.name}`))).toContainText(
    best.value.toFixed(1),
  );

  await page.button(/^Minutes played/).click();
  await page.choice('750+ minutes').click();
  await page.button(/^Part of the season/).click();
  await page.choice('Playoffs').click();
  await page.button('Clear filters').click();
  await expect(
    page.getByRole('img', {name: /The league average is/}),
  ).toBeVisible();
});

test('a stat explains itself with her own numbers, and in the glossary', async ({
  open,
}) => {
  const page = await open(`/players/${star.id}?season=${key.season}`);
  const [{pts, fga, fta}] = star.stints;
  await page.button(/^Efficiency/).click();
  await expect(
    page.text(`${pts} ÷ (2 × (${fga} + 0.44 × ${fta})) = `),
  ).toBeVisible();

  await page.goto('/glossary');
  await page.search('usg');
  await page.button(/^Usage/).click();
  await expect(page.text('Basketball-Reference’s estimate')).toBeVisible();
});

test('a player has percentiles by position, every season, a game log and a shot map', async ({
  open,
}) => {
  const page = await open(`/players/${star.id}?season=${key.season}`);
  await page.button(/^Show (guards|forwards|centers)/).click();
  await expect(page.text(/^Against (guards|forwards|centers)/)).toBeVisible();
  await page.tab('Stats').click();
  await expect(
    page.getByRole('group', {name: /^\d{4}: Games \d+, Points per game/}),
  ).toHaveCount(2);
  await page.tab('Games').click();
  await expect(page.button(/ · [WL] \d+–\d+$/)).toHaveCount(star.games);
  await page
    .getByRole('img', {name: /^Game by game/})
    .click({position: {x: 26, y: 60}});
  await expect(page.text(/^\d+ PTS .* · May 1[56]$/)).toBeVisible();
  await page.tab('Shots').click();
  await page
    .getByRole('img', {name: /^Shot map/})
    .click({position: {x: 8, y: 20}});
  await expect(page.text(/^Left corner three: \d+ of \d+/)).toBeVisible();
});

test('a comparison forgives accents, swaps, reopens from its link and is remembered', async ({
  open,
}) => {
  const accented = season.qualified.find(
    player => player !== star && /é/.test(player.name),
  );
  const page = await open(`/compare/${key.season}/${star.id}`);
  await page.button('Second player: pick one').click();
  await page.pickBySearch(
    accented.name.replace('é', 'e').toUpperCase(),
    accented.name,
  );
  await page.button('Swap players').click();
  await expect(page).toHaveURL(new RegExp(`${accented.id}/${star.id}$`));
  await page.reload();
  await expect(page.button(`First player: ${accented.name}`)).toBeVisible();
  await page.tab('Advanced').click();
  await expect(page.button(/^Usage: /)).toBeVisible();
  await expect(
    page.getByRole('img', {name: /eight measures/}).locator('text'),
  ).toHaveCount(8);
  await expect(
    page.text(/wins in 2 games|haven’t faced each other/),
  ).toBeVisible();

  await page.goto(`/analytics/compare?season=${key.season}`);
  await expect(
    page.button(`${accented.name} and ${star.name} compared`).first(),
  ).toBeVisible();
});

test('explore answers a question, finds a player and opens her', async ({
  open,
}) => {
  const page = await open(`/analytics/explore?season=${key.season}`);
  await page.button(/^Question/).click();
  await page.choice('Who creates without turning it over?').click();
  await expect(page.getByRole('img', {name: /Careful creator/})).toBeVisible();
  await page.button('Find a player').click();
  await page.pickBySearch(rival.name);
  await page
    .button(new RegExp(`^${rival.name}`))
    .first()
    .click();
  await expect(page).toHaveURL(new RegExp(`/players/${rival.id}`));
});

test('teams are ranked and put in words, with their four factors', async ({
  open,
}) => {
  const page = await open('/analytics/teams');
  await page.button('Stat: Net rating').click();
  await page.pickBySearch('Defensive rating');
  await page.button(/^1 .* and 1st in defense/).click();
  await page.button(/^Turnovers forced/).click();
  await expect(page.getByRole('dialog')).toContainText(
    /\d+(st|nd|rd|th) of 12/,
  );
});

test('odd links get a sensible screen', async ({open}) => {
  const page = await open('/');
  const outcomes = {
    [`/compare/${key.season}/${star.id}/${star.id}`]: 'the same player twice',
    [`/compare/${key.season}/${star.id}/heartland-college_1`]:
      'has no stats in this league and season',
    [`/compare/1999/${star.id}/${rival.id}`]: 'find that comparison',
    [`/players/${star.id}?phase=playoff`]: 'No playoff games this season',
    '/players/a%2Fb': 'find that player',
    '/games/__x__': 'find that game',
    '/games/nothing/chat': 'This game has no chat',
    '/posts/nothing': 'find that post',
    '/creators/nobody': 'find that creator',
    '/analytics/nonsense?season=x&stat=y&league=z': 'True shooting',
    '/schedule?day=2027-99-99': 'Times in',
  };
  for (const [link, words] of Object.entries(outcomes)) {
    await page.goto(link);
    await expect(page.text(words).first()).toBeVisible();
  }
});

test('the real 2024 WNBA season shows its published figures', async ({
  open,
  importLeague,
}) => {
  test.skip(!process.env.FEED_RECORDINGS, 'needs FEED_RECORDINGS');
  const wnba = recordedLeagues(process.env.FEED_RECORDINGS).find(
    ({slug}) => slug === 'wnba',
  );
  await importLeague('wnba', {
    ...inProcessFeed([
      {...wnba, seasons: wnba.seasons.filter(({year}) => year === 2024)},
    ]),
    news: async () => [],
  });

  const page = await open('/players/wnba_3149391');
  await expect(page.button(/^Efficiency 59.1% TS/)).toBeVisible();
  await expect(page.button(/^Napheesa Collier.*Similarity 97/)).toBeVisible();
  await page.tab('Stats').click();
  await expect(page.text('1,021')).toBeVisible();
  await page.goto('/standings?league=wnba');
  await expect(
    page.button(/^1\. New York Liberty, W 32, L 8, PCT .800/),
  ).toBeVisible();
});
