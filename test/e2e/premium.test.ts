import { spendMessages } from '../support/chat';
import { checkScreen, expect, test } from './fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const track = (page) => page.getByRole('link', { name: 'Resting a tired body' });

test('acceptance 12: restoring a purchase made on another device unlocks the audio', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const tablet = await open(user, '/listen');
  await expect(track(tablet)).toContainText('Premium');

  // The phone pays but never reaches the server, so nothing but restoring can unlock the tablet.
  const phone = await open(user, '/premium');
  await phone.route('**/api/premium/purchases', (route) => route.abort());
  await button(phone, 'Subscribe').click();
  await expect(phone.getByRole('alert')).toContainText('You will not pay twice');
  const storeAccount = await phone.evaluate(() => localStorage.getItem('stand-in-store'));
  await tablet.evaluate((bought) => localStorage.setItem('stand-in-store', bought), storeAccount);

  await track(tablet).click();
  await expect(button(tablet, 'Subscribe')).toBeVisible();
  await button(tablet, 'Restore purchase').click();
  await expect(tablet.getByText('Your purchase is restored.')).toBeVisible();
  await button(tablet, 'Carry on').click();
  await expect(track(tablet)).not.toContainText('Premium');
  await track(tablet).click();
  await expect(button(tablet, 'Play')).toBeVisible();
});

test('a message kept back by the Paywall is still there after buying, and sends', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const threadId = await spendMessages(user);
  const page = await open(user, `/chat/${threadId}`);
  const field = page.getByRole('textbox', { name: 'Your message' });
  await field.fill('One more thing.');
  await button(page, 'Send').click();

  await expect(page.getByText('You pay £4.99 every month')).toBeVisible();
  await checkScreen(page, 'paywall');
  await button(page, 'Subscribe').click();
  await button(page, 'Carry on').click();

  await expect(field).toHaveValue('One more thing.');
  await expect(page.getByText('free messages')).toBeHidden();
  await button(page, 'Send').click();
  await expect
    .poll(async () => (await user.api.chat.get({ threadId })).messages[20])
    .toMatchObject({ text: 'One more thing.', status: 'sent' });
  expect(await user.api.chat.usage()).toMatchObject({ used: 11, limit: 200 });
});
