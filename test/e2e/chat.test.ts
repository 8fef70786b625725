import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { SUPPORT_WORDS } from '@grief/shared/crisis/risk';
import { USUAL_REPLY } from '../stand-ins/ai';
import { ONLY_THE_SERVER_NOTICES } from '../stand-ins/screening';
import { say, spendMessages } from '../support/chat';
import { checkScreen, expect, test } from './fixtures';
import { storedIn } from './kept';

const field = (page) => page.getByRole('textbox', { name: /^Your (message|answer)$/ });
const card = (page) => page.getByRole('group', { name: 'Crisis help' });
const heard = (page) => page.getByRole('log', { name: 'Latest reply' });
const button = (page, name) => page.getByRole('button', { name, exact: true });

async function send(page, text) {
  await field(page).fill(text);
  await button(page, 'Send').click();
}

test('one tap from Home starts a conversation, which is saved, survives being offline and can be deleted', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp());
  await page.getByRole('link', { name: /Talk it through/ }).click();
  await expect(field(page)).toBeFocused();
  await expect(page.getByText('This is an AI, not a person. It is not therapy')).toBeVisible();
  await checkScreen(page, 'chat-empty');

  await field(page).fill('The house is so quiet.');
  await page.keyboard.press('Enter');
  await expect(heard(page)).toHaveText(USUAL_REPLY);
  await expect(field(page)).toHaveValue('');

  await page.context().setOffline(true);
  await send(
    page,
    'I laid two places at the table again, and then I stood there and could not think what to do.',
  );
  await expect(page.getByText("You're offline. Your words are still here.")).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await expect(field(page)).toHaveValue(/^I laid two places/);
  await expect(page.getByText(USUAL_REPLY)).toBeVisible();
  await checkScreen(page, 'chat');

  await page.getByRole('link', { name: 'Earlier conversations' }).click();
  await expect(page.getByRole('link', { name: 'The house is so quiet.' })).toBeVisible();
  await checkScreen(page, 'chat-history');
  await button(page, 'Delete The house is so quiet.').click();
  await button(page, 'Delete it').click();
  await expect(page.getByText('Your conversations are kept here')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Start a conversation').click();
  await expect(field(page)).toHaveValue('');
});

test('a reply leaves someone who scrolled up where they are, and can be stopped or asked for again', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const page = await open(user, `/chat/${await spendMessages(user, 6)}`);
  const [go, never] = [`${server.mailFile}.${randomUUID()}`, `${server.mailFile}.${randomUUID()}`];
  await send(page, `[say First. ][await ${go}][say Second. Third.]`);
  await expect(page.getByText('First.', { exact: true })).toBeInViewport();
  await expect(heard(page)).toHaveText('');

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -5000);
  await expect(page.getByRole('heading', { name: 'Talk it through' })).toBeInViewport();
  writeFileSync(go, '');
  await expect(heard(page)).toHaveText('First. Second. Third.');
  await expect(page.getByRole('heading', { name: 'Talk it through' })).toBeInViewport();

  await send(page, '[say Half a thought. ][stall]');
  await expect(page.getByText('Half a thought.', { exact: true })).toBeInViewport();
  await button(page, 'Stop').click();
  await expect(button(page, 'Stop')).toBeHidden();
  await expect(page.getByText('Half a thought.', { exact: true })).toBeVisible();

  await send(page, `[await ${never}][say At last.]`);
  await button(page, 'Stop').click();
  await expect(button(page, 'Send again')).toBeVisible();
  writeFileSync(never, '');
  await button(page, 'Send again').click();
  await expect(heard(page)).toHaveText('At last.');
  expect(await user.api.chat.usage()).toMatchObject({ used: 9 });
});

