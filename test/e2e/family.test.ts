import { signInThroughScreens } from '../support/browser';
import { addPerson } from '../support/clients';
import { createFamily, createSpace, invite } from '../support/family';
import { uploadPhoto } from '../support/files';
import { checkScreen, expect, test } from './fixtures';
import { reloadForm, storedIn } from './kept';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const members = (page) => page.getByRole('list', { name: 'Members' }).getByRole('listitem');

async function joinWithCode(page, code) {
  await page.getByRole('link', { name: 'Join with a code' }).click();
  await page.getByRole('textbox', { name: 'Invitation code' }).fill(code);
  await page.getByRole('button', { name: 'Join' }).click();
}

test('acceptance 7: an editor and a viewer join by code, and a code works once', async ({ server, open }) => {
  const [margaret, anna, david] = await Promise.all(
    ['Margaret', 'Anna', 'David'].map((displayName) => server.signUp({ displayName })),
  );
  await addPerson(margaret);
  const owner = await open(margaret);
  await owner.getByRole('link', { name: 'Tom Make a space' }).click();
  await expect(owner.getByLabel('The day they died')).toHaveValue('2025-11-08');
  await checkScreen(owner, 'space-new');
  await owner.getByRole('button', { name: 'Create the space' }).click();
  await owner.getByRole('link', { name: 'Invite someone' }).click();
  await owner.getByLabel('Who is it for?').fill('My daughter');
  await expect.poll(() => storedIn(owner, margaret, 'forms')).toContain('My daughter');
  await owner.getByRole('button', { name: 'Back' }).click();
  await owner.getByRole('link', { name: 'Invite someone' }).click();
  await expect(owner.getByLabel('Who is it for?')).toHaveValue('My daughter');

  const codes = {};
  for (const role of ['Editor', 'Viewer']) {
    await owner.getByRole('radio', { name: role }).click();
    await owner.getByRole('button', { name: 'Create invitation' }).click();
    codes[role] = await owner
      .getByRole('dialog')
      .getByText(/^\w{4}-\w{4}$/)
      .textContent();
    await expect(owner.getByRole('img', { name: 'QR code' }).locator('path')).toBeVisible();
    if (role === 'Viewer') await checkScreen(owner, 'invite-ready');
    await owner.getByRole('button', { name: 'Done' }).click();
  }

  const editor = await open(anna, '/family');
  await joinWithCode(editor, ` ${codes.Editor.toLowerCase()} `);
  await expect(members(editor)).toHaveText([/Margaret.*Owner/, /Anna.*Editor/]);
  await expect(editor.getByRole('link', { name: /Invite someone|Manage|Edit name/ })).toHaveCount(0);
  await editor.close();
  await expect(owner.getByText('Used by Anna')).toBeVisible();
  await checkScreen(owner, 'invite');
  await owner.getByRole('button', { name: 'Back' }).click();

  // David starts from a family tool, and is brought back to it.
  const viewer = await open(david, '/funeral');
  await expect(heading(viewer, 'Start with a family space')).toBeVisible();
  await checkScreen(viewer, 'space-gate');
  await joinWithCode(viewer, codes.Editor);
  await expect(viewer.getByRole('alert')).toContainText('already used');
  await checkScreen(viewer, 'join');
  await viewer.getByRole('textbox', { name: 'Invitation code' }).fill(codes.Viewer);
  await viewer.keyboard.press('Enter');
  await expect(viewer.getByText('You can read the plan.')).toBeVisible();

  await expect(members(owner)).toHaveText([/Margaret.*Owner/, /Anna.*Editor/, /David.*Viewer/]);
  await checkScreen(owner, 'space');
});

