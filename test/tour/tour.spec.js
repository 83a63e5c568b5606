import AxeBuilder from '@axe-core/playwright';
import {TEST_LOGINS} from '../../dev/demo/logins';
import {cutOff, expect, server, test} from '../browser/fixtures';
import {linkFiller, SCREENS} from '../support/everyScreen';

const VIEWPORTS = [
  {width: 320, height: 640},
  {width: 390, height: 844},
];

/** States that take some pressing to reach: a link, then the buttons. */
const STATES = {
  'onboarding-teams': ['/onboarding', 'Continue'],
  'onboarding-players': ['/onboarding', 'Continue', 'Continue'],
  'stat-picker': ['/analytics', /^Stat: /],
  'stat-explained': ['/players/:star', /^Ball security/],
  'chat-emoji': ['/games/:live/chat', 'Emoji'],
  'chat-delay': ['/games/:live/chat', /^Match my stream/],
  'chat-box-score': ['/games/:live/chat', /^Box score/],
  'chat-message-menu': ['/games/:live/chat', /^[a-z\d_]+: /],
  'composer-errors': ['/community/watch-parties', 'Compose', 'Publish'],
  'game-picker': ['/moderation/add/broadcast', /^Game: /],
};

for (const viewport of VIEWPORTS) {
  async function capture(page, name) {
    await page.waitForTimeout(1000);
    await page.screenshot({path: `screenshots/${viewport.width}/${name}.png`});
    const {violations} = await new AxeBuilder({page})
      .exclude('#panel')
      .analyze();
    const serious = violations.filter(
      ({impact}) => impact === 'serious' || impact === 'critical',
    );
    expect
      .soft(serious.map(({id, nodes}) => `${name}: ${id}: ${nodes[0].html}`))
      .toEqual([]);
    expect
      .soft(await page.locator('body').innerText(), name)
      .not.toMatch(/undefined|NaN|\bnull\b/);
  }

  test(`every screen at ${viewport.width} points`, async ({open}) => {
    const fillLink = await linkFiller(server);
    const page = await open('/', {handle: TEST_LOGINS.Moderator, viewport});
    for (const [name, [link, words]] of Object.entries(SCREENS)) {
      await page.goto(fillLink(link));
      await expect.soft(page.text(words).first(), name).toBeVisible();
      await capture(page, name);
    }
  });

  test(`sheets, errors, loading and offline at ${viewport.width} points`, async ({
    open,
  }) => {
    const fillLink = await linkFiller(server);
    const page = await open('/', {handle: TEST_LOGINS.Moderator, viewport});
    for (const [name, [link, ...buttons]] of Object.entries(STATES)) {
      await page.goto(fillLink(link));
      for (const button of buttons) {
        await page.button(button).last().click();
      }
      await capture(page, name);
    }

    const guest = await open('/profile', {viewport});
    await capture(guest, 'profile-guest');
    await guest.button('Sign in').click();
    await capture(guest, 'sign-in');
    await guest.goto('/standings');
    await capture(guest, 'standings-guest');
    await cutOff(guest);
    await guest.goto('/marketplace');
    await capture(guest, 'loading');
    await expect(guest.button('Retry')).toBeVisible();
    await capture(guest, 'offline-unsaved');
    await guest.tab('Schedule').click();
    await guest.tab('Standings').click();
    await capture(guest, 'offline-saved');
  });
}
