import { MAX_LINES } from '@grief/shared/contract/funeral';
import { ORPCError } from '@orpc/server';
import { writeInSpace } from '../../core/access';
import type { UserContext } from '../../core/procedures';
import type { Db } from '../../db/connect';

export function editPlan(
  context: UserContext,
  { spaceId }: { spaceId: string },
  work: (trx: Db) => Promise<unknown>,
): Promise<void> {
  return writeInSpace(
    context,
    { spaceId, action: 'editPlan', topic: 'funeral' },
    async (trx) => void (await work(trx)),
  );
}

/** The place for a new task or cost, at the end of its list. There is none if the list has that id already. */
export async function placeFor(
  trx: Db,
  table: 'funeralTasks' | 'funeralCosts',
  { spaceId, id }: { spaceId: string; id: string },
): Promise<number | undefined> {
  const lines = await trx.selectFrom(table).select(['id', 'order']).where('spaceId', '=', spaceId).execute();
  if (lines.some((line) => line.id === id)) return undefined;
  if (lines.length >= MAX_LINES) {
    throw new ORPCError('CONFLICT', {
      message: `This list holds up to ${MAX_LINES}. Please delete one first.`,
    });
  }
  return Math.max(0, ...lines.map(({ order }) => order)) + 1;
}
