import { showsCard, type Risk } from '@grief/shared/crisis/risk';
import { newId } from '@grief/shared/ids';
import { cleanText } from '@grief/shared/text';
import { countReferral } from '../../core/ai/screening';
import type { UserContext } from '../../core/procedures';
import type { Db } from '../../db/connect';
import type { Accepted } from './accept';
import { advance, messagesOf, ownThread } from './threads';

export interface Reply {
  /** Empty if the message got no answer. */
  text: string;
  risk: Risk;
  /** Only a reply that the model had a part in is charged for. */
  fromModel: boolean;
}

async function store(trx: Db, { user, clock }: UserContext, accepted: Accepted, reply: Reply): Promise<void> {
  const { threadId, message, template, call } = accepted;
  const { position, stepIndex } = message;
  const thread = await ownThread(trx, user.id, threadId).forUpdate().executeTakeFirst();
  const answered = await messagesOf(trx, threadId)
    .where('position', '=', position + 1)
    .executeTakeFirst();
  if (answered) return;
  const takenOver = reply.fromModel && !(await call?.settle(trx));
  if (takenOver || !thread) return;

  await trx
    .updateTable('chatMessages')
    .set({ status: reply.text ? 'sent' : 'failed' })
    .where((row) => row.and({ threadId, position }))
    .execute();
  if (!reply.text) return;
  await trx
    .insertInto('chatMessages')
    .values({
      id: newId(),
      threadId,
      position: position + 1,
      stepIndex,
      role: 'assistant',
      status: 'sent',
      text: cleanText(reply.text),
      risk: reply.risk,
      createdAt: clock.now(),
    })
    .execute();
  if (!reply.fromModel) return;
  await trx.updateTable('chatThreads').set({ charged: true }).where('id', '=', threadId).execute();
  if (template && !showsCard(message.risk)) await advance(trx, threadId, template, stepIndex);
}

/** The reply, the charge and the step are stored together or not at all. */
export async function conclude(context: UserContext, accepted: Accepted, reply: Reply): Promise<void> {
  try {
    await context.db.transaction().execute((trx) => store(trx, context, accepted, reply));
    if (showsCard(reply.risk)) await countReferral(context);
  } finally {
    await accepted.call?.refund();
  }
}
