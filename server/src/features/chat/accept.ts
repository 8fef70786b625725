import companion from '@grief/content/companion.json';
import type { ChatMessage, NewMessage, SessionTemplate } from '@grief/shared/contract/chat';
import { highestRisk, SUPPORT_WORDS, type Risk } from '@grief/shared/crisis/risk';
import { derivedId } from '@grief/shared/ids';
import { ORPCError } from '@orpc/server';
import { mayBeAtRisk } from '../../core/ai/ai';
import type { Call } from '../../core/ai/call';
import { requireAi } from '../../core/ai/refusals';
import type { ThreadRow } from '../../core/chat-threads';
import type { UserContext } from '../../core/procedures';
import type { Db } from '../../db/connect';
import { planReply, RECENT_MESSAGES, type Plan } from './plan';
import { readBackground, type Background } from './prompt';
import { excerpt, templateOf } from './templates';
import { messagesOf, openThread, ownThread, sessionRefusal } from './threads';

/** A message that is stored, with all that is needed to answer it. */
export interface Accepted {
  threadId: string;
  message: ChatMessage;
  /** The session whose step the message answers. */
  template: SessionTemplate | undefined;
  background: Background;
  plan: Plan;
  /** Null when the written words are the whole reply. */
  call: Call | null;
}

async function earlierRisks(db: Db, threadId: string, before: number | undefined): Promise<Risk[]> {
  const rows = await db
    .selectFrom('chatMessages')
    .select('risk')
    .where((message) => message.and({ threadId, role: 'user' }))
    .$if(before !== undefined, (messages) => messages.where('position', '<', before as number))
    .orderBy('position')
    .execute();
  return rows.map(({ risk }) => risk);
}

/** Of all the sessions that a user has begun, only the latest may run past the day's limit. */
async function isSessionInProgress(trx: Db, { id, userId }: ThreadRow): Promise<boolean> {
  const latest = await trx
    .selectFrom('chatThreads')
    .select('id')
    .where((thread) => thread.and({ userId, charged: true }))
    .where('sessionTemplateId', 'is not', null)
    .orderBy('updatedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.id === id;
}

async function storeMessage(
  trx: Db,
  { id: threadId, stepIndex }: ThreadRow,
  fields: Pick<ChatMessage, 'id' | 'text' | 'risk' | 'createdAt'>,
): Promise<ChatMessage> {
  const last = await messagesOf(trx, threadId)
    .where('role', '=', 'user')
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  const position = last ? last.position + 2 : 0;
  await trx
    .insertInto('chatMessages')
    .values({ ...fields, threadId, position, stepIndex, role: 'user', status: 'sending' })
    .onConflict((conflict) =>
      conflict
        .columns(['threadId', 'id'])
        .doUpdateSet({ status: 'sending' })
        .where('chatMessages.status', '=', 'failed'),
    )
    .execute();
  return messagesOf(trx, threadId).where('id', '=', fields.id).executeTakeFirstOrThrow();
}

/** Where a message stands in its thread. */
interface Place {
  existing: ThreadRow | undefined;
  template: SessionTemplate | undefined;
  /** The message as it was stored, if it has been sent before. */
  resent: ChatMessage | undefined;
  earlier: Risk[];
}

export async function findPlace({ db, user }: UserContext, input: NewMessage): Promise<Place> {
  const { threadId, messageId } = input;
  requireAi(user);
  const existing = await ownThread(db, user.id, threadId).executeTakeFirst();
  const template = templateOf((existing ?? input).sessionTemplateId);
  const resent = existing && (await messagesOf(db, threadId).where('id', '=', messageId).executeTakeFirst());
  if (resent && (resent.role !== 'user' || resent.text !== input.text)) {
    throw new ORPCError('CONFLICT', { message: 'A different message was already sent with that id.' });
  }

  const earlier = existing ? await earlierRisks(db, threadId, resent?.position) : [];
  return { existing, template, resent, earlier };
}

/** Stores a screened message and counts it, in one transaction. A refusal leaves nothing behind. */
export async function accept(
  context: UserContext,
  { threadId, messageId, text }: NewMessage,
  { existing, template, resent, earlier }: Place,
  risk: Risk,
): Promise<Accepted> {
  const { ai, db, user, clock } = context;
  const background = await readBackground(context, template, existing?.id, resent?.position);
  const known = { names: background.names, told: [...background.told, text] };
  // What follows the direct question or the card is an answer to that, and not to a session's step.
  const answering = mayBeAtRisk(earlier.at(-1) ?? 'none') ? undefined : template;
  const plan = planReply({ known, risk, earlier, guided: Boolean(answering) });
  // Someone who has just been told that they can keep writing must not meet a refusal in their next breath.
  const standing = highestRisk([risk, ...earlier.slice(-RECENT_MESSAGES)]);

  return db.transaction().execute(async (trx) => {
    const title = template?.title ?? excerpt(text, 70);
    const thread = await openThread(trx, context, {
      id: threadId,
      title,
      sessionTemplateId: template?.id ?? null,
    });
    const createdAt = clock.now().toISOString();
    const message = await storeMessage(trx, thread, { id: messageId, text, risk, createdAt });
    const accepted = { threadId, message, template: answering, background, plan, call: null };
    if (message.status === 'sent') return accepted;

    const opening = mayBeAtRisk(risk) ? SUPPORT_WORDS[risk] : companion.cannotReply;
    const writtenOnly = mayBeAtRisk(standing) && { ...accepted, plan: { opening } };
    const refusal = template && sessionRefusal(context, thread, template);
    if (refusal && writtenOnly) return writtenOnly;
    if (refusal) throw refusal;

    const beyondLimit = answering && (await isSessionInProgress(trx, thread));
    await trx.updateTable('chatThreads').set({ updatedAt: createdAt }).where('id', '=', threadId).execute();
    if (!plan.model) return accepted;
    const call = await ai.begin(trx, user, {
      id: derivedId(threadId, messageId),
      risk: standing,
      beyondLimit,
    });
    return !call && writtenOnly ? writtenOnly : { ...accepted, call };
  });
}
