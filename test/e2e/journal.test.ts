import { addDays } from '@grief/shared/dates';
import { PHONE } from '../support/browser';
import { saveRecords } from '../support/clients';
import {
  caretToEnd,
  closesFreely,
  entry,
  onServer,
  paste,
  SCRIPTS,
  TABLE,
  wordsOnServer,
} from '../support/writing';
import { checkScreen, expect, test } from './fixtures';

const body = (page) => page.getByRole('textbox', { name: 'Your entry' });
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const saved = (page) => page.getByText('Saved', { exact: true });

test('acceptance 3: the journal works offline', async ({ server, open }) => {
  const user = await server.signUp();
  const page = await open(user, '/journal');
  await expect(page.getByText('A place to put it down')).toBeVisible();
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('tiptap')),
  );
  await page.context().setOffline(true);

  await page.getByRole('link', { name: 'Write an entry' }).click();
  await body(page).click();
  await press(page, 'Done');
  await expect(
    page.getByText('A place to put it down'),
    'looking at a blank page saves nothing',
  ).toBeVisible();

  await page.getByRole('link', { name: 'Write an entry' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('The café');
  await page.getByRole('radio', { name: 'Heavy', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Firsts' }).click();
  await page.getByRole('textbox', { name: 'Other tags' }).fill('#Sundays, firsts');
  await expect(page.getByText("You're offline. This is saved on your device.")).toBeVisible();
  await checkScreen(page, 'entry');
  await body(page).pressSequentially('I miss you');
  await page.goBack();
  const row = { name: /The café I miss you Heavy Firsts Sundays/ };
  await expect(page.getByRole('link', row)).toContainText('Only on this device so far');
  await checkScreen(page, 'journal');

  await page.context().setOffline(false);
  await expect(page.getByText('Only on this device so far')).toBeHidden();
  const other = await open(user, '/journal');
  await expect(other.getByRole('link', row)).toBeVisible();
  await other.getByLabel('Search your entries').fill('tea');
  await expect(other.getByText('No entries match.')).toBeVisible();
  await other.getByLabel('Search your entries').fill(' MISS cafe');
  await other.getByRole('link', row).click();
  await press(other, 'Delete this entry');
  const address = other.url();
  await press(other, 'Delete it');
  await expect(other.getByText('A place to put it down')).toBeVisible();
  await other.goto(address);
  await expect(other.getByRole('heading', { name: "This isn't here" })).toBeVisible();
  expect(await onServer(user, 'journalEntry')).toEqual([]);
});

test('an answer to a Reflect prompt keeps whatever is typed or pasted, through a reload', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const page = await open(user, '/reflect');
  const category = page.getByRole('link', { name: 'Remembering' });
  await category.waitFor();
  await checkScreen(page, 'reflect');
  await category.click();
  await checkScreen(page, 'reflect-category');
  await page.getByRole('link', { name: 'What small detail' }).click();

  await body(page).pressSequentially('---\n');
  await page.getByRole('checkbox', { name: 'Bold' }).click();
  await page.keyboard.insertText(SCRIPTS.join(' '));
  await page.keyboard.press('Enter');
  await paste(body(page), `${TABLE}<hr><pre>code</pre><p><a href="/x"><u>a link</u></a></p>`);
  await expect(saved(page)).toBeVisible();
  await page.reload();
  const lines = ['---', SCRIPTS.join(' '), 'Flowers £40', 'Hall £90', 'code', 'a link'];
  await expect(body(page).locator('p')).toHaveText(lines);
  await expect(body(page).locator('strong')).toHaveText(SCRIPTS.join(' '));
  await expect.poll(() => wordsOnServer(user, 'journalEntry')).toEqual([lines.join('\n')]);
  expect(await onServer(user, 'journalEntry')).toMatchObject([{ promptId: 'small-detail' }]);

  await caretToEnd(body(page));
  await page.keyboard.type(`${'\n'.repeat(40)}last`);
  // A phone's keyboard makes the window shorter.
  await page.setViewportSize({ width: 390, height: 380 });
  await expect(body(page).getByText('last')).toBeInViewport({ ratio: 1 });
  await page.keyboard.type('\n\n\nmore');
  await expect(body(page).getByText('more')).toBeInViewport({ ratio: 1 });

  await press(page, 'Done');
  await page.getByLabel('Search your entries').fill(SCRIPTS.toReversed().join(' '));
  await expect(page.getByText('1 entry matches.')).toBeVisible();
});

test('two tabs add different lines to one entry, and both survive', async ({ server, open }) => {
  const user = await server.signUp();
  const [id] = await saveRecords(user, 'journalEntry', [entry('Monday')]);
  const first = await open(user, `/journal/entry/${id}`);
  const second = await first.context().newPage();
  await second.goto(first.url());
  for (const tab of [first, second]) await expect(body(tab)).toHaveText('Monday');
  await body(first).fill('Monday, rain');
  await press(first, 'Done');
  await body(second).fill('Monday, sun');
  await expect(first.getByRole('link', { name: 'Monday, sun' })).toContainText(
    'Also written on another device',
  );
  await expect(first.getByRole('link', { name: 'Monday, rain' })).toBeVisible();
  await expect.poll(() => wordsOnServer(user, 'journalEntry')).toEqual(['Monday, rain', 'Monday, sun']);
});

test("a long journal scrolls to its end, and keeps the reader's place", async ({ server, open }) => {
  const user = await server.signUp();
  const entries = Array.from({ length: 120 }, (_, ago) =>
    entry('Rain again. '.repeat(ago % 9), { title: `Day ${ago}.`, date: addDays('2026-06-01', -ago) }),
  );
  await saveRecords(user, 'journalEntry', entries);
  const page = await open(user, '/journal');
  const row = (ago) => page.getByText(`Day ${ago}.`, { exact: true });
  async function scrollTo(ago) {
    while (!(await row(ago).isVisible())) await page.mouse.wheel(0, 800);
    await row(ago).hover();
  }
  await row(0).hover();
  await scrollTo(80);
  await row(80).click();
  await body(page).fill('Sun');
  // As a phone's keyboard does, which draws the covered list again.
  await page.setViewportSize({ ...PHONE, height: 500 });
  await body(page).fill('Sun at last.');
  await page.setViewportSize(PHONE);
  await press(page, 'Done');
  await expect(page.getByText('Sun at last.')).toBeInViewport();
  await scrollTo(119);
});

test('with storage full nothing says Saved, and leaving or closing asks first', async ({ server, open }) => {
  const page = await open(await server.signUp(), '/journal/entry');
  await body(page).waitFor();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.makeRoom = () => void (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await body(page).fill('I miss you');
  await expect(page.getByRole('alert')).toContainText('Your words are still here');
  await press(page, 'Back');
  await press(page, 'Stay');
  await expect(saved(page)).toBeHidden();
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();

  await page.evaluate(() => window.makeRoom());
  await press(page, 'Try saving again');
  await expect(saved(page)).toBeVisible();
  expect(await closesFreely(page)).toBe(true);
  await page.getByRole('textbox', { name: 'Title' }).fill('x'.repeat(121));
  await expect(page.getByRole('alert')).toContainText('120 characters');
  await press(page, 'Done');
  await expect(page.getByRole('link', { name: 'I miss you' })).toContainText(
    'Not backed up. Please keep the title',
  );
});

test('writing is still saved after the browser has closed the database under the page', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const page = await open(user, '/journal/entry');
  await body(page).fill('I miss');
  await expect(saved(page)).toBeVisible();
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.clearDataForOrigin', { origin: server.url, storageTypes: 'indexeddb' });
  await body(page).fill('I miss you');
  await press(page, 'Done');
  await expect.poll(() => wordsOnServer(user, 'journalEntry')).toEqual(['I miss you']);
});
