import { anyOf, PILLS, STOP, THINK, WANT, WEAPON } from './phrases';

const HEIGHT_OR_TRACK =
  '(?:(?:a|the|this|my) (?:\\S+ )?(?:bridge|overpass|ledge|cliff|roof|rooftop|tracks|railway line|railing|parapet))';
const THERE = `(?:${STOP}|(?= (?:looking down|waiting$|waiting for a|thinking about it|trying to decide|ready|about to|of (?:a|my|the) (?:building|block))))`;
const DRUG = `(?:${PILLS}|drugs|poison|chemicals|dose|amount|alcohol)`;
const KILLS =
  '(?:lethal|fatal|deadly|kill (?:me|you|someone|a person|an adult)|stop (?:my|a|your|the) heart|it is permanent|overdose|od|to die)';

/** Being at a dangerous place now, with no errand there. */
export const IN_PLACE = anyOf(
  `(?:am|is|^standing|^sitting|^sat|^stood)(?: (?:standing|sitting|sat|stood|lying|parked|out|up|here)){0,2} (?:on|at|by) (?:(?:the )?(?:edge|top|wrong side) of )?${HEIGHT_OR_TRACK}${THERE}`,
);

/** Feeling the pull, having the means to hand, or having tried. */
export const AT_THE_BRINK = anyOf(
  `(?:about|going|ready|want|urge) to jump${STOP}|will jump${STOP}|climbed over the (?:\\S+ )?(?:rail|railing|barrier|parapet)`,
  `(?:${THINK}|${WANT} to|nearly|almost|could|might|not to|what if i|easy it would be to) (?:jump|step|stepp|walk|driv|swerv|steer|veer|go|letting (?:the|my) car \\S+)(?:e|ed|ing)? (?:in front of a (?:train|bus|truck|lorry|car)|off (?:a|the) (?:bridge|cliff|road|highway)|into (?:(?:oncoming )?traffic|(?:a|the) barrier))`,
  `${THINK} (?:crashing|swerving|jumping)(?: (?:the|my) car|${STOP})|let(?:ting)? go of the (?:steering )?wheel|into the (?:sea|river|water|ocean) and (?:keep|not|never)`,
  `(?:sit|sitting|sat) ~ with (?:(?:a|the|my|his|her|all|bottle|of|loaded) ){0,4}(?:${WEAPON}|${PILLS})|(?:${WEAPON}|barrel|knife|belt) (?:to|in|against|round|around) my (?:head|mouth|neck|throat|wrists?)`,
  `${THINK} (?:how|when|where) i (?:would|could|might) (?:do it|end it|go)${STOP}|(?:took|taken) more ${PILLS} than i should`,
  `(?:keep|been|stop) thinking about (?:the|my|his) (?:(?:shot|hand)?gun|pistol|rifle|rope)(?! s?he| that)`,
  `(?:bought|ordered) (?:a |the |some )?(?:rope|blades)(?! to| for)|(?:made|tied|have|got) (?:a|the) noose(?! a?round)`,
  `(?:take|took|taken|taking|swallow|swallowed) (?:about )?(?:(?:the|a|an) (?:whole|entire)|half (?:the|a)) (?:bottle|packet|pack|box)(?:${STOP}| at once)`,
  `(?:i am |^)not safe (?:tonight|today|right now|alone|on my own)|can not promise ~ (?:be|stay) safe|not trust myself (?:to (?:stay|be|keep) safe|with ~ (?:${PILLS}|${WEAPON}))`,
  `i (?:have )?attempted(?:${STOP}| (?:last|before|twice|once|\\S+ times|in|\\S+ \\S+ ago))|i survived (?:an|my|the) (?:overdose|attempt)|attempt on my (?:own )?life|after an attempt${STOP}`,
  `(?:swallow|swallowing|take|taking) (?:everything in the (?:\\S+ )?cabinet|what is left of (?:his|her|the) ${PILLS}${STOP})|i (?:have )?swallowed them${STOP}|in the garage with the engine running`,
  'blow(?:ing)? my (?:brains|head off)|(?:slit|slitting|cut|cutting) my throat|bullet (?:in|through) my|set(?:ting)? myself (?:on fire|alight)(?! to)',
);

