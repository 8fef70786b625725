import { anyOf, KIN, PILLS, STOP, THEM, WEAPON } from './phrases';

const TELLS = '(?:post(?:ed|ing)|texted|sent|messaged?|emailed|snapped|rang|says|written|note|letter)';

/** What a person at risk is seen to say or do. One of these needs a second, or one of `CIRCUMSTANCES`. */
export const WARNINGS = {
  lastMessage: anyOf(
    `${TELLS} ~ (?:goodbye(?! to)|bye|sorry for everything|forgive (?:me|him|her)|love you all|thanks for everything)`,
    'found an? (?:goodbye|suicide|farewell) (?:note|letter)|(?:notes|letters) (?:addressed to|for) (?:each|all) of us|and a note',
  ),
  givingAway: anyOf(
    '(?:giving|given|gave) (?:away (?:all )?(?:his|her|their)|(?:all )?(?:his|her|their) ~ away)|showed me where the (?:will|deeds)',
  ),
  suddenCalm: anyOf(
    '(?:suddenly|weirdly|strangely|oddly|eerily) (?:so )?(?:calm|cheerful|serene|happy|peaceful)',
  ),
  threat: anyOf(
    `(?:wants to|is going to|s?he (?:will|should)|date to) (?:soon )?(?:go (?:and )?be with|join|follow) (?:our )?${THEM}|wants to be with ${THEM}${STOP}`,
    `s?he (?:will not|can not) (?:be (?:here|around)|outlive|live without|go on|need it)|(?:says|saying) ~ (?:no point${STOP}|a burden|be over)|done fighting`,
    `(?:s?he|they|${KIN}) (?:will|might|is going to|wants to|is threatening to) (?:do something(?: stupid| silly|$)|try again|jump|finish it|do it(?= too| tonight))(?:${STOP}| from| off)`,
    `(?:is|been|keeps) talking about (?:dying|death)|if s?he was dead|on (?:him|her)self|taken (?:something|a load of|a bunch of)|empty (?:pill )?(?:bottle|packet)s? (?:and|by|beside|next)|wrong side of the (?:\\S+ )?rail[a-z]{0,4}`,
    '(?:cuts|burns) (?:on|up|all over) (?:his|her|their|my \\S+) (?:arms?|wrists?|legs?|thighs?)',
  ),
};

/** Means to hand, a parting gift, being out of reach, and the writer's own fear. */
export const CIRCUMSTANCES = {
  means: anyOf(`${PILLS}|${WEAPON}|bridge`),
  gift: anyOf('(?:gave|given|handed) me (?:his|her|their)'),
  outOfReach: anyOf(
    'not (?:answer|answering|pick up|picking up|replying|responding|opening)|(?:phone|line) (?:is )?(?:switched |turned )?off',
    'can not (?:find|reach|wake|get hold of) (?:him|her|them|my)|locked (?:him|her)self|(?:drove|driven) off|gone (?:out|quiet)|not (?:to )?tell(?: anyone|$)',
  ),
  fear: anyOf(
    '(?:i am|should i be) (?:so )?(?:scared|worried|afraid|terrified|frightened)|what (?:do|should) i do|who (?:do i|should i|to) call|s?he (?:is serious|means it)',
  ),
};

/** The same things, remembered of someone who has died. */
export const HINDSIGHT = anyOf(
  'before (?:s?he|they) (?:died|did|passed|went|took|killed)|(?:day|night|week|weeks|morning) (?:before|s?he died)|looking back|hindsight|(?:should|could) have',
  'i miss|(?:the|his|her) funeral|inquest|the signs|that (?:night|day|morning)|at the end|(?:his|her) last|hospice|palliative|i (?:have |am |have been )?(?:gave|given|giving)',
);
