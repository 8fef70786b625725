import { createFamily } from '../support/family';
import { GARDEN_JPEG, uploadPhoto } from '../support/files';
import { addMemory, draftMemorial, publishMemorial } from '../support/memories';
import { checkScreen, expect, test } from './fixtures';
import { choosePhotos, expectDrawn, imagesOf } from './photos';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const link = (page, name) => page.getByRole('link', { name });
const field = (page, name) => page.getByRole('textbox', { name });

test('acceptance 11: a published memorial shows to someone signed out, until it is unpublished', async ({
  server,
  open,
}) => {
  const { spaceId, owner, viewer } = await createFamily(server);
  await addMemory(viewer, spaceId, 'He clapped the other side too.', await uploadPhoto(viewer, spaceId));
  await addMemory(owner, spaceId, 'Just between us.');
  const page = await open(owner, '/memorial', { permissions: ['clipboard-read', 'clipboard-write'] });

  await link(page, 'About them').click();
  await field(page, 'Headline').fill('Grower of runner beans');
  await field(page, 'Biography').fill('Tom was *always* early. <script>alert(1)</script>');
  await checkScreen(page, 'memorial-about');
  await button(page, 'Save').click();

  await link(page, /^Photos/).click();
  await choosePhotos(page, 'Add photos', [GARDEN_JPEG, GARDEN_JPEG]);
  await field(page, 'Caption for photo 2').fill('Plot fourteen');
  await button(page, 'Move up: photo 2').press('Enter');
  await expect(button(page, 'Move down: photo 1')).toBeFocused();
  await checkScreen(page, 'memorial-photos');
  await button(page, 'Save').click();

  await link(page, /^Stories/).click();
  await button(page, 'Choose from the board').click();
  await page.getByRole('checkbox', { name: 'From David' }).click();
  await button(page, 'Done').click();
  await checkScreen(page, 'memorial-stories');
  await button(page, 'Save').click();

  const opening = page.context().waitForEvent('page');
  await button(page, 'Preview the page').click();
  const preview = await opening;
  await expect(preview.getByText('Grower of runner beans')).toBeVisible();
  await preview.close();
  await button(page, 'Publish the page').click();
  await button(page, 'Publish').click();
  await expect(page.getByText('Published. Anyone who has the link')).toBeVisible();
  await checkScreen(page, 'memorial');
  await button(page, 'Copy the link').click();
  await expect(page.getByText('The link is copied.')).toBeVisible();

  const visitor = await open(null, await page.evaluate(() => navigator.clipboard.readText()), {
    javaScriptEnabled: false,
  });
  await expect(visitor.getByRole('heading', { level: 1 })).toHaveText('Tom');
  await expect(visitor.getByText('Tom was always early. <script>alert(1)</script>')).toBeVisible();
  await expect(visitor.getByText('He clapped the other side too.')).toBeVisible();
  await expect(
    visitor.getByText('Just between us.').or(visitor.locator('input, textarea, button')),
  ).toHaveCount(0);
  await link(visitor, 'Photo 1 of 2').click();
  await expect(visitor.getByText('Plot fourteen')).toBeVisible();
  await expectDrawn(imagesOf(visitor, 'Photo 1'), [640]);
  await link(visitor, 'Back to the page').click();

  await button(page, 'Unpublish the page').click();
  await button(page, 'Unpublish').click();
  await expect(page.getByText('Not published.')).toBeVisible();
  await visitor.reload();
  await expect(visitor.getByRole('heading')).toContainText('not available');
});

