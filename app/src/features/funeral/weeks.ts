import { addDays, daysBetween } from '@grief/shared/dates';

export interface Week {
  days: string[];
  /** How many empty weeks were left out just before this one. */
  skipped: number;
}

/** The weeks that hold the marked days. One or two empty weeks between them stay, so that distance still shows. */
export function weeksAround(marked: string[], firstWeekday: number): Week[] {
  const startOf = (day: string): string =>
    addDays(day, -((new Date(day).getUTCDay() - firstWeekday + 7) % 7));
  const week = (start: string, skipped = 0): Week => ({
    days: Array.from({ length: 7 }, (_, index) => addDays(start, index)),
    skipped,
  });

  const starts = [...new Set(marked.map(startOf))].sort();
  return starts.flatMap((start, index) => {
    const empty = Math.max(daysBetween(starts[index - 1] ?? start, start) / 7 - 1, 0);
    if (empty > 2) return week(start, empty);
    return Array.from({ length: empty + 1 }, (_, step) => week(addDays(start, 7 * (step - empty))));
  });
}
