import { deleteDB, openDB, type IDBPDatabase, type IDBPTransaction } from 'idb';
import { decode, encode, TABLES, type LocalDatabase, type Reader, type Table } from '../abilities/database';

function startingWith(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

function readerOf(transaction: IDBPTransaction<unknown, typeof TABLES, IDBTransactionMode>): Reader {
  return {
    get: async (table, key) => decode(await transaction.objectStore(table).get(key)),
    async all<T>(table: Table, prefix = '') {
      const values = await transaction.objectStore(table).getAll(startingWith(prefix));
      return values.map(decode<T>);
    },
  };
}

export function openDatabase(userId: string): LocalDatabase {
  const name = `user-${userId}`;
  const open = (): Promise<IDBPDatabase> =>
    openDB(name, 1, {
      upgrade: (database) => TABLES.forEach((table) => database.createObjectStore(table)),
      // This or another tab is erasing it.
      blocking: (_from, _to, event) => (event.target as IDBDatabase).close(),
      // Safari drops the connection of a tab that was in the background, after which every save would fail.
      terminated: () => void (opening = open()),
    });
  let opening = open();
  // Asks the browser not to clear unsynced writing when the disk runs low.
  void navigator.storage.persist();

  return {
    read: async (work) => work(readerOf((await opening).transaction(TABLES))),
    async write(work) {
      const transaction = (await opening).transaction(TABLES, 'readwrite', { durability: 'strict' });
      const working = work({
        ...readerOf(transaction),
        put: async (table, key, value) => void (await transaction.objectStore(table).put(encode(value), key)),
        delete: (table, key) => transaction.objectStore(table).delete(key),
        clear: (table, prefix) => transaction.objectStore(table).delete(startingWith(prefix)),
      });
      // A failed request has aborted the transaction already, and aborting it again throws.
      working.catch(() => transaction.abort()).catch(() => undefined);
      const [result] = await Promise.all([working, transaction.done]);
      return result;
    },
    destroy: () => deleteDB(name),
  };
}
