import { newId } from '@grief/shared/ids';
import { oneAtATime } from '@grief/shared/in-turn';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import {
  decode,
  encode,
  type LocalDatabase,
  type Stored,
  type Table,
  type Writer,
} from '../abilities/database';
import { secrets } from './secrets';

/**
 * The keychain names the file as well as its key. A file that came back from a backup without its key is
 * then simply not found, and the records come from the server.
 */
async function open(secretName: string): Promise<{ database: SQLiteDatabase; file: string }> {
  const secret = (await secrets.get(secretName)) ?? `${newId()}.db ${newId()}${newId()}`;
  await secrets.set(secretName, secret);
  const [file = '', key] = secret.split(' ');
  const database = await openDatabaseAsync(file, { useNewConnection: true });
  await database.execAsync(`
    pragma key = '${key}';
    pragma journal_mode = wal;
    pragma synchronous = full;
    create table if not exists items (store text, key text, value blob not null, primary key (store, key));
  `);
  return { database, file };
}

/**
 * Runs `work`'s statements one after another, and none after one has failed. SQLite may roll back by itself
 * when the disk is full, and a statement that was still on its way would then be committed alone.
 */
async function run<T>(database: SQLiteDatabase, work: (writer: Writer) => Promise<T>): Promise<T> {
  let last = Promise.resolve<{ value: Stored }[]>([]);
  const query = (sql: string, ...values: Stored[]): typeof last =>
    (last = last.then(() => database.getAllAsync<{ value: Stored }>(sql, values)));

  const writer: Writer = {
    async get(table, key) {
      const [row] = await query('select value from items where store = ? and key = ?', table, key);
      return decode(row?.value);
    },
    async all<Value>(table: Table, prefix = '') {
      const sql = 'select value from items where store = ? and key between ? and ? order by key';
      return (await query(sql, table, prefix, `${prefix}\uffff`)).map(({ value }) => decode<Value>(value));
    },
    async put(table, key, value) {
      await query('insert or replace into items values (?, ?, ?)', table, key, encode(value));
    },
    async delete(table, key) {
      await query('delete from items where store = ? and key = ?', table, key);
    },
    async clear(table, prefix) {
      await query(
        'delete from items where store = ? and key between ? and ?',
        table,
        prefix,
        `${prefix}\uffff`,
      );
    },
  };
  return work(writer).finally(() => last);
}

export function openDatabase(userId: string): LocalDatabase {
  const secretName = `database.${userId}`;
  const opening = open(secretName);
  // expo-sqlite's exclusive transactions open a second connection, which would lack the key. So work queues here.
  const inTurn = oneAtATime();

  return {
    read: (work) => inTurn(async () => run((await opening).database, work)),
    write: <T>(work: (writer: Writer) => Promise<T>) =>
      inTurn(async () => {
        const { database } = await opening;
        let result: T | undefined;
        await database.withTransactionAsync(async () => {
          result = await run(database, work);
        });
        return result as T;
      }),
    destroy: () =>
      inTurn(async () => {
        const { database, file } = await opening;
        await secrets.remove(secretName);
        await database.closeAsync();
        await deleteDatabaseAsync(file);
      }),
  };
}
