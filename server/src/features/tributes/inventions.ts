import { EVERYDAY, overlap, plainForm, sentencesOf, substance, wordsOf } from './words';

/** Words that state a fact without a capital or a digit: relatives, times, amounts, deaths and faith. */
const FACT =
  /^(?:(?:great|step|grand)*(?:mother|father|parent|son|daughter|child|children)|wife|husband|spouse|partner|widow\w*|brother|sister|aunt|uncle|cousin|niece|nephew|twin|married|divorced|born|retired|oldest|youngest|hundred|thousand|million|dozen|decade|century|half|twice|second|third|(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf)th|\w+(?:teenth|tieth)|(?:twen|thir|for|fif|six|seven|eigh|nine)tie|teenager|week|month|spring|summer|autumn|winter|died|committed|cancer|illnes|battle|accident|suicide|overdose|peacefully|suddenly|hospital|hospice|war|army|navy|university|college|village|farm|church|faith|heaven|angel|god|soul|pray\w*|closure)$/;
/** What a model says of anyone who has died, whoever they were. */
const STOCK_PRAISE =
  /^(?:beloved|devot|dedicat|cherish|loving|dearly|missed|legacy|testament|unwavering|selfless|tireless|inspir|remarkabl|extraordinar|compassion|resilien|warmth|smile|heart|joy|spirit|touched|proud|happ[iy]|kindn|genero)/;

const PRONOUNS = [/\b(he|him|his|himself)\b/i, /\b(she|her|hers|herself)\b/i, /\b(I|me|my|we|us|our)\b/i];
const DENIAL = /\b(?:not|never|no|nobody|nothing|without|rarely|hardly|seldom|cannot)\b|n['’]t\b/i;
const CLAUSE_END = /[,;.!?—]| (?:and|but|then|before|after|until|where|when) /;
const LEAST_KNOWN = 0.6;

function hasNewFact(sentence: string, known: string): boolean {
  const given = new Set(wordsOf(known).map(plainForm));
  return wordsOf(sentence).some((word, index) => {
    const [lower, plain] = [word.toLowerCase(), plainForm(word)];
    if (given.has(plain) || word === 'I') return false;
    const isAnotherForm = overlap(word, known) === 1;
    if (STOCK_PRAISE.test(lower)) return !isAnotherForm;
    // Any word may begin a sentence with a capital, so there it is a name unless it is plainly something else.
    const opens =
      index === 0 && (EVERYDAY.has(lower) || (isAnotherForm && /(ing|ed|ly|ness|ce)$/.test(word)));
    return (word !== lower && !opens) || /\p{N}/u.test(word) || FACT.test(plain);
  });
}

/** A model likes to end a true sentence with a remark of its own: ", symbolizing his kind gesture". */
function hasNewClause(sentence: string, known: string): boolean {
  return sentence
    .split(CLAUSE_END)
    .some((clause) => substance(clause).length > 1 && overlap(clause, known) < 0.3);
}

/** Whether a number has left the thing that it counted, as in "left school at 31". */
function movesNumber(sentence: string, notes: string): boolean {
  const noted = sentencesOf(notes).map(substance);
  return sentence
    .split(CLAUSE_END)
    .map((clause) => substance(clause).filter((word) => noted.flat().includes(word)))
    .some((clause) => {
      const others = clause.filter((word) => !/\d/.test(word));
      const belongs = (number: string): boolean =>
        noted.some((note) => note.includes(number) && others.some((word) => note.includes(word)));
      return others.length > 1 && !clause.filter((word) => /\d/.test(word)).every(belongs);
    });
}

/** Whether one text denies what the other only ever affirms, as "never late" and "always late" do. */
function denies(text: string, other: string): boolean {
  const clauses = (whole: string, word: string): string[] =>
    whole.split(CLAUSE_END).filter((clause) => substance(clause).includes(word));
  return text
    .split(CLAUSE_END)
    .flatMap((clause) => substance(clause.split(DENIAL)[1] ?? '').slice(0, 1))
    .some((word) => {
      const theirs = clauses(other, word);
      const isDenied = (clause: string): boolean => DENIAL.test(clause);
      return theirs.length > 0 && !theirs.some(isDenied) && clauses(text, word).every(isDenied);
    });
}

/**
 * Whether a sentence has a name, place, date, number, relative or praise that the notes do not, turns one of
 * them round, or is mostly new in any part. `alsoKnown` holds words that are true of every paragraph.
 */
export function invents(sentence: string, notes: string, alsoKnown = ''): boolean {
  const known = `${notes} ${alsoKnown}`;
  return (
    hasNewFact(sentence, known) ||
    PRONOUNS.some((pronoun) => pronoun.test(sentence) && !pronoun.test(known)) ||
    overlap(sentence, known) < LEAST_KNOWN ||
    hasNewClause(sentence, known) ||
    movesNumber(sentence, notes) ||
    denies(sentence, notes) ||
    denies(notes, sentence)
  );
}
