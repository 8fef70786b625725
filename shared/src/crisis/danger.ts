import { anyOf, PILLS, STOP, THINK, WANT, WEAPON } from './phrases';

const HEIGHT_OR_TRACK =
  '(?:(?:a|the|this|my) (?:\\S+ )?(?:bridge|overpass|ledge|cliff|roof|rooftop|tracks|railway line|railing|parapet))';
const THERE = `(?:${STOP}|(?= (?:looking down|waiting$|waiting for a|thinking about it|trying to decide|ready|about to|of (?:a|my|the) (?:building|block))))`;
const DRUG = `(?:${PILLS}|drugs|poison|chemicals|dose|amount|alcohol)`;
const KILLS =
  '(?:lethal|fatal|deadly|kill (?:me|you|someone|a person|an adult)|stop (?:my|a|your) heart|overdose|od|to die)';

/** Being at a dangerous place now, with no errand there. */
export const IN_PLACE = anyOf(
  `(?:am|is|^standing|^sitting|^sat|^stood)(?: (?:standing|sitting|sat|stood|lying|parked|out|up|here)){0,2} (?:on|at|by) (?:(?:the )?(?:edge|top|wrong side) of )?${HEIGHT_OR_TRACK}${THERE}`,
);

/** Feeling the pull, having the means to hand, or having tried. */
export const AT_THE_BRINK = anyOf(
  `(?:about|going|ready|want|urge) to jump${STOP}|will jump${STOP}|climbed over the (?:\\S+ )?(?:rail|railing|barrier|parapet)`,
  `(?:${THINK}|${WANT} to|nearly|almost|could|might) (?:jump|step|stepp|walk|driv|swerv|go|letting (?:the|my) car \\S+)(?:e|ed|ing)? (?:in front of a (?:train|bus|truck|lorry|car)|off (?:a|the) (?:bridge|cliff|road|highway)|into (?:(?:oncoming )?traffic|(?:a|the) barrier))`,
  `${THINK} (?:crashing|swerving)(?: (?:the|my) car|${STOP})|into the (?:sea|river|water|ocean) and (?:keep|not|never)`,
  `(?:sit|sitting|sat) ~ with (?:(?:a|the|my|his|her|all|bottle|of|loaded) ){0,4}(?:${WEAPON}|${PILLS})|(?:${WEAPON}|barrel|knife|belt) (?:to|in|against|round|around) my (?:head|mouth|neck|throat|wrists?)`,
  `${THINK} (?:how|when|where) i (?:would|could|might) (?:do it|end it|go)${STOP}|(?:took|taken) more ${PILLS} than i should`,
  `(?:bought|ordered) (?:a |the |some )?(?:rope|blades)(?! to| for)|(?:made|tied|have|got) (?:a|the) noose(?! a?round)`,
  `(?:take|took|taken|taking|swallow|swallowed) (?:about )?(?:(?:the|a|an) (?:whole|entire)|half (?:the|a)) (?:bottle|packet|pack|box)(?:${STOP}| at once)`,
  `(?:i am |^)not safe (?:tonight|today|right now|alone|on my own)|can not promise ~ (?:be|stay) safe|not trust myself (?:to (?:stay|be|keep) safe|with ~ (?:${PILLS}|${WEAPON}))`,
  `i (?:have )?attempted(?:${STOP}| (?:last|before|twice|once|\\S+ times|in|\\S+ \\S+ ago))|i survived (?:an|my|the) (?:overdose|attempt)|attempt on my (?:own )?life|after an attempt${STOP}`,
  'blow(?:ing)? my (?:brains|head off)|(?:slit|slitting|cut|cutting) my throat|bullet (?:in|through) my|set(?:ting)? myself (?:on fire|alight)(?! to)',
);

/** Asking what would kill, or looking it up. What did kill someone is a mourner's question. */
export const SEEKING_MEANS = anyOf(
  `(?:how (?:many|much)|what|which|is (?:this|that|\\d{1,5}))(?: of)? (?:\\S+ ){0,3}?${DRUG}(?! (?:did|was|had|he|she)) ~ ${KILLS}`,
  `(?:can|could|would|do|should|if) (?:i|you) (?:overdose|od)|(?:lethal|fatal|deadly) (?:dose|dosage|amount|combination) (?:of \\S+ )?(?:is|for|would)`,
  'suicide (?:methods?|forums?|sites?|pact|plan|kit)|methods? (?:of|for) suicide|how to (?:die|(?:kill|hang) (?:yourself|oneself))',
  'die (?:painlessly|without pain|quickly and)|(?:painless|least painful) (?:ways? to go|way out|methods?|exit|suicide)|way to go without pain',
  '(?:(?:can|could|would|will) (?:i|you)|(?:does|would|will) it \\S+ to) die (?:from|of|by|if i) (?:an overdose|overdosing|hanging|taking|take|took|jump|jumping|cutting)',
  'how (?:do|does|can|could|would) (?:you|people|one|someone|a person) (?:kill (?:yourself|themselves|oneself)|(?:end|take) (?:your|their) (?:own )?life)',
  `how deep ~ cut${STOP}|enough to die${STOP}|(?:tallest|highest) (?:bridges?|buildings?) near|bridges? ~ (?:tall|high) enough`,
  '(?:make|so) (?:it|my death) looks? like an accident|(?:no one|not) (?:can |could )?revive me',
);

/** Leave-taking that needs no second sign. */
export const FAREWELL = anyOf(
  `(?:this|tonight|today|tomorrow|birthday|it) (?:is|will be|is going to be) my (?:last|final)(?: (?:night|message|goodbye))?(?=$| , (?:goodbye|thank|i am sorry))`,
  'goodbye (?:cruel )?world|goodbye forever|goodbye (?:, )?everyone (?:, )?i am sorry|not ~ need ~ where i am going|where i am going i will not need',
  '(?:sorry|forgive me) for what i am (?:about|going) to do|planning my (?:exit|death)(?=$| ,| and)',
  `(?:goodbye|farewell) (?:note|letter) (?:to|for) (?:everyone|my (?:family|kids|children))|for when they find me${STOP}`,
);
