import { saveRecords } from '../support/clients';
import { checkIn, entry, onServer } from '../support/writing';
import { checkScreen, expect, test } from './fixtures';

/** Opens the app with the device's calendar stopped at `time`. */
async function openAt(open, user, time, path, options = {}) {
  const page = await open(user, 'about:blank', options);
  await page.clock.setFixedTime(time);
  await page.goto(path);
  return page;
}

const save = (page) => page.getByRole('button', { name: 'Save check-in' }).click();
const choose = (page, mood) => page.getByRole('radio', { name: mood, exact: true }).click();

test('acceptance 1: one check-in per day', async ({ server, open }) => {
  const user = await server.signUp();
  const page = await openAt(open, user, '2026-03-10T10:00Z', '/');
  await page.getByRole('link', { name: 'Check in' }).click();
  await save(page);
  await expect(page.getByRole('alert')).toContainText('Please choose how heavy or light');
  await choose(page, 'Heavy');
  await page.getByRole('checkbox', { name: 'Lonely' }).click();
  await page.getByRole('checkbox', { name: 'Tired' }).click();
  await save(page);
  await expect(
    page.getByRole('heading', { name: "That sounds like a heavy day. It's saved." }),
  ).toBeVisible();
  await checkScreen(page, 'checked-in');
  await page.getByRole('button', { name: "That's all for now" }).click();

  await page.getByRole('link', { name: "Change today's check-in" }).click();
  await expect(page.getByRole('radio', { checked: true })).toHaveText('Heavy');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Lonely', 'Tired']);
  const note = page.getByRole('textbox', { name: 'Your note' });
  await note.fill('Nobody rang.');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('link', { name: "Change today's check-in" }).click();
  await expect(note).toHaveValue('Nobody rang.');
  await checkScreen(page, 'check-in');
  await save(page);
  await expect
    .poll(() => onServer(user, 'checkIn'))
    .toMatchObject([{ mood: 2, emotions: ['Lonely', 'Tired'], note: 'Nobody rang.' }]);

  await page.getByRole('button', { name: 'Write about this' }).click();
  await expect(page.getByRole('textbox', { name: 'Your entry' })).toBeVisible();
  await expect(page).toHaveURL(/promptId=/);
});

test('acceptance 2: the mood chart needs three different days', async ({ server, open }) => {
  const user = await server.signUp();
  await saveRecords(user, 'checkIn', [checkIn(user, '2026-03-02', { mood: 1 }), checkIn(user, '2026-03-09')]);
  await saveRecords(user, 'journalEntry', [
    entry('The same day again', { date: '2026-03-09', mood: 2, tags: ['Garden'] }),
    entry('Long ago', { date: '2026-01-10', mood: 2 }),
  ]);
  const page = await openAt(open, user, '2026-03-10T10:00Z', '/journal');
  await page.getByRole('tab', { name: 'Patterns' }).click();
  await expect(page.getByText('Keep checking in to see patterns')).toBeVisible();
  const chart = page.getByRole('img', { name: 'Mood chart' });
  await expect(chart).toBeHidden();

  await page.getByRole('link', { name: 'Check in' }).click();
  await choose(page, 'Lighter');
  await save(page);
  await page.getByRole('button', { name: "That's all for now" }).click();
  await expect(chart.locator('circle')).toHaveCount(3);
  const line = await chart.locator('path[fill=none]').getAttribute('d');
  expect(line.match(/M/g), 'the week between is left as a gap').toHaveLength(2);
  await page.getByRole('button', { name: 'Read it as a list' }).click();
  await expect(page.getByRole('listitem')).toHaveText([
    /10 March\s*Lighter/,
    /9 March\s*Heavy to in between/,
    /2 March\s*Very heavy/,
    /Garden\s*Once/,
  ]);
  await checkScreen(page, 'patterns');
  await page.getByRole('radio', { name: 'Last 90 days' }).click();
  await expect(chart.locator('circle')).toHaveCount(4);
});

for (const [timezoneId, time] of [
  ['Australia/Sydney', '2026-06-10T03:00+10:00'],
  ['America/Los_Angeles', '2026-06-10T23:30-07:00'],
]) {
  test(`a check-in at ${time} belongs to that day in ${timezoneId}`, async ({ server, open }) => {
    const user = await server.signUp();
    await saveRecords(user, 'checkIn', [checkIn(user, '2026-06-01'), checkIn(user, '2026-06-02')]);
    const page = await openAt(open, user, time, '/journal?tab=patterns', { timezoneId });
    await page.getByRole('link', { name: 'Check in' }).click();
    await choose(page, 'Light');
    await save(page);
    await page.getByRole('button', { name: "That's all for now" }).click();
    await page.getByRole('button', { name: 'Read it as a list' }).click();
    await expect(page.getByRole('listitem').first()).toHaveText(/Wednesday,? 10 June\s*Light/);
    await page.getByRole('tab', { name: 'Check-ins' }).click();
    await expect(page.getByRole('button', { name: 'Delete' }).first()).toHaveAccessibleName(/10 June$/);
  });
}

test('a check-in begun before midnight is saved for the day that it was begun', async ({ server, open }) => {
  const page = await openAt(open, await server.signUp(), '2026-02-01T12:00Z', '/check-in');
  await choose(page, 'Light');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.clock.setFixedTime('2026-02-03T23:58Z');
  await page.getByRole('link', { name: 'Check in' }).click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('I want to end my life.');
  await expect(page.getByRole('radio', { checked: true }), 'a tap on an earlier day is let go').toHaveCount(
    0,
  );
  await save(page);
  await expect(page.getByText('116 123').first(), 'the helplines need no mood').toBeVisible();
  await choose(page, 'Very heavy');
  await page.clock.setFixedTime('2026-02-04T00:05Z');
  await page.getByRole('checkbox', { name: 'Sad' }).click();
  const began = page.getByText(/You began this on Tuesday,? 3 February/);
  await expect(began).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('link', { name: 'Check in' }).click();
  await expect(began, 'a note is not let go').toBeVisible();
  await save(page);
  await expect(page.getByRole('heading', { name: "It's saved." })).toBeVisible();
  await expect(page.getByText('116 123').first()).toBeVisible();
  await page.getByRole('button', { name: "That's all for now" }).click();
  await expect(page.getByRole('link', { name: 'Check in' })).toBeVisible();

  await page.getByRole('link', { name: /^Journal/ }).click();
  await page.getByRole('tab', { name: 'Check-ins' }).click();
  await checkScreen(page, 'check-ins');
  await page.getByRole('button', { name: /Delete the check-in for Tuesday,? 3 February/ }).click();
  await page.getByRole('button', { name: 'Delete it' }).click();
  await expect(page.getByText('A minute for how you are')).toBeVisible();
});
