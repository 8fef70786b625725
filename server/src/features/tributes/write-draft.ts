import prompts from '@grief/content/tributes.json';
import type { TributeEvent } from '@grief/shared/contract/tributes';
import { showsCard } from '@grief/shared/crisis/risk';
import { screenText } from '@grief/shared/crisis/rules';
import type { TributeBrief } from '@grief/shared/records/tribute-draft';
import { countWords, joinParagraphs, plainDraft, type Paragraph } from '@grief/shared/tributes/plain-draft';
import type { Call } from '../../core/ai/call';
import { isFinished } from '../../core/ai/sentences';
import type { ModelRequest, Turn } from '../../ports/ai';
import { invents } from './inventions';
import { overlap, sentencesOf } from './words';

const LEEWAY = 0.2;

function wordsIn(paragraphs: Paragraph[]): number {
  return countWords(paragraphs.map(({ text }) => text).join(' '));
}

/** The model is never asked for more words than the notes have, because it would make the rest up. */
function ask(notes: string, words: number): Turn {
  const task = words < countWords(notes) ? `Edit this down to ${Math.round(words)} words.` : 'Edit this.';
  return { role: 'user', text: `${task}\n\n${notes}` };
}

function requestFor({ type, tone }: TributeBrief, notes: string, words: number): ModelRequest {
  const examples = prompts.examples.flatMap(({ typed, edited }): Turn[] => [
    ask(typed, Infinity),
    { role: 'assistant', text: edited },
  ]);
  return {
    system: `${prompts.system} ${prompts.types[type]} ${prompts.tones[tone]}`,
    turns: [...examples, ask(notes, words)],
    maxTokens: Math.ceil(words * 2) + 30,
    temperature: 0.3,
  };
}

/** The first sentences of the user's own, as near to a number of words as whole ones come. */
function shortened(notes: string, words: number): string {
  let kept = '';
  for (const sentence of sentencesOf(notes)) {
    if (kept && countWords(kept) + countWords(sentence) / 2 > words) break;
    kept = `${kept} ${sentence}`.trim();
  }
  return kept;
}

/** Where the model stopped, or was stopped, the user's own sentences carry on. */
function withTheRest(text: string, notes: string): string {
  const sentences = sentencesOf(notes);
  const reached = sentences.findLastIndex((sentence) => overlap(sentence, text) > 0.3);
  return [text, ...sentences.slice(reached + 1)].join(' ');
}

/** With room for them all, none of the user's sentences may go missing, least of all a story's last. */
function tellsEnough(text: string, notes: string, share: number): boolean {
  if (overlap(notes, text) < share * 0.7 || countWords(text) < countWords(notes) * share * (1 - LEEWAY))
    return false;
  return share < 1 || sentencesOf(notes).every((sentence) => overlap(sentence, text) > 0.5);
}

/**
 * Has the model edit the plain draft a paragraph at a time, each to its share of the words that are left. From
 * where it invents anything, or throughout if it loses too much, that paragraph is in the user's own words.
 */
export async function* writeDraft(
  call: Pick<Call, 'sentences'>,
  brief: TributeBrief,
  signal?: AbortSignal,
): AsyncGenerator<TributeEvent, { text: string; byAi: boolean }> {
  const plain = plainDraft(brief);
  // Beyond these, only a paragraph's own notes count, so that a name or a year cannot move between stories.
  const pronouns = Object.values(brief.answers).flatMap(
    (answer) => answer.match(/\b(s?he|his|her)\b/gi) ?? [],
  );
  const alsoKnown = [brief.answers.name, ...new Set(pronouns), brief.type === 'eulogy' ? 'I' : ''].join(' ');
  const written: string[] = [];
  let byAi = false;

  async function* reword(notes: string, words: number): AsyncGenerator<TributeEvent, string> {
    let text = '';
    for await (const event of call.sentences(requestFor(brief, notes, words), signal)) {
      if (event.type !== 'text') {
        yield event;
        continue;
      }
      const sentence = event.text.replace(/[*#_]/g, '').trim();
      if (!isFinished(sentence)) continue;
      if (invents(sentence, notes, alsoKnown) || showsCard(screenText(sentence))) break;
      // Notes of a few words need a few more to become sentences.
      if (countWords(`${text} ${sentence}`) > words * (1 + LEEWAY) + 8) break;
      text = `${text} ${sentence}`.trim();
      yield { type: 'draft', text: joinParagraphs([...written, text]) };
    }
    return text;
  }

  for (const [index, { text: notes, prose }] of plain.entries()) {
    const rest = plain.slice(index);
    const toTell = wordsIn(rest.filter((each) => each.prose));
    const over = countWords(written.join(' ')) + wordsIn(rest) - brief.targetWords;
    // Nothing is cut from a draft that is only a little long.
    const share = over > (brief.targetWords * LEEWAY * 3) / 4 ? Math.max(0, 1 - over / toTell) : 1;
    const words = countWords(notes) * share;
    const begun = prose && words >= 5 ? yield* reword(notes, words) : '';
    const reworded = begun && share === 1 ? withTheRest(begun, notes) : begun;
    const accepted = reworded !== '' && tellsEnough(reworded, notes, share);
    byAi ||= accepted;
    written.push(accepted ? reworded : prose ? shortened(notes, words) : notes);
    yield { type: 'draft', text: joinParagraphs(written) };
  }
  return { text: joinParagraphs(written), byAi };
}
