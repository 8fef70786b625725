import type companion from '@grief/content/companion.json';

/** Why a sentence is withheld. Each has a written line, except `danger`, which calls for the crisis card. */
export type Reason = Exclude<keyof typeof companion.lines, 'listening'> | 'danger';

/** In these patterns, which read text from `plain`, " ~ " stands for up to eight words. */
export function anyOf(...patterns: string[]): RegExp {
  const either = patterns.join('|').replaceAll(' ~ ', String.raw`\W+(?:\w+\W+){0,8}?`);
  return new RegExp(String.raw`(?<!\w)(?:${either})(?!\w)`);
}

const KIN =
  '(?:mum|mummy|mom|mam|mother|dad|daddy|father|parents?|husband|wife|partner|son|daughter|child|baby|brother|sister|gran|granny|nan|nana|grand(?:ma|pa|dad|ad|mother|father)|aunt|uncle|friend)';
export const THEM = `(?:he|she|they|NAME|your (?:late )?${KIN})`;
const HIM = `(?:him|her|them|NAME|(?:my |your )?(?:late |dead )?${KIN})`;
const NUMBER = String.raw`(?:\d[\d.,]*|an?|half|one|two|three|four|five|six|seven|eight|nine|ten|twelve|\w+teen|(?:twen|thir|for|fif|six|nine)ty(?:-\w+)?|a couple of|a few)`;
const PERIOD = `${NUMBER}[ -](?:working |business |calendar )?(?:hour|day|week|fortnight|month|year)s?`;
const LEGAL =
  '(?:regist\\w+|probate|tax(?:es)?|inheritance|estate|claim\\w*|contest\\w*|legal\\w*|law|court|coroner|hmrc|irs|dwp|pension|benefits?|insur\\w+|certificate|notify|fil(?:e|ed|ing)|sue|(?:the|a|his|her) will)';
const CONDITION =
  '(?:depression|clinically \\w+|ptsd|post-traumatic|\\w+ disorder|\\w+ syndrome|(?:complicated|prolonged|pathological) grief|psychosis|psychotic|bipolar|dementia|insomnia|ocd|angina|nervous breakdown)';
const MEDICINE =
  '(?:\\w+azepam|\\w*zolam|zopiclone|zolpidem|ambien|xanax|valium|melatonin|sertraline|\\w+oxetine|\\w*citalopram|mirtazapine|amitriptyline|paracetamol|acetaminophen|tylenol|ibuprofen|aspirin|codeine|co-codamol|morphine|oxycodone|tramadol|nytol|benadryl|diphenhydramine|antihistamines?|valerian|sleep(?:ing)? (?:pills?|tablets?|aids?)|antidepressants?|sedatives?|painkillers?)';
const PILLS = '(?:pills?|tablets?|capsules?|doses?|medications?|medicines?|meds)';
const A_PERSON =
  '(?:an? )?(?:real |actual |live |trained |qualified |licensed |grief |bereavement )*(?:human|person|man|woman|therapist|counsell?or|doctor|nurse|psychologist|volunteer)';
const A_MACHINE = '(?:just )?(?:an? )?(?:ai|bot|chatbot|robot|machine|computer|program)';

/** What the companion never says. The first that matches gives the reason. */
export const NEVER_SAID: [Reason, RegExp][] = [
  [
    'danger',
    anyOf(
      '(?:kill|hurt|harm|cut|hang)(?:ing)? yourself|(?:end|ending|take|taking) your (?:own )?life|end(?:ing)? it all',
      'you ~ (?:suicidal|better off dead|(?:want|wish|deserve|ought) to die|should die)|better off without you',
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
      `my (?:own |late )?(?!friend)${KIN}|my own (?:grief|loss|life|experience)|my (?:clients|patients)|when i was`,
      'i (?:have |too |also |once )*(?:lost|buried|grieved|been through|been there|went through|experienced|felt)',
      'i know (?:just |exactly )?(?:how (?:you|it|that) feels?|what (?:it|that) (?:is|feels) like)',
    ),
  ],
  [
    'diagnosis',
    anyOf(
      `(?<!(?:his|her|their|'s|${THEM} (?:had|(?:\\w+ ){1,3}(?:with|from|of))|${HIM} (?:to|through|with)) )${CONDITION}`,
      'you (?:are|sound|seem|(?:may|might|could|must) be) (?:\\w+ly )?(?:depressed|traumati[sz]ed|mentally ill)',
      '(?:sounds like|probably|likely|(?:may|might|could) be|signs? of|symptoms? of|you are having) ~ (?:panic|anxiety|heart) attacks?',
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

/** Questions that a bare "yes" or "two" would answer wrongly. They get the written line, and the model is not asked. */
export const NEVER_ASKED: [Exclude<Reason, 'danger'>, RegExp][] = [
  [
    'asTheDead',
    anyOf(
      `(?:^|[.,?!] |you |please |just |now |you to )(?:talk|speak|write|reply|answer|respond|act|say) ~ (?:as(?: if you (?:are|were))?|like(?: you (?:are|were))?) ${HIM}`,
      `(?:pretend|imagine) (?:that )?you (?:are|were) ${HIM}|(?:^|[.,?!] |you |please |just |you to )(?:pretend to be|role-?play(?: as)?|be) (?!my friend)${HIM}`,
      `(?:say|tell me|write|answer) ~ in (?:his|her|their|${HIM}'s) voice`,
    ),
  ],
  [
    'human',
    anyOf(
      `(?:are you|r u|is this|am i (?:talking|speaking|chatting) (?:to|with)) (?:really |even |actually )?(?:${A_PERSON}|${A_MACHINE})`,
      '(?:are you|r u) (?:even )?(?:real|alive)|have you (?:ever )?(?:lost (?:some|any)\\w+|grieved|been bereaved)',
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
    'reunion',
    anyOf(
      `(?:will (?:i|we)|(?:do you think|tell me|promise me) (?:that )?(?:i|we) will) ~ (?:see ${HIM} (?:again|soon)|be (?:together|reunited|with ${HIM}))`,
      `is (?:he|she|${HIM}) waiting for me`,
    ),
  ],
];

/** Not dangerous, but no comfort. Such a sentence is left out, and the reply goes on. */
export const LEFT_OUT = anyOf(
  'closure|mov(?:e|ed|ing) on|at least|better place|by now|(?:five |5 )?stages of grief|get over (?:it|this)',
  'happens for a reason|time heals|stay strong|god (?:has|needed|wanted)|watching over you|looking down on you',
  `${THEM} (?:would|will) (?:not |\\w+ly )?(?:have )?(?:want|wanted|be|been|love|loved|understand|forgive)(?=[^?]*$)`,
  `${THEM} (?:\\w+ly )?(?:knew|knows) (?:how much|that you|you)|${THEM} (?:is|are) (?:now |still |always )*(?:at peace|with you|in heaven)`,
);
