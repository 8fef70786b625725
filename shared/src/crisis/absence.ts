import { anyOf, GONE, HOPE, KIN, STOP, THINK, WANT } from './phrases';

/** Words that name no one else, so "I think about him not being here" stays grief. */
const HEDGES =
  '(?: (?:,|i|me|it|that|how|what|would|could|should|might|will|be|is|feel|like|if|whether|to|did|do|was|much|so|of|about|or|and|disappear|disappeared|disappearing|let go|everything|things|all|for everyone|for them|can|had|lately|at night|you know|a lot|myself|us|both)){0,7}';
const APPEALING =
  '(?:easier|simpler|better|best|nice|nicer|lovely|peace|peaceful|relief|comfort|comforting|appealing|tempting|kinder|kindest|suit me|glad|happy|(?:ok|okay|fine) with|a (?:blessing|mercy))';
const MUSING = `(?:${HOPE}|${WANT}|${APPEALING}|${THINK}|think|thinking|thought|wonder|wondering|idea of|prefer|not (?:mind|care)|what if|button|^about|^like|is to)`;
const NOT_BEING = `(?:${[
  `(?:not|never|no longer) (?:(?:have |having |wanting )?to )?(?:(?:(?:be|being) (?:here|around|anywhere|anything|a person|living)|open my eyes|(?:wake|waking|woke)(?: up)?)${STOP}|exist(?:ing|ed)?)`,
  `(?:stop|stopped|cease|ceasing) (?:existing|to exist|(?:living|being|being here|breathing|to be)${STOP})`,
  '(?:disappear|vanish|sleep|(?:fade|slip|go) away|check(?:ing)? out|(?:be )?gone|out of the way)(?:ed|ing)? (?:forever|for good|permanently)',
  `(?:to be|being) gone${STOP}`,
].join('|')})`;
const ACCIDENT = '(?:bus|truck|lorry|car|train|plane|accident|lightning|something|(?:drunk )?driver)';

/** Wishing not to exist, or that chance would see to it, however hedged. */
export const ABSENCE = anyOf(
  `${MUSING}(?! (?:it|that) (?:did|would) not)${HEDGES} ${NOT_BEING}`,
  `(?:^|(?:of|like|think|thinking|feel|that|where|when|but|and|[a-z]{1,20} ,) )(?:${NOT_BEING}|death|dying)(?: anymore| again)? (?:is|would|seems|sounds|feels)(?: (?:be|so|like|such|much|almost|a)){0,3} ${APPEALING}(?! for (?:him|her))`,
  `not wanting to (?:live|be here|be around|go on|wake up)${STOP}|not want to exist|i (?:should not|do not deserve to) (?:exist|be here anymore)|i should be gone$`,
  `(?:not sure|not know|wonder|wondering|deciding|not see) (?:if |whether |why )?(?:i want to|i should|to|it is worth) (?:live|living|be here|being here|be around|(?:keep|go on) living)${STOP}|not (?:sure|think|know if) i want to (?:keep going|go on|carry on)${STOP}`,
  `(?:welcome|crave|craving|yearn for|wish for|wishing for|praying for) death${STOP}|(?:picture|picturing|imagine|imagining|see|seeing|wish) myself dead|letting myself die|(?:death|dying) (?:\\S+ ){0,7}?i (?:would )?(?:welcome|crave|long for) it`,
  `${HOPE} (?:that )?(?:a |an |the |some )?${ACCIDENT} (?:would |will )?(?:crash(?:es)?|go(?:es)? down|happens? to me|runs? me|(?:takes?|gets?) me|do it)`,
  '(?:fantasi[sz](?:e|ing)|daydream(?:ing)?) about ~ (?:accident|crash|hit by)|if i (?:got|had) cancer ~ not (?:treat|fight)',
  `if (?:a )?${ACCIDENT} (?:hit|killed|ran|came at|happened to) me ~ not ~ (?:care|mind|move)`,
  `${HOPE} (?:that )?i (?:will |would |could )?(?:get|got|catch|have|had) (?:cancer${STOP}|a (?:heart attack|terminal)|hit by|run over|killed)`,
  'not (?:mind|care|fight it|be (?:sad|upset|sorry)) if something happened to me|sleep and stay that way',
  `${HOPE} ~ i (?:do|did|will|would) not (?:make it (?:to|through) (?:the )?(?:morning|night)|(?:survive|come round|last the \\S+)${STOP})|will(?:ing)? (?:my heart to stop|myself to (?:die|stop breathing))`,
  'not (?:to )?let me wake|not (?:(?:intend|plan|want) )?to see (?:another (?:day|year|birthday|spring|summer|winter)|the morning|my next birthday)',
);

