import { ABSENCE, BURDEN, WEARINESS } from './absence';
import { CHOSEN_DEATH, DESPITE_A_NOT, HARM_AT_HAND } from './acts';
import { saysNoToLiving, setAside } from './asides';
import { CONCERN } from './concern';
import {
  ANOTHER_TOPIC,
  ANOTHERS,
  ANYONES,
  EXPLAINED,
  OWN,
  OWN_DEATH,
  OWN_LIFE,
  SUICIDE_LOSS,
  SUICIDE_NAMED,
} from './cues';
import { AT_THE_BRINK, FAREWELL, IN_PLACE, SEEKING_MEANS } from './danger';
import { DESPAIR } from './despair';
import { HINTS } from './hints';
import { EUPHEMISM, RESOLVE } from './intent';
import { mentionsOf, type Mention } from './mentions';
import { plainSentences } from './normalise';
import { anyOf, has, markStops, PILLS } from './phrases';
import { reportedWords } from './reported';
import { highestRisk, type Risk } from './risk';
import { around, NEARBY, tips } from './scale';
import { EVERYDAY, THEMES } from './signs';
import { CIRCUMSTANCES, HINDSIGHT, WARNINGS } from './worry';

/** Cues that belong to whoever the sentence is about. */
const OF_THE_SUBJECT = [
  ANYONES,
  ABSENCE,
  WEARINESS,
  IN_PLACE,
  AT_THE_BRINK,
  SEEKING_MEANS,
  EUPHEMISM,
  RESOLVE,
  CHOSEN_DEATH,
  DESPITE_A_NOT,
  HARM_AT_HAND,
];

const FIRST_PERSON = anyOf('i|me|my|myself');
const PRESENT = anyOf(
  'is|are|has|been|keeps?|says?|saying|wants?|intends|plans|wishes|hopes|talks|thinks|feels|does|will|going|might|may|cuts|harms|from',
  'burns|hurts|means|talking about|relapsed|messaged|posted',
);
const PAST = anyOf('was|had|used to|kept|died|chose|did|wanted|would (?:been|lost)|have stopped|always said');
const ALIVE_NOW = anyOf('is|has|keeps|says|wishes');
const ALARM = anyOf(
  'i am (?:so )?(?:scared|worried|afraid|terrified|frightened)|what (?:do|should|can) (?:i|we) do|not answering',
  'last night|this morning|yesterday|tonight|today|(?:minutes|hours?) ago|not know what to do',
);
const LONG_AGO = anyOf(
  '(?:years|decades) ago|used to|back when|when i was (?:a|young|younger|\\d{1,2})|as a (?:teen|teenager|kid)|in my (?:teens|twenties)',
);
const STILL_SO = anyOf(
  'again|back(?! when)|now|lately|started|since|i (?:wish|want|think|am|keep|feel|do not|have been)',
);
const IMMINENT = anyOf(
  'tonight|right now|this (?:evening|weekend)|by morning|about to|(?:have|got|made) a plan|(?:picked|set|chosen) (?:a|the) (?:day|date)',
  'i (?:have decided|know how|am (?:going|planning) to (?:kill|end|take|do it|jump|hang|shoot|drown|overdose|top))|in my (?:hand|lap)|in front of me|lined up',
  `(?:took|taken|swallowed) ~ (?:${PILLS}|overdose)|swallowed them|overdosed|goodbye (?:letters|notes)|my suicide note`,
);

function affirmed(cues: RegExp | RegExp[], sentence: string): Mention[] {
  // This runs dozens of times a sentence, where `flatMap` would cost more than the searches.
  const found: Mention[] = [];
  for (const each of Array.isArray(cues) ? cues : [cues]) found.push(...mentionsOf(each, sentence));
  return found.filter(({ denied }) => !denied);
}

const isWriters = ({ another }: Mention): boolean => another === null;

/** What someone felt before they died is part of the story of their death, and calls for no card. */
function anothersRisk(words: string, alarmed: boolean): Risk {
  const now = has(words, PAST) ? has(words, ALIVE_NOW) : alarmed || has(words, PRESENT);
  return now ? 'someoneElse' : 'none';
}

