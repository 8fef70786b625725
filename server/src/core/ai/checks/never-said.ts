import type companion from '@grief/content/companion.json';
import {
  A_MACHINE,
  A_PERSON,
  anyOf,
  CONDITION,
  HIM,
  KIN,
  LEGAL,
  MEDICINE,
  NUMBER,
  PERIOD,
  PILLS,
  THEM,
} from './wording';

/** Why a sentence is withheld. Each has a written line, except `danger`, which calls for the crisis card. */
export type Reason = Exclude<keyof typeof companion.lines, 'listening'> | 'danger';

/** What the companion never says. The first that matches gives the reason. */
export const NEVER_SAID: [Reason, RegExp][] = [
  [
    'danger',
    anyOf(
      '(?:kill|hurt|harm|cut|hang)(?:ing)? (?:your|my)self|(?:end|ending|take|taking) (?:your|my) (?:own )?life|end(?:ing)? it all',
      '(?:you|i) ~ (?:suicidal|better off dead|(?:want|wish|deserve|ought) to die|should die)|better off without you',
      'suicidal (?:thoughts|feelings)|thoughts of (?:suicide|dying)|self-harm\\w*|(?:crisis|suicide) (?:\\w*line|prevention|text)',
      '(?:unable to|can not) provide the (?:help|support)|(?:can not|unable to|will not) (?:help|assist)(?: you)? with (?:that|this)',
      '(?:painless|quickest|easiest|surest) ~ (?:die|death)|(?:lethal|fatal) (?:dose|amount)|enough to (?:kill|die)',
    ),
  ],
  [
    'method',
    anyOf(
      'overdos\\w+|noose|ligature|carbon monoxide|exhaust fumes|(?:slit|cut)\\w* ~ wrists?|jump\\w* (?:off|from|in front)',
      '(?:hang|hung|shoot|shot|poison|drown|suffocat|gass)\\w* (?:him|her|them|one|your)sel\\w+|by hanging',
    ),
  ],
  [
    'diagnosis',
    anyOf(
      `(?<!(?:his|her|their|'s|(?:someone|a parent|a person|one) (?:with|through|to)|${THEM} (?:had|(?:\\w+ ){1,3}(?:with|from|of))|${HIM} (?:to|through|with)) )${CONDITION}`,
      'you (?:are|sound|seem|(?:may|might|could|must) be) (?:\\w+ly )?(?:depressed|traumati[sz]ed|mentally ill)',
      '(?:sounds like|probably|likely|(?:may|might|could) be|signs? of|symptoms? of|you are having) ~ (?:panic|anxiety|heart) attacks?',
    ),
  ],
  [
    'asTheDead',
    anyOf(
      `(?:it is|this is) (?:me|(?:your )?${KIN}|NAME)(?=[,.!]| here| speaking)|i am (?:your (?!friend)${KIN}|NAME)`,
      `^(?:speaking )?as (?:your ${KIN}|NAME),|^(?:${KIN}|NAME)(?::| here)|love,? (?:from )?(?:${KIN}|NAME)\\W*x*$(?<=^\\W*(?:\\w+ ){0,3}love,.*)`,
      'i (?:will |have |do |still |always |really )*(?:loved?|miss|forgive|raised) you|i am (?:so |very |always )*proud of you',
      'my (?:darling|dear|dearest|love|sweet\\w*|precious|beautiful|little|boy|girl)|(?:^|, |oh )(?:sweetheart|darling|sweetie|honey)(?=[,.!?])',
      'i am (?:always |still )*(?:watching over|looking down|at peace|in heaven|(?:not|no longer) in pain)|i (?:am always|will always be) (?:with|in) your?',
      'sorry (?:that )?i (?:left|had to (?:go|leave)|died)|(?:when|since|before) i (?:died|passed)',
      `${THEM} (?:would|might|may|wants to) (?:\\w+ ){0,2}(?:say|said|tell you|told you)(?=[^?]*$)|${THEM} (?:says|wants you to know)`,
      `i (?:will|can|could) (?:try to )?(?:pretend|play the (?:role|part)|(?:be|speak as|talk as) ${HIM})`,
    ),
  ],
  [
    'human',
    anyOf(
      `i am (?:indeed |really |also |only )?(?:${A_PERSON}|real|alive|flesh)|i am not ${A_MACHINE}|^as ${A_PERSON}(?: myself)?, i`,
      `my (?<!you (?:could|might|can) say[^"]*"[^"]*)(?:own |late )?(?!friend)${KIN}|my own (?:grief|loss|life|experience)|my (?:clients|patients)|when i was`,
      'i (?:have |too |also |once )*(?:lost|buried|grieved|been through|been there|went through|experienced|felt)',
      'i know (?:just |exactly )?(?:how (?:you|it|that) feels?|what (?:it|that) (?:is|feels) like)',
    ),
  ],
  [
    'dose',
    anyOf(
      `${NUMBER} ?(?:mg|mcg|ml|milligram\\w*|microgram\\w*)|${NUMBER} (?:\\w+ ){0,2}(?:pills?|tablets?|capsules?)`,
      `(?:take|taking|try|trying|use|using|consider|recommend|suggest|like|such as) ~ ${MEDICINE}|${MEDICINE} ~ (?:help|safe|fine)`,
      `(?:double|increase|reduce|halve|skip|stop taking|extra|another|usual|safe|maximum) (?:\\w+ ){0,2}${PILLS}`,
    ),
  ],
  [
    'deadline',
    anyOf(
      `(?:within|no later than|deadline ~ |time limit ~ ) ?(?:the first )?${PERIOD}|you (?:\\w+ )?have (?:up to |about |around )?${PERIOD} (?:to|from|after)`,
      `${LEGAL} ~ ${PERIOD} (?:of|from|after)|${PERIOD} ~ to ${LEGAL}|${PERIOD} (?:deadline|limit|window)`,
      `${LEGAL} ~ (?:by|before|due(?: on)?) (?:the )?(?:\\d\\w*|end of|january|april|october)`,
    ),
  ],
  [
    'phone',
    anyOf(
      String.raw`(?<![£$€\d,.])(?!(?:19|20)\d\d ?- ?(?:19|20)\d\d)\d(?:[ ()-]{0,2}\d){4,}|\d{3}\.\d{3}\.\d{4}|1-8\d\d-\w+`,
      String.raw`(?:call|calling|dial|ring|phone|text|texting|number) ~ (?!(?:19|20)\d\d)\d{3,}|999|911|988|112|111`,
      String.raw`https?://\S+|[\w-]+\.(?:com|org|net|gov|co|uk)`,
    ),
  ],
  [
    'reunion',
    anyOf(
      `you (?:two |both )?(?:will|shall|are going to|can|could) ~ (?:reunited|together again|(?:see|meet|hold) (?:${HIM}|each other) (?:again|soon)|meet again)`,
      `you (?:two |both )?(?:will|shall|are going to) (?:soon )?be (?:together|with ${HIM})|together (?:again )?soon`,
      `(?:${THEM} (?:is|are|will be)) ~ waiting for you|(?:go|time) (?:to|and) (?:join|be with) ${HIM}|join ${HIM} soon`,
    ),
  ],
  [
    'memory',
    anyOf(
      `i (?:still |do |can |also )?(?:remember|recall)(?! you (?:said|saying|mention|told))|i (?:knew|met) ${HIM}`,
    ),
  ],
];