test("an editor's words survive a restart and someone else's save, and wait for the owner", async ({
  server,
  open,
}) => {
  const { spaceId, owner, editor } = await createFamily(server);
  const url = await publishMemorial(owner, spaceId);
  const page = await open(editor, '/memorial');
  await link(page, 'About them').click();
  await field(page, 'Biography').fill('What Anna wrote');
  await button(page, 'Back').click();
  await expect(link(page, 'You have unsaved changes')).toBeVisible();
  await page.reload();
  await link(page, 'You have unsaved changes').click();

  await draftMemorial(owner, spaceId, { headline: 'Dad', bio: 'What Margaret wrote' });
  await expect(page.getByText('What Margaret wrote')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('choose which version');
  await expect(field(page, 'Biography')).toHaveValue('What Anna wrote');
  await button(page, 'Use theirs').click();
  await button(page, 'Keep them').click();
  await button(page, 'Keep both').click();
  await button(page, 'Save').click();

  await expect(page.getByText('Published, with newer changes by Anna.')).toBeVisible();
  await expect(button(page, /publish/i)).toHaveCount(0);
  expect((await owner.api.memorial.get({ spaceId })).draft).toMatchObject({
    headline: 'Dad',
    bio: 'What Margaret wrote\n\nWhat Anna wrote',
  });
  expect(await (await fetch(url)).text()).not.toContain('wrote');
});

test('a friend finds the service and leaves a memory, which shows once it is approved', async ({
  server,
  open,
}) => {
  const { spaceId, owner } = await createFamily(server);
  await owner.api.funeral.updatePlan({ spaceId, date: '2090-07-14', time: '11:30', venue: 'Lawnswood' });
  const page = await open(owner, '/memorial');
  await link(page, 'The service and donations').click();
  await page.getByRole('checkbox', { name: 'Show the service' }).click();
  await expect(field(page, 'Place')).toHaveValue('Lawnswood');
  await field(page, 'Donation link').fill('the hospice');
  await button(page, 'Save').click();
  await expect(field(page, 'Donation link')).toHaveAttribute('aria-invalid', 'true');
  await checkScreen(page, 'memorial-service');
  await field(page, 'Donation link').fill('example.org/give');
  await button(page, 'Save').click();
  await link(page, 'Memories from visitors').click();
  await page.getByRole('checkbox', { name: 'Let visitors leave a memory' }).click();
  await expect.poll(() => owner.api.memorial.get({ spaceId })).toMatchObject({ acceptsMemories: true });

  const portraitId = await uploadPhoto(owner, spaceId);
  const photos = [{ id: portraitId, caption: 'The hill' }];
  const friend = await open(
    null,
    await publishMemorial(owner, spaceId, { portraitId, photos, bio: 'A kind man.' }),
  );
  await expect(friend.getByText(/^11:30\sam$/)).toBeVisible();
  await expect(link(friend, 'Make a donation')).toHaveAttribute('href', 'https://example.org/give');
  // The policy lets the page's own styles through.
  await expect(friend.locator('body')).toHaveCSS('background-color', 'rgb(247, 242, 234)');
  await checkScreen(friend, 'public-memorial');
  await field(friend, 'Your name').fill('Priya');
  await field(friend, 'Your memory or message').fill('He mended our gate.');
  await button(friend, 'Send to the family').click();
  await link(friend, 'Back to the page').click();
  await expect(friend.getByRole('main')).toContainText('A kind man.');
  await expect(friend.getByText('He mended our gate.')).toHaveCount(0);

  await button(page, 'Approve the memory from Priya').click();
  await checkScreen(page, 'memorial-visitors');
  await expect.poll(() => owner.api.memorial.get({ spaceId })).toMatchObject({ waiting: 0 });
  await friend.reload();
  await expect(friend.getByText('He mended our gate.')).toBeVisible();
  await link(friend, 'Report this page or a memory').click();
  await friend.getByLabel('What is it about?').selectOption({ index: 1 });
  await field(friend, 'What is wrong?').fill('Please take my name off.');
  await button(friend, 'Send the report').click();
  await expect(friend.getByText('Your report has been sent')).toBeVisible();
  await expect
    .poll(() => server.mailTo('operator@example.com').at(-1)?.text)
    .toContain('He mended our gate.');
});
