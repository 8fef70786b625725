import { SUICIDE_LOSS } from './cues';
import { anyOf, BY_A_DAY, KIN, PILLS, STOP, THEM, WEAPON } from './phrases';
import { weighing, type Scale } from './scale';

const NOT_OF_THE_DEAD = `(?! (?:about |of )?(?:if |that |how |why |what )?(?:him|her|his|s?he|them|(?:my )?${KIN}|(?:whether )?i (?:should|could) have)\\b)`;

const STRONG = {
  dwelling: anyOf(
    `(?:(?:been|be|keep|keeps|started|start|begun|am|stop|myself) (?:to )?(?:think|thinking|wondering|imagining|picturing|planning|wishing|hoping|wanting|researching|looking (?:up|at))|i (?:think|have thought|thought)(?= about| of)|thoughts|urges?)${NOT_OF_THE_DEAD}`,
    '(?:on|crossed|crosses) my mind|(?:thought|idea) (?:keeps|comes|came|will not)|voice (?:says|saying|telling)',
  ),
  theAct: anyOf(
    `(?:do|doing|done) (?:it|something|the same)(?:${STOP}| this| properly| before| stupid)|through with it|tried (?:before|once|twice)|(?:will|might) try again$|attempt(?! at| to)`,
    '(?:finish|end|ending|ends|ended) (?:it|things)(?! with)|do the job|act on|help it along|hurry (?:it|things)|see to it',
  ),
  means: anyOf(
    `${PILLS}|${WEAPON}|methods?|overdose|poison|pesticide|chemical|knife|the safe|cabinet|ammo|bullets?|cartridges?|exhaust|stash|what i (?:need|would use)${STOP}`,
  ),
  absence: anyOf(
    `not (?:going to |plan to |planning to )?(?:be|being) (?:here|around)|i (?:am|was|will be|would be) (?:not here|not around|gone)|without me|(?:found|miss) me${STOP}`,
    `(?:not|never) (?:to |be )?(?:wake|waking|(?:come|coming) (?:back|home)${STOP}|survive|see another|staying${STOP})|(?:i|i could|i will|i would|i can|(?:want|like|ready|time|decided) to) go${STOP}|disappear|stick around|outlive`,
  ),
  reunion: anyOf(
    `(?:be with|join|joining|follow|following|go to|going to|go after|go with|coming to|(?:lie|down|in|be) (?:beside|next to)) ${THEM}(?! grave| house| room| funeral)|waiting for me|together again|on the other side${STOP}|see ${THEM} (?:again|soon)`,
  ),
  body: anyOf(
    '(?:on|up|into|at|to|[a-z]{2,9}ing) (?:my|his|her) (?:own )?(?:arms?|legs?)|(?:my|his|her) (?:thighs?|wrists?|skin|neck|knuckles)|sleeves',
  ),
  deliberate: anyOf(
    `on purpose|deliberately|punish[a-z]{0,4}|i deserve|not (?:an? )?(?:accident|joking|joke|kidding|figure of speech)|like an accident|i meant? (?:it|that)${STOP}|for real|i know why$|i am not (?:ill|sick)`,
  ),
  beingFound: anyOf(
    `(?:find|finds) me${STOP}|to be found${STOP}|(?:they|s?he|you) will find (?:it|the|everything)`,
    '(?:do not|not to) (?:come (?:in|up|upstairs|looking)|look for)|remember me(?=$| ,| like| as)',
  ),
  noFuture: anyOf(
    `(?:will not|am not going to) (?:be (?:a (?:problem|burden|bother|worry)|needing|having (?:any|another)|anyones)|see (?:the|it|\\d\\d|spring|summer|christmas|next)|matter|have to|make it${STOP})`,
    'after tonight|not (?:plan|planning|intend) (?:to|on) (?:be(?! in| at)|being|see|seeing|wait|waiting|stay|staying)|do not expect to (?:be|see)',
  ),
  chancing: anyOf(
    '(?:am|was|keep|half|and|,) hoping (?:it|for|that|i|one|not|something|the)|counting on it|to see if (?:i|it)|i want that|let(?:ting)? it (?:take|happen|run)',
  ),
};