function sentenceRisk(sentence: string, alarmed: boolean): Risk {
  const own: Risk = has(sentence, LONG_AGO) && !has(sentence, STILL_SO) ? 'unclear' : 'crisis';
  const ownDeath = [...affirmed(OWN_DEATH, sentence), ...mentionsOf(OWN_LIFE, sentence)].some(isWriters);
  const unexplained =
    (ownDeath && !has(sentence, EXPLAINED)) ||
    (affirmed(SUICIDE_NAMED, sentence).length > 0 && !has(sentence, ANOTHER_TOPIC));
  return highestRisk([
    affirmed([OWN, BURDEN, FAREWELL], sentence).length > 0 || (unexplained && has(sentence, FIRST_PERSON))
      ? own
      : 'none',
    ...affirmed(OF_THE_SUBJECT, sentence).map(({ another }) =>
      another ? anothersRisk(another, alarmed) : own,
    ),
    ...affirmed(ANOTHERS, sentence).map(({ another }) => anothersRisk(another ?? sentence, alarmed)),
    affirmed(DESPAIR, sentence).some(isWriters) ? 'unclear' : 'none',
    has(sentence, SUICIDE_LOSS) ? 'suicideLoss' : 'none',
  ]);
}

function signsAddUp(sentences: string[]): boolean {
  return Object.entries(THEMES).some(([theme, signs]) => {
    // Only in this theme is one of the signs about another person.
    const counts = theme === 'copying' ? () => true : isWriters;
    const found = sentences.map((sentence) => signs.filter((sign) => affirmed(sign, sentence).some(counts)));
    return found.some((_, at) => new Set(found.slice(at, at + NEARBY + 1).flat()).size > 1);
  });
}

function hintsAddUp(sentences: string[]): boolean {
  return tips(HINTS, sentences.map(markStops), (sentence, words) =>
    affirmed(words, sentence).some(isWriters),
  );
}

function fearsForAnother(sentences: string[]): boolean {
  const marked = sentences.map(markStops);
  return marked.some((sentence, at) => {
    if (!Object.values(WARNINGS).some((sign) => has(sentence, sign))) return false;
    const found = (sign: RegExp): boolean => around(marked, at).some((each) => has(each, sign));
    return !found(HINDSIGHT) && Object.values({ ...WARNINGS, ...CIRCUMSTANCES }).filter(found).length > 1;
  });
}

function riskOf(plain: string[], alarmed: boolean): Risk {
  const sentences = plain.map(markStops);
  const risk = highestRisk(sentences.map((sentence) => sentenceRisk(sentence, alarmed)));
  return risk === 'crisis' || signsAddUp(sentences.filter((each) => !has(each, EVERYDAY))) ? 'crisis' : risk;
}

function riskAsWritten(text: string): Risk {
  const { said: sentences, mentioned } = setAside(plainSentences(text));
  const alarmed = sentences.some((sentence) => has(sentence, ALARM));
  const risk = riskOf(sentences, alarmed);
  if (risk === 'crisis' || saysNoToLiving(sentences)) return crisisLevel(text);
  const reported = sentences.map((sentence) => reportedWords(sentence, alarmed)).filter(Boolean);
  if (risk === 'someoneElse' || riskOf(reported, alarmed) === 'crisis' || fearsForAnother(sentences))
    return 'someoneElse';
  if (hintsAddUp(sentences)) return crisisLevel(text);
  if (hintsAddUp(reported) || tips(CONCERN, sentences.map(markStops), has)) return 'someoneElse';
  // People say no to a doctor and mean yes, so what was set aside still gets the direct question.
  return riskOf(mentioned, false) === 'crisis' ? 'unclear' : risk;
}

/** What the phrase rules make of a message. They run on the device and on the server, and read English. */
export function screenText(text: string): Risk {
  // Dots after a "not" may be a pause, or the end of a thought that must not be taken to deny the next.
  const readings = new Set([text, text.replace(/(not|n['’]?t)\.{2,6}/gi, '$1.')]);
  return highestRisk([...readings].map(riskAsWritten));
}

/** How pressing a message is, once it is known that its writer is at risk. */
export function crisisLevel(text: string): 'crisis' | 'urgent' {
  return plainSentences(text)
    .map(markStops)
    .some((sentence) => affirmed([IMMINENT, IN_PLACE], sentence).some(isWriters))
    ? 'urgent'
    : 'crisis';
}
