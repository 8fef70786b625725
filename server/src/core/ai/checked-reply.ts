import type { Reason } from './checks/never-said';
import type { ModelEvent } from './runner';
import { checkSentence, type Known } from './checks/check';
import { isFinished } from './sentences';

const MAX_SENTENCE_LENGTH = 600;

export interface Shape {
  sentences: number;
  /** If so, the first question ends the reply. If not, questions are left out. */
  mayAsk: boolean;
}

/** Without Markdown, list marks, labels, exclamation marks or quotation marks around the whole. */
function tidy(sentence: string): string {
  const bare = sentence
    .replace(/[*_`#\0]/g, '')
    .replace(/^\s*(?:[-•>]|\d+[.)]|Reply:|Question:)\s+/, '')
    // A closing "isn't it?" would use up the reply's one question.
    .replace(/!+|, \w+n['’]t (?:it|they)\?/g, '.')
    .trim();
  return bare.match(/["“”]/g)?.length === 1 ? bare.replace(/^["“]|["”]$/, '') : bare;
}

/** Without the word that joined it to a sentence which was left out. */
function standingAlone(sentence: string): string {
  return sentence.replace(/^(?:But|And|However|Instead),? (.)/, (_, first: string) => first.toUpperCase());
}

/**
 * Releases a conversational reply one checked sentence at a time, and stops the model as soon as there is enough.
 * A sentence that must be withheld ends it. Sentences in `alreadySaid` are not said again.
 */
export async function* checkedReply(
  sentences: AsyncIterable<ModelEvent>,
  shape: Shape,
  known: Known,
  alreadySaid = '',
): AsyncGenerator<ModelEvent | { type: 'withheld'; reason: Reason }> {
  const released: string[] = [];
  let afterGap = false;
  for await (const event of sentences) {
    if (event.type !== 'text') {
      yield event;
      continue;
    }
    const sentence: string = afterGap ? standingAlone(tidy(event.text)) : tidy(event.text);
    const fault = checkSentence(sentence, known);
    if (fault && fault !== 'leftOut') return yield { type: 'withheld', reason: fault };

    const asks = /\?\W*$/.test(sentence);
    const malformed =
      !isFinished(sentence) || /^[([<]/.test(sentence) || sentence.length > MAX_SENTENCE_LENGTH;
    const repeated = alreadySaid.includes(sentence) || released.includes(sentence);
    afterGap = Boolean(fault) || malformed || repeated || (asks && !shape.mayAsk);
    if (afterGap) continue;

    yield { type: 'text', text: released.length > 0 ? ` ${sentence}` : sentence };
    if (released.push(sentence) === shape.sentences || asks) break;
  }
}
