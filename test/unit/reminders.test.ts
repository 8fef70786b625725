import { afterEach, expect, test, vi } from 'vitest';
import { reminderAbilities } from '../../app/src/device/phone/reminders';

const system = vi.hoisted(() => ({ granted: true, scheduled: new Map() }));
vi.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => system,
  getAllScheduledNotificationsAsync: async () => [...system.scheduled.values()],
  scheduleNotificationAsync: async (request) => system.scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => system.scheduled.delete(identifier),
}));

const { reminders } = reminderAbilities;
const instants = () =>
  [...system.scheduled.values()].map(({ trigger }) => new Date(trigger.date).toISOString());
const at = (time, ...days) => days.map((day) => ({ day, time }));

function inNewYork(now) {
  vi.stubEnv('TZ', 'America/New_York');
  vi.setSystemTime(now);
}

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
  system.scheduled.clear();
  system.granted = true;
});

test('a reminder at a time that the clocks skip comes once that day', async () => {
  inNewYork('2027-03-01');
  await reminders.schedule('daily', at('02:30', '2027-03-13', '2027-03-14', '2027-03-15'));
  expect(instants()).toEqual([
    '2027-03-13T07:30:00.000Z',
    '2027-03-14T07:30:00.000Z',
    '2027-03-15T06:30:00.000Z',
  ]);
});

test('a reminder at a time that the clocks repeat comes once that day', async () => {
  inNewYork('2027-11-01');
  await reminders.schedule('daily', at('01:30', '2027-11-06', '2027-11-07', '2027-11-08'));
  expect(instants()).toEqual([
    '2027-11-06T05:30:00.000Z',
    '2027-11-07T05:30:00.000Z',
    '2027-11-08T06:30:00.000Z',
  ]);

  // The app is opened between the first 01:30 and the second.
  inNewYork('2027-11-07T06:10:00Z');
  await reminders.schedule('daily', at('01:30', '2027-11-07', '2027-11-08'));
  expect(instants()).toEqual(['2027-11-08T06:30:00.000Z']);
});

test('the last of two quick changes stands, and other groups are left alone', async () => {
  inNewYork('2027-01-01');
  await Promise.all([
    reminders.schedule('hard-dates', at('09:00', '2027-01-05')),
    reminders.schedule('daily', at('10:00', '2027-01-02')),
    reminders.schedule('daily', at('11:00', '2027-01-02')),
  ]);
  expect(instants()).toEqual(['2027-01-05T14:00:00.000Z', '2027-01-02T16:00:00.000Z']);
});

test('nothing is scheduled without permission', async () => {
  inNewYork('2027-01-01');
  system.granted = false;
  await reminders.schedule('daily', at('10:00', '2027-01-02'));
  expect(instants()).toEqual([]);
});
