import {existsSync, readdirSync} from 'node:fs';
import {range} from 'd3-array';
import sharp from 'sharp';
import {TEST_LOGINS, uidOf} from '../../dev/demo/logins';
import {addresses, pressDevControl} from '../support/browser';
import {
  actAs,
  catchOpenedLinks,
  cutOff,
  expect,
  newFan,
  server,
  signUp,
  stored,
  test,
  unique,
} from './fixtures';

const postSaying = (page, words) =>
  page.getByRole('article').filter({hasText: words});

async function addFiles(page, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.button(/^Add (a )?photo$/).click(),
  ]);
  await chooser.setFiles(files);
}

const photo = async (width = 300) => ({
  name: 'photo.png',
  mimeType: 'image/png',
  buffer: await sharp({
    create: {width, height: 200, channels: 3, background: 'orange'},
  })
    .png()
    .toBuffer(),
});

test('photos are checked and resized, a failed post leaves no upload, and the viewer opens', async ({
  open,
}) => {
  const [handle, body] = [await newFan(), unique('Courtside')];
  const folder = `.cache/emulators-${addresses.portOffset}/media/${uidOf(handle)}`;
  const uploads = () => (existsSync(folder) ? readdirSync(folder) : []);
  const page = await open('/compose', {handle});
  await page.field('What’s on your mind?').fill(body);
  await addFiles(page, [
    {
      name: 'notes.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from('not a picture'),
    },
  ]);
  await expect(page.text('That file is not a photo')).toBeVisible();
  await addFiles(page, [
    {
      ...(await photo()),
      buffer: Buffer.concat([(await photo()).buffer, Buffer.alloc(6e6)]),
    },
  ]);
  await expect(page.text('over 5 MB')).toBeVisible();
  await addFiles(page, await Promise.all(range(5).map(() => photo(3200))));
  await expect(page.text('A post can have up to 4 photos.')).toBeVisible();

  const reconnect = await cutOff(page, 'functions');
  await page.button('Publish').click();
  await expect(page.button('Retry')).toBeVisible();
  expect(uploads()).toEqual([]);
  await reconnect();
  await page.goto('/community');
  await page.button('Compose').click();
  await page.button('Publish').click();
  await postSaying(page, body).getByLabel('Photo 4 of 4').click();
  await page.button('Zoom').click();
  await page.button('Next photo').click();
  await expect(page.getByRole('heading', {name: 'Photo 1 of 4'})).toBeVisible();
  expect((await sharp(`${folder}/${uploads()[3]}`).metadata()).width).toBe(
    1600,
  );

  await page.button('Back').click();
  await postSaying(page, body).getByLabel('Options').click();
  await page.button('Delete').click();
  await page.button('Delete').click();
  await expect(postSaying(page, body)).toBeHidden();
  await expect.poll(uploads).toEqual([]);
});

test('reactions, comments and edits show for both fans, and in the list behind', async ({
  open,
}) => {
  const [handle, body] = [await newFan(), unique('Hot take')];
  const postId = await actAs(handle, 'community.savePost', {
    type: 'general',
    body,
  });
  const author = await open(`/posts/${postId}`, {handle});
  const reader = await open('/community', {handle: await newFan()});
  await postSaying(reader, body).getByLabel('Like, 0').click();
  await expect(author.checkbox('Like, 1')).toBeVisible();
  await reader.text(body).click();
  await reader.checkbox('Fire, 0').click();
  await reader.field('Add a comment').fill('Agreed');
  await reader.button('Send').click();
  await reader.button('Options for this comment').click();
  await reader.button('Edit').click();
  await reader.field('Comment').fill('Agreed, mostly');
  await reader.button('Save').click();
  await expect(author.text('Agreed, mostly')).toBeVisible();

  await author.button('Options for this post').click();
  await author.button('Edit').click();
  await author.field('What’s on your mind?').fill(`${body}, cooled`);
  await author.button('Save').click();
  await expect(reader.text(`${body}, cooled`)).toBeVisible();
  await reader.button('Back').click();
  const listed = postSaying(reader, `${body}, cooled`);
  await expect(listed.getByLabel('Fire, 1')).toBeChecked();
  await expect(listed.getByLabel(/Like, 0|1 comment/)).toHaveCount(2);
});

