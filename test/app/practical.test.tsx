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

test('an obituary is drafted from the answers, and printed', async () => {
  const user = await server.signUp();
  const { print } = await openApp(user, '/tributes');
  await press(/^Write an obituary/);
  await type('Their name', 'Tom <b>');
  for (const part of [1, 2, 3]) {
    await screen.findByText(`Part ${part} of 4`);
    await press('Continue');
  }
  await press('Make a draft from my words alone');
  await press('Print or save as PDF');
  await waitFor(() =>
    expect(print).toHaveBeenCalledWith(expect.stringContaining('Tom &#60;b&#62; has died.')),
  );
});

test('an item of the care plan can be ticked', async () => {
  await openApp(await server.signUp(), '/care-plan');
  await press(/^Make a warm drink/, 'checkbox');
  expect(
    await screen.findByRole('checkbox', { name: /^Make a warm drink/, checked: true }),
  ).toBeOnTheScreen();
});
