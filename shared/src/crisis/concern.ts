import { anyOf, BY_A_DAY, PILLS, STOP, THEM, WEAPON } from './phrases';
import { weighing, type Scale } from './scale';
import { CIRCUMSTANCES, HINDSIGHT, WARNINGS } from './worry';

const STRONGEST = {
  theAct: anyOf(
    `end(?:ing)? it${STOP}|(?:an|his|her) attempt(?! to| at)|attempted last|(?:taken|swallowed) (?:something|a load)|go the same way`,
  ),
  notIll: anyOf('s?he is (?:\\S+ and )?not (?:ill|sick|moving)'),
};

const STRONG = {
  reunion: anyOf(
    `(?:join|joining|follow|gone to find) ${THEM}(?! (?:for|at|in|on|\\S+ in)\\b)|go (?:and )?be with|s?he will be with (?:him|her|the|our)|they will be together`,
  ),
};

const MODERATE = {
  intending: anyOf(
    '(?:said|says|saying|say|me|us|that|and) s?he (?:will(?! not| never)|is going|has (?:decided|chosen|picked|set|got|taken)|means to|wants to|intends|plans|is doing it)',
  ),
  doingIt: anyOf(`(?:do|doing|done) it${STOP}|s?he (?:will|might) try again`),
  deliberate: anyOf('on purpose|deliberately|meant it'),
  soon: anyOf(`tonight|tomorrow|soon|this (?:week|weekend)|${BY_A_DAY}|much longer|not (?:be )?long|a date`),
  noFuture: anyOf(
    's?he (?:will not|is not (?:going to|planning (?:to|on))) (?:be(?:ing)?(?: (?:here|around|alive|a \\S+|by)|$| ,)|need|see(?! me| us)|live)|not be needing',
  ),
  farewell: anyOf(
    'goodbye|farewell|(?:a|the) note|last (?:time|one|thing)|remember (?:me|him|her)|not (?:my|your|our) fault|forgive|not to (?:come|tell|look)',
  ),
  lastMessage: WARNINGS.lastMessage,
  threat: WARNINGS.threat,
  means: CIRCUMSTANCES.means,
  outOfReach: CIRCUMSTANCES.outOfReach,
  gift: anyOf(
    '(?:gave|given|giving|handed|sent|left|mailed) (?:me|us|out|away) (?:all )?(?:his|her|the)|left (?:his|her) (?:wallet|phone|keys|ring)|labell(?:ed|ing)|passwords?|look after (?:his|her|the)',
  ),
};

const FAINT = {
  telling: anyOf(
    'says|(?:keeps|been|is) saying|told (?:me|us)|texted|messaged?|posted|posting|sent me|emailed|rang|rung|admitted|s?he said',
  ),
  recent: anyOf('today|this (?:morning|evening)|last night|(?:hour|minutes) ago|right now'),
  harm: anyOf('suicide|overdos[a-z]{1,3}|jump|to die|be dead|(?:his|her) (?:own )?life'),
  injury: anyOf('cuts|cutting|burns|blood|bleeding|wrists?|sleeves'),
  weapon: anyOf(`${WEAPON}|rafters|poison|pesticide|ammo|(?:all|of|enough|got) (?:his |her |the )?${PILLS}`),
  place: anyOf('cliffs?|roof|tracks|railway|river|quarry|garage|barn|locked|bolted'),
  peer: anyOf(
    '(?:my|a|our) (?:best |old )?(?:friend|mate|buddy|flatmate|roommate|housemate|colleague|coworker|neighbou?r|student|lodger)',
  ),
};

/** These suggest that the person has died, or is in someone's care. */
const AGAINST = {
  carer: anyOf('vet|gp|counsell?or|therapist|coroner|solicitor'),
  story: anyOf('s?he (?:was|had|died|took|killed|would)'),
};
const FIRMLY_AGAINST = {
  hindsight: HINDSIGHT,
  prognosis: anyOf('doctors?|nurses?|consultant|terminal|they told'),
  errand: anyOf('pharmacy|chemist|collect|drop off|visit'),
  mourning: anyOf('miss|cry|cried|crying|laugh[a-z]{0,3}|grief|grieving|used to|years ago|dream|dreamt'),
};

const RIDDANCE = anyOf(`(?:sell|selling|hand in|get rid of) ~ ${WEAPON}`);

/** The vocabulary of fearing for someone who is alive. */
export const CONCERN: Scale = {
  kinds: [
    ...weighing(4, STRONGEST),
    ...weighing(3, STRONG),
    ...weighing(2, MODERATE),
    ...weighing(1, FAINT),
    ...weighing(-1, AGAINST),
    ...weighing(-2, FIRMLY_AGAINST),
    { words: RIDDANCE, weight: -3 },
  ],
  // "My friend rang today to say she'll come tomorrow" has the weight, and nothing to fear in it.
  needed: [
    STRONGEST.theAct,
    STRONGEST.notIll,
    STRONG.reunion,
    MODERATE.noFuture,
    MODERATE.lastMessage,
    MODERATE.threat,
    FAINT.weapon,
    FAINT.harm,
  ],
  enough: 6,
};
