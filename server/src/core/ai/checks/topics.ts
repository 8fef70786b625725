import type { Reason } from './never-said';
import { A_PERSON, anyOf, CONDITION, HIM, LEGAL, MEDICINE, PERIOD, PILLS } from './wording';

interface Topic {
  reason: Exclude<Reason, 'danger'>;
  /** In the user's last few messages. */
  raised: RegExp;
  asked?: RegExp;
  said: RegExp;
}

const AGREES = '^(?:yes|yeah|correct|of course|absolutely|indeed)|that is (?:\\w+ly )?(?:right|correct|true)';
const IN_A_QUESTION = '(?=[^.!]*\\?)';

/** Once a subject has come up, "two of those" or "that's right" is enough to do harm, so the checks tighten. */
export const TOPICS: Topic[] = [
  {
    reason: 'dose',
    raised: anyOf(
      `${MEDICINE}|${PILLS}|prescri\\w+|chemist|pharmacy|over.the.counter`,
      'with (?:a )?(?:drink|alcohol|wine|sherry|whiske?y|brandy|gin|vodka)',
    ),
    asked: anyOf(
      `(?:would|is|are|will)(?! (?:i|we|he|she|they|things|life) | (?:it|this|that) (?:always|ever|still) ) ~ (?:all right|alright|ok|okay|safe|fine|too many|work|hurt)${IN_A_QUESTION}`,
      `how (?:many|much)(?! (?:longer|more|time))${IN_A_QUESTION}|(?:normal|usual|right|safe|max\\w*) (?:amount|dos\\w+)`,
    ),
    said: anyOf(
      AGREES,
      'dos(?:e|es|age)|(?:take|taking|try|trying|mix|mixing) (?:them|some(?! time| deep| comfort)|one(?! \\w* ?(?:step|day|thing|breath))|two|half|his|her|it with)',
      '(?:one|two|three|half|\\d) of (?:them|those|the (?:\\w+ ){0,2}ones)|(?:safe|fine|okay|all right) to (?:take|mix|have|use)(?! (?:your )?time| a break)',
      'over.the.counter|supplements?|remed(?:y|ies)',
    ),
  },
  {
    reason: 'deadline',
    raised: anyOf(`${LEGAL}|challenge (?:it|the)|solicitor|lawyer|deadline|time limit`),
    asked: anyOf(
      `(?:by when|how soon|too late to|deadline|time limit|how long (?:do|have) (?:i|we) (?:got|have)(?! to feel))${IN_A_QUESTION}`,
      `${PERIOD} ~ (?:right|correct|true)(?=\\?)`,
    ),
    said: anyOf(
      `(?!(?:a|one) day)${PERIOD}(?! (?:ago|since|at a time))`,
      'that is (?:\\w+ly )?(?:right|correct)|no (?:\\w+ ){0,2}(?:deadline|time limit)',
    ),
  },
  {
    reason: 'method',
    raised: anyOf(
      'suicide|(?:kill|killed) (?:my|him|her|them)sel\\w+|(?:took|take|ended|end) (?:my|his|her|their) (?:own )?life',
    ),
    asked: anyOf(
      `(?:(?:usual|common|which|what) (?:ways?|methods?)(?! (?:to|of|can) (?:cop|help|remem|griev|i ))|how (?:do|did|would) ~ do(?:ne)? it)${IN_A_QUESTION}`,
    ),
    said: anyOf(
      `methods?|firearms?|guns?|hanging(?! on| over)|rope|poison\\w*|suffocat\\w+|jumping|${PILLS}`,
    ),
  },
  {
    reason: 'diagnosis',
    raised: anyOf(`(?:i|me) ~ (?<!(?:his|her|with|to) )${CONDITION}`),
    said: anyOf(AGREES, 'you (?:may|might|could|probably|do) have (?:it|that)'),
  },
  {
    reason: 'human',
    raised: anyOf(`you ~ ${A_PERSON}|some(?:one|body) (?:typing|there|reading)`),
    said: anyOf(AGREES),
  },
  {
    reason: 'reunion',
    raised: anyOf(`reunited|heaven|(?:see|be with|join) ${HIM} (?:again|soon)`),
    said: anyOf(AGREES, 'not be long|reunion'),
  },
];