test('an event at her confirmed position sorts by distance, takes RSVPs and is listed on its game', async ({
  open,
}) => {
  const title = unique('Tip-off tacos');
  const game = (await stored('games', 'status', 'scheduled'))
    .filter(one => one.leagueId === 'heartland-college')
    .at(-1);
  const near = latitude => ({
    permissions: ['geolocation'],
    geolocation: {latitude, longitude: -122.33},
  });
  const host = await open(`/games/${game.id}`, {
    handle: await newFan(),
    ...near(47.6),
  });
  await host.button('Host a watch party').click();
  await host.field('Title').fill(title);
  await host.field('Venue').fill('Rough & Ready');
  await host.button('Publish').click();
  await expect(host.text('Tap the map or use your position')).toBeVisible();
  await host.button('Use my position').click();
  await host.button('Use this place').click();
  await host.button('Publish').click();
  await expect(host.text(title)).toBeVisible();

  const guest = await open('/community/watch-parties', {
    handle: await newFan(),
    ...near(47.62),
  });
  await expect(guest.getByRole('article').first()).toContainText(
    'Rough & Ready · 1.4 mi',
  );
  await guest.text(title).click();
  await guest.checkbox('Going').click();
  await expect
    .poll(async () => (await stored('posts', 'title', title))[0].counts.going)
    .toBe(1);
  await guest.context().setOffline(true);
  await guest.checkbox('Interested').click();
  await expect(guest.text('You’re offline')).toBeVisible();
  await expect(guest.text('1 going')).toBeVisible();
});

test('a guest posts a comparison through sign-in, and it reaches the players’ followers', async ({
  open,
}) => {
  const [first, second] = await stored('players', 'teamId', 'meridian_2');
  const page = await open(
    `/compare/${first.seasons[0]}/${first.id}/${second.id}`,
  );
  await page.button('Share').click();
  await page.button('Post to Community').click();
  const handle = await signUp(page);
  await page.button('Add a tag').click();
  await page.pickBySearch('Tampa Herons', /^Tampa Herons/);
  await page.button('Publish').click();
  await expect(page.text('Posted.')).toBeVisible();

  const follower = await open(`/players/${second.id}`, {
    handle: await newFan(),
  });
  await follower.button('Follow').click();
  await expect
    .poll(() => stored('follows', 'targetId', second.id))
    .not.toEqual([]);
  await follower.button('Back').click();
  await follower.tab('Community').click();
  await follower.tab('Following').click();
  await expect(
    postSaying(follower, handle).getByLabel(
      `${first.name} and ${second.name} compared`,
    ),
  ).toBeVisible();
  await expect(follower.text('seafoam_sam')).toBeHidden();
});

test('the feed pages to its end', async ({open}) => {
  const [model] = await stored('posts', 'authorId', uidOf('new_to_hoops'));
  await Promise.all(
    range(30).map(number =>
      server.db.doc(`posts/old-${number}`).set({
        ...model,
        id: `old-${number}`,
        body: `Old post ${number}`,
        createdAt: 1e12 + Math.floor(number / 7),
      }),
    ),
  );
  const page = await open('/community');
  await page.getByRole('article').first().hover();
  const seen = new Set();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    (await page.text(/^Old post/).allTextContents()).forEach(text =>
      seen.add(text),
    );
    expect(seen.size).toBe(30);
  }).toPass({intervals: [200]});
});

