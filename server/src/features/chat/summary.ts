import companion from '@grief/content/companion.json';
import type { AiProgress, ChatThread } from '@grief/shared/contract/chat';
import { cleanText } from '@grief/shared/text';
import type { Call } from '../../core/ai/call';
import { checkedReply } from '../../core/ai/checked-reply';
import type { UserContext } from '../../core/procedures';
import type { Background } from './prompt';

/**
 * A finished session already has a summary in the user's own words. This puts a few sentences of the model's above
 * it, if the model gives some that pass every check. Returns the summary as it then stands.
 */
export async function* improveSummary(
  { db }: UserContext,
  call: Call,
  { system, names }: Background,
  { id, summary: own }: ChatThread,
  signal: AbortSignal | undefined,
): AsyncGenerator<AiProgress, string | null> {
  const turns = [{ role: 'user', text: `${own}\n\n${companion.summary}` } as const];
  const sentences = call.sentences({ system, turns, maxTokens: 140, temperature: 0.2 }, signal);
  let overview = '';
  try {
    for await (const event of checkedReply(
      sentences,
      { sentences: 3, mayAsk: false },
      { names, told: [own ?? ''] },
    )) {
      if (event.type === 'withheld') return own;
      if (event.type === 'text') overview += event.text;
      else yield event;
    }
  } catch {
    return own;
  }
  const summary = `${cleanText(overview)}\n\n${own}`.trim();
  await db.updateTable('chatThreads').set({ summary }).where('id', '=', id).execute();
  return summary;
}
