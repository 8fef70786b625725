const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SPELT_NUMBER = new RegExp(
  `\\b(?:(${TENS.join('|')})(?:[- ](${NUMBER_WORDS.slice(1, 10).join('|')}))?|(${NUMBER_WORDS.slice(2).join('|')}))\\b`,
  'gi',
);

/** Words that state a fact without a capital or a digit: relatives, times, amounts, causes of death and faith. */
const FACT =
  /^(?:(?:great|step|grand)*(?:mother|father|parent|son|daughter|child|children|kid|ma|pa|dad)|wife|husband|spouse|partner|widow\w*|mum|mom|brother|sister|sibling|aunt|uncle|cousin|niece|nephew|twin|married|marriage|divorced|hundred|thousand|million|dozen|decade|century|twice|second|third|(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf)th|\w+(?:teenth|tieth)|(?:twen|thir|for|fif|six|seven|eigh|nine)ties|spring|summer|autumn|winter|cancer|illness|accident|suicide|overdose|peacefully|suddenly|hospital|hospice|war|army|navy|university|college|church|heaven|angel|god|pray\w*|closure)s?$/;

/** Everyday words, which say nothing new and may begin a sentence. */
const EVERYDAY = new Set(
  `a about above after again all along also although always among an and another any anyone anything around as at back be
  because been before being beyond born both but by came could day days despite did do during each even eventually ever
  every everyone everything few finally first for from had has have having he her here hers herself him himself his how
  however i if in instead into is it its just known last later leaving life like many may me more most much my never next no
  nobody not nothing now of often on once one only or other others our out outside over own people perhaps remember
  remembered she since so some someone something sometimes soon still such than that the their them then there these they
  thing things this those though through throughout time to today together too until up upon us very was way we well went
  were what whatever when whenever where wherever whether which while who whose why will with without would year years yet
  you your`.split(/\s+/),
);

const PRONOUNS = [/\b(he|him|his|himself)\b/i, /\b(she|her|hers|herself)\b/i];

/** Words without their accents and endings such as 's, and with numbers in figures however they were written. */
function wordsOf(text: string): string[] {
  const inFigures = text.replace(SPELT_NUMBER, (_, tens = '', units = 'zero', alone = units) =>
    String(
      (tens ? 20 + 10 * TENS.indexOf(tens.toLowerCase()) : 0) + NUMBER_WORDS.indexOf(alone.toLowerCase()),
    ),
  );
  return (
    inFigures
      .normalize('NFD')
      .replace(/[\u0300-\u036f]|(?:n['’]t|['’](?:s|ll|d|ve|re|m)|(?<=\d)(?:st|nd|rd|th))\b/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

function stem(word: string): string {
  return word
    .toLowerCase()
    .replace(/(?<=..)(ing|ed|es|s|e)$/, '')
    .slice(0, 5);
}

function substance(text: string): string[] {
  return wordsOf(text)
    .filter((word) => !EVERYDAY.has(word.toLowerCase()))
    .map(stem);
}

/** How much of what `text` says is also in `source`, from 0 to 1. */
export function overlap(text: string, source: string): number {
  const [said, known] = [substance(text), new Set(substance(source))];
  return said.length === 0 ? 1 : said.filter((word) => known.has(word)).length / said.length;
}

/** Whether a sentence has a name, place, date, number or relative that the answers do not, or is mostly new. */
export function invents(sentence: string, answers: string): boolean {
  const given = new Set(
    wordsOf(answers.toLowerCase()).flatMap((word) => [word, `${word}s`, word.replace(/s$/, '')]),
  );
  const isNewFact = (word: string, index: number): boolean => {
    const lower = word.toLowerCase();
    if (given.has(lower) || word === 'I' || (index === 0 && EVERYDAY.has(lower))) return false;
    return word !== lower || /\p{N}/u.test(word) || FACT.test(word);
  };
  return (
    wordsOf(sentence).some(isNewFact) ||
    PRONOUNS.some((pronoun) => pronoun.test(sentence) && !pronoun.test(answers)) ||
    overlap(sentence, answers) < 0.5
  );
}
