import type { Mutation, Result, Row, SyncRequest } from '@grief/shared/contract/sync';
import type { Db } from '../../db/connect';
import type { RecordTables } from '../../db/tables/records';
import { ALLOWANCE_BYTES, FULL, growth } from './allowance';
import { merge } from './merge';
import { validate } from './validate';

export interface Account {
  userId: string;
  /** The number of the newest row. */
  seq: number;
  usedBytes: number;
}

type Receipt = RecordTables['syncReceipts'];

interface Batch extends SyncRequest {
  /** The mutations of this device's previous request. */
  justWritten: string[];
}

interface Known {
  rows: Map<string, Row>;
  /** The record that each earlier mutation went to. */
  receipts: Map<string, string>;
}

async function readKnown(trx: Db, userId: string, mutations: Mutation[]): Promise<Known> {
  const mids = mutations.map(({ mid }) => mid);
  const receipts = await trx
    .selectFrom('syncReceipts')
    .select(['mid', 'recordId'])
    .where('userId', '=', userId)
    .where('mid', 'in', mids)
    .execute();
  const rows = await trx
    .selectFrom('records')
    .select(['id', 'kind', 'revs', 'twin', 'data'])
    .where('userId', '=', userId)
    .where('id', 'in', [
      ...mids,
      ...mutations.map(({ id }) => id),
      ...receipts.map(({ recordId }) => recordId),
    ])
    .execute();
  return {
    rows: new Map(rows.map((row) => [row.id, row])),
    receipts: new Map(receipts.map(({ mid, recordId }) => [mid, recordId])),
  };
}

/** The row that a mutation has already made, if it has been here before. */
function earlierOutcome({ rows, receipts }: Known, { mid, id }: Mutation): Row | undefined {
  const row = rows.get(id);
  return rows.get(receipts.get(mid) ?? mid) ?? (row?.revs.includes(mid) ? row : undefined);
}

async function writeRows(
  trx: Db,
  { userId, usedBytes, seq: after }: Account,
  rows: Row[],
  receipts: Receipt[],
): Promise<number> {
  const seq = after + rows.length;
  const values = rows.map(({ data, ...row }, index) => ({
    ...row,
    userId,
    seq: after + index + 1,
    data: data === null ? null : JSON.stringify(data),
  }));
  await trx
    .with('moved', (db) => db.updateTable('syncHeads').set({ seq, usedBytes }).where('userId', '=', userId))
    .with('receipted', (db) =>
      db
        .insertInto('syncReceipts')
        .values(receipts)
        .onConflict((conflict) => conflict.columns(['userId', 'mid']).doUpdateSet({ seen: null })),
    )
    .insertInto('records')
    .values(values)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id']).doUpdateSet(({ ref }) => ({
        revs: ref('excluded.revs'),
        seq: ref('excluded.seq'),
        data: ref('excluded.data'),
      })),
    )
    .execute();
  return seq;
}

/** Applies a batch in order, in three statements whatever its size. The caller holds the lock on the user's head. */
export async function push(
  trx: Db,
  { userId, seq, usedBytes }: Account,
  { mutations, seen, justWritten }: Batch,
  now: Date,
): Promise<{ results: Result[]; seq: number }> {
  if (mutations.length === 0) return { results: [], seq };
  const known = await readKnown(trx, userId, mutations);
  const changed = new Map<string, Row>();
  const receipts = new Map<string, Receipt>();

  const results = mutations.map((mutation): Result => {
    const { mid, id, kind } = mutation;
    const earlier = earlierOutcome(known, mutation);
    if (earlier) return { mid, status: 'saved', row: earlier };

    const current = known.rows.get(id);
    if (current && current.kind !== kind)
      return { mid, status: 'invalid', problem: 'This has the id of something else.' };
    const checked = validate(userId, mutation);
    if ('problem' in checked) return { mid, status: 'invalid', ...checked };

    const written = merge(current, { ...mutation, ...checked }, now);
    const [own] = written;
    if (!own) return { mid, status: 'deleteRefused', row: current as Row };
    const needed = growth(known.rows, written);
    if (needed > 0 && usedBytes + needed > ALLOWANCE_BYTES) {
      // Deleting what never got in needs no room.
      return own.data === null
        ? { mid, status: 'saved', row: own }
        : { mid, status: 'invalid', problem: FULL };
    }

    usedBytes += needed;
    for (const row of written) {
      known.rows.set(row.id, row);
      changed.set(row.id, row);
    }
    known.receipts.set(mid, own.id);
    receipts.set(mid, { userId, mid, recordId: own.id, seq, seen: seen?.tag ?? null });
    // Another device may hold a version that stood for a while, and would send it back as new after a restore.
    const replaced = own.id === id ? current?.revs[0] : undefined;
    if (replaced && !justWritten.includes(replaced))
      receipts.set(replaced, { userId, mid: replaced, recordId: id, seq, seen: null });
    return { mid, status: 'saved', row: own };
  });

  if (changed.size === 0) return { results, seq };
  const account = { userId, seq, usedBytes };
  return { results, seq: await writeRows(trx, account, [...changed.values()], [...receipts.values()]) };
}
