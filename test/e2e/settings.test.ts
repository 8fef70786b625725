import { readFileSync } from 'node:fs';
import { checkScreen, expect, test } from './fixtures';
import { reloadForm } from './kept';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const link = (page, name) => page.getByRole('link', { name });

test('a passkey is set up from Home, signs in, and stops working once removed', async ({ server, open }) => {
  const user = await server.signUp();
  const page = await open(user);
  const browser = await page.context().newCDPSession(page);
  await browser.send('WebAuthn.enable');
  await browser.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  async function signOut() {
    await server.db.deleteFrom('signIns').where('userId', '=', user.id).execute();
    await page.goto('/');
  }

  await button(page, 'Set it up').click();
  await expect(page.getByText('Your passkey is ready')).toBeVisible();
  await expect(button(page, 'Set it up')).toBeHidden();

  await link(page, 'Settings').click();
  await link(page, 'Signing in').click();
  await button(page, 'Add a passkey').click();
  await expect(page.getByRole('alert')).toContainText('already has a passkey');
  await checkScreen(page, 'signing-in');
  await page.getByRole('button', { name: /^Sign out ./ }).click();
  await button(page, 'Sign it out').click();
  await expect(page.getByRole('button', { name: /^Sign out ./ })).toBeHidden();
  await expect.poll(() => user.api.profile.get().catch(({ code }) => code)).toBe('UNAUTHORIZED');

  await signOut();
  await page.route('**/api/auth/passkey/start', (route) => route.abort(), { times: 1 });
  await button(page, 'Use my passkey').click();
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Hello, Margaret' })).toBeVisible();

  await page.goto('/settings/email');
  await page.getByRole('textbox', { name: 'New email address' }).fill(`new.${user.email}`);
  await button(page, 'Send the code').click();
  await expect(button(page, 'Use my passkey')).toBeVisible();
  await checkScreen(page, 'proof');
  await button(page, 'Use my passkey').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();

  await page.goto('/settings/signing-in');
  await page.getByRole('button', { name: 'Remove the passkey from Chrome' }).click();
  await button(page, 'Remove it').click();
  await expect(page.getByText(/^Last used/)).toBeHidden();
  await signOut();
  await button(page, 'Use my passkey').click();
  await expect(page.getByRole('alert')).toContainText('may have been removed');

  await link(page, 'Your privacy').click();
  await expect(page.getByText('write to operator@example.com')).toBeVisible();
  await checkScreen(page, 'privacy');

  await page.goto('/sign-in');
  await page.route('**/api/auth/email/start', (route) => route.abort(), { times: 1 });
  await page.getByRole('textbox', { name: 'Email address' }).fill(user.email);
  await button(page, 'Send the code').click();
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
});

test('settings change the profile, the theme, the AI, the reminder and the address', async ({
  server,
  open,
}) => {
  const user = await server.signUp({ email: `margaret.${Date.now()}@example.com` });
  const page = await open(user, '/settings');
  const ai = page.getByRole('switch', { name: 'AI features' });
  await expect(ai).toBeChecked();
  await checkScreen(page, 'settings');
  await ai.press('Space');
  await expect(ai).not.toBeChecked();

  await link(page, 'About you').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill(' ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Please tell us what to call you.');
  await page.getByRole('textbox', { name: 'Your name' }).fill(' Maggie ');
  await page.getByRole('checkbox', { name: 'Things that need doing' }).click();
  await button(page, 'Change country').click();
  await page.getByRole('radio', { name: 'Ireland' }).click();
  await reloadForm(page, user, 'IE');
  await checkScreen(page, 'profile');
  await button(page, 'Save').click();

  await link(page, 'Settings').click();
  await link(page, 'Daily reminder').click();
  await page.getByLabel('Reminder time').fill('20:30');
  await button(page, 'Remind me at this time').click();
  const [entry] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to my calendar').click(),
  ]);
  expect(readFileSync(await entry.path(), 'utf8')).toMatch(/^DTSTART:\d{8}T203000\r$/m);
  await checkScreen(page, 'reminder');
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  const email = `new.${user.email}`;
  await page.goto('/settings/email');
  await page.getByRole('textbox', { name: 'New email address' }).fill(email);
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await checkScreen(page, 'change-email');
  await button(page, 'Send the code').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(server.codeFor(email));
  await button(page, 'Change my address').click();

  await expect(page.getByRole('heading', { name: 'Hello, Maggie' })).toBeVisible();
  expect(await user.api.profile.get()).toMatchObject({
    email,
    region: 'IE',
    focus: ['practical'],
    aiEnabled: false,
    reminderTime: '20:30',
  });
  await button(page, 'No, thank you').click();
  await expect(button(page, 'Set it up')).toBeHidden();
});
