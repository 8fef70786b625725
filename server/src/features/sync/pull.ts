import type { Head, Row } from '@grief/shared/contract/sync';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';

const PAGE_ROWS = 500;
/** A page ends with the row that takes it past this, so that long records cannot make it too big to hold. */
const PAGE_BYTES = 2_000_000;

/** The next page of a user's rows after `cursor`. */
export async function pull(
  trx: Db,
  userId: string,
  cursor: number,
  head: Head | null,
): Promise<{ rows: Row[]; cursor: number; remaining: number }> {
  if (!head || cursor >= head.seq) return { rows: [], cursor, remaining: 0 };
  const own = trx.selectFrom('records').where('userId', '=', userId);
  const next = own
    .selectAll()
    .select(sql<number>`sum(size) over (order by seq) - size`.as('bytesBefore'))
    .where('seq', '>', cursor)
    .orderBy('seq')
    .limit(PAGE_ROWS);
  const rows = await trx
    .selectFrom(next.as('next'))
    .select(['id', 'kind', 'revs', 'twin', 'data', 'seq'])
    .where('bytesBefore', '<', PAGE_BYTES)
    .orderBy('seq')
    .execute();

  const last = rows.at(-1)?.seq ?? head.seq;
  if (last === head.seq) return { rows, cursor: last, remaining: 0 };
  const { remaining } = await own
    .select(({ fn }) => fn.countAll<number>().as('remaining'))
    .where('seq', '>', last)
    .executeTakeFirstOrThrow();
  return { rows, cursor: last, remaining };
}
