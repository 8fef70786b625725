import { revisionsOf, type Mutation, type Row } from '@grief/shared/contract/sync';
import { newId } from '@grief/shared/ids';
import type { Kind } from '@grief/shared/records/kinds';
import type { Writer } from '../../device/abilities/database';

/**
 * A version of a record that the server does not have yet.
 * - A `draft` is replaced by further typing.
 * - Once `sent` it never changes, so sending it again is harmless. Further typing is a new draft based on it.
 * - One that the server would not take is `parked`: it stays editable and holds nothing else up.
 */
export interface Change extends Mutation {
  state: 'draft' | 'sent' | 'parked';
  order: number;
  problem?: string;
}

/** The version of a record that an edit starts from. A new record has no revisions. */
export interface Version {
  id: string;
  revs: string[];
}

/** Server copies are stored by record id, and changes by mutation id. */
export function keyOf(kind: Kind, id: string): string {
  return `${kind}/${id}`;
}

export function putChange(writer: Writer, change: Change): Promise<void> {
  return writer.put('changes', keyOf(change.kind, change.mid), change);
}

export function inOrder(changes: Iterable<Change>): Change[] {
  return [...changes].sort((a, b) => a.order - b.order);
}

/** An edit that collided became a twin whose id is that edit's own. Further typing belongs with the twin. */
async function currentId(writer: Writer, kind: Kind, { id, revs }: Version): Promise<string> {
  const twins = await Promise.all(revs.map((rev) => writer.get<Row>('copies', keyOf(kind, rev))));
  return twins.find(Boolean)?.id ?? id;
}

/**
 * Saves `data`, or a deletion for null, on top of the version that its writer saw. Every save has a new
 * mutation id, so of two tabs that start from one draft only the first replaces it: the other's is kept beside it.
 */
export async function saveDraft(writer: Writer, kind: Kind, from: Version, data: unknown): Promise<Version> {
  const previous = await writer.get<Change>('changes', keyOf(kind, from.revs[0] ?? ''));
  const replaces = previous !== undefined && previous.state !== 'sent';
  const seen = previous ? revisionsOf(previous) : from.revs;
  const order = ((await writer.get<number>('sync', 'order')) ?? 0) + 1;
  const draft: Change = {
    mid: newId(),
    id: previous?.id ?? (await currentId(writer, kind, from)),
    kind,
    base: replaces ? previous.base : seen,
    data,
    state: 'draft',
    order,
  };
  if (replaces) await writer.delete('changes', keyOf(kind, previous.mid));
  await Promise.all([putChange(writer, draft), writer.put('sync', 'order', order)]);
  return { id: draft.id, revs: revisionsOf(draft) };
}
