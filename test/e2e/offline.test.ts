import { cpSync } from 'node:fs';
import { addServiceWorker } from '../../app/service-worker';
import { newDevice, WEB_DIR } from '../support/browser';
import { spawnServer } from '../support/server';
import { wordsOnServer } from '../support/writing';
import { expect, test } from './fixtures';

test('the web app can be installed, and reloads offline with the editor, breathing and help', async ({
  browser,
}, { outputDir }) => {
  cpSync(WEB_DIR, outputDir, { recursive: true });
  await addServiceWorker(outputDir);
  const server = await spawnServer({ WEB_DIR: outputDir });
  const context = await newDevice(browser, server, await server.signUp(), { serviceWorkers: 'allow' });
  const page = await context.newPage();
  try {
    const answer = await page.goto('/');
    expect(answer.headers()['content-security-policy']).toContain("script-src 'self'");
    await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
    const { installabilityErrors } = await (
      await context.newCDPSession(page)
    ).send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  } finally {
    await server.close();
  }

  await context.setOffline(true);
  await page.goto('/journal');
  await page.getByRole('link', { name: /^Write/ }).click();
  await page.locator('[contenteditable=true]').fill('Written with no signal');
  await expect(
    page.getByText(/^Saved$|This is saved on your device/).filter({ visible: true }),
  ).toBeVisible();
  await page.reload();
  await expect(page.locator('[contenteditable=true]')).toHaveText('Written with no signal');

  await page.getByRole('link', { name: 'Get help now' }).click();
  await expect(page.getByRole('button', { name: 'Call 116 123' })).toBeVisible();
  await page.getByRole('link', { name: /^Breathe/ }).click();
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
  await context.close();
});

test('writing is backed up when the browser wrongly says that it is offline', async ({ server, open }) => {
  const user = await server.signUp();
  const page = await open(user, 'about:blank');
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    for (const news of ['online', 'offline'])
      addEventListener(news, (event) => event.stopImmediatePropagation());
  });
  await page.goto('/journal');
  await page.getByRole('link', { name: 'Write an entry' }).click();
  const body = page.getByRole('textbox', { name: 'Your entry' });
  await body.fill('Behind a VPN');
  await expect.poll(() => wordsOnServer(user, 'journalEntry')).toEqual(['Behind a VPN']);

  await page.context().setOffline(true);
  await body.fill('And then really cut off');
  await expect(page.getByText("You're offline. This is saved on your device.")).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => wordsOnServer(user, 'journalEntry')).toEqual(['And then really cut off']);
});
