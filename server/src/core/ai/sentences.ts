import type { ModelEvent } from './runner';

const ABBREVIATION = String.raw`(?<!\b(?:Mrs?|Ms|Dr|St|Rev|Prof|Jr|Sr|e\.g|i\.e|[ap]\.m|[A-HJ-Z])|^\s*\d+)`;
const STOP = String.raw`(?:${ABBREVIATION}\.|[!?…])+["'”’)*_]*`;
/** A sentence with the space before it. It is known to be whole only once what follows has begun. */
const SENTENCE = new RegExp(String.raw`^\s*\S.*?(?:${STOP}(?=\s)|[。！？]|(?=\n))`, 's');

export function isFinished(sentence: string): boolean {
  return /[.!?…。！？]["'”’)*_]*\s*$/.test(sentence);
}

/** Regroups streamed text into sentences, losing none of it. The last may have been cut short. */
export async function* inSentences(events: AsyncIterable<ModelEvent>): AsyncGenerator<ModelEvent> {
  let pending = '';
  for await (const event of events) {
    if (event.type === 'text') pending += event.text;
    else yield event;
    for (let whole; (whole = pending.match(SENTENCE)?.[0]);) {
      pending = pending.slice(whole.length);
      yield { type: 'text', text: whole };
    }
  }
  if (pending.trim()) yield { type: 'text', text: pending };
}