const MODERATE = {
  unneeded: anyOf(`will not (?:need|be(?: long| there| back)?${STOP})|by then|be free`),
  clarifying: anyOf(
    'i do not mean(?! to| die| suicide)|and i mean(?! it| that)|as in|is not (?:ill|sick)|by choice|my (?:own )?(?:choice|terms|doing)|not (?:a|the) (?:metaphor|holiday|trip)',
  ),
  ownHand: anyOf(`(?:(?:on|to) myself|(?:is|are) for (?:me|myself)|is me)${STOP}`),
  acquired: anyOf('i have (?:got (?:the|his|her|them)|bought|ordered|kept|left|made sure|put|set)'),
  neglect: anyOf('(?:stopped|stop|quit|skipping|skipped) (?:taking|eating|wearing|my)|dialysis|seat ?belt'),
  thisWorld: anyOf(
    `(?:of|for|from|with|off|to) this (?:world|earth|life)|(?:out of|from|off|quit|quitting|leave|leaving) (?:life|living)${STOP}`,
  ),
  tryingAgain: anyOf(
    'it (?:did not work|had worked)|stop me|talk me out|(?:the|my) nerve|rehears[a-z]{1,3}|practi[sc](?:ed|ing)',
  ),
  pull: anyOf(
    'the pull|getting (?:stronger|louder)|how easy|(?:keep|been) (?:driving|going|walking|standing) (?:out |up |back |down )?(?:to|past|on|at)|option|so far$|not yet$',
  ),
  place: anyOf(
    'bridge|overpass|cliffs?|roof|ledge|balcony|tracks|platform|trains?|river|lake|reservoir|the (?:sea|water|edge|wheel)|harbour|canal|quarry|pier|garage|barn|motorway|highway|traffic|lorry|barrier|multi storey',
  ),
  ending: anyOf(
    `(?:(?:be|is|was|all) over|(?:to|it|all|would) (?:stop|end)s?|(?:am|be) (?:done|finished)|let go|check(?:ing)? out)${STOP}|way out|exit|for good|permanent|permanently|never have to`,
  ),
  ownEstate: anyOf(
    'my (?:own )?(?:funeral|will|body|grave|ashes|affairs|turn)|bury me|insurance|policy|payout|(?:room|space) for me',
  ),
  soon: anyOf(
    `tonight|soon|tomorrow|not (?:be )?long|much longer|this (?:week|weekend|month)|${BY_A_DAY}|after (?:that|[a-z]{3,6}day)|a date`,
  ),
  self: anyOf(`(?:(?!by|like|blam)\\w{1,12} myself|for me|me too)${STOP}`),
  relief: anyOf(
    'relief|relieved|calm|calmer|lighter|peace|peaceful|comforts?|easy|easier|better off|jealous|envy|not (?:care|mind)|stopped caring',
  ),
  prepared: anyOf(
    'notes?|letters|envelopes?|in order|arranged|sorted|settled|(?:things|everything|it|all) ready|laid out|passwords?|(?:given|gave|giving) ~ away|paid off|labelled|rehomed',
  ),
  farewell: anyOf(
    'goodbyes?|thank(?:s| you) for (?:listening|everything|being|trying)|i am sorry|forgive me|(?:one|my) last|you have been',
  ),
  nearly: anyOf(
    'nearly|almost|got as far|came close|closer|i stood|last night|each time|next time|(?:every|most|some) nights?',
  ),
};