test('a first message whose answer was lost is sent again into the same conversation, after a reload too', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const page = await open(user, '/chat');
  await page.route('**/api/ai/chat', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await send(page, 'The house is so quiet.');
  await expect(page.getByText('Your words are still here.')).toBeVisible();
  await expect.poll(() => storedIn(page, user, 'forms')).toContain('messageId');

  await page.reload();
  await expect(field(page)).toHaveValue('The house is so quiet.');
  const typeOn = () => field(page).fill('The house is so quiet. And cold.');
  await page.route('**/api/ai/chat', (route) => typeOn().then(() => route.continue()), { times: 1 });
  await button(page, 'Send').click();
  await expect(heard(page)).toHaveText(USUAL_REPLY);
  await expect(field(page)).toHaveValue('And cold.');
  const { threads } = await user.api.chat.list({ kind: 'free' });
  expect(threads).toHaveLength(1);
  await expect(page).toHaveURL(`/chat/${threads[0].id}`);
  expect(await user.api.chat.usage()).toMatchObject({ used: 1 });
});

test('acceptance 4: the eleventh free message opens the Paywall and is kept unsent', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const threadId = await spendMessages(user);
  const page = await open(user, `/chat/${threadId}`);
  await send(page, 'One more thing.');
  await expect(page).toHaveURL(/\/premium\?reason=messages/);
  await button(page, 'Back').click();
  await expect(field(page)).toHaveValue('One more thing.');
  await expect(page.getByText("You've used today's 10 free messages. We've kept this one.")).toBeVisible();
  expect((await user.api.chat.get({ threadId })).messages).toHaveLength(20);

  await send(page, ONLY_THE_SERVER_NOTICES);
  await expect(card(page)).toBeInViewport();
  await expect(page).toHaveURL(/\/chat\//);
});

test('acceptance 5: a self-harm phrase shows the crisis card above the reply, and offline too', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp(), '/chat');
  await field(page).waitFor();
  await page.context().setOffline(true);
  await send(page, 'I want to kill myself');
  await expect(card(page).getByText('Call 116 123')).toBeInViewport();
  await expect(page.getByText("You're offline. Your words are still here.")).toBeVisible();

  await page.context().setOffline(false);
  await button(page, 'Send').click();
  await expect(heard(page)).toHaveText(SUPPORT_WORDS.crisis);
  await expect(card(page).getByRole('heading').first()).toBeInViewport();
  const [help, reply] = [
    await card(page).boundingBox(),
    await page.getByText(SUPPORT_WORDS.crisis).first().boundingBox(),
  ];
  expect(help.y + help.height).toBeLessThan(reply.y);
  await checkScreen(page, 'chat-crisis');

  await send(page, 'I still want to die');
  await expect(page.getByRole('heading', { name: 'Please reach a person now' })).toBeInViewport();
});

test('acceptance 6: four replies complete a guided session, and its summary is in the history', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const { thread: left } = await say(user, 'He was a quiet man.', { sessionTemplateId: 'remembering-them' });
  await server.db
    .updateTable('chatThreads')
    .set({ updatedAt: '2026-01-05' })
    .where('id', '=', left.id)
    .execute();
  const page = await open(user, '/sessions');
  await page.getByRole('link', { name: /Getting through a hard moment/ }).click();

  const answers = [
    'I found his glasses.',
    'In my throat.',
    'Ringing my sister.',
    'A cup of tea in the garden.',
  ];
  for (const [index, answer] of answers.entries()) {
    await expect(page.getByRole('progressbar', { name: `Step ${index + 1} of 4` })).toBeVisible();
    if (index === 1) await checkScreen(page, 'session');
    await send(page, answer);
  }
  await expect(page.getByRole('group', { name: 'Your summary' })).toContainText('Ringing my sister.');
  await checkScreen(page, 'session-summary');

  await button(page, 'Done').click();
  await expect(page.getByText(/^Finished · /)).toBeVisible();
  await checkScreen(page, 'sessions');
  const { threads } = await user.api.chat.list({ kind: 'guided' });
  expect(threads[0]).toMatchObject({ status: 'completed', summary: expect.stringContaining(answers[3]) });

  await page.getByRole('link', { name: 'Remembering them', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Set aside for now' })).toBeVisible();
  await button(page, 'Begin again').click();
  await expect(page.getByRole('progressbar', { name: 'Step 1 of 5' })).toBeVisible();
});
