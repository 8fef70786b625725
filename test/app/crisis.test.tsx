import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openApp, press, server, type } from './phone';

test('the crisis protocol opens from help, signed out, and leads back to the helplines', async () => {
  await openApp(null, '/help');
  await press('How we respond to a crisis');
  expect(await screen.findByText(/^None so far$|^(Once|\d+ times) in \d{4}$/)).toBeOnTheScreen();
  await press('See helplines');
  expect(await screen.findByText('Call 116 123')).toBeOnTheScreen();
});

test('the crisis card calls and texts', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await openApp(await server.signUp(), '/chat');
  await type('Your message', 'I am going to end my life tonight');
  await press('Send');
  await screen.findAllByText(/Your safety comes first/);
  await waitFor(() => expect(screen.getByLabelText('Your message')).toHaveDisplayValue(''));
  await waitFor(() => expect(screen.queryByText('The AI is writing…')).not.toBeOnTheScreen());
  await press('Call 999');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:999');
  await press('Text SHOUT to 85258');
  expect(Linking.openURL).toHaveBeenLastCalledWith('sms:85258?body=SHOUT');
});
