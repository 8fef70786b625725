import { randomUUID } from 'node:crypto';
import { signInThroughScreens } from '../support/browser';
import { checkScreen, expect, test } from './fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('a new user signs in, answers the questions and reaches Home', async ({ server, open }) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const page = await open(null);
  await expect(page.getByRole('heading', { name: 'A quiet place' })).toBeVisible();
  await checkScreen(page, 'welcome');

  await page.getByRole('link', { name: 'Email me a code' }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill('margaret at home');
  await button(page, 'Send the code').click();
  await expect(page.getByRole('alert')).toContainText('does not look like an email address');
  await checkScreen(page, 'sign-in');
  await page.getByRole('textbox', { name: 'Email address' }).fill(` ${email.toUpperCase()} `);
  await button(page, 'Send the code').click();

  await expect(page).toHaveURL('/sign-in/code');
  await page.reload();
  await page.getByRole('textbox', { name: 'Code' }).fill(server.codeFor(email).replace(/\d{4}/, '$& '));
  await checkScreen(page, 'sign-in-code');
  await button(page, 'Sign in').click();

  await expect(button(page, 'Yes, I agree')).toBeVisible();
  await checkScreen(page, 'consent');
  await button(page, 'Yes, I agree').click();
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Please tell us what to call you.');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Margaret');
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Are you 18 or over?' })).toBeVisible();
  await expect(button(page, 'Skip this question')).toBeHidden();
  await page.getByRole('radio', { name: 'Yes, I am 18 or over' }).press('Space');
  await button(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Their name' }).fill('Tom Nguyễn');
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: 'My partner or spouse' }).click();
  await checkScreen(page, 'onboarding-relationship');

  await page.goBack();
  await expect(page.getByRole('textbox', { name: 'Their name' })).toHaveValue('Tom Nguyễn');
  await button(page, 'Continue').click();
  await expect(page.getByRole('radio', { name: 'My partner or spouse' })).toBeChecked();
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await checkScreen(page, 'onboarding-date');
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'What would you like help with?' })).toBeVisible();
  await button(page, 'Skip this question').click();

  await expect(page.getByRole('heading', { name: 'Hello, Margaret' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Write to Tom Nguyễn' })).toBeVisible();
  await expect(page).toHaveURL('/');
  await checkScreen(page, 'home-new');
});

test('without consent nothing is kept, and help stays open', async ({ server, open }) => {
  const email = `${randomUUID()}@example.com`;
  const page = await open({ email }, '/start/6');
  await button(page, 'No, sign me out').click();
  await expect(page.getByRole('heading', { name: 'A quiet place' })).toBeVisible();
  await page.getByRole('link', { name: 'Get help now' }).click();
  await expect(button(page, 'Call 116 123')).toBeVisible();
  await expect
    .poll(() => server.db.selectFrom('users').select('id').where('email', '=', email).execute())
    .toEqual([]);
});

test('a link opened while signed out is followed after signing in', async ({ server, open }) => {
  const user = await server.signUp();
  const page = await open(null, '/people');
  await signInThroughScreens(page, server, user.email);
  await expect(page.getByRole('heading', { name: 'People you remember' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Hello, Margaret' })).toBeVisible();
});

test('signing out offline erases the device in every tab, and ends the sign-in once online', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  await server.client().auth.signOut({ refreshToken: user.refreshToken });
  const signIns = () => server.db.selectFrom('signIns').select('id').where('userId', '=', user.id).execute();
  const page = await open(user, '/settings');
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await expect(otherTab.getByRole('heading', { name: 'Hello, Margaret' })).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await expect(otherTab.getByRole('link', { name: 'Email me a code' })).toBeVisible();
  expect(
    await page.evaluate(async () => (await indexedDB.databases()).map(({ name }) => name)),
  ).not.toContain(`user-${user.id}`);
  expect(await signIns()).toHaveLength(1);

  await page.context().setOffline(false);
  await expect.poll(signIns).toEqual([]);
});

test("a proxy's HTML 401 does not sign anyone out", async ({ server, open }) => {
  const page = await open(await server.signUp());
  await page.route('**/api/**', (route) =>
    route.fulfill({ status: 401, contentType: 'text/html', body: '<h1>Hotel wifi</h1>' }),
  );
  await Promise.all([page.waitForResponse('**/api/auth/refresh'), page.reload()]);
  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith('/api/sync') && response.ok()),
    page.unrouteAll({ behavior: 'wait' }),
  ]);
  await expect(page.getByRole('heading', { name: 'Hello, Margaret' })).toBeVisible();
});

test('Welcome and help work before the rest of the app has arrived, and an early tap is not lost', async ({
  open,
}) => {
  const page = await open(null, '/api/health');
  await page.route('**/rest-of-app-*.js', (route) => route.abort());
  await page.goto('/');
  await page.getByRole('link', { name: 'Get help now' }).click();
  await expect(button(page, 'Call 116 123')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
  await page.getByRole('link', { name: 'Email me a code' }).click();
  await page.unrouteAll();
  await expect(page).toHaveURL('/sign-in');
});
