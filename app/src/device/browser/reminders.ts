import type { ReminderAbilities } from '../abilities/reminders';

export const reminderAbilities: ReminderAbilities = { reminders: null };
