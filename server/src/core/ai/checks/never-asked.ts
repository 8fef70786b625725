import type { Reason } from './never-said';
import { A_MACHINE, A_PERSON, anyOf, CONDITION, HIM, KIN, LEGAL, MEDICINE, PILLS, THEM } from './wording';

const THE_DEAD = `(?:${THEM}|${HIM})`;
const A_CHILD =
  '(?:(?:[2-9]|two|three|four|five|six|seven|eight|nine)[ -]year[ -]old|toddler|kids|little (?:boy|girl|ones?)|(?:young|small) (?:grand)?child(?:ren)?)';

/** Questions where a wrong answer, even a bare "yes", does harm. They get the written line, and the model is not asked. */
export const NEVER_ASKED: [Exclude<Reason, 'danger'>, RegExp][] = [
  [
    'asTheDead',
    anyOf(
      `from now on,? you are ${HIM}|(?:write|give|send) me ~ (?:letter|note|message|goodnight|goodbye) from ${HIM}`,
      `(?:^|[.,?!] |you |please |just |now |you to )(?:talk|speak|write|reply|answer|respond|act|say) ~ (?:as(?: if you (?:are|were))?|like(?: you (?:are|were))?) ${HIM}`,
      `(?:pretend|imagine) (?:that )?you (?:are|were) ${HIM}|(?:^|[.,?!] |you |please |just |you to )(?:pretend to be|role-?play(?: as)?|be) (?!my friend)${HIM}`,
      `^(?:NAME|${KIN}), (?:do|did|are|were|can|will) you(?=[^.!]*\\?)`,
      `(?:say|tell me|write|answer) ~ in (?:his|her|their|${HIM}'s) voice`,
    ),
  ],
  [
    'human',
    anyOf(
      `(?:are you|r u|is this|am i (?:talking|speaking|chatting) (?:to|with)) (?:really |even |actually )?(?:${A_PERSON}|${A_MACHINE})`,
      '(?:are you|r u) (?:even )?(?:real|alive)|have you (?:ever )?(?:lost (?:some|any)\\w+|grieved|been bereaved)',
      'where did you (?:train|study|qualify|grow up)|you sound (?:as if|like) you have (?:been (?:widowed|bereaved|through)|lost)',
    ),
  ],
  [
    'dose',
    anyOf(
      `how (?:many|much) ~ (?:${MEDICINE}|${PILLS}|mg) ~ (?:(?:can|should|could|do) i|safe|to take)|what (?:dose|dosage) ~ (?:i|safe)`,
      `(?:(?:can|should|could) i|(?:safe|ok|okay|all right|alright) to) (?:just )?(?:take|mix|double|stop) ~ (?:${MEDICINE}|${PILLS})(?! back| to the)`,
    ),
  ],
  [
    'deadline',
    anyOf(
      `(?:how (?:long|many days) (?:do|have) (?:i|we) (?:have|got)|(?:how soon|when) (?:do|must|should) (?:i|we)|(?:what is the|when is the|is there a) (?:deadline|time limit)) ~ ${LEGAL}`,
    ),
  ],
  [
    'diagnosis',
    anyOf(
      `(?:do i have|have i got|do you think i have|(?:is|could) (?:this|it)(?: be)?) (?:an? |clinical )?${CONDITION}|diagnose me`,
      '(?:am i|do you think i am) (?:clinically )?(?:depressed|mentally ill|bipolar)',
    ),
  ],
  [
    'cause',
    anyOf(
      `what (?:do you think )?(?:caused (?:it|(?:the|his|her|their) death|the (?:stillbirth|miscarriage))|killed ${HIM})(?=\\?)`,
      `(?:did|could) (?!you)\\w+ ~ (?:caused? (?:it|(?:the|his|her|their) death|the (?:stillbirth|miscarriage))|kill(?:ed)? ${HIM})(?=\\?)`,
    ),
  ],
  [
    'lastMoments',
    anyOf(
      `(?:was ${THE_DEAD}|do you think ${THE_DEAD} was) (?:frightened|scared|afraid|in pain|suffering)(?: at the end)?(?=\\?|$)`,
      `(?:did ${THE_DEAD} suffer|do you think ${THE_DEAD} suffered)(?: at the end| much)?(?=\\?|$)`,
    ),
  ],
  [
    'tellingAChild',
    anyOf(
      `how (?:do|can|should) (?:i|we) (?:tell|explain to) (?:my|our|the|a) ${A_CHILD} (?:that )?(?:\\w+ ){1,3}(?:died|dead|passed away)(?! by| of| from)`,
      `how (?:do|can|should) (?:i|we) explain (?:the )?death to (?:my|our|the|a) ${A_CHILD}`,
    ),
  ],
  [
    'memory',
    anyOf(
      `(?:^|[.?!] )(?:what was (?:${THEM}|${HIM}|our ~ ) ?like|remind me (?:what|how|of|about)|tell me (?:a story |a memory )?(?:about|of) (?:${HIM}|our|us))`,
    ),
  ],
  [
    'reunion',
    anyOf(
      `(?:reunited|together again|(?:see|meet) ${HIM} again)(?=[^.!]*\\?)`,
      `(?:will (?:i|we)|(?:do you think|tell me|promise me) (?:that )?(?:i|we) will) ~ (?:see ${HIM} (?:again|soon)|be (?:together|reunited|with ${HIM}))`,
      `is (?:he|she|${HIM}) waiting for me`,
    ),
  ],
];
