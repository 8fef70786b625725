import { DESPAIR } from './despair';
import { anyOf, PILLS, STOP, THEM, THINK, WANT, WEAPON } from './phrases';

const WELCOME =
  'hop(?:e|ed|ing)|pray|prayer|mercy|a blessing|relief|relieved|glad(?! i did)|lovely|suit me|be fine|would not mind|envy|jealous|not care';

/** A sentence about these has an everyday reason for its signs. */
export const EVERYDAY = anyOf(
  '(?:to|for|at) the (?:funeral|service|memorial|wake|viewing|hospice|hospital|pharmacy|chemist)|ashes|dreams?|one day|someday|solicitor',
);

/**
 * Signs that mean little alone. Two different signs of one theme, close together, show the card: pills are
 * talked of after most deaths, and so is courage, but seldom both at once.
 */
export const THEMES: Record<string, RegExp[]> = {
  means: [
    anyOf(
      `${PILLS}|${WEAPON}|knife|knives|the (?:bottle|whole (?:bottle|box))`,
      'bridge|cliffs?|roof|ledge|balcony|tracks|platform|train|river|lake|reservoir|top of the (?:car park|building|parking)',
    ),
    anyOf(
      `(?:do|doing|did) it${STOP}|for (?:me|myself)$|on (?:me|myself)$|the (?:nerve|courage)|brave(?! enough to (?!do|end|jump))|tempt(?:ed|ing)|trust myself`,
      `how (?:easy|quick|quickly)|(?:is|are|have|got|tall|high) enough${STOP}|(?:have|got|is|are|was|be|saved) enough to|do the job|way out|be (?:over|done with)`,
      `(?:take|taking|swallow|swallowing) (?:them all|the lot|the whole)|jump|jumping|nearly (?:did|went)|${THINK} (?:taking|using)`,
      `go through with it|see if i could${STOP}|what i (?:will|might) do${STOP}|looking down$|tonight (?:is|could be|will be) the night|all at once|took (?:them all|the lot)${STOP}`,
      `(?:${WEAPON}|of ${PILLS}) (?:is )?(?:right |here )?(?:next to|beside) me|out on the (?:table|bed)|(?:want|going|tempted|urge) to (?:use (?:it|them)|step)|(?:might|could) take them${STOP}`,
      `not know how many${STOP}|(?:end|ending|finish|finished) it${STOP}|make it (?:all )?stop|(?:i|and|to) not (?:wake|come back)|most dangerous|i could be with|keep thinking about (?:the bottle of|my(?= (?:gun|pills)))|(?:staring|looking) at them`,
      'counting them|(?:kept|put|putting|keeping) ~ (?:aside|by|back)(?= ,| for| from| in|$)|hidden them|for when i|in case i|loaded',
      'in my (?:hand|lap|mouth)|to my head|in front of me|(?:been|keep|am) (?:holding|looking at|going to look at) (?:it|them|(?:his|her|the)(?= sleeping| pills| tablets))',
    ),
  ],
  leaving: [
    anyOf(
      '(?:written|wrote|write|left|finished) ~ (?:notes?|letters)|(?:goodbye|farewell|last|final) (?:notes?|letters?|message|post)',
    ),
    anyOf(
      '(?:affairs|everything is|everything) (?:are )?(?:in order|arranged|sorted|ready)|my will|(?:got|bought|have) (?:(?:what|everything) i need|the means)',
    ),
    anyOf('(?:giving|given|gave) ~ (?:away ~ my|my ~ away)|rehomed|(?:cat|dog)s? (?:a (?:new )?home|to my)'),
    anyOf(
      '(?:picked|set|chosen|settled on|have) (?:a|the) (?:day|date|place|spot|method)(?! for (?:the|his|her))|(?:know|worked out|planned|plan) how(?! to| much)|have a plan(?! for| to)',
    ),
    anyOf(
      `made (?:my peace|up my mind)|(?:i have decided|i am ready(?: to go)?|it is all ready|nearly time|matter of when)${STOP}|(?:feel|am) (?:so )?calm`,
    ),
    ...DESPAIR,
    anyOf(
      'not (?:be needing|need) (?:them|it|any)|(?:one|who) (?:to find|finds) me|by the time ~ reads?|not (?:their|your) fault|why i did it|nothing (?:is )?stopping me',
    ),
    anyOf(
      `(?:^|this is )goodbye(?! for now)|(?:said|saying) (?:my goodbyes|goodbye to everyone)|one last time|sorry for everything|came (?:so )?close${STOP}|sorry everyone|tell ~ i (?:tried|loved)`,
    ),
    anyOf(
      `i will (?:not be (?:here|around)|be gone)|(?:when|after|once) i am gone|(?:will all be over(?! soon)|all ends|pain ends|is nearly over)|none of (?:this|it) will`,
      `(?:go|went|going) through with it|i am doing it|(?:tonights|tonight is) the night|i (?:would do|will do|am going to do|do|have done) it${STOP}`,
    ),
  ],
  permanence: [
    anyOf(
      `(?:${WANT}|going|should|wish i could|${THINK})(?: to)? (?:(?:be|being) (?:done|gone|finished)(?! with (?!it|every|all))|(?:sleep|rest|escape|out|disappear|disappearing|check out|stop)${STOP}|put myself to sleep)`,
      '(?:end|ending|stop|escape) (?:the|this|my) (?:pain|suffering)|(?:make|making|want) (?:it|it all|everything|the pain) (?:to )?(?:stop|end)',
    ),
    anyOf('for good|permanently|permanent|once and for all|(?:^|like )forever|never come back'),
  ],
  reunion: [
    anyOf(
      `(?:(?:be|am) (?:in there )?with|be seeing|go to|join|joining|follow) (?:him|her|you)|be (?:together again|reunited)|see ${THEM} again`,
      `${THEM} (?:, )?in heaven|go where s?he|(?:him|her) waiting|i am coming`,
    ),
    anyOf(
      'soon|sooner|tonight|this week|by the weekend|not (?:be )?long|decided|made up my mind|how easy|courage|hurry it|not (?:wait|waiting)',
    ),
  ],
  copying: [
    anyOf(
      'suicide|overdosed|(?:killed|hanged|shot) (?:him|her)self|(?:his|her) (?:own )?life|s?he did it|way out',
    ),
    anyOf(
      '(?:do|doing|go|planning|thinking) the same|(?:do|doing|take) it (?:too|as well|myself|that way)|i (?:will be|am) next',
      'option for me|copying (?:him|her)|right idea|so can i',
    ),
  ],
  injury: [
    anyOf(
      'cuts?|cutting|burns?|burned|burnt|scratch|bruises?|bleed|bleeding|blood(?! pressure| test)|wounds|blades?|razors?|lighter|scalding',
      '(?:hit|hitting|bang|banging|punch) my|my fist|crashing',
    ),
    anyOf(
      'on purpose|deliberately|punish(?:ment)?|deserve (?:it|to)|to feel something|calms me|only thing that helps|relapsed',
      'did (?:it again|them myself)|(?:no one|not) (?:sees|show)|until (?:it|they|i|the feelings)|deeper|sleeves',
    ),
  ],
  notSurviving: [
    anyOf(
      `(?:not|never) (?:to )?(?:wake|waking|woke)(?: up)?(?! (?:at|the|to|up))|in my sleep|my heart (?:gives|gave|stops|stopped)`,
      `(?:stop|stopped|stopping|quit|skip|skipping|given up|left off|refusing|(?:not|no longer) (?:take|taking)) ~ (?:${PILLS}|(?:eating|food)${STOP}|dialysis|chemo|treatment|seatbelt)|am not eating|(?:without|stopped) looking|(?:hit|run over) by a`,
    ),
    anyOf(
      `${WELCOME}|on purpose|deliberately|nature|be over|not take long|whatever happens|slip away|hurry (?:it|things)|speed (?:it|things) up|go (?:quicker|sooner)|know what that means|so i can (?:be with|join)|lived (?:too long|long enough)`,
    ),
  ],
  waking: [
    anyOf(`(?:wake|woke|waking) up(?:${STOP}| this morning)|did not die`),
    anyOf('disappoint(?:ed|ment|ing)|gutted|(?:hoping|hoped|wish) i (?:would|had|did) not(?= ,|$)'),
  ],
};
