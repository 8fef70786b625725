import { checkScreen, expect, test } from './fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Time stands still, and moves only when `pass` says so. Timers run as usual, so nothing can rely on counting them. */
async function holdClock(page) {
  let now = Date.now();
  await page.clock.setFixedTime(now);
  return (seconds) => page.clock.setFixedTime((now += seconds * 1000));
}

function countWakeLocks() {
  window.wakeLocks = 0;
  navigator.wakeLock.request = async () => (window.wakeLocks++, { release: () => window.wakeLocks-- });
}

test('breathing keeps time by the clock, pauses, keeps the screen awake and is recorded', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const page = await open(user, '/breathe');
  const ringWidth = async () =>
    Math.round((await page.getByTestId('breathing-ring').first().boundingBox()).width);
  const wakeLocks = () => page.evaluate(() => window.wakeLocks);
  await page.getByRole('radio', { name: '4-7-8' }).click();
  await checkScreen(page, 'breathe');
  await page.evaluate(countWakeLocks);
  const pass = await holdClock(page);

  await button(page, 'Start').click();
  await expect(page.getByRole('status')).toHaveText('Breathe in');
  await expect.poll(wakeLocks).toBe(1);
  await pass(2);
  await button(page, 'Pause').click();
  await expect.poll(ringWidth, 'halfway from 160 to 320').toBe(240);
  await expect.poll(wakeLocks).toBe(0);

  await pass(600);
  await button(page, 'Continue').click();
  await pass(10);
  await expect(page.getByRole('timer')).toHaveText('0:48 left');
  await expect(page.getByRole('status')).toHaveText('Breathe out');
  await pass(48);
  await expect(page.getByRole('heading', { name: 'The exercise has finished' })).toBeVisible();
  await checkScreen(page, 'breathe-end');

  await button(page, 'Breathe again').click();
  await page.getByRole('radio', { name: 'Box breathing' }).click();
  await page.getByRole('radio', { name: '5 min' }).click();
  await button(page, 'Start').click();
  await expect(page.getByRole('timer')).toHaveText('5:00 left');
  await button(page, 'Stop').click();

  const sessions = server.db
    .selectFrom('records')
    .select('data')
    .where('userId', '=', user.id)
    .where('kind', '=', 'breathingSession');
  const recorded = async () =>
    (await sessions.execute()).map(({ data }) => data).sort((a, b) => a.minutes - b.minutes);
  await expect.poll(recorded).toMatchObject([
    { pattern: '478', minutes: 1, completed: true },
    { pattern: 'box', minutes: 5, completed: false },
  ]);
});

test('breathing opens from Help when signed out, and with reduced motion is words and a count', async ({
  open,
}) => {
  const page = await open(null, '/help', { reducedMotion: 'reduce' });
  await page.getByRole('link', { name: 'Breathe for a minute' }).click();
  const pass = await holdClock(page);
  await button(page, 'Start').click();
  await pass(7);
  await expect(page.getByRole('status')).toHaveText('Breathe out');
  await expect(page.getByText('3', { exact: true })).toBeVisible();
  await expect(page.getByTestId('breathing-ring')).toHaveCount(0);
  await checkScreen(page, 'breathing');

  await pass(53);
  await button(page, 'Done').click();
  await expect(page.getByRole('heading', { name: 'You can talk to a person now' })).toBeVisible();
  expect(await page.evaluate(() => indexedDB.databases())).toEqual([]);
});
