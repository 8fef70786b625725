import { createFamily, invite } from '../support/family';
import { expect, test } from './fixtures';

function keysOf(page) {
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

  /** Presses a key, which must move the focus to this control. */
  async function pressFor(key, role, name, state = {}) {
    await page.keyboard.press(key);
    await expect(page.getByRole(role, { name, ...state })).toBeFocused();
  }
  return { tabTo, use, pressFor };
}

test('checking in, writing and deleting an entry need no pointer', async ({ server, open }) => {
  const page = await open(await server.signUp());
  const { tabTo, use, pressFor } = keysOf(page);

  const lastTool = page.getByRole('link', { name: /^Document vault/ });
  await lastTool.waitFor();
  await page.keyboard.press('End');
  await expect(lastTool).toBeInViewport();

  await use('link', /^Check in$/);
  await tabTo('radio', 'Very heavy');
  await pressFor('ArrowUp', 'radio', /^Light$/, { checked: true });
  await pressFor('ArrowRight', 'radio', 'Very heavy', { checked: true });
  await pressFor('ArrowDown', 'radio', /^Heavy$/, { checked: true });
  await page.keyboard.press('Tab');
  await expect(page.getByRole('checkbox').first()).toBeFocused();
  await pressFor('Shift+Tab', 'radio', /^Heavy$/);
  await use('checkbox', 'Lonely', 'Space');
  await expect(page.getByRole('checkbox', { name: 'Lonely' })).toBeChecked();
  await use('button', 'Save check-in');
  await use('button', "That's all for now");

  await use('link', /^Journal/);
  await tabTo('tab', 'Entries');
  await pressFor('ArrowRight', 'tab', 'Check-ins', { selected: true });
  await pressFor('End', 'tab', 'Patterns', { selected: true });
  await pressFor('Home', 'tab', 'Entries', { selected: true });
  await pressFor('Tab', 'link', 'Write an entry');
  await page.keyboard.press('Enter');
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

test('arrowing past a role does not give it, and focus stays near a control that goes', async ({
  server,
  open,
}) => {
  const { spaceId, owner, viewer } = await createFamily(server);
  await invite(owner, spaceId);
  const page = await open(owner, `/spaces/${spaceId}/members/${viewer.id}`);
  const { tabTo, use, pressFor } = keysOf(page);

  await tabTo('radio', /^Viewer/);
  await pressFor('ArrowUp', 'radio', /^Editor/, { checked: false });
  await pressFor('Tab', 'button', 'Hand the space over');
  await pressFor('Shift+Tab', 'radio', /^Viewer/, { checked: true });
  await page.keyboard.press('ArrowUp');
  await pressFor('Space', 'radio', /^Editor/, { checked: true });

  // The button that opened the dialog goes, and the next invitation's code takes the focus.
  await page.goto(`/spaces/${spaceId}/invite`);
  await use('button', /^Revoke:/);
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeFocused();
  await use('button', 'Revoke it');
  await expect(page.locator(':focus')).toHaveText(/^\w{4}.\w{4}$/);

  await page.goto(`/memorial/${spaceId}/edit/stories`);
  const removes = page.getByRole('button', { name: /^Remove/ });
  for (let count = 0; count < 3; count++) await use('button', 'Write a story');
  await use('button', 'Remove story 2', 'Enter', 'Shift+Tab');
  await expect(page.getByText('Story 2', { exact: true })).toBeFocused();

  await removes.last().click();
  await expect(removes).toHaveCount(1);
  await page.evaluate(() => new Promise(requestAnimationFrame));
  expect(await page.locator(':focus').count(), 'a mouse is left alone').toBe(0);

  await removes.focus();
  await page.keyboard.down('Enter');
  await expect(page.getByText('The stories people tell')).toBeFocused();
  await page.keyboard.up('Enter');

  await tabTo('button', 'Write a story');
  for (let count = 0; count < 3; count++) await page.keyboard.down('Enter');
  await expect(removes, 'a held key presses once').toHaveCount(1);
});
