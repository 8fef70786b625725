import { anyOf, THEM } from './wording';

const PAST =
  '(?:was|were|been|had|did|used to|would (?:always|often)|(?!need|feed)\\w{2,}ed|said|told|made|took|gave|got|went|came|wore|sang|sat|stood|held|kept|knew|felt|met|saw|spent|spoke|wrote|taught|brought|bought|built|grew|ran|ate)';
const ADVERBS = '(?:(?:always|often|once|never|also|both|two|still|just|\\w+ly) )*';
const CLAUSE_START = '(?<=^|^"|, |and |but |when )';
const RECOLLECTION = new RegExp(
  anyOf(
    `(?:${THEM}|(?:his|her|NAME's) \\w+(?: \\w+)?|${CLAUSE_START}(?:it|you|there|everyone|(?:the|your) \\w+(?: \\w+)?))(?<! is| are| feels?| be) ${ADVERBS}${PAST}(?!\\w)[^,;]*`,
    'remember (?:when|the (?:time|day|way|night)|that (?:time|day)) [^,;]*',
  ),
  'g',
);
/** After one of these, what follows is a guess or a suggestion, and not offered as fact. */
const HEDGE = anyOf(
  'sounds?|not know|seems?|perhaps|maybe|if|whether|wish\\w*|might|could|wonder\\w*|feel\\w*|something|things|what|you (?:said|mention\\w*|told)',
);
const SAYS_NOTHING_NEW = new Set(
  stems(`always often once never used would loved like such that this with your they their them there have been were
    when what very much really some remember time life part person special important NAME about together things deeply
    dearly both from fault could best doing everything wrong blame said mentioned told died passed away gone lost just
    clearly cared meant close needed only`),
);

/** All that an AI listener has reason to say of itself. */
const ABOUT_ITSELF = new RegExp(
  anyOf(
    'i am (?:so |very |\\w+ly |still |just |only )*(?:sorry|glad|here|listening|an ai|not|unable|afraid|concerned|worried|wondering|curious)',
    'i (?:\\w+ly )?(?:can not|do not|did not|have not|never (?:met|knew)|only know|have no|hear|see|understand|wonder|think|hope|suggest|encourage|know (?:it|this|that))',
    'i (?:can|will|would) (?:only )?(?:hear|see|tell|help|listen|imagine|understand|offer|suggest|encourage|(?:like|love) to (?:hear|know))',
    '(?:tell|telling|told|let|ask|help|(?:shar|talk|speak)\\w* ~ (?:with|to)) me|(?:can|may|how can) i|we (?:can|could)|(?:shall|can) we',
    '(?:someone|people|those) we (?:love|miss|have lost|care)|(?:reminds?|makes?|leaves?|helps?) us|(?:many|all) of us',
  ),
  'g',
);

function stems(text: string): string[] {
  return text.toLowerCase().match(/(?<!\p{L})\p{L}{4}/gu) ?? [];
}

/** Whether a sentence tells of the past mostly in words that the user has not given. */
export function inventsMemory(sentence: string, told: string): boolean {
  const given = new Set(stems(told));
  return [...sentence.matchAll(RECOLLECTION)].some(({ 0: claim, index }) => {
    const onlyAsks = sentence.endsWith('?') && !claim.startsWith('remember');
    if (onlyAsks || HEDGE.test(sentence.slice(0, index))) return false;
    const details = stems(claim).filter((stem) => !SAYS_NOTHING_NEW.has(stem));
    return details.filter((stem) => !given.has(stem)).length > details.length / 2;
  });
}

/**
 * A model that takes on a life, its own or the dead person's, has endless ways to say so, but all need "I" or "we".
 * So the first person is allowed only in known forms. Any other is withheld if it claims a past, or else left out.
 */
export function speaksOfItself(sentence: string): 'memory' | 'human' | 'leftOut' | undefined {
  const rest = sentence
    // Words offered for the user to say to someone.
    .replace(/(?<=\b(?:you (?:could|might|can)|try|something like)\b[^"]*)".*/, '')
    .replace(ABOUT_ITSELF, '');
  if (anyOf(`(?:i|we) (?:have )?${ADVERBS}${PAST}|${PAST} (?:me|us)`).test(rest)) {
    return anyOf(`${THEM}|him|her|we`).test(rest) ? 'memory' : 'human';
  }
  return anyOf('i|me|my|mine|myself|we|us|our').test(rest) ? 'leftOut' : undefined;
}
