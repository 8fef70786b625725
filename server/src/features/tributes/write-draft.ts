import prompts from '@grief/content/tributes.json';
import type { TributeEvent } from '@grief/shared/contract/tributes';
import { showsCard } from '@grief/shared/crisis/risk';
import { screenText } from '@grief/shared/crisis/rules';
import type { TributeBrief } from '@grief/shared/records/tribute-draft';
import { countWords, joinParagraphs, plainDraft, type Paragraph } from '@grief/shared/tributes/plain-draft';
import type { Call } from '../../core/ai/call';
import { isFinished } from '../../core/ai/sentences';
import type { ModelRequest } from '../../ports/ai';
import { invents, overlap } from './inventions';

/** Asked for much more than the notes hold, a model makes the rest up. */
const MOST_GROWTH = 1.2;
const LEEWAY = 0.2;

const SENTENCES = new Intl.Segmenter('en', { granularity: 'sentence' });

function wordsIn(paragraphs: Paragraph[]): number {
  return countWords(paragraphs.map(({ text }) => text).join(' '));
}

function requestFor({ type, tone }: TributeBrief, notes: string, words: number): ModelRequest {
  return {
    system: `${prompts.system} ${prompts.types[type]} ${prompts.tones[tone]}`,
    turns: [
      {
        role: 'user',
        text: `Notes:\n${notes}\n\nWrite these notes as one paragraph of about ${Math.round(words)} words.`,
      },
    ],
    maxTokens: Math.ceil(words * 2) + 30,
    temperature: 0.4,
  };
}

/** The first sentences of the user's own, as near to a number of words as whole ones come. */
function shortened(notes: string, words: number): string {
  let kept = '';
  for (const { segment } of SENTENCES.segment(notes)) {
    if (kept && countWords(kept) + countWords(segment) / 2 > words) break;
    kept += segment;
  }
  return kept.trim();
}

/**
 * Has the model reword the plain draft a paragraph at a time, each to its share of the words that are left. If it
 * invents anything, or loses too much, that paragraph goes back to the user's own words.
 */
export async function* writeDraft(
  call: Pick<Call, 'sentences'>,
  brief: TributeBrief,
  signal?: AbortSignal,
): AsyncGenerator<TributeEvent, { text: string; byAi: boolean }> {
  const plain = plainDraft(brief);
  const written: string[] = [];
  let byAi = false;

  async function* reword(notes: string, words: number): AsyncGenerator<TributeEvent, string | undefined> {
    // Only this paragraph's notes count, so that a name or a year cannot move from one story to another.
    const known = `${notes} ${brief.answers.name} ${Object.values(brief.answers)
      .join(' ')
      .match(/\b(s?he|his|her)\b/gi)}`;
    let text = '';
    for await (const event of call.sentences(requestFor(brief, notes, words), signal)) {
      if (event.type !== 'text') {
        yield event;
        continue;
      }
      const sentence = event.text.replace(/[*#_]/g, '').trim();
      if (!isFinished(sentence)) continue;
      // What follows once the notes have all been told is only padding.
      if (invents(sentence, known) || showsCard(screenText(sentence)))
        return overlap(notes, text) > 0.7 ? text : undefined;
      if (countWords(`${text} ${sentence}`) > words * (1 + LEEWAY)) break;
      text = `${text} ${sentence}`.trim();
      yield { type: 'draft', text: joinParagraphs([...written, text]) };
    }
    return text;
  }

  for (const [index, { text: notes, prose }] of plain.entries()) {
    const rest = plain.slice(index);
    const room =
      brief.targetWords - countWords(written.join(' ')) - wordsIn(rest.filter((each) => !each.prose));
    const scale = Math.min(MOST_GROWTH, Math.max(0, room) / wordsIn(rest.filter((each) => each.prose)));
    const words = countWords(notes) * scale;
    const reworded = prose && words >= 5 ? yield* reword(notes, words) : undefined;
    const share = Math.min(1, scale);
    const tellsEnough =
      reworded &&
      countWords(reworded) >= countWords(notes) * share * (1 - LEEWAY) &&
      overlap(notes, reworded) >= share * 0.6;
    byAi ||= Boolean(tellsEnough);
    written.push(tellsEnough ? reworded : prose ? shortened(notes, words) : notes);
    yield { type: 'draft', text: joinParagraphs(written) };
  }
  return { text: joinParagraphs(written), byAi };
}
