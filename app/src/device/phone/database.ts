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
async function fileAndKey(secretName: string): Promise<{ file: string; key: string }> {
  const known = await secrets.get(secretName);
  const secret = known ?? `${newId()}.db ${newId()}${newId()}`;
  if (!known) await secrets.set(secretName, secret);
  const [file = '', key = ''] = secret.split(' ');
  return { file, key };
}

async function open(secretName: string): Promise<SQLiteDatabase> {
  const { file, key } = await fileAndKey(secretName);
  const database = await openDatabaseAsync(file, { useNewConnection: true });
  try {
    await database.execAsync(`
      pragma key = '${key}';
      pragma journal_mode = wal;
      pragma synchronous = full;
      create table if not exists items (store text, key text, value blob not null, primary key (store, key));
    `);
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

/**
 * Runs `work`'s statements one after another, and none after one has failed or `work` has ended. SQLite may roll
 * back by itself when the disk is full, and a statement that was still on its way would then be committed alone.
 */
async function run<T>(database: SQLiteDatabase, work: (writer: Writer) => Promise<T>): Promise<T> {
  let last = Promise.resolve<{ value: Stored }[]>([]);
  let ended = false;
  const query = (sql: string, ...values: Stored[]): typeof last =>
    ended
      ? Promise.reject(new Error('The transaction has ended'))
      : (last = last.then(() => database.getAllAsync<{ value: Stored }>(sql, values)));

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
  return work(writer).finally(() => {
    ended = true;
    return last;
  });
}

/** One for each user, however often they sign in: expo-sqlite will not delete a file that is open elsewhere. */
const databases = new Map<string, LocalDatabase>();

function createDatabase(userId: string): LocalDatabase {
  const secretName = `database.${userId}`;
  // expo-sqlite's exclusive transactions open a second connection, which would lack the key. So work queues here.
  const inTurn = oneAtATime();
  let connection: SQLiteDatabase | undefined;
  let erased = false;

  async function connect(): Promise<SQLiteDatabase> {
    if (erased) throw new Error('The database has been erased');
    return (connection ??= await open(secretName));
  }

  return {
    read: (work) => inTurn(async () => run(await connect(), work)),
    write: <T>(work: (writer: Writer) => Promise<T>) =>
      inTurn(async () => {
        const database = await connect();
        let result: T | undefined;
        await database.withTransactionAsync(async () => {
          result = await run(database, work);
        });
        return result as T;
      }),
    // It does not open the file, so that signing out is still a way out of one that is damaged.
    destroy: () =>
      inTurn(async () => {
        const { file } = await fileAndKey(secretName);
        await secrets.remove(secretName);
        erased = true;
        databases.delete(userId);
        // Without its key the file cannot be read, so the rest only frees its room.
        await connection?.closeAsync().catch(() => undefined);
        await deleteDatabaseAsync(file).catch(() => undefined);
      }),
  };
}

export function openDatabase(userId: string): LocalDatabase {
  const database = databases.get(userId) ?? createDatabase(userId);
  databases.set(userId, database);
  return database;
}
