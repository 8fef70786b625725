import { addDays, localDay } from '@grief/shared/dates';
import { useEffect, type ReactNode } from 'react';
import { useSession } from '../../data/app-services';
import { onForeground } from '../../data/foreground';
import { useProfile } from '../../data/user-data';
import type { Reminders } from '../../device/abilities/reminders';
import { useDevice } from '../../device/context';

/** Someone who has stayed away this long is left in peace. */
const DAYS_AHEAD = 30;

export function scheduleDaily(reminders: Reminders, time: string | null): Promise<void> {
  const days = Array.from({ length: DAYS_AHEAD }, (_, ahead) => addDays(localDay(), ahead));
  return reminders.schedule('daily', time ? days.map((day) => ({ day, time })) : []);
}

/** Keeps the phone's reminders in step with the profile and the time zone, and ends them all at sign-out. */
export function DailyReminder(): ReactNode {
  const { reminders } = useDevice();
  const session = useSession();
  const { reminderTime } = useProfile();

  useEffect(() => {
    if (!reminders) return;
    // If it fails, it is tried again when the app is next opened.
    const schedule = (): void => void scheduleDaily(reminders, reminderTime).catch(() => undefined);
    schedule();
    return onForeground(schedule);
  }, [reminders, reminderTime]);

  // Android also unmounts the app when it is merely closed.
  useEffect(() => () => void (session.get().profile ?? reminders?.cancelAll()), [reminders, session]);
  return null;
}
