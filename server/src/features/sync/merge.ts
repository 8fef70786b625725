import { revisionsOf, type Mutation, type Row } from '@grief/shared/contract/sync';
import { derivedId } from '@grief/shared/ids';
import { KINDS } from '@grief/shared/records/kinds';
import type { CheckIn, JournalEntry } from '@grief/shared/records/writing';
import { fromPlainText } from '@grief/shared/rich-text';

/**
 * The rows that a new mutation writes, its own first. None means a delete that was refused, because the
 * record has changed since the device saw it. Clocks decide nothing here: only what each edit was based on.
 */
export function merge(current: Row | undefined, mutation: Mutation, now: Date): Row[] {
  const { mid, id, kind, base, data } = mutation;
  const revs = revisionsOf(mutation);
  // A twin is named after one of its own revisions, which is how it is known again after a restore.
  const applied: Row = { id, kind, revs, data, twin: current?.twin ?? revs.includes(id) };

  if (!current || current.data === null || base.some((rev) => rev === current.revs[0])) return [applied];
  if (data === null) return [];
  if (KINDS[kind].prose) return [{ ...applied, id: mid, twin: true }];
  if (kind !== 'checkIn') return [applied];

  const displaced = current.data as CheckIn;
  const noteSurvives = (data as CheckIn).note.includes(displaced.note.trim());
  return noteSurvives ? [applied] : [applied, noteAsEntry(displaced, derivedId(mid, 'displaced'), now)];
}

function noteAsEntry({ note, date }: CheckIn, id: string, now: Date): Row {
  const data: JournalEntry = {
    title: 'From a check-in',
    body: fromPlainText(note),
    mood: null,
    tags: [],
    promptId: null,
    date,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
  return { id, kind: 'journalEntry', revs: [id], twin: true, data };
}
