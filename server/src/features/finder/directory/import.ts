import { hash } from 'node:crypto';
import { basename } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { loadGazetteer } from '../../../core/places/gazetteer';
import type { Db } from '../../../db/connect';
import type { Tables } from '../../../db/tables';
import type { Listing } from '../../../ports/finder';
import { FileError, readText } from '../data-file';
import { withoutDuplicates } from '../duplicates';
import type { Entry } from './entry';
import { judge, NO_POSITION } from './judge';
import { readCsv } from './read-csv';
import { readOsm } from './read-osm';

const ROWS_AT_A_TIME = 5000;

type OnProgress = (stage: 'checked' | 'stored', done: number, total: number) => void;

async function sift(
  entries: Entry[],
  onProgress?: OnProgress,
): Promise<{ listings: Listing[]; skipped: string[] }> {
  const gazetteer = await loadGazetteer();
  const accepted: Listing[] = [];
  const refused = new Map<string, Entry[]>();
  for (const [index, entry] of entries.entries()) {
    const verdict = judge(entry, gazetteer);
    if (typeof verdict !== 'string') accepted.push(verdict);
    else if (!refused.get(verdict)?.push(entry)) refused.set(verdict, [entry]);
    // A server goes on answering while it loads its directory.
    if (index % 100 === 0) await setImmediate();
    if ((index + 1) % ROWS_AT_A_TIME === 0) onProgress?.('checked', index + 1, entries.length);
  }

  const listings = withoutDuplicates(accepted);
  const example = ({ at, name }: Entry): string =>
    name ? `${at}, ${JSON.stringify(name.slice(0, 60))}` : at;
  const skipped = [...refused].map(
    ([why, those]) => `${those.length} ${why} (${those.slice(0, 3).map(example).join('; ')})`,
  );
  if (accepted.length > listings.length) skipped.push(`${accepted.length - listings.length} duplicates`);

  if ((refused.get(NO_POSITION)?.length ?? 0) > entries.length / 2)
    throw new FileError(`most of it could not be used: ${skipped.join(', ')}`);
  if (listings.length === 0)
    throw new FileError(['it has no funeral homes or crematoria', ...skipped].join('; '));
  return { listings, skipped };
}

async function replaceSource(
  db: Db,
  source: Tables['directorySources'],
  listings: Listing[],
  onProgress?: OnProgress,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    // Locks the source's row, so that two imports of one file take turns.
    await trx
      .insertInto('directorySources')
      .values(source)
      .onConflict((conflict) => conflict.column('name').doUpdateSet(source))
      .execute();
    await trx.deleteFrom('listings').where('source', '=', source.name).execute();
    for (let done = 0; done < listings.length;) {
      const rows = listings
        .slice(done, (done += ROWS_AT_A_TIME))
        .map((listing) => ({ ...listing, source: source.name }));
      await sql`insert into listings select * from json_populate_recordset(null::listings, ${JSON.stringify(rows)})`.execute(
        trx,
      );
      onProgress?.('stored', Math.min(done, listings.length), listings.length);
    }
  });
  await sql`analyze listings`.execute(db);
}

/** Replaces whatever came from a file of the same name, wholly or not at all, and says what it did. */
export async function importDirectory(
  db: Db,
  file: string,
  { bundled = false, onProgress }: { bundled?: boolean; onProgress?: OnProgress } = {},
): Promise<string> {
  const text = await readText(file);
  if (!text.trim()) throw new FileError('it is empty');
  const source = { name: basename(file), checksum: hash('sha256', text), bundled };
  if (
    bundled &&
    (await db
      .selectFrom('directorySources')
      .select('name')
      .where((row) => row.and(source))
      .executeTakeFirst())
  )
    return 'unchanged';

  const { credit, entries } = text.trimStart().startsWith('{') ? readOsm(text) : readCsv(text);
  const { listings, skipped } = await sift(entries, onProgress);
  await replaceSource(db, { ...source, credit }, listings, onProgress);
  const phones = listings.filter(({ phone }) => phone).length;
  return [
    `${listings.length} listings, ${phones} with a phone number`,
    `credit: ${credit}`,
    ...skipped.map((line) => `skipped ${line}`),
  ].join('\n  ');
}

export async function removeSource(db: Db, file: string): Promise<string> {
  const removed = await db
    .deleteFrom('directorySources')
    .where('name', '=', basename(file))
    .returning('name')
    .executeTakeFirst();
  if (!removed) throw new FileError('nothing was imported from a file of that name');
  return 'its listings are removed';
}
