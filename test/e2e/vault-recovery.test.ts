import { join } from 'node:path';
import { signInThroughScreens } from '../support/browser';
import { addMember, createSpace } from '../support/family';
import { pdfOf } from '../support/pdf';
import { familyWithVault, vaultDevice } from '../support/vault';
import { chooseFiles, heading, press, row, unlockWithSheet, words } from '../support/vault-screens';
import { checkScreen, expect, test } from './fixtures';

test('signing out keeps the vault on your own device, and the printed sheet unlocks a wiped one', async ({
  server,
  open,
}) => {
  const user = await server.signUp({ email: `margaret.${Date.now()}@example.com` });
  const anna = await addMember(
    user,
    (await createSpace(user)).id,
    await server.signUp({ displayName: 'Anna' }),
  );
  await vaultDevice(anna).tend();
  const page = await open(user, '/vault/add');
  await page.evaluate(() =>
    new MutationObserver(() => (window.printed ??= document.querySelector('iframe')?.srcdoc)).observe(
      document.body,
      { childList: true },
    ),
  );
  await expect(heading(page, 'Your recovery code')).toBeVisible();
  await checkScreen(page, 'vault-first-time');
  await press(page, 'Print or save the sheet');
  await press(page, 'I have put the sheet somewhere safe');
  await chooseFiles(page, { 'The will.pdf': pdfOf(['Will']) });
  await expect(row(page, 'The will')).toBeVisible();

  const sheet = await page.context().newPage();
  await sheet.setContent(await page.evaluate(() => window.printed));
  const groups = await sheet.locator('.code b').allTextContents();
  const path = process.env.SCREENSHOTS && join(process.env.SCREENSHOTS, 'recovery-sheet.pdf');
  expect(
    (await sheet.pdf({ format: 'Letter', path })).toString('latin1').match(/\/Type \/Page\b/g),
  ).toHaveLength(1);
  await sheet.close();

  async function signOutAndIn(answer) {
    await page.goto('/settings');
    await press(page, 'Sign out');
    await press(page, answer);
    await signInThroughScreens(page, server, user.email);
    await page.goto('/vault');
  }
  await signOutAndIn('Yes, it is mine');
  await expect(row(page, 'The will')).toBeVisible();
  await signOutAndIn('No, it is shared or borrowed');
  await press(page, 'Unlock my vault');
  await press(page, /^Use my recovery sheet/);
  const field = page.getByRole('textbox', { name: 'Recovery code' });
  await field.fill(
    groups
      .with(
        4,
        groups[4].replace(/.$/, (last) => (last === 'S' ? '5' : 'S')),
      )
      .join(' '),
  );
  await press(page, 'Unlock');
  await expect(page.getByRole('alert')).toContainText('group 5');
  await checkScreen(page, 'vault-sheet');
  await field.fill(groups.join('-').toLowerCase());
  await press(page, 'Unlock');
  await expect(row(page, 'The will')).toBeVisible();
});

test('a new device is unlocked by another device, by a relative, or after starting again', async ({
  server,
  open,
}) => {
  // Five browsers take part.
  test.slow();
  const { margaret, anna } = await familyWithVault(server);
  await margaret.add('Pension letter', undefined, 'Money and insurance');
  for (const number of [1, 2, 3, 4, 5, 6, 7]) await margaret.add(`Café receipt ${number}`, undefined, 'Wake');
  const oldSheet = await margaret.makeSheet();
  const [phone, annasPhone] = [await open(margaret.user, '/vault'), await open(anna.user, '/vault')];
  await unlockWithSheet(phone, oldSheet);
  await unlockWithSheet(annasPhone, await anna.makeSheet());
  await press(phone, /^If you lose this device/);
  await phone.getByRole('radio', { name: 'Anna' }).click();
  await expect(phone.getByRole('radio', { name: 'Anna' })).toBeChecked();
  await checkScreen(phone, 'vault-recovery');

  const number = (page) => words(page, /^\d{4} \d{4}$/);
  const laptop = await open(margaret.user, '/vault/unlock');
  await expect(words(laptop, 'Ask Anna')).toBeVisible();
  await checkScreen(laptop, 'vault-unlock');
  await press(laptop, /^Use my other phone or computer/);
  await expect(phone.getByText('Another device is asking to open your vault')).toBeVisible();
  await press(phone, 'Back');
  await expect(number(phone)).toHaveText(await number(laptop).textContent());
  await number(phone).scrollIntoViewIfNeeded();
  await checkScreen(phone, 'vault-request');
  await checkScreen(laptop, 'vault-waiting');
  await press(phone, 'Yes, the numbers match');
  await expect(row(laptop, 'Pension letter')).toBeVisible();
  await laptop.getByRole('textbox', { name: 'Find a document' }).fill(' 3 CAFE');
  await expect(row(laptop, '(Café|Pension|The will)')).toHaveText([/receipt 3/]);
  await phone.getByRole('radio', { name: 'Papers' }).click();
  await expect(row(phone, '(Café|Pension|The will)')).toHaveText([/The will/]);
  await Promise.all([phone.close(), laptop.close()]);

  const tablet = await open(margaret.user, '/vault/unlock');
  await press(tablet, /^Ask Anna/);
  await press(annasPhone, 'No, keep it locked');
  await expect(words(tablet, 'turned down')).toBeVisible();
  await press(tablet, /^Ask Anna/);
  await expect(number(annasPhone)).toHaveText(await number(tablet).textContent());
  await press(annasPhone, 'Yes, the numbers match');
  await expect(row(tablet, 'Pension letter')).toBeVisible();
  await tablet.close();

  const newPhone = await open(margaret.user, '/vault/unlock');
  await press(newPhone, 'I have none of these');
  await press(newPhone, 'Start again');
  await expect(words(newPhone, 'Waiting for Anna or David to confirm')).toBeVisible();
  await checkScreen(newPhone, 'vault-started-again');
  await press(annasPhone, 'Yes, it was them: Margaret');
  await expect(row(newPhone, 'The will')).toBeVisible();
  await expect(row(newPhone, 'Pension letter')).toHaveCount(0);
  await press(newPhone, 'I have found my old sheet');
  await newPhone.getByRole('textbox', { name: 'Recovery code' }).fill(oldSheet);
  await press(newPhone, 'Unlock');
  await press(newPhone, 'Bring back my older documents');
  await expect(words(newPhone, 'Bring back my older documents')).toHaveCount(0);
  await expect(row(newPhone, 'Pension letter')).toBeVisible();
});