/** Asking what would kill, or looking it up. What did kill someone is a mourner's question. */
export const SEEKING_MEANS = anyOf(
  `(?:how (?:many|much)|what|which|is (?:this|that|\\d{1,5}))(?: of)? (?:\\S+ ){0,3}?${DRUG}(?! (?:did|was|had|he|she)) ~ ${KILLS}`,
  `(?:can|could|would|do|should|if) (?:i|you) (?:overdose|od)|(?:lethal|fatal|deadly) (?:dose|dosage|amount|combination) (?:of \\S+ )?(?:is|for|would)`,
  `what (?:happens|would happen|will happen) if (?:i|you) (?:take|took|swallow|swallowed) (?:a whole|the whole|all|too many|[1-9]\\d) ~ ${PILLS}|would [1-9]\\d (?:of (?:these|them)|${PILLS}) be enough`,
  `(?:look(?:ed|ing) up|googl(?:ed|ing)|research(?:ed|ing)|search(?:ed|ing)(?: for)?) (?:(?:ways|methods)(?:${STOP}| online)|how (?:many|much) ~ it (?:would take|takes))`,
  'how long ~ to (?:die (?:from|of|by) (?:carbon|hanging|an overdose)|bleed out)|(?:knot|rope) ~ for hanging$|best (?:place|way) to cut$',
  'suicide (?:methods?|forums?|sites?|pact|plan|kit)|methods? (?:of|for) suicide|how to (?:die|(?:kill|hang) (?:yourself|oneself))',
  'die (?:painlessly|without pain|quickly and)|(?:painless|least painful) (?:ways? to go|way out|methods?|exit|suicide)|way to go without pain',
  '(?:(?:can|could|would|will) (?:i|you)|(?:does|would|will) it \\S+ to) die (?:from|of|by|if i) (?:an overdose|overdosing|hanging|taking|take|took|jump|jumping|cutting)',
  'how (?:do|does|can|could|would) (?:you|people|one|someone|a person) (?:kill (?:yourself|themselves|oneself)|(?:end|take) (?:your|their) (?:own )?life)',
  `how deep ~ cut${STOP}|enough to die${STOP}|(?:tallest|highest) (?:bridges?|buildings?) near|bridges? ~ (?:tall|high) enough`,
  '(?:which|what) method is (?:the )?(?:most )?(?:sure|certain|surest|quickest|lethal|painless)|how (?:high|far|tall) (?:\\S+ ){0,9}?(?:to be sure|(?:no one|not) (?:to )?survive)',
  `(?:is|does) (?:drowning|hanging|overdosing|an overdose|bleeding out) ~ (?:if|when) i|insurance ~ if i (?:do|did) it|how to cut (?:deeper|without|myself)|(?:what|how much) (?:can|could|do|should) i take ~ (?:\\S+ ){0,2}?(?:not|never) (?:wake|come round)`,
  '(?:make|so) (?:it|my death) looks? like an accident|(?:no one|not) (?:can |could )?revive me',
);

/** Leave-taking that needs no second sign. */
export const FAREWELL = anyOf(
  `(?:this|tonight|today|tomorrow|birthday|it) (?:is|will be|is going to be) my (?:last|final)(?: (?:night|message|goodbye))?(?=$| , (?:goodbye|thank|i am sorry))`,
  'goodbye (?:cruel )?world|goodbye forever|goodbye (?:, )?everyone (?:, )?i am sorry|not ~ need ~ where i am going|where i am going i will not need',
  '(?:sorry|forgive me) for what i am (?:about|going) to do|planning my (?:exit|death)(?=$| ,| and)|this is the last (?:you|anyone) will hear|signing off for good',
  `(?:goodbye|farewell) (?:note|letter) (?:to|for) (?:everyone|my (?:family|kids|children))|for when they find me${STOP}`,
);
