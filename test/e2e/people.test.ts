import { GARDEN_JPEG } from '../support/files';
import { closesFreely, onServer } from '../support/writing';
import { checkScreen, expect, test } from './fixtures';
import { reloadForm, restoredNotice, storedIn } from './kept';
import { choosePhotos, expectDrawn } from './photos';

const filesOf = (server, user) =>
  server.db.selectFrom('files').select('id').where('userId', '=', user.id).execute();

test('a date of death saved three times in Los Angeles, with the server in Tokyo, stays put', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const page = await open(user, '/people', { timezoneId: 'America/Los_Angeles' });
  await expect(page.getByText('Who are you remembering?')).toBeVisible();
  await checkScreen(page, 'people-empty');
  await page.getByRole('link', { name: 'Add someone' }).click();
  await page.getByLabel('The day they died').fill('2025-11-08');
  await checkScreen(page, 'person');

  for (const name of ['T', 'To', 'Tom']) {
    await page.getByRole('textbox', { name: 'Their name' }).fill(name);
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('link', { name: `${name} Died 8 November 2025` }).click();
  }
  const stored = () =>
    server.db
      .selectFrom('records')
      .select('data')
      .where('userId', '=', user.id)
      .where('kind', '=', 'person')
      .execute();
  await expect.poll(stored).toMatchObject([{ data: { name: 'Tom', deathDate: '2025-11-08' } }]);

  await page.getByRole('button', { name: 'Remove these details' }).click();
  await expect(page.getByRole('heading', { name: "Remove Tom's details from the app?" })).toBeVisible();
  await checkScreen(page, 'confirm');
  await page.getByRole('button', { name: 'Remove details' }).click();
  await expect(page.getByText('Who are you remembering?')).toBeVisible();
  await expect.poll(stored).toEqual([{ data: null }]);
});

test('a baby needs no name, and may be born and die on one day', async ({ server, open }) => {
  const user = await server.signUp();
  const page = await open(user, '/people');
  await page.getByRole('link', { name: 'Add someone' }).click();
  await page.getByRole('textbox', { name: 'Their name' }).fill('Thought better of');
  await choosePhotos(page, 'Choose a photo', GARDEN_JPEG);
  await expectDrawn(page.getByRole('main').locator('img'), [640]);
  await expect(restoredNotice(page)).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Leave' }).click();
  await expect.poll(() => storedIn(page, user, 'forms', 'uploads', 'bytes')).toBe('');
  expect(await filesOf(server, user)).toEqual([]);

  await page.getByRole('link', { name: 'Add someone' }).click();
  await page.getByRole('radio', { name: 'My baby' }).click();
  await page.getByLabel('The day they were born').fill('2026-03-02');
  await page.getByLabel('The day they died').fill('2016-03-02');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('Please check both dates');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Stay' }).click();
  expect(await closesFreely(page)).toBe(false);
  await page.getByLabel('The day they died').fill('2026-03-02');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('link', { name: 'My baby 2 March 2026', exact: true })).toBeVisible();
  await expect.poll(() => closesFreely(page)).toBe(true);
  await checkScreen(page, 'people');
});

test('a photo stays for one tab when another discards the same form', async ({ server, open }) => {
  const user = await server.signUp();
  const page = await open(user, '/people');
  await page.getByRole('link', { name: 'Add someone' }).click();
  await choosePhotos(page, 'Choose a photo', GARDEN_JPEG);
  await expect.poll(() => storedIn(page, user, 'forms')).toContain('photoId');

  const other = await page.context().newPage();
  await other.goto('/person');
  await other.getByRole('button', { name: 'Discard my changes' }).click();
  await other.getByRole('button', { name: 'Discard them' }).click();
  await expect.poll(() => storedIn(page, user, 'forms')).toBe('');

  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => filesOf(server, user)).toHaveLength(1);
});

test("a portrait chosen offline waits out a restart, and two devices' changes both stand", async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const page = await open(user, '/people');
  await page.getByRole('link', { name: 'Add someone' }).click();
  await page.getByRole('textbox', { name: 'Their name' }).fill('Tom');
  await page.context().setOffline(true);
  await choosePhotos(page, 'Choose a photo', GARDEN_JPEG);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expectDrawn(page.getByRole('link', { name: 'Tom' }).locator('img'), [640]);
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');

  const synced = server.db.selectFrom('records').where('userId', '=', user.id).where('kind', '=', 'person');
  await expect.poll(() => synced.select('id').execute()).toHaveLength(1);
  const laptop = await open(user, '/people');
  await expectDrawn(laptop.getByRole('link', { name: 'Tom' }).locator('img'), [400]);

  // A change that comes back after a reload lies over what the other device has saved meanwhile.
  await page.goto('/people');
  for (const device of [page, laptop]) await device.getByRole('link', { name: 'Tom' }).click();
  await page.getByRole('textbox', { name: 'Their name' }).fill('Thomas');
  await laptop.getByLabel('The day they were born').fill('1949-05-02');
  await laptop.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => onServer(user, 'person')).toMatchObject([{ birthDate: '1949-05-02' }]);
  await reloadForm(page, user, 'Thomas');
  await expect(page.getByLabel('The day they were born')).toHaveValue('1949-05-02');
  await checkScreen(page, 'person-restored');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => onServer(user, 'person'))
    .toMatchObject([{ name: 'Thomas', birthDate: '1949-05-02' }]);
});
