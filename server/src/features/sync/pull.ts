import type { Row } from '@grief/shared/contract/sync';
import type { Db } from '../../db/connect';

const PAGE_ROWS = 500;

/** The next page of a user's rows after `cursor`. */
export async function pull(
  trx: Db,
  userId: string,
  cursor: number,
): Promise<{ rows: Row[]; cursor: number; remaining: number }> {
  const unseen = trx.selectFrom('records').where('userId', '=', userId).where('seq', '>', cursor);
  const rows = await unseen
    .select(['id', 'kind', 'revs', 'twin', 'data', 'seq'])
    .orderBy('seq')
    .limit(PAGE_ROWS)
    .execute();
  const { count } =
    rows.length < PAGE_ROWS
      ? { count: rows.length }
      : await unseen.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  return { rows, cursor: rows.at(-1)?.seq ?? cursor, remaining: count - rows.length };
}
