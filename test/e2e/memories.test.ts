import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { currentKeyOf } from '@grief/shared/vault/stored';
import sharp from 'sharp';
import { LAPTOP } from '../support/browser';
import { createFamily } from '../support/family';
import { GARDEN_HEIC, GARDEN_JPEG, uploadPhoto } from '../support/files';
import { addMemory } from '../support/memories';
import { checkScreen, expect, test } from './fixtures';
import { storedIn } from './kept';
import { choosePhotos, expectDrawn, imagesOf } from './photos';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const link = (page, name) => page.getByRole('link', { name });
const file = (name, buffer) => ({
  name,
  buffer,
  mimeType: name.endsWith('.jpg') ? 'image/jpeg' : 'image/heic',
});

test("a viewer's photos, HEIC under either name too, reach the owner's open board", async ({
  server,
  open,
}) => {
  const { spaceId, owner, viewer } = await createFamily(server);
  const laptop = await open(owner, '/memories', { viewport: LAPTOP });
  const page = await open(viewer, '/memories');
  await expect(page.getByText('Gather your memories of Tom')).toBeVisible();
  await link(page, 'Add a memory').click();
  await page.getByLabel('What do you remember?').fill('The tree on the hill');
  await choosePhotos(page, 'Choose photos', [
    file('IMG_1.HEIC', readFileSync(GARDEN_HEIC)),
    file('IMG_1.jpg', readFileSync(GARDEN_HEIC)),
    file('sideways.jpg', await sharp(GARDEN_JPEG).resize(3000).withMetadata({ orientation: 6 }).toBuffer()),
    file('drawing.jpg', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')),
  ]);
  await expect(page.getByRole('alert')).toContainText('1 of those files could not be opened');
  await expect.poll(() => storedIn(page, viewer, 'forms')).toContain('/photos');
  await page.reload();
  await expectDrawn(imagesOf(page, 'Chosen photo'), [640, 640, 1536]);
  await checkScreen(page, 'new-memory');
  await button(page, 'Add to the board').click();
  await expect(imagesOf(laptop, 'Photo from David')).toHaveCount(3);
  await expectDrawn(link(laptop, 'The tree on the hill').locator('img'), [640]);
  await checkScreen(page, 'memory-board');
  await expect.poll(() => storedIn(page, viewer, 'forms', 'uploads')).toBe('');

  await link(page, 'The tree on the hill').click();
  await button(page, 'Edit').click();
  await page.getByLabel('The memory').fill('The oak on the hill');
  const { id } = (await owner.api.memories.list({ spaceId })).memories.at(-1);
  await owner.api.memories.update({ spaceId, id, version: 0, text: 'The ash on the hill' });
  await expect(button(page, 'Keep mine')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Your words are still here');
  await button(page, 'Keep mine').click();
  await button(page, 'Save').click();

  await link(laptop, 'The oak on the hill').click();
  await expect(button(laptop, 'Edit')).toBeVisible();
  await checkScreen(laptop, 'memory');
  await button(page, 'Edit').click();
  await page.getByLabel('The memory').fill('Typed while it was deleted');
  await button(laptop, 'Delete this memory').click();
  await button(laptop, 'Delete it').click();
  await expect(imagesOf(laptop, 'Photo from David')).toHaveCount(2);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('This memory is no longer on the board.');
  await expect(page.getByLabel('The memory')).toHaveValue('Typed while it was deleted');

  await addMemory(owner, spaceId, 'Not for David to change');
  await button(page, 'Back').click();
  await link(page, 'Not for David to change').click();
  await expect(page.getByRole('heading', { name: 'From Margaret' })).toBeVisible();
  await expect(button(page, /Edit|Delete/)).toHaveCount(0);
});

test('an upload waits out being offline and a restart, and the board stays readable until sign-out', async ({
  server,
  open,
}) => {
  const { spaceId, owner } = await createFamily(server);
  await addMemory(owner, spaceId, 'Seen before', await uploadPhoto(owner, spaceId));
  const page = await open(owner, '/memories');
  await expectDrawn(imagesOf(page, 'Photo from'), [640]);
  // Signing out asks whose device this is only once it has made a vault key, which it does in its own time.
  await expect.poll(async () => currentKeyOf(await owner.api.vault.state())).toBeTruthy();
  await link(page, 'Add a memory').click();
  await page.getByLabel('What do you remember?').fill('Written at the cemetery');

  await page.context().setOffline(true);
  await choosePhotos(page, 'Choose photos', GARDEN_JPEG);
  await expectDrawn(imagesOf(page, 'Chosen photo'), [640]);
  await button(page, 'Add to the board').click();
  await expect(page.getByText("You're offline. This is saved on your device")).toBeVisible();

  await page.route('**/api/**', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('It is still saved on your device.');
  await expectDrawn(link(page, 'Seen before').locator('img'), [640]);
  await checkScreen(page, 'memory-waiting');

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expectDrawn(link(page, 'Written at the cemetery').locator('img'), [640]);
  await expect(button(page, 'Try again').or(page.getByRole('progressbar'))).toHaveCount(0);
  expect((await owner.api.memories.list({ spaceId })).memories).toHaveLength(2);

  const databases = () => page.evaluate(async () => (await indexedDB.databases()).map(({ name }) => name));
  expect(await databases()).toContain(`user-${owner.id}`);
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await button(page, 'Yes, it is mine').click();
  await expect.poll(databases).not.toContain(`user-${owner.id}`);
});

test('a long board loads as it is scrolled, and keeps its place', async ({ server, open }) => {
  const { spaceId, owner } = await createFamily(server);
  const rows = Array.from({ length: 120 }, (_, index) => ({
    id: randomUUID(),
    text: `Memory ${index + 1}.`,
  }));
  await server.db
    .insertInto('memories')
    .values(rows.map((row) => ({ ...row, spaceId, authorId: owner.id, createdAt: new Date() })))
    .execute();
  const page = await open(owner, '/memories', { viewport: LAPTOP });
  await link(page, 'Memory 120.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2500);
    await expect(link(page, 'Memory 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await link(page, 'Memory 1.').click();
  await expect(page.getByRole('heading', { name: 'From Margaret' })).toBeVisible();
  await button(page, 'Back').click();
  await owner.api.memories.update({ spaceId, id: rows[0].id, version: 0, text: 'The very first' });
  await expect(link(page, 'The very first')).toBeInViewport();
});
