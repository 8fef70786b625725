import { expect, test } from './fixtures';

test('checking in, writing and deleting an entry need no pointer', async ({ server, open }) => {
  const page = await open(await server.signUp());
  async function tabTo(role, name, tab = 'Tab') {
    const control = await page.getByRole(role, { name }).first().elementHandle();
    for (
      let presses = 0;
      !(await control.evaluate((element) => element === document.activeElement));
      presses++
    ) {
      expect(presses, `Tab reaches ${name}`).toBeLessThan(60);
      await page.keyboard.press(tab);
    }
  }
  const use = (role, name, key = 'Enter', tab = 'Tab') =>
    tabTo(role, name, tab).then(() => page.keyboard.press(key));

  const lastTool = page.getByRole('link', { name: /^Document vault/ });
  await lastTool.waitFor();
  await page.keyboard.press('End');
  await expect(lastTool).toBeInViewport();

  await use('link', /^Check in$/);
  await use('radio', /^Heavy$/, 'Space');
  await use('checkbox', 'Lonely', 'Space');
  await expect(page.getByRole('checkbox', { name: 'Lonely' })).toBeChecked();
  await use('button', 'Save check-in');
  await use('button', "That's all for now");

  await use('link', /^Journal/);
  await use('link', 'Write an entry');
  await tabTo('textbox', 'Your entry');
  await page.keyboard.type('By keys alone');
  await use('checkbox', 'List', 'Space', 'Shift+Tab');
  const entry = page.getByRole('textbox', { name: 'Your entry' });
  await expect(entry).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeFocused();
  await expect(entry.getByRole('listitem')).toHaveText('By keys alone');
  await use('button', /^Done$/);
  await use('link', 'By keys alone');
  await use('button', 'Delete this entry');
  await expect(page.getByRole('button', { name: 'Keep it' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Delete this entry' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Keep it' })).toBeFocused();
  await use('button', 'Delete it');
  await expect(page.getByRole('link', { name: 'Write an entry' })).toBeVisible();
  await expect(page.getByText('By keys alone')).toHaveCount(0);
  await use('button', 'Back', 'Enter', 'Shift+Tab');
  await expect(page.getByRole('link', { name: /^Journal/ })).toBeFocused();
});
