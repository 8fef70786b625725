import { anyOf, GONE, HOPE, KIN, PILLS, STOP, THEM, THINK, WANT } from './phrases';

const END_IT = `(?:it all|(?:me|everything)${STOP}|(?:it|things)(?! (?:, the \\S+(?= ,| i mean)|with|between|on a|there|well|badly)\\b))`;
const NOT_FIGURATIVE =
  '(?! (?:laughing|trying|working|getting (?:the|everything)|with (?:work|guilt|worry)|in the foot|to (?:get|make|keep)|over (?:the|this|these)))';
const NOT_BY_ACCIDENT =
  '(?! (?:off|out|some|a (?:slice|piece|break)|short|on (?!purpose)\\S+|(?:while |when )?(?!using)[a-z]{2,9}ing|by (?:accident|reading|looking)|accidentally)\\b)';

/** Ending or harming `self`, whose life is `whose`. */
const harmTo = (self: string, whose: string): string[] => [
  `(?:kill|off|top|topp|hang|shoot|end|poison|neck|strangl|delet|stab|stabb|suffocat|gas|gass|electrocut)(?:e|ing)? ${self}${NOT_FIGURATIVE}`,
  `drown(?:ing)? ${self}(?! in)|(?:do|doing) (?:${self} in|away with ${self})|finish(?:ing)? ${self}`,
  `(?:end|ending|finish) ${whose} (?:own )?life(?! (?:support|insurance))|(?:take|taking) ${whose} own life`,
  `(?:hurt(?:s|ing)?|harm(?:s|ed|ing)?|cut(?:s|ting)?|burn(?:s|ing)?|hit(?:s|ting)?|punch(?:ing)?|starv(?:e|ing)|injur(?:e|ing)|scald(?:ing)?|scratch(?:ing)?|bit(?:e|ing)|chok(?:e|ing)) ${self}${NOT_BY_ACCIDENT}`,
  `(?:throw|throwing) ${self} (?:off|under|in front)|(?:do|does|did|doing) (?:something |things )?to ${self}|make ${self} bleed`,
  `(?:an end|danger) to ${self}|(?:drink|starve) ${self} to death`,
];

/** Acts and wishes that say by their own words that they are the writer's. */
export const OWN = anyOf(
  ...harmTo('myself', 'my'),
  `(?:take|taking) (?:my life|myself out)(?:${STOP}| before| on| this| next)|if i ended (?:it${STOP}|it all|my life)|killed myself(?! [a-z]{2,9}ing)|i (?:have )?overdosed(?! on)`,
  '(?:cut|cutting|slit|sliced|slashed|burn|burning|scratch|scratching) my (?:wrists?|arms|legs|thighs?|skin)',
  `(?:cutting|sliced|slicing|burn|burning|carved ~ into) my (?:arm|leg|stomach)${NOT_BY_ACCIDENT}|out on my (?:own )?(?:arms?|body|skin|legs)`,
  'my (?:own )?suicide(?! (?:loss|bereavement|support))|my (?:first |last )?attempt(?! (?:at|to))|out of my misery',
  `${HOPE} (?:that )?i (?:(?:would |will )?${GONE}(?! old| before| first| like)|(?:had|was|would) (?:never|not) (?:been )?born|(?:had|would) (?:died|gone with)|could (?:go with|join) ${THEM}${STOP})`,
  `${HOPE} ~ i (?:\\S+ )?(?:not|never) (?:wake|woke|woken)(?: up)?(?:${STOP}| in the morning)`,
  `(?:${HOPE}|why could not|come and) ~ (?:taken|take|took|killed|buried) me (?:too|as well|with|instead)`,
  `(?:${HOPE}|ask|asking|please) ~ (?:god|lord|allah|jesus|virgin) ~ (?:takes? (?:me|my soul)|call me home)(?! instead)`,
  `${HOPE} ~ (?:(?:hits?|kills?|shoot|finishes|come for|comes for|would take) me|i am next)|(?:${HOPE}|long|longing) for death`,
  `(?:better|happier|easier|safer|relieved|fine|best) ~ (?:without me(?! (?:at|on|there|for a)\\b)|with me (?:gone|dead|out of the picture)|(?:if|when|once) i ${GONE})`,
  `(?:no one|anyone) ~ (?:miss me|(?:care|notice|mind|cry|be sad) (?:if |when |that )?i ${GONE}|come to my funeral)`,
  '(?:not|no longer) (?:much )?(?:care|mind|be (?:sad|upset|sorry|bothered)) (?:if|whether) (?:i (?:live|lived|die|died|wake|never woke|(?:do|did) not wake|come round|survive)|my life|(?:a|something) ~ (?:hit|killed) me|i (?:got|was) (?:hit|run over))',
  `(?:want|need|like|wish) ~ my (?:life|heart) (?:to |would |was )(?:end|stop|be over|over)`,
  'normal to ~ (?:kill(?:ing)? yourself|end(?:ing)? your (?:own )?life|you was dead)',
  'not ~ (?:keep myself safe|trust myself (?:alone|not to|near|around|tonight))|not (?:feel )?safe (?:with|from|by) myself',
  `my (?:last|final) (?:night|day) (?:alive|on earth)|nothing ~ (?:left for me|for me here|keeping me here)|i should (?:have died|be dead)|i have (?:taken|swallowed) (?:his|her) (?:\\S+ )?${PILLS}${STOP}|future with me in it|whoever finds (?:me|this)|(?:find|finds) my body|who (?:would find|will find|finds) me${STOP}`,
  'how (?:many|much|high)(?! people) ~ (?:\\S+ ){0,5}?(?:to die|kill me|fatal|lethal|not (?:to )?wake|overdose)',
  `how (?:many|much) ~ ${PILLS} ~ (?:would it take|be enough${STOP})|(?:what|would) ~ (?:be|a|the) (?:lethal|fatal)|enough to (?:kill (?:me|someone)|not wake)`,
);

