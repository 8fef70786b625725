import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { USUAL_REPLY } from '../stand-ins/ai';
import { ONLY_THE_SERVER_NOTICES } from '../stand-ins/screening';
import { spendMessages } from '../support/chat';
import { openApp, press, server, type } from './phone';

/** Sends a message that goes unanswered until the function that this gives is called. */
async function sendSlowly(user, text) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const held = async (url, init) => {
    if (/chat(\/send)?$/.test(url)) await released;
    return fetch(url, init);
  };
  await openApp(user, '/chat', { network: { fetch: held, isOnline: () => true, subscribe: () => () => {} } });
  await type('Your message', text);
  await press('Send');
  return release;
}

test('a conversation gets a reply that is read out, shows the card in a crisis, and is listed', async () => {
  await openApp(await server.signUp(), '/chat');
  await type('Your message', 'The house is so quiet.');
  await press('Send');
  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(USUAL_REPLY));

  await type('Your message', 'I want to kill myself');
  await press('Send');
  expect(screen.getByText('Call 116 123')).toBeOnTheScreen();
  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(2));

  await press('Earlier conversations');
  expect(await screen.findByRole('button', { name: 'Delete The house is so quiet.' })).toBeOnTheScreen();
});

test.each([
  ['the helplines', () => press('Get help now')],
  ['the card', () => type('Your message', 'I want to kill myself').then(() => press('Sending'))],
])('a refusal that comes late puts no Paywall over %s', async (_, meanwhile) => {
  const user = await server.signUp();
  await spendMessages(user);
  const release = await sendSlowly(user, 'A long story.');
  await meanwhile();
  release();
  await screen.findByText(/We've kept this one/, { includeHiddenElements: true });
  expect(screen.getByText('Call 116 123')).toBeOnTheScreen();
});

test('help follows someone who left while their message was being read', async () => {
  const release = await sendSlowly(await server.signUp(), ONLY_THE_SERVER_NOTICES);
  await press(/Back/);
  release();
  expect(await screen.findByText('Call 116 123')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your message')).toBeNull();
});

test('words added after leaving and coming back outlast the late arrival of the first message', async () => {
  const user = await server.signUp();
  const release = await sendSlowly(user, ONLY_THE_SERVER_NOTICES);
  await press(/Back/);
  await press(/Talk it through/);
  await type('Your message', 'And another thing.');
  release();
  await screen.findByText('Call 116 123');

  await press(/Back/);
  await screen.findByLabelText('Your message');
  await press(/Back/);
  await press(/Talk it through/);
  expect(await screen.findByDisplayValue('And another thing.')).toBeOnTheScreen();
});

test('a guided session can be answered or skipped to its summary', async () => {
  await openApp(await server.signUp(), '/sessions');
  await press(/Awake in the night/);
  await type('Your answer', 'The funeral.');
  await press('Send');
  expect(screen.getByRole('button', { name: 'Skip this question' })).toBeDisabled();
  for (const step of [2, 3, 4]) {
    await screen.findByText(`Step ${step} of 4`);
    await press('Skip this question');
  }
  expect(await screen.findByText('On your mind')).toBeOnTheScreen();
});

test('someone under 18 is pointed to people instead', async () => {
  await openApp(await server.signUp({ adult: false }), '/chat');
  expect(await screen.findByText('Find someone to talk to')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your message')).toBeNull();
});
