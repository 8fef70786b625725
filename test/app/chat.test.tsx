import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { USUAL_REPLY } from '../stand-ins/ai';
import { openApp, press, server, type } from './phone';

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

test('a guided session can be answered or skipped to its summary', async () => {
  await openApp(await server.signUp(), '/sessions');
  await press(/Awake in the night/);
  await type('Your answer', 'The funeral.');
  await press('Send');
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
