import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Button } from '../../app/src/ui/button';
import { memoryDatabase } from '../stand-ins/memory-database';
import { accountAbilities } from '../stand-ins/phone-accounts';
import { createAuthenticator } from '../support/authenticator';
import { addPerson } from '../support/clients';
import { vaultDevice } from '../support/vault';
import { openApp, press, server, type } from './phone';

const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

function appleSignIn(subject = randomUUID()) {
  return {
    Button: ({ onPress }) => <Button label="Continue with Apple" onPress={onPress} />,
    prove: async (nonce) => ({
      identityToken: JSON.stringify({ subject, nonce, email: null, hidden: true }),
      authorizationCode: subject,
    }),
  };
}

test('premium is bought at the price that the store gives', async () => {
  const user = await server.signUp();
  await openApp(user, '/premium');
  await press('£39.99 every year');
  await press('Subscribe');
  await see('Premium is on');
  expect((await user.api.profile.get()).premium).toBe(true);
});

test('a purchase that was cut short is delivered at the next start, and only then finished', async () => {
  const user = await server.signUp();
  const finish = jest.fn(() => user.api.profile.get());
  const watch = (hear) => void hear({ token: `stand-in.${user.id}.${Date.now() + 600_000}`, finish });
  await openApp(user, '/', { store: { name: 'apple', watch } });
  await waitFor(() => expect(finish).toHaveBeenCalled());
  expect(await finish.mock.results[0].value).toMatchObject({ premium: true });
});

test('a device without a store says to buy on the phone, and finds out once that is done', async () => {
  const user = await server.signUp();
  await openApp(user, '/premium', { store: null });
  await see(/Premium is bought in the app on your phone/);
  await press('Restore purchase');
  await see(/We found no current subscription/);
  await user.api.premium.claim({ store: 'apple', token: `stand-in.${user.id}.${Date.now() + 600_000}` });
  await press('Restore purchase');
  await see('Premium is on');
});

test('the profile and the reminder are saved, and signing out ends the reminders', async () => {
  const user = await server.signUp();
  const { reminders } = await openApp(user, '/settings');
  await press(/About you/);
  await type('Your name', 'Maggie');
  await press('Save');
  await press(/Daily reminder/);
  await type('Reminder time', '20:30');
  await press('Remind me at this time');
  await waitFor(() => expect(reminders.allow).toHaveBeenCalled());
  await waitFor(() =>
    expect(reminders.schedule).toHaveBeenCalledWith(
      'daily',
      Array(30).fill({ day: expect.any(String), time: '20:30' }),
    ),
  );
  expect(await user.api.profile.get()).toMatchObject({ displayName: 'Maggie', reminderTime: '20:30' });

  await press('Back');
  await press(/Your privacy/);
  await see('Contact details');
  await press('Back');
  expect(reminders.cancelAll).not.toHaveBeenCalled();
  await press('Sign out');
  await waitFor(() => expect(reminders.cancelAll).toHaveBeenCalled());
});

test('a reminder set elsewhere can be allowed here, and signing out asks before erasing unsent words', async () => {
  const user = await server.signUp();
  await user.api.profile.update({ reminderTime: '08:00' });
  const { reminders } = accountAbilities();
  reminders.isAllowed.mockResolvedValue(false);
  await openApp(user, '/settings', { reminders });
  await press(/Daily reminder/);
  await press('Allow reminders');
  await waitFor(() => expect(reminders.allow).toHaveBeenCalled());

  await press('Back');
  await press(/Care plan/);
  await type('Something of your own', 'Walk to the allotment');
  await press('Back');
  await press('Sign out');
  await see('Something you began is not finished');
});

