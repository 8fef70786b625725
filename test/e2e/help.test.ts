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