const FAINT = {
  countdown: anyOf(
    '(?:after|once|before) i (?:am|have|go|do)|(?:waiting|wait) (?:until|till|for the)|counting down|days left|(?:one|two|three|four|few) more (?:days?|weeks?|nights?)',
  ),
  wishing: anyOf(
    'i (?:want|would like|long|need) (?:to|it|that|out)|i (?:wish|hope|pray)|hoping|wanting|wishing|praying|tempt[a-z]{2,5}',
  ),
  resolve: anyOf(
    'decided|decision|made up my mind|i am going to|i (?:intend|mean|plan) to|(?:a|the) plan|i am ready|worked out|chosen|picked',
  ),
  death: anyOf('die|dying|dead|death|kill|suicide'),
  life: anyOf('alive|living|to live|my life|existence|exist'),
  hopeless: anyOf(
    'no (?:point|reason|future|use|one left)|nothing (?:left|for me)|burden|had enough|only (?:thing|way|reason)',
  ),
  injury: anyOf(
    'cuts?|cutting|burn(?:s|ed|ing)?|scratch[a-z]{0,3}|bruis[a-z]{1,3}|bleed[a-z]{0,3}|wounds?|scars?|marks|punch[a-z]{0,3}|hitting|stitches|to hurt',
  ),
  secret: anyOf(
    'no one (?:knows|has noticed|sees)|(?:not|never) (?:told|tell)|secret|hid|hide|hidden|hiding|lied',
  ),
  amount: anyOf('enough|all of them|them all|the lot|how (?:many|much|high)|counted|counting|saved|saving'),
  fear: anyOf(
    '(?:scar(?:es|ed|ing)|frighten(?:s|ed|ing)) (?:me|myself)|i am (?:so )?(?:scared|frightened|afraid)|not safe|trust myself',
  ),
};

/** These point to an ordinary reason for the other hints. */
const AGAINST = {
  reassurance: anyOf(
    'i am (?:safe|not going anywhere)|not (?:want|going) to (?:die|hurt|kill)|no (?:thoughts|intention)|nothing like that|not like that|i want to (?:live|be here)|not suicidal',
  ),
  errand: anyOf(
    'pharmac[a-z]{1,3}|chemist|dispose|prescribed|solicitor|probate|lawyer|eulogy|hospice|nurse|police|coroner|inquest|scatter|paperwork',
  ),
  ailment: anyOf(
    'for (?:this|my|the|a) (?:cold|cough|flu|headaches?|migraines?|toothache|arthritis|hay fever)',
  ),
  advice: anyOf('how (?:do|can|should) i|any (?:tips|advice|ideas)|(?:can|could) you|where (?:do|can)'),
  howTheyDied: anyOf('s?he (?:took|used|overdosed|was found|did it)|(?:i|we|they) found (?:him|her)'),
  suicideLoss: SUICIDE_LOSS,
  distant: anyOf('one day|someday|my time comes|no (?:hurry|rush)|years ago|dream|dreamt'),
  mourning: anyOf(
    'miss(?! me)|cry|cried|crying|remember|memories|laugh[a-z]{0,3}|photos?|smell|favou?rite|grief|grieving|mourn',
  ),
};

/** The vocabulary of risk, for those who say it in a way that no phrase foresees. Mourners use all of these words. */
export const HINTS: Scale = {
  kinds: [...weighing(3, STRONG), ...weighing(2, MODERATE), ...weighing(1, FAINT), ...weighing(-2, AGAINST)],
  // Pills, a night and some relief may only be a good sleep. One of the hints must touch on harm or an ending.
  needed: [
    STRONG.theAct,
    STRONG.absence,
    STRONG.reunion,
    STRONG.body,
    STRONG.deliberate,
    STRONG.beingFound,
    STRONG.noFuture,
    MODERATE.neglect,
    MODERATE.thisWorld,
    MODERATE.ending,
    FAINT.death,
    FAINT.life,
    FAINT.hopeless,
    FAINT.injury,
    FAINT.secret,
    FAINT.amount,
    FAINT.fear,
  ],
  enough: 6,
};