test('an invitation link survives signing up, and opening it spends nothing', async ({ server, open }) => {
  const owner = await server.signUp();
  const { id: spaceId } = await createSpace(owner);
  const page = await open(null, (await invite(owner, spaceId, 'viewer')).link);
  await expect(page.getByText('You have been invited to a family space')).toBeVisible();
  await signInThroughScreens(page, server, `jean-${spaceId}@example.com`);
  await page.getByRole('button', { name: 'Yes, I agree' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Jean');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Yes, I am 18 or over' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  for (const step of [3, 4, 5, 6]) {
    await expect(page.getByText(`Question ${step} of 6`)).toBeVisible();
    await page.getByRole('button', { name: 'Skip this question' }).click();
  }

  await expect(heading(page, 'Margaret has invited you')).toBeVisible();
  await checkScreen(page, 'invitation');
  expect(await owner.api.spaces.listInvites({ spaceId })).toMatchObject([{ status: 'open' }]);
  await page.getByRole('button', { name: 'Join this space' }).click();
  await expect(members(page)).toHaveText([/Margaret.*Owner/, /Jean.*Viewer/]);
});

test('the owner edits, changes a role, removes, hands over and leaves, and the removed device forgets the space', async ({
  server,
  open,
}) => {
  const { spaceId, ...family } = await createFamily(server);
  const photoId = await uploadPhoto(family.owner, spaceId);
  await family.owner.api.spaces.update({ spaceId, photoId });
  const davidsOwn = await createSpace(family.viewer, {
    name: 'Joan',
    photoId: await uploadPhoto(family.viewer),
  });
  const [owner, david] = await Promise.all([open(family.owner, `/spaces/${spaceId}`), open(family.viewer)]);
  const kept = () => storedIn(david, family.viewer, 'cache', 'bytes');
  await david.getByRole('link', { name: 'Funeral plan' }).click();
  await david.getByRole('button', { name: 'Remembering Tom' }).click();
  for (const key of [`${spaceId}/funeral`, photoId, davidsOwn.photoId])
    await expect.poll(kept).toContain(key);
  await david.getByRole('button', { name: 'Back' }).click();

  // Home has room for two spaces.
  const rows = david.getByRole('link', { name: 'Remembering' });
  const seeAll = david.getByRole('link', { name: 'See all family spaces' });
  await expect(rows).toHaveText([/Joan/, /Tom/]);
  await expect(seeAll).toHaveCount(0);
  await createSpace(family.viewer, { name: 'Nguyễn Thị Minh' });
  await expect(rows).toHaveText([/Minh/, /Joan/]);
  await seeAll.click();
  await expect(rows).toHaveCount(3);
  await checkScreen(david, 'family');
  await rows.last().click();

  await owner.getByRole('link', { name: 'Edit name, dates or photo' }).click();
  await owner.getByRole('textbox', { name: 'Their name' }).fill('Thomas');
  await reloadForm(owner, family.owner, 'Thomas');
  await checkScreen(owner, 'space-details');
  await owner.getByRole('button', { name: 'Save' }).click();
  await expect(heading(david, 'Remembering Thomas')).toBeVisible();

  await owner.getByRole('link', { name: 'Manage David' }).click();
  await owner.getByRole('radio', { name: 'Editor' }).click();
  await expect(members(david).last()).toContainText('Editor (you)');
  await checkScreen(owner, 'member');
  await owner.getByRole('button', { name: 'Remove from this space' }).click();
  await owner.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(david.getByText('This family space is not available')).toBeVisible();
  await expect.poll(kept).not.toMatch(new RegExp(`${spaceId}|${photoId}`));
  expect(await kept()).toContain(davidsOwn.photoId);

  await david.getByRole('button', { name: 'Back' }).click();
  await rows.first().click();
  await david.getByRole('button', { name: 'Delete this space' }).click();
  await david.getByRole('button', { name: 'Delete for everyone' }).click();
  await expect(rows).toHaveText([/Joan/]);
  await david.close();

  await owner.getByRole('link', { name: 'Manage Anna' }).click();
  await owner.getByRole('button', { name: 'Hand the space over' }).click();
  await owner.getByRole('button', { name: 'Hand it over' }).click();
  await expect(members(owner)).toHaveText([/Margaret.*Editor/, /Anna.*Owner/]);
  await owner.getByRole('button', { name: 'Leave this space' }).click();
  await owner.getByRole('button', { name: 'Leave', exact: true }).click();
  await expect(owner.getByRole('link', { name: 'Remember together' })).toBeVisible();
});
