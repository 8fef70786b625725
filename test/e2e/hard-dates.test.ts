import { addDays, addMonths, localDay } from '@grief/shared/dates';
import { addPerson } from '../support/clients';
import { checkScreen, expect, test } from './fixtures';
import { reloadForm } from './kept';

test('Home mentions a hard date only once asked to, and one tap pauses it', async ({ server, open }) => {
  const user = await server.signUp();
  await addPerson(user, { birthDate: addMonths(addDays(localDay(), 2), -12 * 76), deathDate: null });
  const page = await open(user, '/hard-dates');
  await expect(page.getByRole('checkbox', { name: "Tom's birthday" })).toBeChecked();
  await expect(page.getByText(/Tom's birthday is/)).toHaveCount(0);

  await page.getByRole('link', { name: 'Add a date' }).click();
  await page.getByRole('textbox', { name: 'What is the day?' }).fill('Our wedding day');
  await reloadForm(page, user, 'Our wedding day');
  await page.goto('/hard-dates');
  await page.getByRole('link', { name: 'Add a date' }).click();
  await expect(page.getByRole('textbox', { name: 'What is the day?' })).toHaveValue('Our wedding day');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText('Please give a day, a month and a year.');
  await page.getByLabel('When is it?').fill(addDays(localDay(), 40));
  await checkScreen(page, 'hard-date');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Tell me a few days ahead' }).click();
  await expect(page.getByRole('checkbox', { name: 'Our wedding day' })).toBeChecked();
  await checkScreen(page, 'hard-dates');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: / is (today|tomorrow|on \w+day)$/ })).toHaveText([
    /^Tom's birthday/,
  ]);
  await checkScreen(page, 'home-hard-date');
  await page.getByRole('button', { name: 'Pause these' }).click();
  await expect(page.getByText(/Tom's birthday is/)).toHaveCount(0);
});