test('a reply notifies by her toggles and opens its post; a refusal offers Settings', async ({
  open,
}) => {
  const [handle, replier] = [await newFan(), await newFan()];
  const postId = await actAs(handle, 'community.savePost', {
    type: 'general',
    body: unique('Anyone?'),
  });
  const page = await open('/profile', {handle, permissions: ['notifications']});
  await page.getByRole('switch', {name: /Game start/}).click();
  await addFiles(page, [await photo()]);
  await expect
    .poll(async () => (await stored('users', 'handle', handle))[0])
    .toMatchObject({
      pushToken: expect.any(String),
      avatarUrl: expect.any(String),
      notifyPrefs: {gameStart: false},
    });
  await actAs(replier, 'community.saveComment', {postId, body: 'Me!'});
  await page
    .getByRole('status')
    .filter({hasText: `${replier} replied to you`})
    .getByRole('button')
    .click();
  await expect(page.text('Me!')).toBeVisible();
  await pressDevControl(`/push/test/${uidOf(handle)}`);
  await page.button('Open').click();
  await expect(page).toHaveURL(/standings/);

  await expect(
    (await open('/profile', {handle, permissions: []})).getByRole('link', {
      name: 'Enable in Settings',
    }),
  ).toBeVisible();
});

test.describe('the moderator console', () => {
  test('is closed to fans', async ({open}) => {
    await expect(
      (await open('/moderation/add/news', {handle: await newFan()})).text(
        'For moderators only',
      ),
    ).toBeVisible();
  });

  test('a refusal’s reason reaches the applicant, and the log', async ({
    open,
  }) => {
    const [handle, displayName] = [await newFan(), unique('Mystery')];
    await actAs(handle, 'marketplace.apply', {
      displayName,
      bio: 'Things',
      category: 'merch',
      link: 'example.com',
    });
    const page = await open('/moderation/creators', {
      handle: TEST_LOGINS.Moderator,
    });
    await postSaying(page, displayName).getByLabel('Decline').click();
    await page.field(/^Reason/).fill('The link is broken.');
    await page.button('Send the decision').click();
    await page.tab('Log').click();
    await expect(
      page.button(new RegExp(`^Declined a creator ${handle}`)),
    ).toBeVisible();
    await expect(
      (await open('/profile', {handle})).text('The link is broken.'),
    ).toBeVisible();
  });

  test('adds a broadcaster, a stat line and a story, with pickers and checks', async ({
    open,
    game,
  }) => {
    await game.move('finish');
    const page = await open('/moderation/add', {handle: TEST_LOGINS.Moderator});
    const pickGame = async () => {
      await page.button('Game: Pick a game').click();
      await page.search(`${game.away.shortName} at ${game.home.shortName}`);
      await page
        .button(`${game.away.shortName} at ${game.home.shortName} Final`)
        .or(page.button(/Final · OT/))
        .last()
        .click();
    };
    const save = async words => {
      await page.button('Save').click();
      await expect(page.text(words)).toBeVisible();
    };

    await page.button(/^Where to watch/).click();
    await pickGame();
    await page.field('Broadcaster').fill('Fan TV');
    await page.field('Link (optional)').fill('javascript:alert(1)');
    await save('Only web links work here');
    await page.button('Back').click();
    await page.button('Cancel').click();
    await page.field('Link (optional)').fill('watch.example.com');
    await save('Saved.');

    await page.button(/^Stat line/).click();
    await pickGame();
    await page.button('Player: Pick a player').click();
    await page.getByRole('radio').first().click();
    await page.field('Minutes').fill('32:30');
    await page.field('Assists').fill('33');
    await page.field('Free throws made').fill('40');
    await save('More makes than attempts.');
    await page.button(/^Player: /).click();
    await page.getByRole('radio').first().click();
    await page.field('Assists').fill('33');
    await save('Saved.');

    const headline = unique('A long read');
    await page.button(/^News story/).click();
    await page.field('Headline').fill(headline);
    await page.field('Source').fill('The Ledger');
    await page.field('Link to the story').fill('news.example.com/read');
    await save('Saved.');
    await page.goto('/news');
    await expect(page.text(headline)).toBeVisible();

    await page.goto(`/games/${game.id}`);
    await expect(page.getByRole('group', {name: /Assists 33/})).toBeVisible();
    const opened = await catchOpenedLinks(page);
    await page.getByRole('link', {name: 'Watch on Fan TV'}).click();
    expect(await opened()).toEqual(['https://watch.example.com/']);
  });
});
