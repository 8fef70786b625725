import { addDays, formatDay, localDay } from '@grief/shared/dates';
import { addPerson } from '../support/clients';
import { createFamily } from '../support/family';
import { checkScreen, expect, test } from './fixtures';

test("acceptance 13: from the day after a death in England to a memorial with a friend's message", async ({
  server,
  open,
}) => {
  const today = localDay();
  const { owner, editor, spaceId } = await createFamily(server, { deathDate: addDays(today, -1) });
  await addPerson(owner, { deathDate: addDays(today, -1) });
  const margaret = await open(owner);
  const button = (name) => margaret.getByRole('button', { name, exact: true });

  await expect(margaret.getByRole('main').getByRole('link').first()).toContainText('What do I do now?');
  await margaret.getByRole('link', { name: 'What do I do now?' }).first().click();
  await margaret.getByRole('radio', { name: 'England or Wales' }).click();
  await margaret.getByRole('checkbox', { name: 'I have reached State Pension age' }).click();
  await checkScreen(margaret, 'checklist-questions');

  await margaret.context().setOffline(true);
  await button('Show me the steps').click();
  const next = margaret.getByRole('heading', { level: 3 });
  await expect(next).toHaveText([
    'Have the death confirmed',
    'Ask someone to be with you',
    /medical examiner/,
  ]);
  for (const tick of await margaret.getByRole('checkbox', { name: 'Done' }).all()) {
    await tick.click();
    await expect(tick).toBeChecked();
  }
  await button('Show what comes next').click();
  await margaret.context().setOffline(false);

  const register = margaret.getByRole('group', { name: 'Register the death' });
  await expect(register).toContainText("Within 5 days of the medical examiner's go-ahead");
  await expect(register).not.toContainText('That is by');
  await register.getByLabel('The day you had the go-ahead').fill(today);
  await expect(register).toContainText(formatDay(addDays(today, 5), undefined, 'en-GB'));
  await expect(margaret.getByText('Bereavement Support Payment')).toHaveCount(0);
  await checkScreen(margaret, 'checklist');

  const anna = await open(editor);
  await anna.getByRole('link', { name: 'Funeral plan' }).click();
  await register.getByRole('button', { name: "Add to the family's tasks" }).click();
  await expect(register.getByRole('link', { name: "In the family's tasks" })).toBeVisible();
  await expect(anna.getByText('Register the death')).toBeVisible();

  await button('Back').click();
  await margaret.getByRole('link', { name: 'Memorial page' }).click();
  await button('Publish the page').click();
  await button('Publish').click();
  await expect(margaret.getByText('Published. Anyone who has the link')).toBeVisible();
  await margaret.getByRole('link', { name: /^Memories from visitors/ }).click();
  await margaret.getByRole('checkbox', { name: /^Let visitors leave a memory/ }).click();

  const { url } = await owner.api.memorial.get({ spaceId });
  const friend = await open(null, url, {
    javaScriptEnabled: false,
  });
  const onPage = (words) => () => friend.goto(url).then(() => friend.getByText(words).count());
  const message = 'He lent me his ladder in 1989 and never asked for it back.';
  await expect.poll(onPage('Send to the family')).toBe(1);
  await friend.getByLabel('Your name').fill('Brian');
  await friend.getByLabel('Your memory or message').fill(message);
  await friend.getByRole('button', { name: 'Send to the family' }).click();

  await expect(margaret.getByText(message)).toBeVisible();
  expect(await onPage(message)()).toBe(0);
  await margaret.getByRole('button', { name: /^Approve/ }).click();
  await expect.poll(onPage(message)).toBe(1);
});
