// The calls that the app makes of expo-sqlite, answered by the real SQLite that the package ships for browsers.
// That build has no SQLCipher and no write-ahead log, so it passes over those two pragmas.
import { readFileSync } from 'node:fs';
import { MemoryVFS } from '../../node_modules/expo-sqlite/web/wa-sqlite/MemoryVFS.js';
import { Factory, SQLITE_ROW } from '../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-api.js';
import loadSqlite from '../../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite.js';

const wasm = new URL('../../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite.wasm', import.meta.url);
const engine = await loadSqlite({ wasmBinary: readFileSync(wasm) });
const sqlite = Factory(engine);
const disk = await MemoryVFS.create('phone', engine);
sqlite.vfs_register(disk, true);

export const files = disk.mapNameToFile;
export const connections = new Set();

export async function openDatabaseAsync(file) {
  const handle = await sqlite.open_v2(file);
  const connection = {
    file,
    execAsync: (sql) => sqlite.exec(handle, sql),
    async getAllAsync(sql, values) {
      const rows = [];
      for await (const statement of sqlite.statements(handle, sql)) {
        sqlite.bind_collection(statement, values);
        const names = sqlite.column_names(statement);
        while ((await sqlite.step(statement)) === SQLITE_ROW)
          rows.push(Object.fromEntries(sqlite.row(statement).map((value, index) => [names[index], value])));
      }
      return rows;
    },
    async withTransactionAsync(task) {
      try {
        await connection.execAsync('begin');
        await task();
        await connection.execAsync('commit');
      } catch (error) {
        await connection.execAsync('rollback');
        throw error;
      }
    },
    async closeAsync() {
      await sqlite.close(handle);
      connections.delete(connection);
    },
  };
  connections.add(connection);
  return connection;
}

/** Refuses as the native modules do. */
export async function deleteDatabaseAsync(file) {
  if ([...connections].some((connection) => connection.file === file)) throw new Error(`${file} is open`);
  if (!files.delete(`/${file}`)) throw new Error(`${file} was not found`);
}