test('a passkey and Apple are added to an account, and each then opens it and can vouch for a new address', async () => {
  const user = await server.signUp();
  const abilities = { passkeys: createAuthenticator(server.url), appleSignIn: appleSignIn() };
  await openApp(user, '/settings/signing-in', abilities);
  await press('Add a passkey');
  await see(/^Added /);
  await press('Continue with Apple');
  await see('Signing in with Apple opens this account.');

  const [byPasskey, byApple] = ['Use my passkey', 'Continue with Apple'].map((way) => () => press(way));
  async function byCode() {
    await press('Email me a code');
    await see(/^We sent a code to your present address/);
    await type('Code from that email', server.codeFor(user.email));
    await press('Continue');
  }
  for (const [signIn, prove] of [
    [byPasskey, byCode],
    [byPasskey, byPasskey],
    [byApple, byApple],
  ]) {
    const email = `${randomUUID()}@example.com`;
    screen.unmount();
    await openApp(null, '/settings/signing-in', abilities);
    await signIn();
    await press(/Change email address/);
    await type('New email address', email);
    await press('Send the code');
    await prove();
    await see('Check your email');
    await type('Code', server.codeFor(email));
    await press('Change my address');
    await see(email);
  }
});

test('Apple with a hidden address asks before it makes an account', async () => {
  await openApp(null, '/', { appleSignIn: appleSignIn() });
  await press('Continue with Apple');
  await press('No, I am new here');
  await see('May we keep what you write here?');
});

test('the app locks mid-sentence, keeps help in reach, and has the words after unlocking', async () => {
  const listeners = new Set();
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const become = (state) => act(() => listeners.forEach((listener) => listener(state)));

  const { lock } = await openApp(await server.signUp(), '/settings');
  await press(/Lock the app/, 'switch');
  await screen.findByRole('switch', { name: /Lock the app/, checked: true });
  await press(/About you/);
  await type('Your name', 'Half a na');

  become('background');
  expect(screen.queryByLabelText('Your name')).toBeNull();
  become('active');
  expect(screen.getByLabelText('Your name')).toBeVisible();

  lock.unlock.mockResolvedValueOnce(false);
  become('background');
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 120_000);
  become('active');
  later.mockRestore();
  await screen.findByRole('button', { name: 'Unlock', busy: false });
  await press('Get help now');
  await see('Call 116 123');
  expect(screen.queryByLabelText('Your name')).toBeNull();

  await press('Unlock');
  expect(await screen.findByDisplayValue('Half a na')).toBeVisible();
});

test('a copy is saved, and then the account is deleted', async () => {
  const user = await server.signUp();
  await addPerson(user);
  const { startFile } = await openApp(user, '/settings/delete');
  await press(/Download your data first/);
  await press('Make my copy');
  await see(/^Your copy is ready\./);
  const file = startFile.mock.results[0].value;
  expect(String(Buffer.concat(file.write.mock.calls.flat()))).toContain('People you remember.html');
  expect(file.save).toHaveBeenCalledTimes(1);

  await press('Back');
  await press('Delete my account');
  await press('Yes, delete everything');
  await see('Email me a code');
  await expect(user.api.profile.get()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
});

test.each([
  ['deleted', 'erases', ({ api }) => api.account.delete()],
  ['signed out', 'keeps', ({ api, refreshToken }) => api.auth.signOut({ refreshToken })],
])('a phone whose account was %s elsewhere %s its copy and its vault key', async (_how, fate, end) => {
  const user = await server.signUp();
  const { keyStore, keyring, makeSheet } = vaultDevice(user);
  await makeSheet();
  const database = memoryDatabase();
  await database.write((writer) => writer.put('forms', 'note', 'Unsent'));
  const profile = await user.api.profile.get();
  await end(user);

  const asLastSeen = { ...user, api: { profile: { get: async () => profile } } };
  await openApp(asLastSeen, '/', { keyStore, openDatabase: () => database });
  await see('Email me a code');
  const left = [...(await database.read((reader) => reader.all('forms'))), ...(await keyring.read()).keys];
  expect(left).toHaveLength(fate === 'keeps' ? 2 : 0);
});
