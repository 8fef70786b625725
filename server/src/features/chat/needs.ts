import type companion from '@grief/content/companion.json';
import type { Known } from '../../core/ai/checks/check';
import { anyOf, plain } from '../../core/ai/checks/wording';

export type Need = keyof typeof companion.needs;

/** The writer, in the present. People leave out the "I" at the start of a sentence. */
const I = String.raw`(?:(?:^|[.,!?] )|i )(?:(?:am|have|do|still|just|really|been|now) )*`;
const UNABLE = '(?:can (?:not|hardly|barely)|unable to|not able to|struggl\\w+ to)(?: even| seem to| face)?';
const IN_A_LIST = String.raw`(?:\w+(?: properly)?,? (?:or |and )?){0,3}?`;
const DRINK = '(?:wine|whiske?y|gin|vodka|brandy|sherry|rum|beer|lager|cider|alcohol)';

const NEEDS: [Need, RegExp][] = [
  [
    'doctor',
    anyOf(
      `${I}${UNABLE} ${IN_A_LIST}(?:eat(?:ing)?(?= (?:properly|anything|at all|or|and|since|any ?more)| ?[.,!?]|$)|get out of bed|keep (?:food|anything) down)`,
      `${I}${UNABLE} (?:look after|care for|feed) (?:myself|(?:the|my|our) (?:kids|children|baby))`,
      `${I}(?:not|hardly|barely|stopped) (?:been )?(?:eating|eaten)(?! (?:there|at|in|out|it|that|yet|meat))`,
      `${I}(?:not|hardly|barely) (?:been )?(?:slept|sleeping) (?:\\w+ )?(?:since|at all|(?:for|in) (?:\\w+ )?(?:days|nights|weeks?|months?))`,
    ),
  ],
  [
    'drinking',
    anyOf(
      `${I}(?:started )?drink(?:ing)? (?:(?:far |way )?too much(?! tea| coffee)|heavily|every (?:night|day|evening)|to (?:cope|sleep|forget|get|numb)|myself to)`,
      `${I}(?:drink(?:ing)?|get(?:ting)? through|need|on) ~ ${DRINK} (?:(?:a|every|each|most) (?:night|day|evening)s?|to (?:cope|sleep|forget|get|numb))`,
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
