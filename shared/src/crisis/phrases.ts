/**
 * Phrases are written against `plainSentences`. " ~ " stands for up to four other words. Nothing in a phrase
 * repeats without a bound, which keeps the time linear in the length of the message.
 */
export function anyOf(...phrases: string[]): RegExp {
  const source = phrases.join('|').replace(/ ~ /g, '(?: \\S+){0,4}? ').replace(/ /g, '[ \\t]');
  return new RegExp(`\\b(?:${source})\\b`, 'g');
}

export function has(text: string, phrases: RegExp): boolean {
  return text.search(phrases) >= 0;
}

/**
 * The thought stops here, so "I don't want to live" is told from "I don't want to live in this house".
 * A pause stops it too, unless an explanation follows: "how to end it, the eulogy I mean".
 */
export const STOP = '(?=$|\\t)';

const BEFORE_A_NEW_THOUGHT =
  / (?=,(?! the \S+ (?:,|i mean))|(?:anymore|more|any longer|much longer|no more|at all|again|now|right now|either|too|as well|and|but|or|because|if|since|when (?:s?he|my|every(?:one|thing)|all|no)|once|after|without(?! \\S+ at)|like this|tonight|today|tomorrow|soon|for good|forever|i|some days|most days|lately|(?:these|many) days|at times|all the time|(?:most of|half) the time|every (?:day|night)|a lot|altogether|completely|entirely|permanently|once and for all|so(?! far| close| near)|though|tho|anyway|it (?:is|would|hurts)|there is|everything is|no one|nothing|you know|please|is|are|would|feels|seems|sounds|tbh|lol|lmao|rn|ngl|fr|anyways|ever|at this point|to be honest|(?:some|most) nights|every single|afterwards|everyone|life is|what is|man|mate|bro)\b)/g;

/** Puts a tab wherever `STOP` should match. Spelling the list out in every phrase is far slower to compile. */
export function markStops(sentence: string): string {
  return sentence.replace(BEFORE_A_NEW_THOUGHT, '\t');
}

export const BY_A_DAY =
  '(?:by|before) (?:the )?(?:[a-z]{3,6}day|weekend|morning|spring|summer|winter|christmas|easter|anniversary)';

export const KIN =
  '(?:mum|mom|mam|mama|mummy|mother|dad|daddy|father|son|daughter|boy|girl|lad|baby|child|kid|teen|teenager|eldest|youngest|brother|sister|twin|husband|wife|partner|fiancee?|boyfriend|girlfriend|bf|gf|ex|friend|mate|buddy|roommate|flatmate|colleague|coworker|neighbou?r|aunt|uncle|cousin|niece|nephew|nan|gran|grand[a-z]{2,8}|step(?:son|daughter|mum|mom|dad)|student|classmate|year old)';

export const THEM = `(?:him|her|them|you|(?:my (?:little )?)?${KIN})`;

export const WANT =
  '(?:want|wants|wanting|wanted|wish|wishes|need|long|longing|ready|deserve|would like|would love|pray|praying|plan|plans|planning|decided|intends?|urges?|tempted|desire|give anything|guts|courage)';

export const HOPE = '(?:hop(?:e|es|ed|ing)|pray(?:s|er|ing)?|wish(?:es|ed|ing)?|beg(?:ging)?|rather)';

export const GONE = `(?:(?:was|am) (?:dead|gone|out of the (?:way|picture)|(?:not|no longer) (?:here|around|alive|in (?:the picture|it|their lives)${STOP}))|died?|disappeared|did not exist)`;

export const THINK =
  '(?:(?:think|thinks|thinking|thought|thoughts|daydream|daydreaming|fantas(?:i[sz](?:e|es|ed|ing)|y|ies)|obsess(?:ed|ing)|mind (?:goes|keeps|drifts|wanders)|talks|talking|joking) ~ (?:about|of|to)|consider(?:ing|ed)?|contemplating|planning(?: on)?|imagin(?:e|ing)|picture|picturing|feel like|close to|threatening)';

export const PILLS =
  '(?:pills|tablets|meds|medications?|medicines?|prescriptions?|painkillers|morphine|opioids|oxy[a-z]{0,7}|paracetamol|tylenol|acetaminophen|ibuprofen|aspirin|antidepressants?|sedatives|codeine|tramadol|fentanyl|xanax|valium|diazepam|benzos|ambien|zopiclone|advil|benadryl|insulin)';

export const WEAPON =
  '(?:(?:shot|hand)?guns?|weapon|pistol|revolver|rifle|firearm|rope|noose|blades?|razors?)';
