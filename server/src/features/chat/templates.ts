import companion from '@grief/content/companion.json';
import sessions from '@grief/content/guided-sessions.json';
import { SessionTemplate, type ChatMessage } from '@grief/shared/contract/chat';
import { ORPCError } from '@orpc/server';

export const TEMPLATES = SessionTemplate.array().parse(sessions);

export function templateOf(id: string | null | undefined): SessionTemplate | undefined {
  const template = TEMPLATES.find((each) => each.id === id);
  if (id && !template) throw new ORPCError('NOT_FOUND', { message: 'That guided session is not available.' });
  return template;
}

/** The opening words, on one line. */
export function excerpt(text: string, length: number): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  const opening = letters.slice(0, length).join('');
  return letters.length > length ? `${opening.replace(/[\s,.;:]+\S{0,20}$/, '')}…` : opening;
}

/** A summary in the user's own words, which needs no model. */
export function plainSummary(
  { steps }: SessionTemplate,
  answers: Pick<ChatMessage, 'stepIndex' | 'text'>[],
): string {
  const lines = steps.flatMap(({ topic }, index) => {
    const answer = answers.findLast(({ stepIndex }) => stepIndex === index);
    return answer ? `${topic}: ${excerpt(answer.text, 300)}` : [];
  });
  return lines.join('\n') || companion.nothingWritten;
}
