import type { ChatMessage, ChatThread, Conversation } from '@grief/shared/contract/chat';
import type { Selectable } from 'kysely';
import type { Db } from '../db/connect';
import type { Tables } from '../db/tables';

const ABANDONED_AFTER_MS = 24 * 3_600_000;

export type ThreadRow = Selectable<Tables['chatThreads']>;

export function toThread({ userId, charged, ...row }: ThreadRow, now: Date): ChatThread {
  if (row.sessionTemplateId === null) return { ...row, kind: 'free', status: 'active' };
  const left = now.getTime() - Date.parse(row.updatedAt) >= ABANDONED_AFTER_MS;
  return {
    ...row,
    kind: 'guided',
    status: row.summary !== null ? 'completed' : left ? 'abandoned' : 'active',
  };
}

/** Every conversation and guided session of a user's, oldest first, for their export. */
export async function readConversations(db: Db, userId: string, now: Date): Promise<Conversation[]> {
  const own = db.selectFrom('chatThreads').where('userId', '=', userId);
  const threads = await own.selectAll().orderBy('createdAt').execute();
  const messages = await db
    .selectFrom('chatMessages')
    .selectAll()
    .where('threadId', 'in', own.select('id'))
    .orderBy('position')
    .execute();

  const conversations = new Map(
    threads.map((row) => [row.id, { thread: toThread(row, now), messages: [] as ChatMessage[] }]),
  );
  for (const { threadId, ...message } of messages) conversations.get(threadId)?.messages.push(message);
  return [...conversations.values()];
}
