import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { derivedId } from '@grief/shared/ids';
import { unzipSync } from 'fflate';
import { addPerson, saveRecords } from '../support/clients';
import { addMember, createSpace } from '../support/family';
import { uploadPhoto } from '../support/files';
import { pdfOf } from '../support/pdf';
import { vaultDevice } from '../support/vault';
import { checkScreen, expect, test } from './fixtures';

const WORDS = 'أفتقدك מתגעגעת याद आती है nhớ anh 🌹';
const button = (page, name) => page.getByRole('button', { name, exact: true });

async function exported(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Make my copy').click()]);
  const files = Object.entries(unzipSync(readFileSync(await download.path())));
  return Object.fromEntries(files.map(([path, bytes]) => [path, Buffer.from(bytes)]));
}

test('the export holds everything of the user, and says what it had to leave out', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const { id: spaceId } = await createSpace(user);
  const anna = await addMember(user, spaceId, await server.signUp({ displayName: 'Anna' }), 'editor');
  const [portraitId, photoId] = [await uploadPhoto(user), await uploadPhoto(user, spaceId)];
  const tom = await addPerson(user, { photoId: portraitId });
  const checklistId = derivedId(tom.id, 'checklist');
  const answers = {
    diedIn: 'scotland',
    livedIn: 'scotland',
    circumstances: [],
    days: {},
    hiddenFromHome: false,
  };
  await saveRecords(user, 'checklist', [{ id: checklistId, ...answers }]);
  await saveRecords(user, 'checklistTick', [{ checklistId, stepId: 'confirm', done: true }]);
  await saveRecords(user, 'hardDate', [{ label: 'Our wedding day', date: '1975-06-14', yearly: true }]);
  await addPerson(anna, { name: 'Only hers' });
  await user.api.memories.add({ spaceId, id: randomUUID(), text: 'His roses', photoId });
  await user.api.funeral.createTask({ spaceId, id: randomUUID(), title: 'Order flowers' });
  const reply = await user.api.chat.send({
    threadId: randomUUID(),
    messageId: randomUUID(),
    text: 'A quiet house',
  });
  while (!(await reply.next()).done);
  const now = new Date().toISOString();
  const body = { type: 'doc', content: [{ type: 'paragraph', content: [{ type: 'text', text: WORDS }] }] };
  await saveRecords(user, 'journalEntry', [
    {
      title: '<script>Sunday',
      body,
      mood: 2,
      tags: [],
      promptId: null,
      date: '2026-03-01',
      createdAt: now,
      updatedAt: now,
    },
  ]);
  const brief = {
    type: 'eulogy',
    forBaby: false,
    answers: { loves: 'His shed' },
    tone: 'warm',
    targetWords: 300,
  };
  await saveRecords(user, 'tributeDraft', [
    { ...brief, body, byAi: false, personId: null, earlier: [], createdAt: now },
  ]);
  await saveRecords(user, 'carePlanItem', [
    { week: 1, order: 0, text: 'Ring Anna', source: 'manual', suggestionId: null, done: true },
  ]);
  const phone = vaultDevice(user);
  await phone.tend();
  const recoveryCode = await phone.makeSheet();
  await phone.add('The will');

  const page = await open(user, '/settings/export');
  await page.route(`**/api/photos/${photoId}/full`, (route) => route.abort(), { times: 1 });
  const partial = await exported(page);
  for (const gap of ['1 vault document could not be opened here', '1 photo could not be fetched']) {
    await expect(page.getByText(gap)).toBeVisible();
    expect(String(partial['Start here.html'])).toContain(gap);
  }
  await checkScreen(page, 'export');

  await page.goto('/vault/unlock/sheet');
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await button(page, 'Unlock').click();
  await expect(page.getByRole('textbox', { name: 'Recovery code' })).toBeHidden();

  await page.route('**/api/sync', (route) =>
    route.request().postData().includes('Unsynced') ? route.abort() : route.continue(),
  );
  await page.goto('/person');
  await page.getByRole('textbox', { name: 'Their name' }).fill('Unsynced Ada');
  await button(page, 'Save').click();
  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByRole('link', { name: 'Download your data' }).click();
  const files = await exported(page);

  expect(files['Documents/Papers/The will.pdf'].equals(pdfOf(['The will']))).toBe(true);
  for (const id of [portraitId, photoId])
    expect(files[`Photos/${id}.jpg`].toString('hex', 0, 3)).toBe('ffd8ff');
  expect(JSON.parse(files['Data/journalEntry.json'])).toMatchObject([{ title: '<script>Sunday', body }]);
  expect(JSON.parse(files['Data/account.json']).profile.email).toBe(user.email);
  const pages = {
    'Journal 2026': WORDS,
    'People you remember': 'Unsynced Ada',
    'Obituaries and eulogies': 'What did they love?</p><p>His shed',
    Checklist: /Tom · Scotland.*Have the death confirmed · Done/s,
    'Hard dates': 'Our wedding day',
    'Care plan': 'Ring Anna · Done',
    Conversations: 'A quiet house',
    Memories: 'His roses',
    'Family spaces': 'Order flowers',
  };
  for (const [name, words] of Object.entries(pages)) {
    expect(String(files[`${name}.html`])).toMatch(words);
    expect(String(files['Start here.html'])).toContain(`href="${encodeURIComponent(name)}.html"`);
  }
  expect(String(files['Journal 2026.html'])).not.toContain('<script');
  expect(Object.keys(files).filter((path) => files[path].includes('Only hers'))).toEqual([]);

  await page.context().setOffline(true);
  const offline = await exported(page);
  expect(String(offline['Journal 2026.html'])).toContain(WORDS);
  expect(String(offline['Start here.html'])).toContain('Your vault documents could not be fetched');
});

