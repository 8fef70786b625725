import companion from '@grief/content/companion.json';
import type { ChatEvent } from '@grief/shared/contract/chat';
import { showsCard, SUPPORT_WORDS } from '@grief/shared/crisis/risk';
import { checkedReply } from '../../core/ai/checked-reply';
import { noAnswer } from '../../core/ai/refusals';
import type { ModelEvent } from '../../core/ai/runner';
import type { UserContext } from '../../core/procedures';
import type { Accepted } from './accept';
import { conclude, type Reply } from './conclude';
import { toTurn } from './prompt';
import { improveSummary } from './summary';
import { readExchange } from './threads';

const REPLY = { maxTokens: 160, temperature: 0.6 };

/** The model's part of a reply. A sentence that is withheld ends it, with a written line or with `danger`. */
async function* modelWords(
  { message, template, background, plan, call }: Accepted,
  signal: AbortSignal | undefined,
): AsyncGenerator<ModelEvent | { type: 'danger' }> {
  if (!call || !plan.model) return;
  const { system, turns, names, told } = background;
  const { text } = toTurn(message, template);
  // The note goes last, so that it leaves the model's cache of the conversation intact.
  const newest = { role: 'user', text: plan.model.note ? `${text}\n\n(${plan.model.note})` : text } as const;
  const alreadySaid = turns.flatMap((turn) => (turn.role === 'assistant' ? turn.text : [])).join('\n');

  const sentences = call.sentences({ system, turns: [...turns, newest], ...REPLY }, signal);
  const known = { names, told: [...told, message.text] };
  let gap = '';
  for await (const event of checkedReply(sentences, plan.model, known, alreadySaid)) {
    if (event.type !== 'withheld') yield event;
    // Beside the card, the written words have already said all that is needed.
    else if (showsCard(message.risk)) return;
    else if (event.reason === 'danger') return yield { type: 'danger' };
    else return yield { type: 'text', text: gap + companion.lines[event.reason] };
    if (event.type === 'text') gap = ' ';
  }
  if (!gap && !plan.opening) yield { type: 'text', text: companion.lines.listening };
}

/** Streams the reply, and stores what there is of it however the stream ends. */
async function* write(
  context: UserContext,
  accepted: Accepted,
  signal?: AbortSignal,
): AsyncGenerator<ChatEvent> {
  const { threadId, message, plan } = accepted;
  const withoutModel: Reply = { text: plan.opening ?? '', risk: 'none', fromModel: false };
  let reply = withoutModel;
  try {
    yield { type: 'accepted', ...(await readExchange(context, threadId, message.position)) };
    let { text } = withoutModel;
    if (text) yield { type: 'text', text };
    for await (const event of modelWords(accepted, signal)) {
      if (event.type === 'danger') reply = { text: SUPPORT_WORDS.crisis, risk: 'crisis', fromModel: false };
      else if (event.type !== 'text') yield event;
      else {
        const more = text && !reply.fromModel ? `\n\n${event.text}` : event.text;
        reply = { text: (text += more), risk: 'none', fromModel: true };
        yield { type: 'text', text: more };
      }
    }
  } catch (error) {
    // Someone who pressed Stop keeps what they had read. After a failure, only written words are worth keeping.
    if (!signal?.aborted) reply = withoutModel;
    if (!reply.text) throw error;
  } finally {
    await conclude(context, accepted, reply);
  }
}

export async function* answer(
  context: UserContext,
  accepted: Accepted,
  signal: AbortSignal | undefined,
): AsyncGenerator<ChatEvent> {
  const { threadId, message, call, background } = accepted;
  if (message.status !== 'sent') yield* write(context, accepted, signal);
  const { thread, messages } = await readExchange(context, threadId, message.position);
  // A resend has taken over, and will store its own reply.
  if (messages.length < 2) throw noAnswer();
  const summary =
    call && thread.summary
      ? yield* improveSummary(context, call, background, thread, signal)
      : thread.summary;
  yield { type: 'done', thread: { ...thread, summary }, messages };
}
