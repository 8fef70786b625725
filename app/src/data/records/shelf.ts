import { revisionsOf, type Row } from '@grief/shared/contract/sync';
import type { DataOf, Kind } from '@grief/shared/records/kinds';
import type { Reader } from '../../device/abilities/database';
import { inOrder, keyOf, type Change, type Version } from './changes';

/** A record as screens see it. The object stays the same for as long as the record does. */
export interface Saved<K extends Kind> extends Version {
  data: DataOf<K>;
  /** It was also written on another device, and both were kept. */
  twin: boolean;
  /** It is on this device only, so far. */
  unsynced?: boolean;
  /** Why the server would not take it. */
  problem?: string;
}

export type StoredKey = [table: 'copies' | 'changes', key: string];

/** The stored rows of one kind, held in memory. */
export interface Shelf {
  copies: Map<string, Row>;
  changes: Map<string, Change>;
}

export async function readShelf(reader: Reader, kind: Kind): Promise<Shelf> {
  const prefix = keyOf(kind, '');
  const [copies, changes] = await Promise.all([
    reader.all<Row>('copies', prefix),
    reader.all<Change>('changes', prefix),
  ]);
  return {
    copies: new Map(copies.map((row) => [keyOf(kind, row.id), row])),
    changes: new Map(changes.map((change) => [keyOf(kind, change.mid), change])),
  };
}

export async function refreshShelf(reader: Reader, shelf: Shelf, keys: StoredKey[]): Promise<void> {
  const values = await Promise.all(keys.map(([table, key]) => reader.get<Row & Change>(table, key)));
  keys.forEach(([table, key], index) => {
    const value = values[index];
    if (value) shelf[table].set(key, value);
    else shelf[table].delete(key);
  });
}

const views = new WeakMap<Change, Saved<Kind>>();

function viewOf(change: Change, twin: boolean): Saved<Kind> {
  const { id, data, problem } = change;
  const view = views.get(change) ?? {
    id,
    revs: revisionsOf(change),
    data: data as DataOf<Kind>,
    twin,
    unsynced: true,
    problem,
  };
  views.set(change, view);
  return view;
}

/** The server's copies with this device's changes laid over them, less what is deleted. */
export function recordsOn({ copies, changes }: Shelf): Saved<Kind>[] {
  const records = new Map(copies as Map<string, Saved<Kind>>);
  for (const change of inOrder(changes.values())) {
    const key = keyOf(change.kind, change.id);
    records.set(key, viewOf(change, copies.get(key)?.twin ?? false));
  }
  return [...records.values()].filter(({ data }) => data !== null);
}
