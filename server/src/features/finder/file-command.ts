import { resolve } from 'node:path';
import { connect, unreachable, type Db } from '../../db/connect';
import { migrate } from '../../db/migrate';
import { FileError } from './data-file';

/** Runs `work` on each file and prints what came of it. One bad file stops no other, but fails the command. */
export async function forEachFile(
  databaseUrl: string,
  files: string[],
  work: (db: Db, file: string) => Promise<string>,
): Promise<void> {
  function fail(message: string): void {
    console.error(message);
    process.exitCode = 1;
  }
  if (files.length === 0) return fail('Name the files to import, after --.');

  const { db, pool } = connect(databaseUrl, () => undefined);
  if (!(await pool.query('select 1').catch((error: Error) => fail(unreachable(error))))) return;
  await migrate(db, pool);
  for (const file of files) {
    try {
      console.log(`${file}: ${await work(db, resolve(file))}`);
    } catch (error) {
      if (!(error instanceof FileError)) throw error;
      fail(`${file}: nothing was changed, because ${error.message}.`);
    }
  }
  await db.destroy();
}
