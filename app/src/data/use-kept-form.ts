import { useEffect, useLayoutEffect, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useLeaveGuard } from '../ui/use-leave-guard';
import { useKeptUnguarded, type Cipher } from './use-kept';

/** Only the fields that the user has changed, each with what was saved when they began on it. */
type Edits = Record<string, { mine: unknown; base: unknown }>;

interface Options<Values extends FieldValues, Output> {
  /** The newest that is known, or a blank. Fields that the user has not changed follow it. */
  saved: Values;
  resolver?: Resolver<Values, unknown, Output>;
  /** Something is on its way into the form, such as a photo that is being opened. */
  awaiting?: boolean;
  cipher?: Cipher;
}

export interface Unsaved {
  /** The changes were begun on an earlier visit. */
  restored: boolean;
  /** A field that the user has changed was then changed elsewhere too. */
  overtaken: boolean;
  discard(): Promise<void>;
  /** Once it is saved: erases the kept copy, and then leaves without a question. */
  leave(go?: () => void): Promise<void>;
}

export interface KeptForm<Values extends FieldValues, Output>
  extends UseFormReturn<Values, unknown, Output>, Unsaved {
  /** What to send, so that a change made elsewhere to another field stands. */
  onlyChanged<Fields extends object>(fields: Fields): Partial<Fields>;
}

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

function shown<Values extends FieldValues>(saved: Values, edits: Edits = {}): Values {
  return { ...saved, ...Object.fromEntries(Object.entries(edits).map(([name, { mine }]) => [name, mine])) };
}

function withEdit(saved: FieldValues, edits: Edits = {}, name: string, mine: unknown): Edits | undefined {
  const { [name]: begun = { base: saved[name] }, ...others } = edits;
  if (!same(mine, saved[name])) return { ...others, [name]: { mine, base: begun.base } };
  return Object.keys(others).length > 0 ? others : undefined;
}

/**
 * A react-hook-form form whose changes survive the app being ended. Leaving it asks first, and then discards them.
 * Its fields are JSON, and are not nested. Show an `UnsavedNotice` above them.
 */
export function useKeptForm<Values extends FieldValues, Output = Values>(
  key: string,
  { saved, resolver, awaiting = false, cipher }: Options<Values, Output>,
): KeptForm<Values, Output> {
  const form = useForm({ resolver, defaultValues: saved as DefaultValues<Values> });
  const { subscribe, getValues, setValue, formState } = form;
  const { value: edits, keep, restored } = useKeptUnguarded<Edits>(key, cipher);
  const newest = useRef({ saved, edits });
  // A screen is still in view as it slides away, and should not be seen to empty.
  const leaving = useRef(false);

  useLayoutEffect(() => {
    newest.current = { saved, edits };
    if (leaving.current) return;
    for (const [name, value] of Object.entries(shown(saved, edits)))
      if (!same(getValues(name as Path<Values>), value)) setValue(name as Path<Values>, value);
  });

  useLayoutEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          const { saved, edits } = newest.current;
          if (leaving.current || !name || same(values[name], shown(saved, edits)[name])) return;
          void keep((newest.current.edits = withEdit(saved, edits, name, values[name])));
        },
      }),
    [subscribe, keep],
  );

  // While it is being sent, `saved` may already show a change that the server will refuse.
  const settled = formState.isSubmitting ? [] : Object.entries(edits ?? {});
  const differing = settled.filter(([name, { mine }]) => !same(mine, saved[name]));
  // As when the app was ended just as a save went through.
  const savedAlready = settled.length > 0 && differing.length === 0;
  useEffect(() => void (savedAlready && keep(undefined)), [savedAlready, keep]);

  function close(): Promise<void> {
    leaving.current = true;
    return keep(undefined);
  }
  const leave = useLeaveGuard(edits !== undefined || awaiting, close);

  return {
    ...form,
    restored,
    overtaken: differing.some(([name, { base }]) => !same(base, saved[name])),
    onlyChanged: <Fields extends object>(fields: Fields) =>
      Object.fromEntries(
        Object.entries(fields).filter(([name]) => newest.current.edits?.[name]),
      ) as Partial<Fields>,
    discard() {
      form.clearErrors();
      return keep(undefined);
    },
    async leave(go) {
      // The user gave up waiting, and may have begun the same form again since.
      if (leaving.current) return;
      await close();
      leave(go);
    },
  };
}