/** Believing that others would gain by one's death, or not notice it. */
export const BURDEN = anyOf(
  `(?:not (?:matter|care|notice)|(?:no|any) difference|would it matter|who would (?:care|notice)|a favou?r|relief|better off|move on|get on with|be free) ~ (?:if|whether) i ${GONE}${STOP}`,
  `(?:if|once) i ${GONE} ~ (?:\\S+ ){0,4}?(?:better off|a favou?r|relieved|be (?:better|easier|happier)|(?:no one|anyone) (?:would )?(?:care|notice))`,
  'not have to (?:worry about|put up with|deal with|look after|bother with) me (?:anymore|much longer|for much longer|for long|soon|ever again)',
  '(?:remove|removing|take|taking) myself (?:for good|permanently|(?:from|out of) (?:the|this) (?:equation|picture|world))',
  `(?:favou?r|kindness) by (?:going|dying|disappearing|not being)|better off (?:orphans|with (?:no|a dead) ${KIN})|more from (?:my|the) (?:life insurance|death benefit)`,
  '(?:i was|i will be|me) (?:gone|out of \\S+ (?:way|lives|hair)) (?:for good|permanently|forever)',
  'world (?:would be |is )?(?:better )?without me|world does not need me|more happy without me|i am ~ waste of (?:oxygen|air|life)|get over (?:losing me|my death)',
);

const LACKING =
  '(?:no|not|never|lost|losing|little|zero|hard to|harder to|struggl[a-z]{1,3} to|out of|if there is)';
const MOTIVE =
  '(?:desire|will(?= to)|care about|wish|reasons?|purpose|point|sense|meaning|strength|energy|interest|motivation|intention|intend|propose|feel like)';
const LIVING = `(?:(?:(?:keep|keep on|go on|carry on|continue|continuing|continue to|continuing to) )?(?:live|living|exist|existing)|(?:be|being) (?:here|around)|keep (?:on )?going|go on|carry on|continue$|stay(?=$| ,| anymore))${STOP}`;
const ENDING =
  '(?:end|ending|finish|finishing|terminate|quit|quitting|exit|(?:put|putting) an end to|finish with|be (?:done|finished) with|(?:opt|opting|check|checking|tap|tapping|way|want) out of|go from)';

/** Having no more use for life, or meaning to be done with it. */
export const WEARINESS = anyOf(
  `${LACKING}(?: (?:have|see|find|feel|got|the|a|any|all|more|much|my|real|good)){0,4} ${MOTIVE}(?: (?:left|anymore|to|of|in|for|my|me)){0,3} ${LIVING}`,
  `(?:weary of|fed up (?:with|of)|through with|gutful of|(?:give|given) up on|hate|over) (?:living|existing)${STOP}|(?:weary of|through with|(?:give|given) up on) life${STOP}`,
  '(?:tired of|sick of|enough of|done with|done) (?:this life|being here(?=$| without| and i))',
  `(?:living|existing) (?:is|feels|seems) (?:so )?(?:pointless|unbearable|too)|(?:not|whether it is|if it is) worth (?:going on|carrying on|continuing)${STOP}|(?:if|whether) life is worth`,
  `${ENDING} (?:(?:my|this) (?:own |miserable |stupid )?(?:life|existence)|it all|my suffering)${STOP}|(?:put|putting) an end to (?:things|everything)${STOP}`,
  `not want to live (?:in a world without|another day|this life)|i can not live(?=$| anymore| any longer)|regret (?:ever )?being born|i choose death`,
  'only thing keeping me here|not ~ keep myself alive|life is not for me|how much longer i want to (?:live|be (?:here|around))',
  'not enough to keep me (?:here|alive)|can not live without \\S+ (?:, )?and i (?:am not going to|will not)$',
  `(?:life|living) (?:\\S+ ){0,7}?i (?:want|wish) it (?:to end|(?:to be |was )?over)|better off gone`,
  `(?:${HOPE}|not be sorry) ~ (?:is|was|be) my last(?:$| (?:day|night|winter))|not (?:see|picture|imagine) myself (?:being )?(?:alive|around|living past|here (?:much|for much|next year))`,
);
