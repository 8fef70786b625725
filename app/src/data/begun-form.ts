import type { FieldValues } from 'react-hook-form';

/** Only the fields that the user has changed, each with what was saved when they began on it. */
type Edits = Record<string, { mine: unknown; base: unknown }>;

/** What the device keeps of a form. */
export interface Begun<Values> {
  edits: Edits;
  /** Something new keeps the id that it will have, and the values that it started from. */
  fresh?: { id: string; start: Values };
  /** Save was pressed, and nothing has been changed since. */
  sent?: boolean;
}

export const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

export function shown<Values extends FieldValues>(saved: Values, edits: Edits = {}): Values {
  return { ...saved, ...Object.fromEntries(Object.entries(edits).map(([name, { mine }]) => [name, mine])) };
}

export function withEdit(
  saved: FieldValues,
  edits: Edits = {},
  name: string,
  mine: unknown,
): Edits | undefined {
  const { [name]: begun = { base: saved[name] }, ...others } = edits;
  if (!same(mine, saved[name])) return { ...others, [name]: { mine, base: begun.base } };
  return Object.keys(others).length > 0 ? others : undefined;
}

/**
 * What is left of a form once the thing that it was to make turns out to exist. Words that were typed since become
 * something new, because days later they could be about someone else, and must not replace what the family has.
 */
export function leftOver<Values>(begun: Begun<Values>, id: string): Begun<Values> | undefined {
  return begun.sent ? undefined : { ...begun, fresh: begun.fresh && { ...begun.fresh, id } };
}
