import { newId } from '@grief/shared/ids';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useLeaveGuard } from '../ui/use-leave-guard';
import { leftOver, same, shown, withEdit, type Begun } from './begun-form';
import { useKeptUnguarded, type Cipher } from './use-kept';

interface Options<Values extends FieldValues, Output> {
  /** The newest that is known, or a blank. Fields that the user has not changed follow it. */
  saved: Values;
  /** For something new: the list that it will join, which shows whether an earlier try went through. */
  joins?: { id: string }[];
  resolver?: Resolver<Values, unknown, Output>;
  /** Something is on its way into the form, such as a photo that is being opened. */
  awaiting?: boolean;
  cipher?: Cipher;
}

export interface Unsaved {
  /** The changes were begun on an earlier visit. */
  restored: boolean;
  /** The fields that the user has changed, and that were then changed elsewhere too. */
  overtaken: string[];
  discard(): Promise<void>;
  /** Once it is saved: erases the kept copy, and then leaves without a question. */
  leave(go?: () => void): Promise<void>;
}

export interface KeptForm<Values extends FieldValues, Output>
  extends Omit<UseFormReturn<Values, unknown, Output>, 'handleSubmit'>, Unsaved {
  /** For something new. It outlasts the app, so that trying again never makes a second one. */
  newId: string;
  handleSubmit(onValid: (values: Output) => Promise<unknown>): () => Promise<void>;
  /** What to send, so that a change made elsewhere to another field stands. */
  onlyChanged<Fields extends object>(fields: Fields): Partial<Fields>;
}

/**
 * A react-hook-form form whose changes survive the app being ended. Leaving it asks first, and then discards them.
 * Its fields are JSON, and are not nested. Show an `UnsavedNotice` above them.
 */
export function useKeptForm<Values extends FieldValues, Output = Values>(
  key: string,
  { saved: known, joins, resolver, awaiting = false, cipher }: Options<Values, Output>,
): KeptForm<Values, Output> {
  const form = useForm({ resolver, defaultValues: known as DefaultValues<Values> });
  const { subscribe, getValues, setValue } = form;
  const { isSubmitting } = form.formState;
  const { value: kept, keep, restored } = useKeptUnguarded<Begun<Values>>(key, cipher);
  const [freshId] = useState(newId);
  // A try on this visit has the user waiting on its answer, so the form must not empty before them.
  const [triedId, setTriedId] = useState<string>();

  const madeEarlier = joins?.some(({ id }) => id === kept?.fresh?.id && id !== triedId);
  const begun = kept && madeEarlier ? leftOver(kept, freshId) : kept;
  const fresh = joins && (begun?.fresh ?? { id: freshId, start: known });
  const [saved, edits] = [fresh?.start ?? known, begun?.edits];

  const newest = useRef({ saved, edits, fresh });
  // A screen is still in view as it slides away, and should not be seen to empty.
  const leaving = useRef(false);

  useLayoutEffect(() => {
    newest.current = { saved, edits, fresh };
    if (leaving.current) return;
    for (const [name, value] of Object.entries(shown(saved, edits)))
      if (!same(getValues(name as Path<Values>), value)) setValue(name as Path<Values>, value);
  });

  useLayoutEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          const { saved, edits, fresh } = newest.current;
          if (leaving.current || !name || same(values[name], shown(saved, edits)[name])) return;
          const next = withEdit(saved, edits, name, values[name]);
          newest.current.edits = next;
          void keep(next && { edits: next, fresh });
        },
      }),
    [subscribe, keep],
  );

  // While it is being sent, `saved` may already show a change that the server will refuse.
  const settled = isSubmitting ? [] : Object.entries(edits ?? {});
  const differing = settled.filter(([name, { mine }]) => !same(mine, saved[name]));
  // As when the app was ended just as a save went through.
  const savedAlready = kept !== undefined && !isSubmitting && differing.length === 0;
  useEffect(() => void (savedAlready && keep(undefined)), [savedAlready, keep]);

  function close(): Promise<void> {
    leaving.current = true;
    return keep(undefined);
  }
  const leave = useLeaveGuard(edits !== undefined || awaiting, close);

  return {
    ...form,
    newId: fresh?.id ?? freshId,
    restored: restored && !savedAlready,
    overtaken: differing.flatMap(([name, { base }]) => (same(base, saved[name]) ? [] : name)),
    handleSubmit: (onValid) =>
      form.handleSubmit(async (values) => {
        // A screen that is sliding away can still be pressed, and has let go of its id.
        if (leaving.current) return;
        const { edits, fresh } = newest.current;
        setTriedId(fresh?.id);
        if (edits && fresh) void keep({ edits, fresh, sent: true });
        await onValid(values);
      }),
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
