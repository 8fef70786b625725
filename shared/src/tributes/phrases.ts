import { asList, asSentences } from './tidy';

const SUBJECT =
  /^(((above all|most of all|mostly|honestly|oh|well),? )?(he|she|they|i|we|it|there|you)|everyone|everybody|please|when|if|although)\b|^((?!(who|that|when|if|what\w*|how|he|she|they|i|we|you)\b)[\p{L}'’]+ ){1,3}(was|were|is|are|will|can|leaves|died)\b/iu;
const WHAT_FAMILY_SAY = /^(my |our )?(m[uoa]m|dad|mother|father|gran\w*|nan+[ay]?) /i;
const VERB =
  /^((always|never|just|really) )?(was|had|did(n['’]t)?|(c|w)ould(n['’]t)?|loved|liked|enjoyed|adored|hated|lived|worked|moved|trained|served|joined|studied|started|played|grew|came|went|left|leaves|made|gave|took|knew|sat|said|told|kept|ran|drove|taught|spent|met|put|stopped|complained|missed|forgot|laughed|helped|married(?! (to|with)\b)|retired(?= (in|at|to|from|\d))|became|raised(?! (in|on)\b))\b(?! by)/i;
/** A phone gives the first word a capital. These are safe to take it from, where Elvis and Arsenal are not. */
const NOT_A_NAME =
  /^(\p{Lu}\p{Ll}{2,}ing|His|Her|Their|The|An?|To|At|In|On|By|Of|From|After|My|Our|How|That|All|Any\w*|Every\w*|Good|Old|Long|Last|Next|This|Yesterday|Today|One|Two|Three|Four|Five|Six|Wife|Husband|Partner|Parents|Mother|Father|(Son|Daughter|Brother|Sister|Dog|Cat|Horse|Bird|Animal|Book|Car|Train|Flower|Friend|Crossword|Holiday|Film|Movie|Sport)s?|Children|Kids|Grand(child|kid|son|daughter)\w*|Family|Music|Football|Cricket|Rugby|Golf|Baseball|Bingo|Jazz|Tea|Coffee|Food|Travel|Nature|People|Love|Patience|\p{Lu}\p{Ll}+ness)\b/u;

/** Not the one in St. or Mrs. */
export const FULL_STOP = /(?<=\p{Ll}{3}|\d{4})\. /u;

export function uncapitalised(words: string): string {
  return words.replace(/^\p{Lu}(?!\p{Lu})/u, (letter) => letter.toLowerCase());
}

/** Words as they would be written in the middle of a sentence. */
export function following(words: string): string {
  return NOT_A_NAME.test(words) ? uncapitalised(words) : words;
}

/** A time or a place, with the little word that it needs after "died" or "will be". */
export function whenOrWhere(words: string): string {
  const hasItsOwn =
    /^(at|in|on|by|of|from|after|following|during|while|last|next|this|yesterday|today|tomorrow|early|private|held|(?!july)\w{4,}ly)\b|\bago\b/i;
  if (hasItsOwn.test(words)) return uncapitalised(words);
  const month = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(r?uary|ch|il|e|y|ust|t|t?ember|ober)?\\b';
  if (new RegExp(`^(${month}(?!\\.? (the )?\\d\\d?(?!\\d))|\\d{4}$|hospital)`, 'i').test(words))
    return `in ${words}`;
  const isTime = /^\d\d?([:.]\d\d(?![.\d])| ?[ap]\.?m\b| o['’]?clock)/i.test(words);
  const isDay = new RegExp(
    `^((the )?\\d|${month}|\\w+day\\b|(christmas|boxing|new year\\S*) (day|eve)\\b|(mon|tues?|weds?|thur?s?|fri|sat)\\b)`,
    'i',
  );
  return `${!isTime && isDay.test(words.replace(/ (on|at) .*/, '')) ? 'on' : 'at'} ${following(words)}`;
}

export function isSentence(words: string, name: string): boolean {
  const isNamed = words.toLowerCase().startsWith(`${name.toLowerCase()} `);
  const rest = isNamed ? words.slice(name.length + 1) : words.replace(WHAT_FAMILY_SAY, '');
  return SUBJECT.test(words) || (rest !== words && (VERB.test(rest) || /^(always|never|\w+ed)\b/.test(rest)));
}

/** "worked at the mill" needs someone to have done it. */
export function withSubject(words: string, subject: string): string {
  if (VERB.test(words)) return `${subject} ${uncapitalised(words)}`;
  const needsWas = /^(born|raised|brought up|educated|married)\b(?![^.]*, (s?he|\p{Lu}\w+ (was|\w+ed))\b)/u;
  return needsWas.test(uncapitalised(words)) ? `${subject} was ${uncapitalised(words)}` : words;
}

export interface Lead {
  name: string;
  /** The name, or a word that stands for it. */
  subject: string;
  /** Makes a sentence of a few words, or of a list of them that was typed a line each. */
  complete(lines: string[]): string;
}

/** An answer in whole sentences. Those that it already has stand as they were written. */
export function completed(answer: string, { name, subject, complete }: Lead): string {
  const lines = answer.split('\n').filter(Boolean);
  const whole = lines.findIndex((line) => VERB.test(line) || isSentence(line, name));
  const fragments = whole < 0 ? lines : lines.slice(0, whole);
  const [opening = '', ...after] = fragments.join('\n').replace(/\.$/gm, '').split(FULL_STOP);
  const rest = [...after, ...lines.slice(fragments.length)].map((line) => withSubject(line, subject));
  return asSentences([opening && complete(opening.split('\n')), ...rest].join('\n'));
}

/** Things parted by commas or lines, as one list. */
export function listed(lines: string[], each = following): string {
  return asList(lines.flatMap((line) => line.split(', ')).map((item) => each(item)));
}
