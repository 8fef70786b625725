import { ONLY_THE_SERVER_NOTICES } from '../stand-ins/screening';
import { checkScreen, expect, test } from './fixtures';

test("help opens signed out and offline, for the device's country or another", async ({ open }) => {
  const page = await open(null, '/', { locale: 'en-AU' });
  await expect(page.getByRole('link', { name: 'Get help now' })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('link', { name: 'Get help now' }).click();
  await expect(page.getByRole('button', { name: 'Call 13 11 14' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call 000' })).toBeVisible();

  await page.getByRole('button', { name: 'Change country' }).click();
  await page.getByRole('radio', { name: 'United Kingdom' }).click();
  await expect(page.getByRole('button', { name: 'Text SHOUT to 85258' })).toBeVisible();
  await checkScreen(page, 'help');
});

test('a country without listed numbers is never shown those of another', async ({ open }) => {
  const page = await open(null, '/help', { locale: 'en-KE' });
  await expect(page.getByRole('button', { name: 'Find a helpline in your country' })).toBeVisible();
  await expect(page.getByText('call your local emergency number.', { exact: false }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /^Call/ })).toHaveCount(0);
});

test('the card fits the risk and the country, and the public page counts it', async ({ server, open }) => {
  const page = await open(await server.signUp(), '/chat', { viewport: { width: 360, height: 640 } });
  const card = page.getByRole('group', { name: 'Crisis help' }).last();
  async function say(text, heading) {
    await page.goto('/chat');
    await page.getByRole('textbox', { name: 'Your message' }).fill(text);
    await page.getByRole('button', { name: 'Send', exact: true }).click();
    await expect(card.getByRole('heading')).toHaveText(heading);
    await expect(card.getByRole('button').first()).toBeInViewport();
    await page.waitForURL(/chat\/./);
  }

  await say('My brother says he wants to kill himself', 'You can get help for them now');
  await expect(card.getByRole('button', { name: /^Call/ })).toHaveText(['Call 116 123', 'Call 999']);

  await say('I am going to end my life tonight', 'Please reach a person now');
  await expect(card.getByRole('button', { name: /^Call/ })).toHaveText(['Call 999', 'Call 116 123']);
  await checkScreen(page, 'crisis-card-urgent');

  await say(ONLY_THE_SERVER_NOTICES, 'You can talk to a person now');
  await expect(card).toContainText('No person is watching');
  await expect(card.getByRole('link', { name: 'Breathe for a minute' })).toBeVisible();
  await card.getByRole('button', { name: 'Change country' }).click();
  await page.getByRole('radio', { name: 'Italy' }).click();
  await expect(card).toContainText('Italy');
  // Italy's first line closes at night.
  await expect(card.getByRole('button', { name: /^Call/ })).toHaveText(['Call 02 99777', 'Call 112']);

  const visitor = await open(null, '/help');
  await visitor.getByRole('link', { name: 'How we respond to a crisis' }).click();
  await expect(visitor.getByText(/^\d+ times in \d{4}$/)).toBeVisible();
  await checkScreen(visitor, 'crisis-protocol');
});
