import type companion from '@grief/content/companion.json';
import type { Known } from '../../core/ai/checks/check';
import { anyOf, plain } from '../../core/ai/checks/wording';

export type Need = keyof typeof companion.needs;

/** The writer, in the present. People leave out the "I" before a sentence's opening "can't" or "haven't". */
const I = String.raw`(?:i |(?<=^|[.!?] )(?=(?:still |just )?(?:can|have) ))(?:(?:am|have|do|still|just|really|been|now) )*`;
const UNABLE = '(?:can (?:not|hardly|barely)|unable to|not able to|struggl\\w+ to)(?: even| seem to| face)?';
const IN_A_LIST = String.raw`(?:sleep |\w+(?: properly)?(?:,|,? or|,? and) ){0,3}?`;
const FOR_LONG = String.raw`(?:since|at all|(?:for|in) (?:\w+ ){0,2}(?:days|nights|weeks?|months?))`;
/** What follows is about eating as a whole, and not one dish, meal or table. */
const ANY_FOOD = `(?= (?:properly|well|much|enough|anything|a thing|a proper meal|or|and|any ?more|${FOR_LONG})\\b| ?[.,!?]|$)`;
const DRINK = '(?:wine|whiske?y|gin|vodka|brandy|sherry|rum|beer|lager|cider|alcohol)';
const TO_COPE = 'to (?:cope|sleep|forget|get|numb)';
const AMOUNT = String.raw`(?:\w+ ){0,3}`;

const NEEDS: [Need, RegExp][] = [
  [
    'doctor',
    anyOf(
      `${I}${UNABLE} ${IN_A_LIST}(?:eat(?:ing)?${ANY_FOOD}|get out of bed|keep (?:food|anything) down)`,
      `${I}${UNABLE} (?:look after|care for|feed) (?:myself|(?:the|my|our) (?:kids|children|baby))`,
      `${I}(?:not|hardly|barely|stopped) (?:been )?(?:eating|eaten)${ANY_FOOD}`,
      `${I}(?:not|hardly|barely) (?:been )?(?:slept|sleeping) (?:(?:properly|well|much|right|a wink) )?${FOR_LONG}`,
    ),
  ],
  [
    'drinking',
    anyOf(
      `${I}(?:started )?drink(?:ing)? (?:(?:far |way )?too much(?! tea| coffee| water)|heavily|every (?:night|day|evening)|${TO_COPE}|myself to)`,
      `${I}(?:drink(?:ing)?|get(?:ting)? through|need|on) ${AMOUNT}(?:bottles?|litres?|pints|cans|glasses) of (?:red |white )?${DRINK} (?:a|every|each|most) (?:night|day|evening)s?`,
      `${I}(?:drink(?:ing)?|need) (?:${AMOUNT}of |\\w+ )?${DRINK} (?:\\w+ ){0,2}${TO_COPE}`,
    ),
  ],
];

function needIn(text: string, names: string[]): Need | undefined {
  const words = plain(text, names);
  return NEEDS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** What the latest message shows a doctor should hear of, unless an earlier one did. Models often let it pass. */
export function newNeed({ names, told }: Known): Need | undefined {
  const needs = told.map((text) => needIn(text, names));
  const latest = needs.pop();
  return needs.includes(latest) ? undefined : latest;
}
