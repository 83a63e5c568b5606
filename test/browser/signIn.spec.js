import {TEST_LOGINS} from '../../dev/demo/logins';
import {askForLink, expect, pickHandle, signUp, stored, test} from './fixtures';

test('Follow completes after sign-in, her picks join her account, and she stays signed in', async ({
  open,
}) => {
  const page = await open('/onboarding');
  await page.checkbox(/^HCB/).click();
  await page.goto('/teams/meridian_1');
  await page.button('Follow').click();
  const handle = await signUp(page);
  await expect(page.button('Following')).toBeVisible();

  const [{id}] = await stored('users', 'handle', handle);
  await expect
    .poll(async () =>
      (await stored('follows', 'userId', id)).map(follow => follow.targetId),
    )
    .toEqual(['heartland-college', 'meridian_1']);
  await page.goto('/profile');
  await expect(page.text(handle)).toBeVisible();
});

test('a link opened elsewhere asks for the address; a used or mangled one offers a new link', async ({
  open,
}) => {
  const first = await open('/sign-in');
  const {email, link} = await askForLink(first);

  const other = await open(link);
  await other.field('E-mail').fill('someone.else@example.com');
  await other.button('Sign in').click();
  await expect(
    other.text('isn’t the address this link was sent to'),
  ).toBeVisible();
  await other.field('E-mail').fill(email);
  await other.button('Sign in').click();
  await expect(other.text('Pick your handle')).toBeVisible();

  await first.goto(link);
  await expect(first.text('expired or was already used')).toBeVisible();
  await first.goto(link.slice(0, 40));
  await expect(first.text('That link is incomplete')).toBeVisible();
  await first.button('Send a new link').click();
  await expect(first.text('Check your e-mail')).toBeVisible();
});

test('Apple sign-in asks for a handle that nobody has, and the account can be deleted', async ({
  open,
}) => {
  const page = await open('/profile');
  await page.button('Sign in').click();
  await page.button('Continue with Apple').click();
  await pickHandle(page, TEST_LOGINS.Fan.toUpperCase());
  await expect(page.text('That handle is taken')).toBeVisible();
  const handle = await pickHandle(page);

  await page.button('Delete account').click();
  await page.button('Delete my account').click();
  await page.button('Delete').click();
  await expect(page.text('Your account is deleted.')).toBeVisible();
  expect(await stored('users', 'handle', handle)).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    handle,
  );
});

test('in a wide window the dev panel logs in, and signing out leaves nothing of her on the device', async ({
  open,
}) => {
  const page = await open('/compose', {viewport: {width: 1280, height: 900}});
  const onDevice = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.choice('Fan').click();
  await page.field('What’s on your mind?').fill('A private thought');
  await expect.poll(onDevice).toContain('corner_three');
  await page.goto('/profile');
  await page.button('Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect.poll(onDevice).not.toMatch(/corner.three|private thought/);
});
