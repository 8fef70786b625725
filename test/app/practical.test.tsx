import { addDays, localDay } from '@grief/shared/dates';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { APPLE_MAPS } from '../../app/src/device/map-links';
import { addPerson } from '../support/clients';
import { openApp, press, server, type } from './phone';

test('with no directory, the finder offers the maps app', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await openApp(await server.signUp(), '/funeral-homes', {
    locate: async () => ({ lat: 53.8, lon: -1.55 }),
    mapLinks: APPLE_MAPS,
  });
  await press('Near me');
  await press('Search in your maps app');
  expect(Linking.openURL).toHaveBeenCalledWith('https://maps.apple.com/?q=funeral%20home%20near%20me');
});

test('the checklist asks where, then counts the deadline', async () => {
  const user = await server.signUp();
  await addPerson(user, { deathDate: addDays(localDay(), -1) });
  await openApp(user, '/what-now');
  await screen.findByText('Where did Tom die?');
  await press('Scotland');
  await press('Show me the steps');
  expect(await screen.findByText(/Within 8 days of the death\. That is by/)).toBeOnTheScreen();
});

test('a hard date sets reminders once asked for, and pausing clears them', async () => {
  const reminders = {
    allow: async () => true,
    isAllowed: async () => true,
    schedule: jest.fn(async () => {}),
    cancelAll: async () => {},
  };
  const day = addDays(localDay(), 30);
  const scheduled = () =>
    reminders.schedule.mock.calls.findLast(([group]) => group === 'hard-dates')[1].map((when) => when.day);
  await openApp(await server.signUp(), '/hard-dates', { reminders });
  await press('Add a date');
  await type('What is the day?', 'The due date');
  await type('When is it?', day);
  await press('Save');
  await press('Tell me a few days ahead');
  await waitFor(() => expect(scheduled()).toEqual([addDays(day, -4), day]));
  await press('Pause these');
  await waitFor(() => expect(scheduled()).toEqual([]));
});