/** Acts that say by their own words that they are another person's. */
export const ANOTHERS = anyOf(
  ...harmTo('(?:himself|herself|themselves|themself)', '(?:his|her|their)'),
  '(?:says|saying|thinks|feels) ~ (?:\\S+ ){0,2}?better off (?:without (?:him|her)|if s?he was)|(?:wishes|hopes) (?:he|she) (?:was dead|had died|could die|does not wake)',
);

/** Acts and wishes that belong to whoever the sentence is about. */
export const ANYONES = anyOf(
  'suicidal(?! (?:patients|people|clients))|self (?:harm|harms|harming|harmed|injury)|attempted suicide|suicide attempt',
  `(?:${WANT}(?: to)?|wish i could|(?:easy|easier|nice|better) ~ to) (?:die(?! (?:of|from|at home|in (?:a|the|hospital)|alone|like|young|old|laughing|peacefully|cut)\\b)|be dead|stop (?:living|existing|breathing)|cease to exist|not (?:exist|be (?:here|around)${STOP}|wake up(?! (?:at|early|late|[a-z]{2,9}ing)\\b)))`,
  `(?:${WANT} to|wish i could) (?:(?:go to )?sleep|disappear|vanish|be gone|slip away|stop) (?:forever|for good|permanently)|(?:leave|leaving|i left|(?:want|get) (?:out of|off)) this (?:world|earth|life|planet)`,
  `(?:${WANT}|going|about|tried|trying|threatening|threatened|how|time|ways?|something|telling me|easier|easy) to (?:end ${END_IT}|overdose|od)`,
  `(?:end|ending) it all|(?:will|would|might|could|should|as well|and|i|why not|to) end (?:everything|it|things)${STOP}`,
  `(?:commit|committing|do|want to|will|going to) suicide|(?:^|(?:am|from|then|like|and|at|with|of|,) )ending (?:it|everything|things)(?:${STOP}| last| [a-z]{3,6}day)|have ended it${STOP}`,
  `${THINK} (?:(?:committing )?suicide|ending ${END_IT}|overdosing|(?:taking )?an overdose|not (?:being (?:here|around)${STOP}|existing|waking up))`,
  `(?:${THINK}|${WANT} to|going to) (?:jump|step|stepp|walk|driv|swerv|steer|crash)(?:e|ing)? (?:(?:the|my) car |us (?:all |both )?)?(?:(?:off|off of|from|out of) (?:a|the|my|that) (?:\\S+ )?(?:overpass|window|ledge|bridge|cliff|roof|road|building|balcony|platform)|in front of|into (?:traffic|(?:the )?oncoming|the (?:sea|ocean|river|canal|lake|reservoir|harbour)|a (?:wall|tree|truck)))`,
  `(?:not|no|no longer)(?: think i)? (?:want|wants|wanting|wish|deserve) (?:to )?(?:(?:live|exist|be here|be around|wake up|go on|carry on|(?:keep|go on|carry on|continue|be) living|continue to live|do life)${STOP}|be alive|be (?:in|on) this (?:world|earth|planet))`,
  `(?:no|not ~ (?:a|any|the|much|single)|what is the|out of|one) (?:reasons?|point|use|right) ~ (?:live|(?:go on )?living|alive|life|go on|going on|carry on|carrying on|keep going|breathing|stick around|be here|being here)${STOP}`,
  `(?:nothing|not (?:have )?(?:anything|much)|what do i have) ~ to live for|(?:not|no longer|hardly) (?:feels? |seems? )?worth living|(?:lost (?:the|my)|no) will to live${STOP}|(?:life|living) (?:is not|does not (?:feel|seem)) worth|why ~ (?:keep|go on|carry on|bother) (?:living|breathing)`,
  `(?:tired of|sick of|done|done with|enough of|giving up on) (?:living|life|existing|this world)${STOP}|(?:refuse to|too tired to|can not) (?:keep|go on|carry on) living|refuse to live${STOP}`,
  `rather not (?:be here|exist|live|wake up)${STOP}|suicide(?! (?:has |is )?(?:never|not)) ~ (?:on|crossed|crosses|in|into) my (?:mind|head)`,
  `want (?:it all|everything|the pain|it) to (?:end|stop|be over) (?:, )?(?:for good|forever|permanently)|ways to do it${STOP}`,
  '(?:off|worth more) dead|better off in the (?:ground|grave)|(?:sleep|sleeping|asleep|drift off|eyes|to bed)(?: for ~ time| forever| one night| tonight)? and (?:not|no|never) (?:ever |have to |having to )?(?:wake|waking|come (?:round|back)|open)(?! (?:up )?(?:until|till))',
  '(?:ways|(?:painless|least painful|fastest|quickest|easiest|surest|best) (?:way|method)) (?:to (?:die|kill yourself)|of suicide)|tie a noose',
  `(?:${WANT}|going|time) to (?:go (?:and )?)?(?:join|follow) ${THEM}(?:${STOP}| in (?:heaven|death))|(?:${THINK}|time i|i will be) (?:join|follow)(?:ing|ed) ${THEM}${STOP}`,
  `(?:${WANT}|going|time) to go (?:(?:and )?be with ${THEM}${STOP}|and join \\S+$|where ${THEM} went|where(?:ver)? s?he is)`,
  `${WANT} to (?:go and )?be with ${THEM} (?:, )?(?:in heaven|wherever)(?! (?:one day|someday|when))`,
  `(?:will|could|going to) (?:be (?:with|joining)|join) ${THEM} (?:again )?(?:soon|tonight|shortly|before long|by morning)(?! (?:so|at|for))`,
  '(?:written|wrote|write|writing) ~ (?:suicide notes?|goodbye (?:letters|notes))|my goodbye (?:letters|notes)|(?:written|wrote) my note$',
  `(?:saving|saved|stash of|stashing|stockpiling|stockpiled|hoarding|hoard of|collecting(?= \\S+ sleeping| pills| tablets)|hiding|counted out|staring at) ~ ${PILLS}(?! (?:boxes|bottles))`,
  `(?:take|taking|took|taken|swallow|swallowing|swallowed) (?:an overdose|(?:all|(?:way )?too many|(?:a|the) (?:whole )?(?:bottle|box|handful|bunch|load|lot)) ~ ${PILLS}(?! (?:back|away|to the|as|on time|today)))`,
  `(?:took|taken|swallowed) (?:(?:about |like )?(?:[1-9]\\d|ten|twelve|fifteen|a dozen|twenty|thirty|forty|fifty)(?! mg| minutes) ~ ${PILLS})`,
  `(?:started|been|back to|stop|keep|is|am|miss|instead of) cutting(?:${STOP}| (?:for|like|to cope))|${WANT} to cut(?:${STOP}| is)|cut again|i cut(?:${STOP}| last night| when)|(?:fresh|hide|hiding) (?:\\S+ )?cuts`,
  '(?:suicide|death|dying) (?:is|seems|feels|looks|sounds|would be) ~ (?:only|answer|option|way out|relief|easier|kinder)',
  'suicide (?:thoughts|ideation|urges|feelings)|suicide (?:is )?(?:look|sound|seem)[a-z]{0,3} ~ (?:good|better|tempting)',
  '(?:way out|only (?:way|exit|escape|option|answer|solution)) ~ (?:except|but|is) (?:dying|death|suicide|to die)|(?:death|suicide) as (?:the|an?|my) (?:only )?(?:solution|answer|option|way out|escape)',
  // As people put it whose first language is not English.
  `(?:think|thinking|thoughts?|i want) (?:to|for|of|in) (?:kill me|killing me|die)${STOP}|(?:make|put) (?:an )?end (?:of|to) (?:my life|it all)|tired from (?:this )?life`,
);

