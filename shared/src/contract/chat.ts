import { asyncIteratorObject, oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { Risk } from '../crisis/risk';
import { Instant } from '../dates';
import { Id, line, text } from '../text';

export const DAILY_MESSAGES = { free: 10, premium: 200 };

export const AiUsage = z.object({
  used: z.int(),
  limit: z.int(),
  model: z.enum(['ready', 'starting', 'unavailable']),
});
export type AiUsage = z.infer<typeof AiUsage>;

/** What any route that runs the model streams while it has nothing else to say. One comes every few seconds. */
export const AiProgress = z.discriminatedUnion('type', [
  /** The words are still being screened, and are not stored yet. */
  z.object({ type: z.literal('reading') }),
  z.object({ type: z.literal('waiting'), ahead: z.int() }),
  z.object({ type: z.literal('writing') }),
]);
export type AiProgress = z.infer<typeof AiProgress>;

export const SessionTemplate = z.object({
  id: z.string(),
  title: z.string(),
  about: z.string(),
  premium: z.boolean(),
  /** `topic` heads the step's answer in the summary. */
  steps: z
    .array(z.object({ topic: z.string(), question: z.string() }))
    .min(4)
    .max(8),
});
export type SessionTemplate = z.infer<typeof SessionTemplate>;

export const ChatThread = z.object({
  id: Id,
  kind: z.enum(['free', 'guided']),
  title: z.string(),
  sessionTemplateId: z.string().nullable(),
  stepIndex: z.int(),
  status: z.enum(['active', 'completed', 'abandoned']),
  summary: z.string().nullable(),
  createdAt: Instant,
  updatedAt: Instant,
});
export type ChatThread = z.infer<typeof ChatThread>;

export const ChatMessage = z.object({
  id: Id,
  position: z.int(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** A user's message is `sent` once it has its reply. */
  status: z.enum(['sending', 'sent', 'failed']),
  /** On a reply, the help that the model's own words called for. */
  risk: Risk,
  stepIndex: z.int(),
  createdAt: Instant,
});
export type ChatMessage = z.infer<typeof ChatMessage>;

export const Conversation = z.object({ thread: ChatThread, messages: z.array(ChatMessage) });
export type Conversation = z.infer<typeof Conversation>;

export const ChatEvent = z.discriminatedUnion('type', [
  /** The message is stored. It comes again, with the reply, as `done`. */
  Conversation.extend({ type: z.enum(['accepted', 'done']) }),
  AiProgress,
  z.object({ type: z.literal('text'), text: z.string() }),
]);
export type ChatEvent = z.infer<typeof ChatEvent>;

export const MessageText = text(4000).trim().min(1, 'Please write something first.');

/** The app chooses the id. A thread is made by the first thing that is done in it. */
const ThreadRef = z.object({ threadId: Id, sessionTemplateId: line(80).optional() });
export type ThreadRef = z.infer<typeof ThreadRef>;

const NewMessage = ThreadRef.extend({ messageId: Id, text: MessageText });
export type NewMessage = z.infer<typeof NewMessage>;

export const chat = {
  usage: oc.meta(openapi({ method: 'GET', path: '/ai/usage' })).output(AiUsage),
  templates: oc.meta(openapi({ method: 'GET', path: '/ai/sessions' })).output(z.array(SessionTemplate)),
  /** Sending the same `messageId` again is a resend: it is charged once, and gets one reply. */
  send: oc
    .meta(openapi({ method: 'POST', path: '/ai/chat' }))
    .input(NewMessage)
    .output(asyncIteratorObject(ChatEvent)),
  /** A hint that the user has begun to type. */
  preload: oc.meta(openapi({ method: 'POST', path: '/ai/chat/preload' })).input(ThreadRef),
  skipStep: oc
    .meta(openapi({ method: 'POST', path: '/ai/threads/{threadId}/skip' }))
    .input(ThreadRef.extend({ stepIndex: z.int().min(0).max(8) }))
    .output(ChatThread),
  list: oc
    .meta(openapi({ method: 'GET', path: '/ai/threads' }))
    .input(z.object({ kind: ChatThread.shape.kind, limit: z.int().min(1).max(10_000).default(50) }))
    .output(z.object({ threads: z.array(ChatThread), more: z.boolean() })),
  /** Gives the messages from the position `from`, or else the latest hundred. */
  get: oc
    .meta(openapi({ method: 'GET', path: '/ai/threads/{threadId}' }))
    .input(z.object({ threadId: Id, from: z.int32().optional() }))
    .output(Conversation),
  remove: oc
    .meta(openapi({ method: 'DELETE', path: '/ai/threads/{threadId}' }))
    .input(z.object({ threadId: Id })),
};