test('deleting an account shows what the family would lose, and can save the space first', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const { id: spaceId } = await createSpace(user);
  const david = await addMember(user, spaceId, await server.signUp({ displayName: 'David' }), 'viewer');
  await user.api.memories.add({ spaceId, id: randomUUID(), text: 'His roses' });
  await user.api.premium.claim({ store: 'google', token: `stand-in.${user.id}.${Date.now() + 86_400_000}` });

  const page = await open(user, '/settings/delete');
  await expect(page.getByText('Premium is already cancelled')).toBeVisible();
  await server.db.updateTable('purchases').set({ renews: true }).where('userId', '=', user.id).execute();
  await page.reload();
  await expect(page.getByText('This space will be deleted')).toBeVisible();
  await expect(page.getByText('Please cancel it in Google Play')).toBeVisible();
  await checkScreen(page, 'delete-account');
  await button(page, 'Make David an editor').click();
  await expect(
    page.getByText('will pass to David. Your family will lose 1 memory that you added.'),
  ).toBeVisible();

  await server.db.updateTable('signIns').set({ provedAt: null }).where('userId', '=', user.id).execute();
  async function askToDelete() {
    await button(page, 'Delete my account').click();
    await button(page, 'Yes, delete everything').click();
  }
  await askToDelete();
  await expect(page.getByText('your account will be deleted for good')).toBeVisible();
  await button(page, 'Email me a code').click();
  await page.getByLabel('Code from that email').waitFor();
  await page.getByLabel('Code from that email').fill(server.codeFor(user.email));
  await checkScreen(page, 'delete-account-proof');

  // Cancel is pressed while the code is being checked.
  const deletions = [];
  page.on('request', (request) => request.method() === 'DELETE' && deletions.push(request));
  await page.route('**/proof/email', (route) =>
    button(page, 'Cancel')
      .click()
      .then(() => route.continue()),
  );
  const proved = page.waitForResponse('**/proof/email');
  await button(page, 'Continue').click();
  await proved;
  await button(page, 'Delete my account').click();
  await button(page, 'No, keep it').click();
  expect(deletions).toEqual([]);

  await askToDelete();
  await expect(page.getByRole('link', { name: 'Email me a code' })).toBeVisible();
  await expect(page.getByText('You were signed out')).toBeHidden();
  await expect
    .poll(() => page.evaluate(async () => JSON.stringify(await indexedDB.databases())))
    .not.toContain(`user-${user.id}`);
  expect(await david.api.spaces.get({ spaceId })).toMatchObject({ role: 'owner', members: { length: 1 } });
});
