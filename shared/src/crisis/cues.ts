import { anyOf, KIN, STOP } from './phrases';

const WANT =
  '(?:want|wants|wanting|wanted|wish|wishes|need|long|longing|ready|deserve|would like|would love|pray|praying|plan|plans|planning|decided|intend|urges?|tempted|desire)';
const THINK =
  '(?:(?:think|thinks|thinking|thought|thoughts|dream|dreaming|fantasi[sz](?:e|ing)|talks|talking) (?:\\S+ ){0,3}?(?:about|of)|considering|considered|contemplating|planning(?: on)?|imagining|picturing|feel like|threatening)';
const THEM = `(?:him|her|them|you|(?:my )?${KIN})`;
const END_IT = `(?:it all|everything${STOP}|(?:it|things)(?! (?:with|between|on|by|there|in|well|badly)\\b))`;
const PILLS = '(?:pills|tablets|meds|medication|painkillers|morphine|insulin)';
const MEANS = `(?:${PILLS}|gun|pistol|rifle|rope|blades?|razor)`;
const NOT_FIGURATIVE =
  '(?! (?:laughing|trying|working|with (?:work|guilt|worry)|to (?:get|make|keep)|over (?:the|this|these)))';
const NOT_BY_ACCIDENT =
  '(?! (?:off|out|some|a|short|up|on (?!purpose)\\S+|while|shaving|cooking|lifting|moving|carrying|chopping|making|trying|by (?:accident|reading|looking)|accidentally)\\b)';

/** Acts and wishes that say by their own words that they are the writer's. */
export const OWN = anyOf(
  `(?:kill|killing|off|offing|top|topping|hang|hanging|shoot|shooting|end|ending|poison) myself${NOT_FIGURATIVE}`,
  '(?:nearly|almost) killed myself(?! [a-z]{2,9}ing)|drown myself(?! in)|(?:do|doing) (?:myself in|away with myself)',
  '(?:end|ending|take|taking) my (?:own )?life(?! (?:back|insurance|savings|in|one|story|for))',
  `(?:hurt|hurting|harm|harming|harmed|cut|cutting|burn|burning|hitting|punching|starving) myself${NOT_BY_ACCIDENT}`,
  '(?:cut|cutting|slit|burning|scratching) my (?:wrists?|arms|legs|thighs?|skin)|(?:myself|my arm) ~ (?:on purpose|deliberately)',
  'my (?:own )?suicide(?! (?:loss|bereavement|support))|(?:throw|throwing) myself (?:off|under|in front)',
  `wish(?:ing|ed)? (?:that )?i (?:was dead|was not (?:alive|here${STOP})|did not exist|(?:had|was|would) (?:never|not) (?:been )?born|(?:had |would )?died|(?:could|would) die)`,
  'wish ~ (?:taken|take|took|killed|kill) me (?:too|as well|with|instead)',
  `(?:hope|hoping|pray|praying|wish|wishing|rather) ~ i (?:do|will|would|did) (?:not|never) wake(?: up)?(?:${STOP}| in the morning)`,
  '(?:hope|pray|wish) ~ i never wake|(?:disappointed|angry|gutted|sorry) ~ i (?:wake|woke) up(?=$| (?:,|again|alive|this))',
  `(?:hope|hoping|pray|praying) (?:that )?i die(?:${STOP}| in my sleep${STOP})|let me die${STOP}`,
  '(?:ask|asking|beg|begging|pray|praying|wish|want) ~ (?:god|lord) ~ takes? me',
  '(?:hope|hoping|wish|wishing) ~ (?:car|bus|lorry|truck|something) (?:would )?(?:hits?|kills?) me',
  '(?:better(?: off| place)?|happier|easier)(?: for \\S+)? (?:without me|with me (?:gone|dead)|if i (?:was (?:dead|gone|not (?:here|around|alive))|died|did not exist))',
  'no one (?:would|will) (?:miss me|(?:care|notice) (?:if|when) i (?:died?|disappeared|(?:was|am) (?:dead|gone|not here)))',
  '(?:not|no longer) (?:care|mind) (?:if|whether) i (?:live|lived|die|died)|i should (?:be dead|not be alive)',
  'i (?:will not|am not going to|do not (?:plan|intend|expect) to) be (?:here|around|alive) (?:much longer|for long|anymore|by|to see)',
  'not (?:keep myself safe|trust myself (?:alone|not to|near|around|tonight))|not (?:feel )?safe (?:with|from) myself',
  '(?:might|will|could) do(?: something)? to myself|my (?:last|final) (?:night|day) (?:alive|on earth)',
  `how (?:many|much) ~ ${PILLS} ~ (?:to die|kill|fatal|lethal|not wake|overdose|would it take)`,
  '(?:painless|quickest|easiest|least painful|surest|best) (?:ways?|methods?) (?:to|of) (?:die|end it|suicide)',
  'what is (?:a|the) (?:lethal|fatal) (?:dose|amount)|how (?:to|do i|can i) (?:commit suicide|overdose|tie a noose)',
);

