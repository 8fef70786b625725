import { collides, revisionsOf, type Row } from '@grief/shared/contract/sync';
import { KINDS, type DataOf, type Kind } from '@grief/shared/records/kinds';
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

/** Work on each record of a long list, done while the disk is still finding the rest. */
export type Prepare<K extends Kind> = (data: DataOf<K>) => unknown;

/** Years of prose are read a sixteenth at a time, by the first digit of the id, so that taps are heard between. */
async function readCopies<K extends Kind>(reader: Reader, kind: K, prepare?: Prepare<K>): Promise<Row[]> {
  async function readPart(start: string): Promise<Row[]> {
    const rows = await reader.all<Row>('copies', keyOf(kind, start));
    for (const { data } of rows) if (data !== null) prepare?.(data as DataOf<K>);
    return rows;
  }
  const starts = KINDS[kind].prose ? [...'0123456789abcdef'] : [''];
  return (await Promise.all(starts.map(readPart))).flat();
}

/** With `ids`, only those of the server's copies are read. */
export async function readShelf<K extends Kind>(
  reader: Reader,
  kind: K,
  { ids, prepare }: { ids?: string[]; prepare?: Prepare<K> },
): Promise<Shelf> {
  const [copies, changes] = await Promise.all([
    ids
      ? Promise.all(ids.map((id) => reader.get<Row>('copies', keyOf(kind, id))))
      : readCopies(reader, kind, prepare),
    reader.all<Change>('changes', keyOf(kind, '')),
  ]);
  return {
    copies: new Map(copies.filter((row) => row !== undefined).map((row) => [keyOf(kind, row.id), row])),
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

function viewOf(change: Change, id: string, twin: boolean): Saved<Kind> {
  const known = views.get(change);
  if (known?.id === id && known.twin === twin) return known;
  const data = change.data as DataOf<Kind>;
  const view = { id, revs: revisionsOf(change), data, twin, unsynced: true, problem: change.problem };
  views.set(change, view);
  return view;
}

/**
 * The server's copies with this device's changes laid over them, less what is deleted. Prose that collides is
 * shown as the twin that the server will make of it, so that no words are out of sight while offline or parked.
 */
export function recordsOn({ copies, changes }: Shelf): Saved<Kind>[] {
  const superseded = new Set([...changes.values()].flatMap(({ base }) => base));
  const changed = new Map<string, Saved<Kind>>();
  for (const change of inOrder(changes.values())) {
    const { mid, id, kind, data } = change;
    const current = changed.get(id) ?? copies.get(keyOf(kind, id));
    if (superseded.has(mid) || current?.revs.includes(mid)) continue;
    if (!current || !KINDS[kind].prose || !collides(change, current))
      changed.set(id, viewOf(change, id, current?.twin ?? false));
    else if (data !== null) changed.set(mid, viewOf(change, mid, true));
  }
  const unchanged = [...copies.values()].filter(({ id }) => !changed.has(id)) as Saved<Kind>[];
  return [...unchanged, ...changed.values()].filter(({ data }) => data !== null);
}