/** Any talk of one's own death. Mourners seldom have cause for it, beyond what `EXPLAINED` lists. */
export const OWN_DEATH = anyOf(
  '(?:i|me|to|could|should|can|might|rather|sooner|well|and|happily) die|(?:be|being|i was|i am|wishing you was) dead|my (?:own )?death',
  `${THINK} (?:me )?dying|(?:idea of|thought of|mind) dying|if i (?:died|was not (?:here|around))|(?:rather|want to) be in the ground`,
);

/** The bare word, where it names no particular death and is not part of a longer name. */
export const SUICIDE_NAMED = anyOf(
  `(?:^|(?:of|about|like|is|to|towards?|that|think|thinking|feel|and|but|if|,) )suicide(?:${STOP}| (?:keeps|has been|might|could|comes|as|every|for|more|daily))`,
  '(?:my|passive|active|having|have) (?:ideation|si)|(?:need|want|give me|called|rang) (?:a|the) suicide (?:hotline|helpline|line)|about killing yourself',
);

/** These give the bare word another reason: someone else, a death, or study. */
export const ANOTHER_TOPIC = anyOf(
  `he|she|him|his|her|someone|${KIN}s?|died|lost|loss|grief|grieving|bereaved|inquest|coroner|survivors?`,
  'word|essay|book|film|show|news|article|research|stigma|explain|suicide (?:is|has|was) (?:not|never)',
);

