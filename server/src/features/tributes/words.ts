const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SPELT_NUMBER = new RegExp(
  `\\b(?:(${TENS.join('|')})(?:[- ](${NUMBER_WORDS.slice(1, 10).join('|')}))?|(${NUMBER_WORDS.slice(2).join('|')}))\\b`,
  'gi',
);

/** Everyday words, which say nothing new and may begin a sentence. */
export const EVERYDAY = new Set(
  `a about above after afterward afterwards again age all along also although always am among an and another any anyone
  anything are around as at back be became because been before began being beyond both but by came can come could day days
  despite did do during each even eventually ever every everyone everything few finally first following for found from get go
  got had has have having he her here hers herself him himself his how however i if in instead into is it its just known last
  later life like made many may me more most much my never next no nobody not nothing now of often on once one only or other
  others our out over own people perhaps really remember remembered right she simply since so some somehow someone something
  sometimes soon spent still such take taking than that the their them then there these they thing things this those though through
  throughout time to today together too took until up upon us used very was way we well went were what whatever when whenever where
  wherever whether which while who whose why will with without would year years yet you your`.split(/\s+/),
);

/** Two words for one thing, so that neither counts as new or as lost. */
const SAME_AS = new Map(
  [
    'father dad',
    'mother mum mom mam',
    'children kids',
    'child kid',
    'grandchildren grandkids',
    'grandmother grandma granny nan nana',
    'grandfather grandad grandpa',
    'died death passed passing',
    'married marriage marrying wed',
    'autumn fall',
    'oldest eldest',
    'loved enjoyed adored',
    'drove drive driving driver',
    'ran run running',
    'grew grow growing',
    'left leave leaving',
    'taught teach teaching teacher',
    'told tell telling',
    'paid pay paying',
    'cried cry crying',
    'knew know knowing',
    'whole entire',
  ].flatMap((group) => group.split(' ').map((word, _, [first = word]) => [word, first] as const)),
);

/** Words without their accents and endings such as 's, and with numbers in figures however they were written. */
export function wordsOf(text: string): string[] {
  const inFigures = text.replace(SPELT_NUMBER, (_, tens = '', units = 'zero', alone = units) =>
    String(
      (tens ? 20 + 10 * TENS.indexOf(tens.toLowerCase()) : 0) + NUMBER_WORDS.indexOf(alone.toLowerCase()),
    ),
  );
  return (
    inFigures
      .normalize('NFD')
      .replace(/n['’]t\b/g, ' not')
      .replace(/[\u0300-\u036f]|(?:['’](?:s|ll|d|ve|re|m)|(?<=\d)(?:st|nd|rd|th))\b/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

/** One spelling for a word, its plural and its other names. */
export function plainForm(word: string): string {
  const lower = word.toLowerCase();
  return (SAME_AS.get(lower) ?? lower).replace(/(?<=\D)s$/, '');
}

/** The stems of the words that say something. */
export function substance(text: string): string[] {
  return wordsOf(text)
    .filter((word) => !EVERYDAY.has(word.toLowerCase()))
    .map((word) =>
      plainForm(word)
        .replace(/(?<=..)(ing|ed|ness|ly|e)$/, '')
        .replace(/s$/, '')
        .slice(0, 5),
    );
}

/** How much of what `text` says is also in `source`, from 0 to 1. */
export function overlap(text: string, source: string): number {
  const [said, known] = [substance(text), new Set(substance(source))];
  return said.length === 0 ? 1 : said.filter((word) => known.has(word)).length / said.length;
}

const SENTENCES = new Intl.Segmenter('en', { granularity: 'sentence' });

export function sentencesOf(text: string): string[] {
  return [...SENTENCES.segment(text)].map(({ segment }) => segment.trim());
}
