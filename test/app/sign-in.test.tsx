import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openApp, press, server, type } from './phone';

test('a new user signs in, skips what can be skipped, and reaches Home', async () => {
  const email = `${randomUUID()}@example.com`;
  const device = await openApp(null);
  await press('Email me a code');
  await type('Email address', email);
  await press('Send the code');
  await screen.findByText('Check your email');
  await type('Code', server.codeFor(email));
  await press('Sign in');

  await press('Yes, I agree');
  await type('Your name', 'Margaret');
  await press('Continue');
  await press('Yes, I am 18 or over');
  await press('Continue');
  for (const step of [3, 4, 5, 6]) {
    await screen.findByText(`Question ${step} of 6`);
    await press('Skip this question');
  }
  expect(await screen.findByText('Hello, Margaret')).toBeOnTheScreen();
  expect(await device.secrets.get('refresh-token')).toMatch(/\S\.\S/);
});

test('help dials the main helpline', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await openApp(null);
  await press('Get help now');
  await press('Call 116 123');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:116123');
});

test('someone can be added to the people remembered', async () => {
  await openApp(await server.signUp(), '/people');
  await press('Add someone');
  await type('Their name', 'Tom');
  await type('The day they died', '2025-11-08');
  await press('Save');
  expect(await screen.findByText(/^Died .*8.* 2025$/)).toBeOnTheScreen();
});
