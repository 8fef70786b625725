import { join } from 'node:path';
import { signInThroughScreens } from '../support/browser';
import { addPerson } from '../support/clients';
import { SCRIPTS } from '../support/writing';
import { checkScreen, expect, test } from './fixtures';

const body = (page) => page.getByRole('textbox', { name: 'Your letter' });
const press = (page, name) => page.getByRole('button', { name }).click();

test('a letter begins from an opening line, prints, and outlasts its Person', async ({ server, open }) => {
  const user = await server.signUp();
  const tom = await addPerson(user);
  const page = await open(user, 'about:blank');
  await page.addInitScript(() => (window.print = () => (top.printed = document.documentElement.outerHTML)));
  await page.goto('/letters');
  await expect(page.getByText("Write what you'd like to say to Tom")).toBeVisible();
  await page.getByRole('link', { name: 'Write a letter' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('<b>Sunday</b>');
  await press(page, 'Help me begin');
  await press(page, 'Thank you for');
  await expect(body(page)).toBeFocused();
  await page.keyboard.type('the tea.\n');
  await page.keyboard.insertText(SCRIPTS.join(' '));
  const lines = ['Dear Tom,', 'Thank you for the tea.', SCRIPTS.join(' ')];
  await expect(body(page).locator('p')).toHaveText(lines);
  await checkScreen(page, 'letter');

  await press(page, 'Print or save as PDF');
  const printed = await (await page.waitForFunction(() => window.printed)).jsonValue();
  const sheet = await page.context().newPage();
  await sheet.setContent(printed);
  await expect(sheet.getByRole('heading')).toHaveText('<b>Sunday</b>');
  await expect(sheet.locator('p')).toHaveText(['To Tom', /\d{4}$/, ...lines]);
  if (process.env.SCREENSHOTS)
    await sheet.pdf({ path: join(process.env.SCREENSHOTS, 'letter.pdf'), format: 'A4' });

  await press(page, 'Done');
  await expect(page.getByRole('link', { name: 'To Tom: <b>Sunday</b>' })).toBeVisible();
  await checkScreen(page, 'letters');
  await page.goto(`/person/${tom.id}`);
  await press(page, 'Remove these details');
  await press(page, 'Remove details');
  await page.getByRole('link', { name: /^Letters/ }).click();
  await expect(page.getByRole('link', { name: 'Thank you for the tea' })).not.toContainText('To Tom');
});

test('letters written offline wait for their writer when the sign-in is refused', async ({
  server,
  open,
}) => {
  const [margaret, anna] = [await server.signUp(), await server.signUp({ displayName: 'Anna' })];
  const page = await open(margaret, '/letters');
  await page.route('**/api/sync', (route) =>
    route.request().postData().includes('secret') ? route.abort() : route.continue(),
  );
  for (const words of ['one secret', 'two secrets', 'three secrets']) {
    await page.getByRole('link', { name: 'Write a letter' }).click();
    await body(page).fill(words);
    await press(page, 'Done');
  }
  await expect(page.getByText('Only on this device so far')).toHaveCount(3);

  async function changeUser(from, to) {
    await server.db.deleteFrom('signIns').where('userId', '=', from.id).execute();
    await page.goto('/');
    await page.getByRole('link', { name: 'Email me a code' }).waitFor();
    await page.unrouteAll();
    await signInThroughScreens(page, server, to.email);
    await page.getByRole('link', { name: /^Letters/ }).click();
  }
  const annasSync = page.waitForRequest((request) => request.postData()?.includes(`"userId":"${anna.id}"`), {
    timeout: 0,
  });
  await changeUser(margaret, anna);
  await expect(page.getByText("Write what you'd like to say to them")).toBeVisible();
  expect((await annasSync).postDataJSON().mutations).toEqual([]);

  await changeUser(anna, margaret);
  await expect(page.getByRole('link', { name: 'secret' })).toHaveCount(3);
  const writers = server.db.selectFrom('records').select('userId').where('kind', '=', 'letter');
  await expect
    .poll(() => writers.where('userId', 'in', [margaret.id, anna.id]).execute())
    .toEqual(Array(3).fill({ userId: margaret.id }));
});
