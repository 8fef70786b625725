import type { ChatMessage, Conversation, SessionTemplate } from '@grief/shared/contract/chat';
import { showsCard } from '@grief/shared/crisis/risk';
import { ORPCError } from '@orpc/server';
import type { SelectQueryBuilder } from 'kysely';
import { mayBeAtRisk } from '../../core/ai/ai';
import { toThread, type ThreadRow } from '../../core/chat-threads';
import type { UserContext } from '../../core/procedures';
import type { Db } from '../../db/connect';
import type { Tables } from '../../db/tables';
import { plainSummary } from './templates';

export function missing(): Error {
  return new ORPCError('NOT_FOUND', { message: 'That conversation is not here. It may have been deleted.' });
}

export function ownThread(
  db: Db,
  userId: string,
  threadId: string,
): SelectQueryBuilder<Tables, 'chatThreads', ThreadRow> {
  return db.selectFrom('chatThreads').selectAll().where('id', '=', threadId).where('userId', '=', userId);
}

/** Only for a thread that is known to be the caller's. */
export function messagesOf(
  db: Db,
  threadId: string,
): SelectQueryBuilder<Tables, 'chatMessages', ChatMessage> {
  return db
    .selectFrom('chatMessages')
    .select(['id', 'position', 'role', 'text', 'status', 'risk', 'stepIndex', 'createdAt'])
    .where('threadId', '=', threadId);
}

/** Locks the user's thread, making it first if it is new. */
export async function openThread(
  trx: Db,
  { user, clock }: UserContext,
  fields: Pick<ThreadRow, 'id' | 'title' | 'sessionTemplateId'>,
): Promise<ThreadRow> {
  await trx
    .insertInto('chatThreads')
    .values({ ...fields, userId: user.id, createdAt: clock.now(), updatedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return ownThread(trx, user.id, fields.id).forUpdate().executeTakeFirstOrThrow(missing);
}

/** The thread as it stands, with the message at `position` and its reply if there is one. */
export async function readExchange(
  { db, user, clock }: UserContext,
  threadId: string,
  position: number,
): Promise<Conversation> {
  const row = await ownThread(db, user.id, threadId).executeTakeFirstOrThrow(missing);
  const messages = await messagesOf(db, threadId)
    .where('position', 'in', [position, position + 1])
    .orderBy('position')
    .execute();
  return { thread: toThread(row, clock.now()), messages };
}

/** Why a guided session cannot go on, if it cannot. One that was begun with Premium can be finished without it. */
export function sessionRefusal(
  { user, clock }: UserContext,
  row: ThreadRow,
  template: SessionTemplate,
): Error | undefined {
  if (toThread(row, clock.now()).status !== 'active') {
    return new ORPCError('CONFLICT', {
      message: 'This session has ended. You can begin it again at any time.',
    });
  }
  if (template.premium && !user.premium && !row.charged) {
    return new ORPCError('PAYMENT_REQUIRED', {
      message: 'This guided session is part of Premium.',
      data: { reason: 'session' },
    });
  }
  return undefined;
}

/** The user's answers to a session's steps, without what they said in a crisis or in reply to the help. */
async function answersIn(db: Db, threadId: string): Promise<ChatMessage[]> {
  const own = await messagesOf(db, threadId).where('role', '=', 'user').orderBy('position').execute();
  return own.filter(
    ({ risk, status }, index) =>
      status === 'sent' && !showsCard(risk) && !mayBeAtRisk(own[index - 1]?.risk ?? 'none'),
  );
}

/** Moves a session past step `from`, once however often it is asked, and completes it after the last. */
export async function advance(
  trx: Db,
  threadId: string,
  template: SessionTemplate,
  from: number,
): Promise<void> {
  const summary =
    from + 1 === template.steps.length ? plainSummary(template, await answersIn(trx, threadId)) : null;
  await trx
    .updateTable('chatThreads')
    .set({ stepIndex: from + 1, summary })
    .where((thread) => thread.and({ id: threadId, stepIndex: from }))
    .execute();
}
