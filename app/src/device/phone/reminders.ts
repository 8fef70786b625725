import { REMINDER_WORDS } from '@grief/shared/contract/profile';
import { oneAtATime } from '@grief/shared/in-turn';
import * as Notifications from 'expo-notifications';
import type { ReminderAbilities, Reminders } from '../abilities/reminders';

const channelId = 'reminders';
/** iOS holds 64 for the whole app. */
const MOST_PER_GROUP = 30;

const inTurn = oneAtATime();

/** Android asks for permission only once there is a channel. iOS has none, and ignores this. */
function createChannel(): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(channelId, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
    sound: null,
  });
}

const replace: Reminders['schedule'] = async (group, when) => {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(`${group}/`)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  // Each is an instant, not a repeating rule: `Date` gives exactly one for a time that the clocks skip or repeat.
  const instants = [...new Set(when.map(({ day, time }) => new Date(`${day}T${time}`).getTime()))];
  const coming = instants.filter((instant) => instant > Date.now()).sort((a, b) => a - b);
  if (coming.length > 0) await createChannel();
  for (const date of coming.slice(0, MOST_PER_GROUP)) {
    await Notifications.scheduleNotificationAsync({
      identifier: `${group}/${date}`,
      content: { body: REMINDER_WORDS },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId },
    });
  }
};

const isAllowed = async (): Promise<boolean> => (await Notifications.getPermissionsAsync()).granted;

export const reminderAbilities: ReminderAbilities = {
  reminders: {
    async allow() {
      await createChannel();
      return (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } })).granted;
    },
    isAllowed,
    schedule: (group, when) => inTurn(async () => replace(group, (await isAllowed()) ? when : [])),
    cancelAll: () => inTurn(Notifications.cancelAllScheduledNotificationsAsync),
  },
};
