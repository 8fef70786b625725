import { checkScreen, expect, test } from './fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const media = (page) => page.locator('audio');
const position = (page) => media(page).evaluate((audio) => audio.currentTime);

async function expectPlayingPast(page, seconds) {
  await expect(media(page)).toHaveJSProperty('paused', false);
  await expect.poll(() => position(page)).toBeGreaterThan(seconds + 0.1);
}

test('a session plays only when asked, seeks, skips, ends, and stops for Help', async ({ server, open }) => {
  const page = await open(await server.signUp(), '/listen');
  const row = page.getByRole('link', { name: 'When a wave comes' });
  await expect(row).toContainText(/\d minutes/);
  await checkScreen(page, 'listen');
  await row.click();
  await expect(page.getByText(/minutes · Synthetic voice/)).toBeVisible();
  await button(page, 'Read the transcript').click();
  await expect(page.getByText('Press your feet into the floor')).toBeVisible();
  await expect(media(page)).toHaveCount(0);

  await button(page, 'Play').click();
  await expectPlayingPast(page, 0);
  await button(page, 'Pause').click();
  const slider = page.getByRole('slider', { name: 'Position' });
  await slider.fill('119');
  await slider.press('ArrowRight');
  await button(page, 'Forward 15 seconds').click();
  await expect(media(page)).toHaveJSProperty('currentTime', 135);
  await button(page, 'Back 15 seconds').dblclick();
  await expect(slider).toHaveAttribute('aria-valuetext', /^1 minute 45 seconds of/);
  await checkScreen(page, 'player');

  await button(page, 'Play').click();
  await expectPlayingPast(page, 105);
  await page.getByRole('link', { name: 'Get help now' }).click();
  await expect(media(page)).toHaveJSProperty('paused', true);
  await button(page, 'Back').click();

  await slider.fill(String(Number(await slider.getAttribute('max')) - 1));
  await button(page, 'Play').click();
  await expect(media(page)).toHaveCount(0);
  await button(page, 'Play').click();
  await expectPlayingPast(page, 0);
  expect(await position(page)).toBeLessThan(60);
  await button(page, 'Back').click();
  await expect(media(page)).toHaveCount(0);
});

test('a download shows its progress, plays and seeks offline, and can be removed', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp(), '/listen/starting-the-day');
  const download = page.getByRole('button', { name: /^Download \(\d\.\d MB\)$/ });

  await page.route('**/recording', (route) => route.fulfill({ body: 'Sign in to the hotel wifi' }), {
    times: 1,
  });
  await download.click();
  await expect(page.getByRole('alert')).toContainText("The download didn't finish");

  const connection = await page.context().newCDPSession(page);
  const limitTo = (downloadThroughput) =>
    connection.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput,
      uploadThroughput: -1,
    });
  await connection.send('Network.enable');
  await limitTo(40_000);
  await download.click();
  await expect(page.getByRole('progressbar', { name: /Downloading, [1-9]\d?%/ })).toBeVisible();
  await button(page, 'Cancel download').click();
  await limitTo(-1);
  await connection.detach();
  await download.click();
  await expect(page.getByText('It plays without a connection')).toBeVisible();

  await page.goto('/listen');
  await expect(page.getByRole('link', { name: 'Starting the day' })).toContainText('Downloaded');
  await page.context().setOffline(true);
  await page.getByRole('link', { name: 'Starting the day' }).click();
  await button(page, 'Play').click();
  await expectPlayingPast(page, 0);
  await page.getByRole('slider', { name: 'Position' }).fill('150');
  await expectPlayingPast(page, 150);
  await button(page, 'Remove download').click();
  await expect(download).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('link', { name: 'Starting the day' })).not.toContainText('Downloaded');

  await page.getByRole('link', { name: 'Awake in the night' }).click();
  await page.getByRole('slider', { name: 'Position' }).fill('90');
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/recording')),
    button(page, 'Play').click(),
  ]);
  await expect(media(page)).toHaveCount(0);
  await expect(page.getByText("You're offline, and this session has not been downloaded.")).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Play').click();
  await expectPlayingPast(page, 90);
});

test('a locked session opens the Paywall, and plays once the account has Premium', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const page = await open(user, '/listen');
  const row = page.getByRole('link', { name: 'If only' });
  await expect(row).toContainText('Premium');
  await row.click();
  await expect(page).toHaveURL(/reason=audio/);

  await page.goto('/listen/if-only');
  await expect(page.getByText('This session is part of Premium.')).toBeVisible();
  await expect(button(page, 'Play')).toHaveCount(0);

  await server.makePremium(user);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await button(page, 'Play').click();
  await expectPlayingPast(page, 0);
});
