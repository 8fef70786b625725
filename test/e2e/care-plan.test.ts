import { addPerson } from '../support/clients';
import { checkScreen, expect, test } from './fixtures';

test('the care plan leads on from Home, opens its tools, and keeps what was added or finished', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  await addPerson(user);
  const page = await open(user);
  await page.getByRole('link', { name: 'From your care plan Make a warm drink' }).click();
  await page.getByRole('textbox', { name: 'Something of your own' }).fill('Ring Jean');
  // The second change comes while the first is still storing the week.
  const evening = page.getByRole('checkbox', { name: 'Plan something for the evening' });
  const add = await page.getByRole('button', { name: 'Add it' }).elementHandle();
  await evening.evaluate((tick, add) => [tick, add].forEach((control) => control.click()), add);
  await expect(page.getByRole('checkbox')).toHaveCount(7);
  await expect(evening).toBeChecked();
  await page.getByRole('checkbox', { name: 'Make a warm drink' }).click();
  await checkScreen(page, 'care-plan');

  await page.getByRole('link', { name: 'Open: Breathe slowly' }).click();
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
  await page.goBack();
  await page.getByRole('button', { name: 'Suggest different things' }).click();
  await expect(page.getByText('Here are some new suggestions')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Breathe slowly' })).toHaveCount(0);
  await expect(page.getByRole('checkbox', { name: 'Make a warm drink' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Ring Jean' })).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('link', { name: 'See your care plan' })).toBeVisible();
  await checkScreen(page, 'home-care-plan');
  await page.getByRole('link', { name: 'From your care plan Lie down and listen' }).click();
  await expect(page.getByRole('heading', { name: 'Listen', exact: true })).toBeVisible();
});
