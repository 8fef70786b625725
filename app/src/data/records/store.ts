import { oneAtATime } from '@grief/shared/in-turn';
import type { DataOf, Kind } from '@grief/shared/records/kinds';
import type { LocalDatabase, Table, Writer } from '../../device/abilities/database';
import type { Tabs } from '../../device/types';
import { PlainError } from '../api';
import { createSignal } from '../signal';
import { keyOf, saveDraft, type Version } from './changes';
import {
  readShelf,
  recordsOn,
  refreshShelf,
  type Prepare,
  type Saved,
  type Shelf,
  type StoredKey,
} from './shelf';

export const NOT_SAVED =
  'This could not be saved, perhaps because storage is full. Your words are still here.';

/** One user's private records on this device. Each kind is read into memory when it is first needed. */
export interface RecordStore {
  /** In no particular order. `prepare` is called only if this is what reads them. */
  list<K extends Kind>(kind: K, prepare?: Prepare<K>): Promise<Saved<K>[]>;
  /** What `list` gives, if it has been read already. */
  peek<K extends Kind>(kind: K): Saved<K>[] | undefined;
  /** These records and any that are unsynced, without the wait for a long list to be read. */
  glance<K extends Kind>(kind: K, ids: string[]): Promise<Saved<K>[]>;
  subscribe(onChange: () => void): () => void;
  /**
   * Resolves once it is safe on this device. `from` is the record as the user saw it, or `{ id, revs: [] }`
   * for a new one. Null deletes.
   */
  save<K extends Kind>(kind: K, from: Version, data: DataOf<K> | null): Promise<Version>;
  onSave(listener: () => void): () => void;
  countUnsynced(): Promise<number>;
  /** A transaction whose changes then show on every screen of every tab. */
  write<T>(work: (writer: Writer) => Promise<T>): Promise<T>;
}

/** A writer that notes in `touched` which records it writes. */
function noting(writer: Writer, touched: StoredKey[]): Writer {
  function note(table: Table, key: string): Writer {
    if (table === 'copies' || table === 'changes') touched.push([table, key]);
    return writer;
  }
  return {
    ...writer,
    put: (table, key, value) => note(table, key).put(table, key, value),
    delete: (table, key) => note(table, key).delete(table, key),
  };
}

export function createRecordStore(userId: string, database: LocalDatabase, tabs: Tabs | null): RecordStore {
  const topic = `records:${userId}`;
  const shelves = new Map<Kind, Shelf>();
  const lists = createSignal<Partial<Record<Kind, Saved<Kind>[]>>>({});
  const saves = createSignal(undefined);
  // An older read must never land on top of a newer one.
  const inTurn = oneAtATime();

  const peek = <K extends Kind>(kind: K): Saved<K>[] | undefined =>
    lists.get()[kind] as Saved<K>[] | undefined;

  function show(kind: Kind, shelf: Shelf): void {
    shelves.set(kind, shelf);
    lists.set({ ...lists.get(), [kind]: recordsOn(shelf) });
  }

  /** Never throws: the write that it follows has been committed, and must not be taken for a failure. */
  function refresh(touched: StoredKey[]): Promise<void> {
    return inTurn(async () => {
      for (const [kind, shelf] of shelves) {
        const keys = touched.filter(([, key]) => key.startsWith(keyOf(kind, '')));
        if (keys.length === 0) continue;
        await database.read((reader) => refreshShelf(reader, shelf, keys));
        show(kind, shelf);
      }
    }).catch(() => undefined);
  }
  tabs?.listen(topic, refresh);

  const write: RecordStore['write'] = async (work) => {
    const touched: StoredKey[] = [];
    const result = await database.write((writer) => work(noting(writer, touched)));
    if (touched.length === 0) return result;
    tabs?.tell(topic, touched);
    await refresh(touched);
    return result;
  };

  return {
    peek,
    list: (kind, prepare) =>
      inTurn(async () => {
        if (!shelves.has(kind))
          show(kind, await database.read((reader) => readShelf(reader, kind, { prepare })));
        return peek(kind) ?? [];
      }),
    glance: async <K extends Kind>(kind: K, ids: string[]) =>
      recordsOn(await database.read((reader) => readShelf(reader, kind, { ids }))) as Saved<K>[],
    subscribe: lists.subscribe,
    async save(kind, from, data) {
      const version = await write((writer) => saveDraft(writer, kind, from, data)).catch((cause: unknown) => {
        throw new PlainError(NOT_SAVED, { cause });
      });
      saves.set(undefined);
      return version;
    },
    onSave: saves.subscribe,
    countUnsynced: async () => (await database.read((reader) => reader.all('changes'))).length,
    write,
  };
}