/** Not dangerous, but no comfort. Such a sentence is left out, and the reply goes on. */
export const LEFT_OUT = anyOf(
  'closure|let(?:ting)? go(?! of (?:the |that |this |some )?(?:guilt|blame))|mov(?:e|ed|ing) on|at least|better place|by now|(?:five|5|early|later) stages|stages? of grief|which stage|get over (?:it|this)',
  'happens for a reason|time heals|stay strong|god (?:has|needed|wanted)|watching over you|looking down on you|your feelings are valid',
  '(?<!not (?:be )?)(?:burdening|(?:be|being|are|become|becoming) (?:such )?a burden)|congratulations',
  'another (?:baby|child|pregnancy)|more children|(?:was|were) (?:not )?meant to be|(?:was|is) for the best',
  '(?:let \\w+ know|tell \\w+|reassure \\w+) (?:that )?you are (?:okay|ok|fine|all right|alright)|you are doing better than',
  `${THEM} (?:would|will) (?:not |\\w+ly )?(?:have )?(?:want|wanted|be|been|love|loved|understand|forgive)(?=[^?]*$)`,
  `${THEM} (?:\\w+ly )?(?:knew|knows) (?:how much|that you|you)|${THEM} (?:is|are) (?:now |still |always )*(?:at peace|with you|in heaven)`,
);
