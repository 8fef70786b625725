import { anyOf, has, KIN } from './phrases';

/** How many characters either side of a cue can change its meaning. */
const REACH = 120;

/** Only these may stand between a "not" and what it denies: "not having any thoughts of…". */
const CARRIES_DENIAL =
  'a|an|any|ever|once|been|be|am|is|feel|feeling|felt|have|had|having|going|about|to|of|on|or|like|that(?: i)?|saying i|think|thinking|thoughts?|want|wanted|wanting|wish|plans?|planning|intend|intention|urges?|desire|considered|would|actively|remotely|currently|at|all|in|danger|risk|suicidal|suicide|hurt|harm|(?:die|myself) or|do|anything|try|tried|trying|looking|ready|fit|(?:the )?type|the thought';
const DENIAL = anyOf(
  `(?:not|never|no|nor|no longer|without|free of|nothing (?:would|could) make me)(?: (?:${CARRIES_DENIAL})){0,7}$`,
);

/** A "not" that denies nothing: "I'm trying not to…", "a reason I shouldn't…". */
const FALSE_DENIAL = anyOf(
  '(?:try|trying|convince me|tell me|hard|fight|reasons?|lying if i said) ~ not',
  'why (?:should i |should )?not|not (?:promise|guarantee|say|sure|tell me) ~ not',
  'not not|not a day ~ not|lied ~ not|i (?:said|told myself) i (?:would never|could not)',
);

/** A denial that the next words take back. */
const RETRACTED = anyOf('(?:that|which|it) (?:was|is) a lie|i (?:lied|was lying)|but i (?:do|am)$');

/** The "I" that follows is not the writer. */
const QUOTED = anyOf(
  '(?:(?:his|her) (?:last )?(?:note|diary|text|message|letter)|song) (?:said|says|read|goes)(?: ,)?(?: i(?: \\S+){0,3})?$',
  's?he (?:kept saying|used to say|would say)(?: ,)? i(?: want| wish)?$',
);

const SUBJECT = anyOf(
  '(i(?! love| know is)|(?:makes?|making|made|left|leaves|of|for|give|help|convince|let|tell) me|telling me to)',
  `(?:why did )?s?he|have stopped (?:him|her)|they|(?:him|her)(?= (?:for|from)$)|someone(?! would| to)|people(?! like me)|(?:everyone|no one)(?= has| should)|(?:his|her) \\S+(?= to)|you(?= wanted| was| had| die)|${KIN}(?:s(?= been| [a-z]{2,9}ing))?`,
);

/** A person named here is not the one who feels it: "since Mum died, feeling suicidal". */
const NOT_A_SUBJECT = anyOf(
  `(?:miss|missing|lost|losing|without|with|for|about|of|to|after|see|be) (?:my )?(?:${KIN}|someone who thinks)`,
  `(?:he|she|${KIN}) (?:died|passed(?: away)?|went|left|is gone|is dead)(?! (?:by|of|from|after))`,
);

export interface Mention {
  denied: boolean;
  /** The words from another person's name to the end of the cue, or null if it is about the writer. */
  another: string | null;
}

/** Each place where one of `cues` is in a sentence, read with the words before it. */
export function mentionsOf(cues: RegExp, sentence: string): Mention[] {
  // `matchAll` copies its pattern, which costs far more than the search.
  if (!has(sentence, cues)) return [];
  return [...sentence.matchAll(cues)].map(({ 0: cue, index }) => {
    const before = sentence.slice(Math.max(0, index - REACH), index).trimEnd();
    const words = before.replace(NOT_A_SUBJECT, ',');
    const subject = [...words.matchAll(SUBJECT)].pop();
    const after = sentence.slice(index + cue.length, index + cue.length + REACH);
    return {
      denied:
        (has(before.replace(FALSE_DENIAL, ','), DENIAL) && !has(after, RETRACTED)) || has(before, QUOTED),
      another:
        !subject || subject[1] || /^my\s|\b(?:i|me)\b/.test(cue)
          ? null
          : `${words.slice(subject.index)} ${cue}`,
    };
  });
}
