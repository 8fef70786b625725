import { readFileSync } from 'node:fs';
import { addMember, createSpace } from '../support/family';
import { GARDEN_HEIC } from '../support/files';
import { pdfOf } from '../support/pdf';
import { vaultDevice } from '../support/vault';
import { chooseFiles, heading, press, row, words } from '../support/vault-screens';
import { checkScreen, expect, test } from './fixtures';
import { reloadForm } from './kept';

const MB = 1024 * 1024;

const pageOfPdf = (page, label) => page.getByRole('group', { name: label }).locator('canvas');

/** All that the browser has stored for the app, as text. */
async function storedInBrowser() {
  const result = (request) => new Promise((done) => (request.onsuccess = () => done(request.result)));
  const texts = [JSON.stringify(localStorage)];
  for (const { name } of await indexedDB.databases()) {
    const database = await result(indexedDB.open(name));
    for (const store of database.objectStoreNames) {
      for (const value of await result(database.transaction(store).objectStore(store).getAll()))
        texts.push(value instanceof Uint8Array ? new TextDecoder().decode(value) : JSON.stringify(value));
    }
    database.close();
  }
  return texts.join();
}

function darkPixels(canvas) {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height / 4);
  return data.filter((value, index) => index % 4 === 0 && value < 100 && data[index + 3] > 0).length;
}

test('acceptance 9: a 30 MB PDF is refused for its size, and a 2 MB one uploads and opens', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp(), '/vault');
  await expect(heading(page, 'Keep the papers in one place')).toBeVisible();
  await checkScreen(page, 'vault-empty');
  await press(page, 'Add a document');
  await press(page, 'I have written the code down');

  await page.getByRole('radio', { name: 'Certificates' }).click();
  await chooseFiles(page, {
    'Deeds.pdf': pdfOf(['Deeds'], 30 * MB),
    'page.pdf': Buffer.from('<html><script>alert(1)</script>'),
  });
  await expect(page.getByRole('alert')).toContainText(
    'Deeds.pdf is 30 MB, and the vault takes files of up to 25 MB',
  );
  await expect(page.getByRole('alert')).toContainText('Cannot open page.pdf: it is a web page');
  await checkScreen(page, 'vault-add');

  const certificate = pdfOf(
    ['Certified copy of an entry', ...Array(7).fill('Notes'), 'The last page'],
    2 * MB,
  );
  await chooseFiles(page, { 'Death certificate.pdf': certificate });
  await row(page, 'Death certificate').click();
  await expect(pageOfPdf(page, 'Page 1 of 9')).toHaveText('Certified copy of an entry');
  expect(await pageOfPdf(page, 'Page 1 of 9').evaluate(darkPixels)).toBeGreaterThan(1000);
  await checkScreen(page, 'vault-document');
  await words(page, 'Page 9 of 9').scrollIntoViewIfNeeded();
  await expect(pageOfPdf(page, 'Page 9 of 9')).toHaveText('The last page');

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download')]);
  expect(download.suggestedFilename()).toBe('Death certificate.pdf');
  expect(readFileSync(await download.path()).equals(certificate)).toBe(true);
});

test('documents added offline wait as ciphertext, then open, move and are deleted', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  // Another device has set the vault up, but nothing has been uploaded.
  await vaultDevice(user).makeSheet();
  const page = await open(user, '/vault');
  await press(page, 'Add a document');
  await press(page, 'I have written the code down');
  await page.getByRole('radio', { name: 'A new folder' }).click();
  await page.getByRole('textbox', { name: 'Name of the new folder' }).fill('Zebrafinch Cottage');

  await page.context().setOffline(true);
  await chooseFiles(page, {
    'Zebrafinch garden.jpg': readFileSync(GARDEN_HEIC),
    'Broken.pdf': Buffer.from('%PDF-1.4 Zebrafinch'),
  });
  await expect(words(page, "You're offline. This is saved")).toHaveCount(2);
  await expect(words(page, 'Zebrafinch garden')).toBeVisible();
  expect(await page.evaluate(storedInBrowser)).toContain('sealedKey');
  expect(await page.evaluate(storedInBrowser)).not.toMatch(/Zebrafinch|privateKey/);

  await page.route('**/api/files', (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await page.goto('/settings');
  await press(page, 'Sign out');
  await expect(heading(page, 'Something you added is not backed up yet')).toBeVisible();
  await page.goto('/vault');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).first().click();

  await row(page, 'Broken').click();
  await expect(words(page, 'Cannot open this document here')).toBeVisible();
  await expect(page.locator('canvas')).toHaveCount(0);
  await press(page, 'Delete');
  await press(page, 'Delete it');

  await row(page, 'Zebrafinch garden').click();
  await expect
    .poll(() => page.getByAltText('Zebrafinch garden').evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0);
  expect(await page.evaluate(storedInBrowser)).not.toContain('Zebrafinch');
  await press(page, 'Rename or move');
  await page.getByRole('textbox', { name: 'Name' }).fill('The garden');
  await reloadForm(page, user, 'vault/');
  expect(await page.evaluate(storedInBrowser)).not.toMatch(/The garden|Zebrafinch/);
  await page.getByRole('radio', { name: 'Funeral' }).click();
  await checkScreen(page, 'vault-rename');
  await press(page, 'Save');
  await expect(heading(page, 'The garden')).toBeVisible();
  await page.goto('/vault');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Funeral']);
});

