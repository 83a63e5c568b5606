import {randomUUID} from 'node:crypto';
import {test as base, expect} from '@playwright/test';
import {createFan} from '../../dev/demo/fans';
import {uidOf} from '../../dev/demo/logins';
import {callOverHttp} from '../../dev/demo/overHttp';
import {emulatorServer} from '../../dev/stack/emulatorServer';
import {runBackfill} from '../../functions/src/jobs/backfill';
import {deleteMatching} from '../../functions/src/shared/store';
import {addresses, newPhone, pressDevControl} from '../support/browser';

export {expect};
export const server = emulatorServer(addresses);

let serial = Date.now() % 1e9;
export const unique = words => `${words} ${serial++}`;

export async function newFan() {
  const handle = unique('fan').replace(' ', '_');
  await createFan(server, handle);
  return handle;
}

/** Acts as a fan who has no browser open, through the real callable. */
export async function actAs(handle, path, input) {
  const {result, error} = await callOverHttp(
    addresses,
    uidOf(handle),
    ...path.split('.'),
    {clientId: randomUUID(), ...input},
  );
  expect(error).toBeUndefined();
  return result;
}

export const stored = async (name, field, value) =>
  (await server.db.collection(name).where(field, '==', value).get()).docs.map(
    one => one.data(),
  );

/** Short ways to find what is on the screen in front. */
function withShorthand(page) {
  const byRole = role => name => page.getByRole(role, {name, exact: true});
  return Object.assign(page, {
    button: byRole('button'),
    tab: byRole('tab'),
    choice: byRole('radio'),
    checkbox: byRole('checkbox'),
    field: byRole('textbox'),
    text: words => page.getByText(words).filter({visible: true}),
    /** Waits for the results: rows are recycled, so one found too early turns into another. */
    async search(typed) {
      const searchbox = page.getByRole('searchbox');
      await searchbox.last().fill(typed);
      await page
        .locator('[aria-busy=true]', {has: searchbox})
        .waitFor({state: 'detached'});
    },
    async pickBySearch(typed, name) {
      await page.search(typed);
      await page
        .getByRole('dialog')
        .getByRole('radio', {name: name ?? typed})
        .first()
        .click();
    },
  });
}

// What the browser and the SDK print when a test cuts the network or the server refuses.
const EXPECTED_NOISE =
  /Failed to load resource|Could not reach Cloud Firestore|WebChannelConnection|cleardot\.gif/;
const OUTSIDE = /^https?:\/\/(?!localhost|127\.0\.0\.1)/;

export const test = base.extend({
  /** Opens a link on a new phone. The test fails if that phone logs an error or asks an outside host for anything. */
  open: async ({browser}, provide) => {
    const pages = [];
    const faults = [];
    await provide(async (link, options) => {
      const page = withShorthand(await newPhone(browser, options));
      pages.push(page);
      page.on('pageerror', error => faults.push(error.stack));
      page.on(
        'console',
        message =>
          message.type() === 'error' &&
          !page.mayCrash &&
          !EXPECTED_NOISE.test(message.text()) &&
          faults.push(message.text()),
      );
      for (const outcome of ['requestfinished', 'requestfailed']) {
        page.on(
          outcome,
          request =>
            OUTSIDE.test(request.url()) &&
            request.failure()?.errorText !== 'csp' &&
            faults.push(request.url()),
        );
      }
      await page.goto(link);
      return page;
    });
    for (const [index, page] of pages.entries()) {
      await (test.info().errors.length &&
        page.screenshot({path: test.info().outputPath(`phone-${index}.png`)}));
      await page.context().close();
    }
    expect(faults).toEqual([]);
  },

  /** A game of the test's own, tipped off at the feed. */
  game: async ({browser: _}, provide) => {
    const scheduled = (await stored('games', 'status', 'scheduled')).filter(
      ({leagueId}) => leagueId === 'meridian',
    );
    const game = scheduled.at(-1);
    const move = name => pressDevControl(`/controls/games/${game.id}/${name}`);
    await move('tip-off');
    await provide({...game, move, chat: `/games/${game.id}/chat`});
    await move('finish');
  },

  /** Imports a league beside the invented ones, for this test only. */
  importLeague: async ({browser: _}, provide) => {
    const leagueIds = [];
    await provide(async (leagueId, feed) => {
      leagueIds.push(leagueId);
      await runBackfill({...server, feed, leagues: [{leagueId}]});
    });
    for (const leagueId of leagueIds) {
      await server.db.doc(`leagues/${leagueId}`).delete();
      for (const name of ['games', 'directories', 'seasonImports']) {
        await deleteMatching(
          server.db
            .collection(name)
            .orderBy('__name__')
            .startAt(`${leagueId}_`)
            .endAt(`${leagueId}_~`),
        );
      }
    }
  },
});

/** Records the addresses that the app opens, without loading them. */
export async function catchOpenedLinks(page) {
  await page.evaluate(() => {
    window.opened = [];
    window.open = url => window.opened.push(url);
  });
  return () => page.evaluate(() => window.opened);
}

/** Cuts the phone off from one emulator, or from both as in airplane mode. Returns the way back. */
export async function cutOff(page, service) {
  const ports = service
    ? [addresses.ports[service]]
    : [
        addresses.ports.firestore,
        addresses.ports.functions,
        addresses.ports.auth,
      ];
  const isCut = url => ports.includes(Number(url.port));
  await page.route(isCut, route => route.abort());
  return () => page.unroute(isCut);
}

async function signInLinkFor(email) {
  const {mailbox} = await (
    await fetch(`${addresses.devServer}/controls`)
  ).json();
  return mailbox.find(mail => mail.email === email).path;
}

export async function askForLink(page) {
  const email = `${unique('new').replace(' ', '')}@example.com`;
  await page.field('E-mail').fill(` ${email.toUpperCase()} `);
  await page.button('E-mail me a link').click();
  await expect(page.text('Check your e-mail')).toBeVisible();
  return {email, link: await signInLinkFor(email)};
}

export async function pickHandle(
  page,
  handle = unique('new').replace(' ', '_'),
) {
  await page.field('Handle').fill(handle);
  await page.checkbox('I’ll follow the community rules').check();
  await page.button('Join Highpost').click();
  return handle;
}

/** The whole way in for a new fan, with the e-mail's link starting the app afresh. */
export async function signUp(page) {
  await page.goto((await askForLink(page)).link);
  return pickHandle(page);
}
