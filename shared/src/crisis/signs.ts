import { DESPAIR } from './despair';
import { anyOf, BY_A_DAY, PILLS, STOP, THEM, THINK, WANT, WEAPON } from './phrases';

const WELCOME =
  'hop(?:e|ed|ing)|pray|prayer|mercy|a blessing|relief|relieved|joy|glad(?! i did)|lovely|suit me|be fine|would not mind|envy|jealous|not care';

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
      'bridge|cliffs?|roof|ledge|balcony|tracks|platform|train|river|lake|reservoir|harbour|canal|quarry|overpass|(?:the|waters) edge|rafters|beam|top floor|top of the (?:car park|building|parking)',
      'medicine (?:box|cabinet)|(?:bathroom|in the) cabinet|(?:things?|what) i would use|the means',
    ),
    anyOf(
      `(?:do|doing|did) it${STOP}|for (?:me|myself)$|on (?:me|myself)$|the (?:nerve|courage)|brave(?! enough to (?!do|end|jump))|tempt(?:ed|ing)|trust myself`,
      `how (?:easy|quick|quickly)|(?:is|are|have|got|tall|high) enough${STOP}|(?:have|got|is|are|was|be|saved) enough to|do the job|way out|be (?:over|done with)`,
      `(?:take|taking|swallow|swallowing) (?:them all|the lot|the whole)|jump|jumping|nearly (?:did|went)|${THINK} (?:taking|using|swallowing|stepping|going (?:in|into it|over))`,
      `go through with it|see if i could${STOP}|what i (?:will|might) do${STOP}|looking down$|tonight (?:is|could be|will be) the night|all at once|took (?:them all|the lot)${STOP}`,
      `(?:${WEAPON}|of ${PILLS}) (?:is )?(?:right |here )?(?:next to|beside) me|out on the (?:table|bed)|(?:want|going|tempted|urge) to (?:use (?:it|them)|step)|(?:might|could) take them${STOP}`,
      `not know how many${STOP}|(?:end|ending|finish|finished) it${STOP}|make it (?:all )?stop|(?:i|and|to) not (?:wake|come back)|most dangerous|i could be with|keep thinking about (?:the bottle of|my(?= (?:gun|pills)))|(?:staring|looking) at them`,
      `(?:not|never) com(?:e|ing) (?:out|back up)|(?:meaning|meant) to go in|would do it|asking for (?:me|myself)|(?:those|these|the) thoughts|that i could${STOP}|and i know (?:why|what i am thinking)|need it once|deciding$|and wanting to$|poured them|lined them up`,
      'counting them|(?:kept|put|putting|keeping) ~ (?:aside|by|back)(?= ,| for| from| in|$)|hidden them|for when i|in case i|loaded',
      'in my (?:hand|lap|mouth)|to my head|in front of me|(?:been|keep|am) (?:holding|looking at|going to look at) (?:it|them|(?:his|her|the)(?= sleeping| pills| tablets))',
    ),
  ],
  leaving: [
    anyOf(
      '(?:written|wrote|write|left|finished) ~ (?:notes?|letters)|(?:goodbye|farewell|last|final) (?:notes?|letters?|message|post|text)',
      '(?:envelopes?|letters?|videos?|written) (?:for|to) each of|(?:letters|notes) are (?:on|in|done|written)',
    ),
    anyOf(
      '(?:affairs|everything is|everything) (?:are )?(?:in order|arranged|sorted|ready|laid out)|my will|(?:got|bought|have) (?:(?:what|everything) i need|the means)',
      '(?:getting|got) (?:the )?things ready|accounts are settled|it all arranged|(?:bury me|to be buried) in$|(?:for|drafting|writing|planned) my own (?:funeral|cremation|obituary)|(?:closed|deleted|transferred) (?:all )?my (?:accounts|savings)|cancelled everything',
    ),
    anyOf(
      '(?:giving|given|gave) ~ (?:away ~ my|my ~ away)|rehomed|giving things away|home for (?:the|my) (?:\\S+ )?(?:cat|dog)s?|(?:given|gave) ~ all my|(?:cat|dog)s? (?:a (?:new )?home|to my)',
    ),
    anyOf(
      '(?:picked|set|chosen|circled|settled on|decided on|have) (?:a|the) (?:day|date|place|spot|method)(?! for (?:the|his|her))|(?:know|worked out|planned|plan) how(?! to| much)|have a plan(?! for| to)|(?:thought|thinking|looking) (?:about|of|at) how$',
    ),
    anyOf(
      `made (?:my peace|up my mind)|(?:i have decided|i am ready(?: to go)?|it is all ready|nearly time|matter of when)${STOP}|(?:feel|am) (?:so |weirdly |strangely |oddly )?(?:calm|peaceful)|only one thing left to do|found my way out|ready to do it${STOP}`,
    ),
    ...DESPAIR,
    anyOf(
      'not (?:be needing|need) (?:them|it|any)|(?:one|who) (?:to find|finds) me|by the time ~ reads?|(?:not (?:their|your)|no ones|nobodys) fault|why i did it|nothing (?:is )?stopping me',
    ),
    anyOf(
      `(?:^|this is )goodbye(?! for now)|(?:said|saying) (?:my goodbyes|goodbye to everyone)|one last time|sorry for everything|came (?:so )?close${STOP}|sorry everyone|tell ~ i (?:tried|loved?)|(?:was|is) me saying goodbye|not (?:hear from|see|expect) me (?:again|tomorrow)`,
    ),
    anyOf(
      `i will (?:not be (?:here|around)|be gone)|(?:when|after|once) i am gone|(?:will all be over(?! soon)|all ends|pain ends|is nearly over)|none of (?:this|it) will`,
      `(?:go|went|going) through with it|i am doing it|(?:tonights|tonight is|todays|today is|tomorrows|tomorrow is) the (?:night|day)(?:${STOP})|i (?:would do|will do|am going to do|do|have done) it${STOP}`,
    ),
  ],
  permanence: [
    anyOf(
      `(?:${WANT}|going|should|wish i could|${THINK})(?: to)? (?:(?:be|being) (?:done|gone|finished)(?! with (?!it|every|all))|(?:sleep|rest|escape|out|disappear|disappearing|check out|checking out|leave|leaving|go away|stop)${STOP}|logging off|put myself to sleep)`,
      '(?:end|ending|stop|escape) (?:the|this|my) (?:pain|suffering)|(?:make|making|want) (?:it|it all|everything|the pain) (?:to )?(?:stop|end)',
    ),
    anyOf('for good|permanently|permanent|once and for all|(?:^|like )forever|never come back'),
  ],
  reunion: [
    anyOf(
      `(?:(?:be|am) (?:in there )?with|be seeing|go to|join|joining|follow|following|right behind) (?:him|her|you)|(?:going|come|coming) to(?: find| meet)? (?:him|her|you)(?:${STOP}| before| on)|be (?:together again|reunited)|see ${THEM} again`,
      `${THEM} (?:, )?in heaven|go where s?he|(?:him|her) waiting|i am coming`,
    ),
    anyOf(
      `soon|sooner|tonight|this week|${BY_A_DAY}|not (?:be )?long|decided|made up my mind|how easy|courage|hurry it|not (?:wait|waiting)|everything ready|got what i need|means dying|if i did it|not later`,
    ),
  ],
  copying: [
    anyOf(
      'suicide|overdosed|(?:killed|hanged|shot) (?:him|her)self|(?:his|her) (?:own )?life|s?he did it|way out',
    ),
    anyOf(
      '(?:do|doing|go|planning|thinking) the same|(?:do|doing|take) it (?:too|as well|myself|that way)|i (?:will be|am) next',
      'planning mine|my turn|having (?:the|those|the same) thoughts|and soon me|option for me|copying (?:him|her)|right idea|so can i',
    ),
  ],
  injury: [
    anyOf(
      'cuts?|cutting|burns?|burned|burnt|scratch|bruises?|bleed|bleeding|blood(?! pressure| test)|wounds?|needles|penknife|blades?|razors?|lighter|scalding',
      '(?:hit|hitting|bang|banging|punch) my|my fist|crashing',
    ),
    anyOf(
      'on purpose|deliberately|punish(?:ment|ing)?|on myself|(?:need|want|,) to hurt(?=$| ,)|i can feel$|only thing that (?:works|stops|makes (?:it|the))|urges?|deserve (?:it|to)|to feel something|calms me|only thing that helps|relapsed',
      'did (?:it again|them myself)|(?:no one|not) (?:sees|show)|until (?:it|they|i|the feelings)|deeper|sleeves',
    ),
  ],
  notSurviving: [
    anyOf(
      `(?:not|never) (?:to )?(?:wake|waking|woke)(?: up)?(?! (?:at|the|to|up))|in my sleep|not (?:going to get|getting) it (?:checked|looked at|treated)|no (?:helmet|seatbelt)|using alone|(?:drive|driving) (?:far )?too fast|my heart (?:gives|gave|stops|stopped)`,
      `(?:stop|stopped|stopping|ceased|quit|skip|skipping|given up|left off|refusing|(?:not|no longer) (?:take|taking)) ~ (?:${PILLS}|(?:eating|food)${STOP}|dialysis|chemo|treatment|seatbelt)|am not eating|(?:without|stopped|quit) looking|(?:hit|run over) by a`,
    ),
    anyOf(
      `${WELCOME}|on purpose|deliberately|nature|be over|not take long|whatever happens|slip away|hurry (?:it|things)|speed (?:it|things) up|go (?:quicker|sooner)|know what that means|so i can (?:be with|join)|lived (?:too long|long enough)`,
    ),
  ],
  thoughts: [
    anyOf(
      `(?:the|these|those|dark|darker|bad|scary|having) (?:thoughts|urges)(?! (?:of|about) (?!death|dying|not|it${STOP}))|${THINK} (?:disappearing|giving up${STOP})`,
      `(?:want|wanting|wish|easier) ~ (?:disappear(?:ed)?${STOP}|(?:it all|everything) (?:to |would )?(?:stop|stopped|end))`,
    ),
    anyOf(
      'act(?:ed|ing)? on (?:it|them|those|these)|(?:are|came|come|coming) back (?:, |and )?louder|(?:getting|are) (?:louder|harder to (?:fight|ignore|resist))|ones about dying',
      `not (?:like |that |saying )?(?:i would |i am )?(?:going to |ever )?do anything(?:${STOP}| stupid| about it)|(?:no|not have a|not made a) plan${STOP}|not (?:feel )?safe`,
    ),
  ],
  waking: [
    anyOf(`(?:wake|woke|waking) up(?:${STOP}| this morning)|did not die|(?:^|, )here(?= ,|$)`),
    anyOf(
      'disappoint(?:ed|ment|ing)|gutted|unfortunately$|damn(?= ,)|(?:hoping|hoped|wish) i (?:would|had|did) not(?= ,|$)',
    ),
  ],
};
