import { addPerson } from '../support/clients';
import { checkScreen, expect, test } from './fixtures';

test('a eulogy is drafted from answers, and drafting again offline keeps the edits', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  await addPerson(user);
  const page = await open(user, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  const editor = page.getByRole('textbox', { name: 'Your draft' });

  await expect(page.getByRole('link', { name: 'Write to Tom' })).toBeVisible();
  await page.getByRole('link', { name: 'Obituary and eulogy' }).click();
  await page.getByRole('link', { name: 'Write a eulogy' }).click();
  await page.getByRole('textbox', { name: 'Who you are to them' }).fill('his wife, Margaret');
  await expect(page).toHaveURL(/tribute\/[\w-]{36}/);
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Who you are to them' })).toHaveValue('his wife, Margaret');
  await press('Continue');
  await page
    .getByRole('textbox', { name: 'What is the story' })
    .fill('[say For 31 years he drove buses in Leeds, and knew all of his regulars by name.]');
  await checkScreen(page, 'tribute-questions');
  await press('Continue');
  await press('Continue');
  await checkScreen(page, 'tribute-length');
  await press('Make a draft with the AI');

  await expect(editor).toContainText('I am his wife, Margaret.For 31 years he drove buses');
  await expect(page.getByText('An AI drafted this')).toBeVisible();
  await editor.press('Control+End');
  await page.keyboard.insertText(' Goodnight, love.');
  await checkScreen(page, 'tribute');
  await press('Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain('Goodnight, love.');

  await page.context().setOffline(true);
  await press('Change my answers, or draft again');
  for (let part = 0; part < 3; part++) await press('Continue');
  await press('Make a draft with the AI');
  await expect(page.getByText("You're offline. This draft is made from your own words")).toBeVisible();
  await expect(editor).not.toContainText('Goodnight, love.');
  await press('Go back to this version');
  await expect(editor).toContainText('Goodnight, love.');
  await page.context().setOffline(false);
  await press('Done');
  await expect(page.getByRole('link', { name: /Eulogy for Tom/ })).toBeVisible();
  await checkScreen(page, 'tributes');
});
