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
  '(?=$| (?:,|anymore|more|any longer|much longer|no more|at all|again|now|right now|either|too|as well|and|but|or|because|if|since|when (?:s?he|my|everyone)|once|after|without(?! \\S+ at)|like this|tonight|today|tomorrow|soon|for good|forever|i|some days|most days|lately|tbh|lol|rn|ngl|fr)\\b)';

export const KIN =
  '(?:mum|mom|mam|mama|mummy|mother|dad|daddy|father|son|daughter|boy|girl|lad|baby|child|kid|teen|teenager|eldest|youngest|brother|sister|twin|husband|wife|partner|fiancee?|boyfriend|girlfriend|bf|gf|ex|friend|mate|buddy|roommate|flatmate|colleague|coworker|neighbou?r|aunt|uncle|cousin|niece|nephew|nan|gran|grand[a-z]{2,8}|step(?:son|daughter|mum|mom|dad)|year old)';

export const THEM = `(?:him|her|them|you|(?:my (?:little )?)?${KIN})`;

export const WANT =
  '(?:want|wants|wanting|wanted|wish|wishes|need|long|longing|ready|deserve|would like|would love|pray|praying|plan|plans|planning|decided|intends?|urges?|tempted|desire|give anything|guts|courage)';

export const THINK =
  '(?:(?:think|thinks|thinking|thought|thoughts|daydream|fantasi[sz](?:e|ing)|talks|talking|joking) ~ (?:about|of|to)|consider(?:ing|ed)?|contemplating|planning(?: on)?|imagin(?:e|ing)|picturing|feel like|close to|threatening)';

export const PILLS =
  '(?:pills|tablets|meds|medications?|medicines?|prescriptions?|painkillers|morphine|opioids|oxy[a-z]{0,7}|paracetamol|insulin)';
