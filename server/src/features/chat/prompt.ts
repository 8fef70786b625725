import companion from '@grief/content/companion.json';
import type { ChatMessage, SessionTemplate } from '@grief/shared/contract/chat';
import { daysBetween } from '@grief/shared/dates';
import { RELATIONSHIPS, type Person } from '@grief/shared/records/person';
import type { Known } from '../../core/ai/checks/check';
import type { UserContext } from '../../core/procedures';
import { readRecords } from '../../core/records';
import type { Prompt, Turn } from '../../ports/ai';
import { messagesOf } from './threads';

const LEAST_HISTORY = 20;
const HISTORY_BLOCK = 10;
const MOST_PEOPLE = 5;

/** What the model is told before the user's next message. */
export type Background = Prompt & Known;

/** Coarse, so that the prompt, and the model's cache of it, seldom changes. */
function timeSince(days: number): string {
  if (days < 2) return 'in the last day or so';
  if (days < 14) return days < 7 ? 'a few days ago' : 'about a week ago';
  if (days < 60) return `about ${Math.round(days / 7)} weeks ago`;
  return days < 700
    ? `about ${Math.round(days / 30.4)} months ago`
    : `about ${Math.round(days / 365)} years ago`;
}

function describeLoss({ name, relationship, deathDate }: Person, today: string): string {
  const who =
    relationship && relationship !== 'other'
      ? RELATIONSHIPS[relationship].replace('My', 'Their')
      : 'Someone they knew';
  const when = deathDate ? ` ${timeSince(daysBetween(deathDate, today))}` : '';
  return `${who}${name ? `, ${name},` : ''} died${when}.`;
}

export function toTurn({ role, text, stepIndex }: ChatMessage, template: SessionTemplate | undefined): Turn {
  const question = role === 'user' && template?.steps[stepIndex]?.question;
  return { role, text: question ? `I was asked: ${question}\nMy answer: ${text}` : text };
}

/** At least the last 20 answered messages. Older ones go ten at a time, so that most turns keep the same start. */
async function readHistory({ db }: UserContext, threadId: string, before?: number): Promise<ChatMessage[]> {
  const latest = await messagesOf(db, threadId)
    .select((all) => all.fn.countAll<number>().over().as('total'))
    .where('status', '=', 'sent')
    .$if(before !== undefined, (messages) => messages.where('position', '<', before as number))
    .orderBy('position', 'desc')
    .limit(LEAST_HISTORY + HISTORY_BLOCK)
    .execute();
  return latest.slice(0, LEAST_HISTORY + ((latest[0]?.total ?? 0) % HISTORY_BLOCK)).reverse();
}

export async function readBackground(
  context: UserContext,
  template: SessionTemplate | undefined,
  threadId: string | undefined,
  before?: number,
): Promise<Background> {
  const { db, user, clock } = context;
  const people = (await readRecords(db, user.id, 'person', MOST_PEOPLE)).map(({ data }) => data);
  const history = threadId ? await readHistory(context, threadId, before) : [];
  const today = clock.now().toISOString().slice(0, 10);
  const about = [
    `You are talking with ${user.displayName}.`,
    ...people.map((each) => describeLoss(each, today)),
  ];
  const babyDied = people.some(({ relationship }) => relationship === 'baby');
  return {
    system: [...companion.system, about.join(' '), ...(babyDied ? companion.afterABaby : [])].join('\n'),
    turns: history.map((message) => toTurn(message, template)),
    told: history.flatMap(({ role, text }) => (role === 'user' ? text : [])),
    names: people.map(({ name }) => name).filter(Boolean),
  };
}
