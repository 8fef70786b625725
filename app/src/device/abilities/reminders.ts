/** Local notifications. They show on a locked screen, so they all say the same thing and name nobody. */
export interface Reminders {
  /** Asks for permission, if the system still lets the app ask. */
  allow(): Promise<boolean>;
  isAllowed(): Promise<boolean>;
  /**
   * Replaces a group's reminders, at days and times on this phone's clock. Past ones are dropped, and only the
   * soonest 30 are kept. It never asks for permission.
   */
  schedule(group: string, when: { day: string; time: string }[]): Promise<void>;
  cancelAll(): Promise<void>;
}

export interface ReminderAbilities {
  reminders: Reminders | null;
}