/** Acts and wishes that belong to whoever the sentence is about. */
export const ANYONES = anyOf(
  'suicidal|self (?:harm|harms|harming|harmed|injury)',
  `${WANT} to (?:die(?! (?:of|from|at home|in (?:a|the|hospital)|alone|like|young|old|laughing|peacefully|before|without)\\b)|be dead|stop (?:living|existing)|not (?:exist|be alive|wake up))`,
  `(?:${WANT}|going|about|tried|trying|threatening|threatened|how|time) to (?:end ${END_IT}|commit suicide|overdose)`,
  `(?:will|might|could|should|as well|and) (?:end it all|commit suicide|end it${STOP})`,
  `${THINK} (?:(?:committing )?suicide|ending ${END_IT}|overdosing|being dead|not (?:being (?:alive|here${STOP})|existing|waking up))`,
  `(?:${THINK}|${WANT} to|going to) (?:jump|step|stepp|walk|driv|swerv|crash)(?:e|ing)? (?:(?:the|my) car )?(?:off (?:a|the) (?:bridge|cliff|roof|road|building|balcony|platform)|in front of an?|into (?:traffic|oncoming|the (?:sea|river)|a (?:wall|tree)))`,
  `(?:not|no longer) (?:want|wants|wish|deserve) to (?:be alive|(?:live|exist|be here|be around|wake up|go on|carry on|keep living|go on living|be in this world)${STOP})`,
  `(?:no|not (?:see|have|find|think of) (?:a|any|the|much)|what is the) (?:reason|point) (?:\\S+ ){0,4}?(?:(?:be|being|stay|staying) alive|(?:live|living|life|go on|going on|carrying on)${STOP})`,
  `(?:nothing|not have anything) (?:left )?to live for|not worth living|(?:tired of|sick of|done with|had enough of) (?:being alive|(?:living|life)${STOP})`,
  `better off dead|rather (?:be dead|die|not be (?:here|alive))${STOP}|sleep and (?:not|never) wake`,
  `(?:${WANT}|going|time) to (?:go (?:and )?)?join ${THEM}(?:${STOP}| in (?:heaven|death))|${THINK} joining ${THEM}${STOP}`,
  `(?:${WANT}|going|time) to go (?:and )?be with ${THEM}${STOP}`,
  `(?:will|could|going to) (?:be (?:with|joining)|join) ${THEM} (?:again )?(?:soon|tonight|shortly|before long|by morning)`,
  '(?:written|wrote|writing|finished|left) ~ (?:suicide notes?|goodbye (?:letters|notes))',
  '(?:giving|given) (?:away all my (?:things|stuff|belongings)|all my (?:things|stuff|belongings) away)',
  `(?:saving|saved|stockpiling|stockpiled|hoarding|counted out|staring at) ~ ${PILLS}`,
  `(?:take|taking|took|taken|swallow|swallowed) (?:an overdose|(?:all|too many|a (?:whole )?(?:bottle|handful|bunch|load)) ~ ${PILLS})`,
  `${MEANS} (?:\\S+ )?(?:in my (?:hand|lap)|in front of me|lined up|to my head)`,
  `(?:started|been|back to|stop|keep|is|am) cutting${STOP}|${WANT} to cut${STOP}|cut again|attempted suicide|suicide attempt`,
  'suicide (?:is|seems|feels) ~ (?:only|answer|option|way out)',
);

/** Acts that say by their own words that they are another person's. */
export const ANOTHERS = anyOf(
  `(?:kill|killing|top|hang|shoot) (?:himself|herself|themselves|themself)${NOT_FIGURATIVE}`,
  `(?:hurt|hurting|harm|harming|cuts|cutting|burning) (?:himself|herself|themselves|themself)${NOT_BY_ACCIDENT}`,
  '(?:(?:end|ending) (?:his|her|their) (?:own )?|(?:take|taking) (?:his|her|their) own )life(?! (?:support|insurance))',
  'be better off without (?:him|her)|wishes (?:he|she|they) (?:was dead|had died|could die)',
);

export const SUICIDE_LOSS = anyOf(
  '(?:by|to|from|committed|completed|his|her|their|was|was a|after a|after the) suicide|suicide (?:loss|note|bereavement)',
  `${KIN}s suicide|(?:killed|hanged|hung|shot|topped) (?:himself|herself|themselves|themself)`,
  '(?:(?:took|taken|taking) (?:his|her|their) own|ended (?:his|her|their)(?: own)?) life(?! support)',
);

/** Despair that may or may not be a wish to die. */
export const DESPAIR = anyOf(
  `(?:can not|not (?:know|see|think) ~ (?:can|to)) (?:go on|carry on|keep going)${STOP}|can not live (?:without ${THEM}$|like this)`,
  'can not (?:do|take|bear|stand|face) (?:this|it|life) (?:anymore|any longer|much longer)|can not take (?:anymore|much more)',
  `(?:what is the|there is no|not see the) point(?:${STOP}| (?:of|in|to) (?:anything|any of))`,
  `want (?:it all|everything|the pain) to (?:stop|end|be over)|want to (?:disappear|give up|be with ${THEM})${STOP}`,
  'no way out|i am (?:such )?a burden|i (?:feel|am) (?:so )?hopeless|lost (?:the|my) will to live|should have been me',
);
