import { collides, revisionsOf, type Mutation, type Row } from '@grief/shared/contract/sync';
import { newId } from '@grief/shared/ids';
import { KINDS } from '@grief/shared/records/kinds';
import type { CheckIn, JournalEntry } from '@grief/shared/records/writing';
import { fromPlainText } from '@grief/shared/rich-text';

/**
 * The rows that a new mutation writes, its own first. None means a delete that was refused, because the
 * record has changed since the device saw it. Clocks decide nothing here: only what each edit was based on.
 */
export function merge(current: Row | undefined, mutation: Mutation, now: Date): Row[] {
  const { mid, id, kind, data } = mutation;
  const revs = revisionsOf(mutation);
  // A twin is named after one of its own revisions, which is how it is known again after a restore.
  const applied: Row = { id, kind, revs, data, twin: current?.twin ?? revs.includes(id) };

  // Deleting it again must not forget which versions the first deletion had seen.
  if (current?.data === null && data === null) return [current];
  if (!current || !collides(mutation, current)) return [applied];
  if (data === null) return [];
  if (KINDS[kind].prose) return [{ ...applied, id: mid, twin: true }];
  if (kind !== 'checkIn') return [applied];

  const displaced = current.data as CheckIn;
  const noteSurvives = (data as CheckIn).note.includes(displaced.note.trim());
  return noteSurvives ? [applied] : [applied, noteAsEntry(displaced, now)];
}

function noteAsEntry({ note, date }: CheckIn, now: Date): Row {
  // Not derived from the mutation: sent again after a restore, that may displace a different note.
  const id = newId();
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
