import type { JournalEntry } from '@grief/shared/records/writing';
import { toPlainText } from '@grief/shared/rich-text';
import { promptById } from './prompts';

/**
 * Quotation marks, accents, Hebrew points, Arabic vowel signs and the emoji selector, which people leave out when
 * they search. Other marks stay: in Devanagari they are the vowels of the word.
 */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670\ufe0f'‘’"“”\u0640]/g;
const PLAIN: Record<string, string> = { đ: 'd', ø: 'o', ł: 'l', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' };
const OTHER_SPELLINGS = /[đøłıßæœς]/g;

/** Text as it is compared: without case, accents or quotation marks. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(OTHER_SPELLINGS, (letter) => PLAIN[letter] ?? letter);
}

const folded = new WeakMap<JournalEntry, string>();

/** Worked out once for each version of an entry. */
export function wordsOf(entry: JournalEntry): string {
  let words = folded.get(entry);
  if (words === undefined) {
    const { title, tags, promptId, body } = entry;
    words = fold([title, ...tags, promptById(promptId)?.text, toPlainText(body)].join('\n'));
    folded.set(entry, words);
  }
  return words;
}

/** The entries that have every word of `query`, whole or in part, in any order. */
export function search<Entry extends { data: JournalEntry }>(entries: Entry[], query: string): Entry[] {
  const terms = fold(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  return entries.filter(({ data }) => terms.every((term) => wordsOf(data).includes(term)));
}

const SLICE = 250;

/** Folds the entries that have not been, a few at a time so that scrolling stays smooth. Gives a way to stop. */
export function prepareSearch(entries: { data: JournalEntry }[]): () => void {
  const waiting = entries.filter(({ data }) => !folded.has(data));
  let timer = setTimeout(function foldSome() {
    for (const { data } of waiting.splice(0, SLICE)) wordsOf(data);
    if (waiting.length > 0) timer = setTimeout(foldSome);
  });
  return () => clearTimeout(timer);
}
