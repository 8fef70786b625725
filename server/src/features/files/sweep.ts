import { mkdir, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Id } from '@grief/shared/text';
import { sql } from 'kysely';
import { removeFolder } from '../../core/files-volume';
import type { Services } from '../../core/services';
import type { Db } from '../../db/connect';

/** Long enough for a device that went offline between sending a file and saying what it is for. */
const GRACE_MS = 7 * 86_400_000;

/** A file is in use while any foreign key, or a Person's record, points to it. */
async function deleteUnusedRows(db: Db, before: Date): Promise<void> {
  const { rows: keys } = await sql<{ source: string; field: string }>`
    select conrelid::regclass::text as source, attname as field
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'files'::regclass`.execute(db);
  const unused = keys.map(
    ({ source, field }) =>
      sql`not exists (select from ${sql.table(source)} as uses where ${sql.id('uses', field)} = files.id)`,
  );
  await sql`
    delete from files where created_at < ${before} and ${sql.join(unused, sql` and `)} and not exists (
      select from records
      where records.user_id = files.user_id and kind = 'person' and data->>'photoId' = files.id::text
    )`.execute(db);
}

/** Bytes without a row are what a process leaves when it dies in the middle of an upload. */
async function removeStrayBytes(db: Db, root: string, before: Date): Promise<void> {
  await mkdir(root, { recursive: true, mode: 0o700 });
  for (const shelf of await readdir(root, { withFileTypes: true })) {
    if (!shelf.isDirectory()) continue;
    const names = (await readdir(join(root, shelf.name))).filter((name) => Id.safeParse(name).success);
    const { rows: strays } = await sql<{ name: string }>`
      select name from unnest(${names}::uuid[]) as name
      where not exists (select from files where stored_as = name)`.execute(db);
    for (const { name } of strays) {
      const folder = join(root, shelf.name, name);
      // An upload that has just finished has moved on.
      const found = await stat(folder).catch(() => undefined);
      if (found && found.mtime < before) await removeFolder(folder);
    }
  }
}

export async function sweepFiles({ db, config, clock }: Services): Promise<void> {
  const before = new Date(clock.now().getTime() - GRACE_MS);
  await deleteUnusedRows(db, before);
  await removeStrayBytes(db, join(config.DATA_DIR, 'files'), before);
}
