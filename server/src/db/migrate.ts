import { readdir, readFile } from 'node:fs/promises';
import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';
import type { Db } from './connect';

const FOLDER = new URL('migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations = (await readdir(FOLDER)).map((name): [string, Migration] => [
    name,
    { up: async (db) => void (await sql.raw(await readFile(new URL(name, FOLDER), 'utf8')).execute(db)) },
  ]);
  return Object.fromEntries(migrations);
}

/** Brings the schema up to date. Several processes may start at once: both migrators take a lock. */
export async function migrate(db: Db, pgPool: Pool): Promise<void> {
  await runMigrations({ pgPool, logger: new Logger(() => () => undefined) });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
