import type { Plan, Task } from '@grief/shared/contract/funeral';
import type { Member } from '@grief/shared/contract/spaces';
import { daysBetween, formatDay, formatTime } from '@grief/shared/dates';
import { instantOf, wallClock } from '@grief/shared/zoned-time';
import { dayName } from '../../data/day-name';

export const STATUSES: Record<Task['status'], string> = { todo: 'To do', doing: 'Doing', done: 'Done' };

export function fullDay(day: string): string {
  return formatDay(day, { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });
}

/** The year shows only when it is not this one. */
export function shortDay(day: string, today: string): string {
  const year = day.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
  return formatDay(day, { weekday: 'short', day: 'numeric', month: 'short', year });
}

/** Nothing for a day that has passed. */
export function howSoon(day: string, today: string): string | undefined {
  const days = daysBetween(today, day);
  return days < 0 ? undefined : (['Today', 'Tomorrow'][days] ?? `In ${days} days`);
}

/** When the service starts on the reader's own clock, if that differs from the venue's. */
export function ownTime({ date, time, timeZone }: Plan, readerZone: string): string | undefined {
  if (!date || !time) return undefined;
  const own = wallClock(instantOf(date, time, timeZone), readerZone);
  if (own.day === date && own.time === time) return undefined;
  const otherDay = own.day === date ? '' : ` on ${dayName(own.day)}`;
  return `${formatTime(own.time)}${otherDay} where you are`;
}

export function assigneeOf({ assigneeId }: Task, members: Member[]): string | undefined {
  return members.find(({ userId }) => userId === assigneeId)?.name;
}
