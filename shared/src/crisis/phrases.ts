/**
 * Phrases are written against `plainSentences`. " ~ " stands for up to four other words. Nothing in a phrase
 * repeats without a bound, which keeps the time linear in the length of the message.
 */
export function anyOf(...phrases: string[]): RegExp {
  return new RegExp(`\\b(?:${phrases.join('|').replace(/ ~ /g, '(?: \\S+){0,4}? ')})\\b`, 'g');
}

export function has(text: string, phrases: RegExp): boolean {
  return text.search(phrases) >= 0;
}

/** The thought stops here, so "I don't want to live" is told from "I don't want to live in this house". */
export const STOP =
  '(?=$| (?:,|anymore|any longer|much longer|no more|at all|again|now|right now|either|too|as well|and|but|so|or|because|if|since|when|once|after|without|like this|tonight|today|tomorrow|soon|for good|forever|i|tbh|lol|rn|ngl|fr)\\b)';

export const KIN =
  '(?:mum|mom|mam|mama|mother|dad|daddy|father|son|daughter|boy|girl|baby|child|kid|teen|teenager|brother|sister|twin|husband|wife|partner|fiancee?|boyfriend|girlfriend|bf|gf|ex|friend|mate|roommate|flatmate|colleague|coworker|neighbou?r|aunt|uncle|cousin|niece|nephew|nan|gran|grand[a-z]{2,8}|step[a-z]{3,8}|year old)';
