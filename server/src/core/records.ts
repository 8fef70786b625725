import type { DataOf, Kind } from '@grief/shared/records/kinds';
import type { Db } from '../db/connect';

/** A user's private records of one kind, most recently changed first. */
export function readRecords<K extends Kind>(
  db: Db,
  userId: string,
  kind: K,
  limit: number,
): Promise<{ id: string; data: DataOf<K> }[]> {
  return db
    .selectFrom('records')
    .select(['id', 'data'])
    .where('userId', '=', userId)
    .where('kind', '=', kind as Kind)
    .where('data', 'is not', null)
    .orderBy('seq', 'desc')
    .limit(limit)
    .$castTo<{ id: string; data: DataOf<K> }>()
    .execute();
}