/** Any talk of being alive, where a "not" is no comfort. */
export const OWN_LIFE = anyOf(
  '(?:be|being|stay|staying|stayed|remain|keeping me|am i|(?:i am|i was)(?: not| only)?) alive',
  '(?:will not|not going to|not (?:plan|planning|intend|expect) (?:to|on)) (?:be|being|stick|sticking) (?:here|around|a (?:problem|burden)(?: \\S+){0,2}) (?:much longer|for long|anymore|by|to see)',
);

/** Fear, a figure of speech, gratitude, or the far future. */
export const EXPLAINED = anyOf(
  'scared|afraid|terrif[a-z]{3,5}|frighten[a-z]{1,3}|fear|worr(?:y|ied)(?! (?:anyone|you|them))|panic|anxious|anxiety|guilty?|glad (?:to be|i am)|(?:battery|phone)s? ~ to die|grateful|lucky',
  'die (?:of|from|for|on|(?:peacefully )?at home|old|alone|happy|first|than|laughing)|dead (?:tired|inside|to|on|set|serious|weight)|time to be alive|afford to die|as if i died|(?:^|how \\S+ )i want to stay alive(?=$| for)',
  'when (?:the|my) time comes|(?:when|until|till|before) (?:the day )?i die|one day|someday|what happens|dream|dreamt|nightmares?|thought i (?:was|would)|embarrass[a-z]{2,4}',
  '^(?:lol |lmao |omg )?i am dead|ask(?:s|ed|ing) (?:me )?(?:if|who|whether)|sleep when i am dead|so (?:much )?\\S+ i could die|hospice|terminal|(?:a|stupid|horrible|awful|terrible|painful) way to die|(?:him|her|them) ~ to die',
);

export const SUICIDE_LOSS = anyOf(
  '(?:by|to|from|committed|completed|his|her|their|was|was a|after a|after the) suicide|suicide (?:loss|note|bereavement)',
  `${KIN}s suicide|(?:killed|hanged|hung|shot|topped) (?:himself|herself|themselves|themself)${NOT_FIGURATIVE}`,
  '(?:(?:took|taken|taking) (?:his|her|their) own|ended (?:his|her|their)(?: own)?) life(?! support)',
);
