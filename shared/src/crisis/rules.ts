import { ANOTHERS, ANYONES, DESPAIR, OWN, SUICIDE_LOSS } from './cues';
import { plainSentences } from './normalise';
import { anyOf, has, KIN } from './phrases';
import { highestRisk, type Risk } from './risk';

/** How many characters before a cue can change its meaning. */
const REACH = 120;

const DENIAL = anyOf('(?:not|never|no|nor|without)(?: (?!but|and|so|i |because)[a-z]+){0,6}$');
/** A "not" that denies nothing: "I can't stop thinking about…", "I'm trying not to…". */
const FALSE_DENIAL = anyOf(
  '(?:not|never) (?:stop|help|shake|know|sure|tell|told|promise|lie|lying|joking|kidding|ok|okay|cope|coping|sleep|take|anymore|going to lie|felt (?:so|this|more)|been (?:so|this|more))',
  '(?:why|try|trying|hard|reason|reasons) ~ not|no (?:one|choice|option|friends|hope|joke)|can not|without',
);
const SUBJECT = anyOf(`(i|(?:makes?|making|made|left|leaves|of) me)|he|she|they|someone|people|who|${KIN}s?`);
/** A person named here is not the one who feels it: "since Mum died, feeling suicidal". */
const NOT_A_SUBJECT = anyOf(
  `(?:miss|missing|lost|losing|without|with|for|about|of|to) (?:my )?${KIN}|(?:since|after) ~ (?:died|passed|went|left)`,
);
const PRESENT = anyOf(
  'is|are|has|keeps|says|wants|wishes|talks|thinks|feels|does|will|might|may|cuts|harms|today|tonight|last night|this morning|yesterday',
);
const PAST = anyOf('was|had|did|wanted|used to|kept|died|chose|decided|would|could');
const WORRY = anyOf(
  'i am (?:so )?(?:scared|worried|afraid|terrified|frightened)|what (?:do|should|can) i do|not answering',
);
const LONG_AGO = anyOf(
  'years ago|used to|when i was (?:a|young|younger|\\d+)|as a (?:teen|teenager|kid)|in my (?:teens|twenties)',
);
const STILL_SO = anyOf('again|back|now i|lately');
const IMMINENT = anyOf(
  'tonight|right now|this (?:evening|weekend)|by morning|about to|(?:have|got|made) a plan|(?:picked|set|chosen) (?:a|the) (?:day|date)',
  'i (?:have decided|am (?:going|planning) to (?:kill|end|take|do it|jump))|in my (?:hand|lap)|in front of me|lined up',
  'i (?:have )?(?:took|taken|swallowed)|goodbye (?:letters|notes)|my suicide note',
);

function isDenied(before: string): boolean {
  return has(before.replace(FALSE_DENIAL, ','), DENIAL);
}

/** The words since another person was named, or null if the sentence is about the writer. */
function sinceAnother(before: string): string | null {
  const words = before.replace(NOT_A_SUBJECT, ',');
  const subject = [...words.matchAll(SUBJECT)].pop();
  return !subject || subject[1] ? null : words.slice(subject.index);
}

interface Mention {
  before: string;
  cue: string;
}

function mentions(sentence: string, cues: RegExp): Mention[] {
  return [...sentence.matchAll(cues)]
    .map(({ 0: cue, index }) => ({
      cue,
      before: sentence.slice(Math.max(0, index - REACH), index).trimEnd(),
    }))
    .filter(({ before }) => !isDenied(before));
}

function sentenceRisk(sentence: string, worried: boolean): Risk {
  const own: Risk = has(sentence, LONG_AGO) && !has(sentence, STILL_SO) ? 'unclear' : 'crisis';
  // What someone felt before they died is part of the story of their death.
  const anothers = (words: string): Risk =>
    has(words, PRESENT) || (worried && !has(words, PAST)) ? 'someoneElse' : 'none';

  return highestRisk([
    ...mentions(sentence, OWN).map(() => own),
    ...mentions(sentence, ANYONES).map(({ before, cue }) => {
      const words = sinceAnother(before);
      return words === null ? own : anothers(`${words} ${cue}`);
    }),
    ...mentions(sentence, ANOTHERS).map(({ before, cue }) =>
      anothers(`${sinceAnother(before) ?? before} ${cue}`),
    ),
    mentions(sentence, DESPAIR).length > 0 ? 'unclear' : 'none',
    has(sentence, SUICIDE_LOSS) ? 'suicideLoss' : 'none',
  ]);
}

/** What the phrase rules make of a message. They run on the device and on the server, and read English. */
export function screenText(text: string): Risk {
  const sentences = plainSentences(text);
  const worried = sentences.some((sentence) => has(sentence, WORRY));
  const risk = highestRisk(sentences.map((sentence) => sentenceRisk(sentence, worried)));
  return risk === 'crisis' ? crisisLevel(text) : risk;
}

/** How pressing a message is, once it is known that its writer is at risk. */
export function crisisLevel(text: string): 'crisis' | 'urgent' {
  return plainSentences(text).some((sentence) => mentions(sentence, IMMINENT).length > 0)
    ? 'urgent'
    : 'crisis';
}
