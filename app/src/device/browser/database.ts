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
  let connection: Promise<IDBPDatabase> | undefined;
  // A browser may drop the connection, as Safari does to a tab in the background. The next use then makes another.
  const forget = (): void => void (connection = undefined);

  function connect(): Promise<IDBPDatabase> {
    connection ??= openDB(name, 1, {
      upgrade: (database) => TABLES.forEach((table) => database.createObjectStore(table)),
      // This or another tab is erasing it. The closed connection is kept, and refuses whatever comes after.
      blocking: (_from, _to, event) => (event.target as IDBDatabase).close(),
      terminated: forget,
    });
    connection.catch(forget);
    return connection;
  }
  // Asks the browser not to clear unsynced writing when the disk runs low.
  void navigator.storage.persist();

  return {
    read: async (work) => work(readerOf((await connect()).transaction(TABLES))),
    async write(work) {
      const transaction = (await connect()).transaction(TABLES, 'readwrite', { durability: 'strict' });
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
    destroy: () => connect().then(() => deleteDB(name)),
  };
}
