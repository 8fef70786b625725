export type ReminderAbilities = object;
