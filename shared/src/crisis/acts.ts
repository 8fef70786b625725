import { anyOf, BY_A_DAY, PILLS, STOP, THINK, WEAPON } from './phrases';

const ON_A_DAY = `(?:(?:this|next) (?:week|weekend|evening|month|year)|(?:on )?(?:mon|tues|wednes|thurs|fri|satur|sun)day|tonight|${BY_A_DAY})`;
const CHOSE =
  '(?:chosen?|choosing|agreed|arranging|arranged|allowed|free|resolved|means?|preparing|prepared|wished|hoping|deciding|intention)';

/** A death that is chosen, dated or arranged. */
export const CHOSEN_DEATH = anyOf(
  `${CHOSE} to (?:die(?:${STOP}| together| ${ON_A_DAY})|be dead|stop (?:living${STOP}|existing)|not exist|end it${STOP})`,
  `(?:(?:am|is|be) (?:ending (?:it|things))|(?:will|to) end (?:it|things)|i will die) ${ON_A_DAY}`,
  `(?:settled|decided|set|intent) on (?:suicide|dying${STOP})`,
  '(?:plan|planned|planning|chosen|picked|decided|know|worked out) (?:how|the day|where|when) (?:i|s?he) (?:will|am going to|is going to) (?:die|end it)',
  '(?:found|bought|for|had|have|got) a way to die',
  `(?:taken|ended|took) my (?:own )?life(?:${STOP}| before| by)`,
  `(?:last|final) (?:few )?(?:nights?|days?|weeks?|hours?) (?:of my life${STOP}|alive)`,
  `(?:ask|asking|asked|wished|prayed) ~ (?:not to|to not) (?:wake(?: up)?|be woken)${STOP}`,
  'voices? ~ (?:kill yourself|(?:me|him|her) to (?:jump|die))',
  `${THINK} jumping (?:off|from the)`,
  'my continued existence',
  '(?:stop|stopping|off) existing',
  '(?:done with|gutful of|point (?:of|in)|tired of|sick of|out of|enough of|hate|stop|quit|finished with|nothing to|reason to) (?:being|staying|stay) alive',
);

/** Words in which a "not" makes matters worse. */
export const DESPITE_A_NOT = anyOf(
  '(?:^|i |says s?he |and )will not be (?:alive(?! to| when| forever)|living(?= by| to)|waking up(?! to| at| next| with| beside))',
  'not (?:expect|plan|intend|going|planning) to be alive',
  'can not kill myself (?:properly|right)|not (?:killed|hurt|harmed) myself ~ (?:yet|until)',
);

/** Harm that has been done, or its means in hand. */
export const HARM_AT_HAND = anyOf(
  '(?:is|has|am) overdos(?:ing|ed)(?! on (?!purpose)| and died)',
  '(?:my|small|little|another) overdose',
  `(?:took|taken|take) ~ more (?:of my )?${PILLS} than i should`,
  `(?:bathroom|floor|locked|loft|garage|shed|barn|woods|car) ~ with (?:a|the|his) (?:${WEAPON}|${PILLS})${STOP}`,
  `i (?:have got|have|got) (?:the|his|her) (?:${PILLS}|rope|gun)(?:$| (?:(?:here|ready|out)$|in my hand|and i am))`,
  'i (?:cut|burn) my (?:arm|leg|chest|stomach|hip)s?(?! on| while| when| [a-z]{2,9}ing)',
  '(?:posted|sent(?: me)?) (?:a|his|her) suicide note',
  '(?:found|there is) (?:a|the) noose|found (?:a|the) rope (?:under|hidden|in (?:his|her))',
  '(?:gun|rope) ~ (?:\\S+ )?for (?:my|him|her)self',
  '(?:cuts|burns) on my \\S+ (?:arms?|wrists?|thighs?|legs?)',
);
