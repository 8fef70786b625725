import { createSpace } from '../support/family';
import { addMemory, draftMemorial } from '../support/memories';
import { checkScreen, expect, test } from './fixtures';

test('choosing from a long board keeps Done in view, and a slip loses no changed words', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  const { id: spaceId } = await createSpace(owner);
  await addMemory(owner, spaceId, 'He cooked us all sausages on the verge. '.repeat(30));
  const { id } = await addMemory(owner, spaceId, 'Tea at six.');
  const text = 'Tea at six, for forty years.';
  await draftMemorial(owner, spaceId, { stories: [{ id, text, author: 'Margaret', memoryId: id }] });
  const page = await open(owner, `/memorial/${spaceId}/edit/stories`);

  await page.getByRole('button', { name: 'Choose from the board' }).click();
  const story = page.getByRole('checkbox', { name: 'Tea at six' });
  await story.uncheck();
  await story.check();
  await checkScreen(page, 'board-chooser');
  const done = page.getByRole('button', { name: 'Done' });
  await expect(done).toBeInViewport();
  await done.click();
  await expect(page.getByRole('textbox', { name: 'Story 1' })).toHaveValue(text);
});
