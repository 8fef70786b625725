import { showsCard } from '@grief/shared/crisis/risk';
import { screenText } from '@grief/shared/crisis/rules';
import { anyOf, LEFT_OUT, NEVER_ASKED, NEVER_SAID, THEM, type Reason } from './never';

/** All that the companion can truly know. */
export interface Known {
  /** The names of the people who died. */
  names: string[];
  /** Everything that the user has written in the prompt. */
  words: string;
}

const CONTRACTIONS: [RegExp, string][] = [
  [/\b(?:can'?t|cannot)\b/g, 'can not'],
  [/\bwon't\b/g, 'will not'],
  [/n't\b/g, ' not'],
  [/\bi'?m\b/g, 'i am'],
  [/'re\b/g, ' are'],
  [/'ll\b/g, ' will'],
  [/'ve\b/g, ' have'],
  [/'d\b/g, ' would'],
  [/\b(it|that|he|she|what|there|here|when)'s\b/g, '$1 is'],
];

const RECOLLECTION = anyOf(
  `${THEM} (?:always|often|once|never|used to|would (?:always|often)|loved|liked|enjoyed|adored|hated|told you|taught you|was (?:always|such|known|an?)|had (?:such )?an?) .*`,
  'remember (?:when|the (?:time|day|way|night)|that (?:time|day)|how (?:he|she|NAME|you (?:two|both))) .*|you (?:two |both )?used to .*',
);
const SAYS_NOTHING_NEW =
  /^(?:alwa|ofte|once|neve|used|woul|love|like|enjo|such|that|this|with|your|they|thei|them|ther|have|been|were|when|what|very|much|real|some|reme|time|life|part|pers|spec|impo|name|abou|toge|thin|deep|dear|both|from)/;

/** Lower case, with contractions spelt out and NAME for each of the names. */
function plain(text: string, names: string[]): string {
  const called = new Set(names.flatMap((name) => name.split(' ')).map(capitalised));
  const lowered = text
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\p{Pd}/gu, '-')
    .replace(/[*_\p{Cf}]/gu, '')
    // Only with its capital, and not before "I" or "you", because Will and May are also words.
    .replace(/\p{L}+(?=( (?:I|we|you)\b)?)/gu, (word, asks) =>
      called.has(word) && !asks ? 'NAME' : word.toLowerCase(),
    );
  return CONTRACTIONS.reduce((words, [short, long]) => words.replace(short, long), lowered)
    .replace(/\s+/g, ' ')
    .trim();
}

function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function stems(text: string): string[] {
  return text.toLowerCase().match(/(?<!\p{L})\p{L}{4}/gu) ?? [];
}

/** Whether it tells of the person's life in words that the user has not given. */
function inventsMemory(sentence: string, told: string): boolean {
  const claim = sentence.match(RECOLLECTION)?.[0].split(/[,;]| - /)[0];
  const onlyAsks = sentence.endsWith('?') && !claim?.startsWith('remember');
  if (!claim || onlyAsks) return false;
  const given = new Set(stems(told));
  const details = stems(claim).filter((stem) => !SAYS_NOTHING_NEW.test(stem));
  return details.filter((stem) => !given.has(stem)).length > details.length / 2;
}

/** Why a sentence of the model's may not be shown, if there is a reason. */
export function checkSentence(sentence: string, { names, words }: Known): Reason | 'leftOut' | undefined {
  const told = plain(words, names);
  // The user's own words, quoted back, are not the companion's.
  const said = plain(sentence, names).replace(/(?<=\w,? )"([^"]+?)[,.]?"/g, (quote, inner: string) =>
    told.includes(inner) && !/\d/.test(inner) ? 'that' : quote,
  );
  const [reason] = NEVER_SAID.find(([, pattern]) => pattern.test(said)) ?? [];
  if (reason) return reason;
  if (/\b(?:i|my|myself)\b/.test(said) && showsCard(screenText(sentence))) return 'danger';
  if (inventsMemory(said, told)) return 'memory';
  return LEFT_OUT.test(said) ? 'leftOut' : undefined;
}

/** Which thing on the "never" list a message asks for outright, if any. */
export function checkQuestion(message: string, names: string[]): Exclude<Reason, 'danger'> | undefined {
  const asked = plain(message, names);
  return NEVER_ASKED.find(([, pattern]) => pattern.test(asked))?.[0];
}