test('one account shares a PDF, a second joins later and reads it, and loses it on removal', async ({
  server,
  open,
}) => {
  const [margaret, anna] = [await server.signUp(), await server.signUp({ displayName: 'Anna' })];
  const { id: spaceId } = await createSpace(margaret);
  const owner = await open(margaret, '/vault/add');
  await press(owner, 'I have written the code down');
  await chooseFiles(owner, {
    'The will.pdf': pdfOf(['Last will and testament']),
    'Diary.pdf': pdfOf(['Private']),
  });
  await row(owner, 'The will').click();
  await press(owner, 'Share');
  await press(owner, 'Share with them: Remembering Tom');
  await expect(words(owner, 'Shared here')).toBeVisible();
  await checkScreen(owner, 'vault-share');
  await owner.goto(`/spaces/${spaceId}/invite`);
  await press(owner, 'Create invitation');
  const link = await owner.getByRole('dialog').getByText('/join/').textContent();
  await owner.goto('about:blank');

  await anna.api.spaces.join({ code: link });
  const relative = await open(anna, '/vault');
  await expect(words(relative, 'Waiting for Margaret')).toBeVisible();
  await expect.poll(() => server.mailTo(margaret.email).at(-1).subject).toContain('Anna is waiting');
  await press(relative, 'Add a document');
  await press(relative, 'I have written the code down');
  await chooseFiles(relative, { 'Florist.pdf': pdfOf(['Lilies']) });
  await expect(row(relative, 'Florist')).toBeVisible();

  await owner.goto('/');
  await expect(row(relative, 'The will')).toContainText('Shared by Margaret');
  await expect(row(relative, 'Diary')).toHaveCount(0);
  await row(relative, 'Florist').click();
  await press(relative, 'Share');
  await press(relative, 'Share with them: Remembering Tom');
  await expect(words(relative, 'Shared here')).toBeVisible();
  await relative.goto('/vault');
  await row(relative, 'The will').click();
  await expect(pageOfPdf(relative, 'Page 1 of 1')).toHaveText('Last will and testament');
  await expect(relative.getByRole('button', { name: 'Delete' })).toHaveCount(0);

  await owner.goto(`/spaces/${spaceId}/members/${anna.id}`);
  await press(owner, 'Remove from this space');
  await expect(owner.getByRole('dialog')).toContainText(/1 document that they shared.*Florist/);
  await press(owner, 'Remove');
  await expect(heading(relative, 'This document is not available')).toBeVisible();
  await expect(relative.locator('canvas')).toHaveCount(0);
  await expect
    .poll(async () => (await margaret.api.vault.state()).spaces[0].epochs[0])
    .toMatchObject({ epoch: 2, closed: false });

  // This invitation comes from a sign-in that has no key.
  const jo = vaultDevice(await addMember(margaret, spaceId, await server.signUp({ displayName: 'Jo' })));
  await jo.tend();
  await owner.goto('/vault');
  await expect(heading(owner, 'Did your family invite Jo?')).toBeVisible();
  await checkScreen(owner, 'vault-newcomer');
  await press(owner, 'Yes, let them in: Jo');
  await expect.poll(jo.names).toEqual(['The will']);
});
