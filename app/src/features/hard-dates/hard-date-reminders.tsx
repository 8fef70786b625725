import { addDays } from '@grief/shared/dates';
import { useEffect, type ReactNode } from 'react';
import { onForeground } from '../../data/foreground';
import { DAYS_AHEAD, useHardDates } from '../../data/hard-dates';
import { useDevice } from '../../device/context';

const MID_MORNING = '10:30';

/** Keeps the phone's reminders in step with the hard dates: one a few days ahead, and one on the day. */
export function HardDateReminders(): ReactNode {
  const { reminders } = useDevice();
  const days = useHardDates()
    ?.wanted.flatMap(({ day }) => [addDays(day, -DAYS_AHEAD), day])
    .join();

  useEffect(() => {
    if (!reminders || days === undefined) return;
    const when = [...new Set(days.split(','))].filter(Boolean).map((day) => ({ day, time: MID_MORNING }));
    // Again on coming back, since that is when permission may just have been given.
    const schedule = (): void => void reminders.schedule('hard-dates', when).catch(() => undefined);
    schedule();
    return onForeground(schedule);
  }, [reminders, days]);
  return null;
}
