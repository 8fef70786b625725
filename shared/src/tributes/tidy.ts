const NO_ANSWER =
  /^(n\/?a|no|none|nil|no[- ]?one|nobody|nothing|not sure|(i )?(don['’]?t|do not) know( yet)?|idk|skip)?[\s.?–-]*$/i;
const CALENDAR_WORD =
  /\b((mon|tues|wednes|thurs|fri|satur|sun)days?|jan(uary)?|feb(ruary)?|april|june|july|aug(ust)?|sept(ember)?|oct(ober)?|nov(ember)?|dec(ember)?|christmas|easter)\b|(?<=\d\w* (of )?|^in )(march|may)\b|\b(march|may)(?= \d)|^(march|may)$/g;
const SENTENCE_START = /(?<=^|(?<!\b(?:etc|no|approx))(?<=\w\w)[.!?] )(?!www\.|http)\p{Ll}/gu;
const ENDED = /([.!?…:。！？؟।]["'”’)]?|\p{Extended_Pictographic}\uFE0F?| x+|\.\w+\/\S+)$/u;

function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** An answer's lines, without bullets, stray spaces or a forgotten caps lock. "n/a" is no answer at all. */
export function tidied(typed = ''): string {
  if (NO_ANSWER.test(typed.trim())) return '';
  const capsLock = typed === typed.toUpperCase() && /\S\s\p{Lu}{3}/u.test(typed);
  return (capsLock ? typed.toLowerCase() : typed)
    .split('\n')
    .map((line) =>
      line
        .replace(/^\s*([-*•]|\d[.)] )|(?<![\s,;])[\s,;]+$/g, '')
        .replace(/\s+/g, ' ')
        .replace(/ ?,(?![\d"'”’]) ?/g, ', ')
        .trim()
        .replace(/\bi(?:['’]?(m|ve))?\b(?![./-]\w)/g, (_, rest) => (rest ? `I'${rest}` : 'I'))
        .replace(/\b(did|do|does|was|is|could|would|should|had|ca)nt\b/gi, "$1n't")
        .replace(CALENDAR_WORD, (word) => (/\.\w+\//.test(line) ? word : capitalised(word))),
    )
    .filter(Boolean)
    .join('\n');
}

/** Gives capitals to a name or a town that was typed with none. */
export function asName(words: string): string {
  if (words !== words.toLowerCase()) return words;
  return words.replace(
    /(?<=^|[\s("“-]|\bo['’]|\bmc)(?!(and|of|on|upon|in|the|near|from|formerly|originally|van|von|de|bin)\b)\p{Ll}/gu,
    capitalised,
  );
}

/** Gives each line its capital and its full stop. */
export function asSentences(lines: string): string {
  return lines
    .split('\n')
    .filter(Boolean)
    .map((line) => line.replace(SENTENCE_START, capitalised) + (ENDED.test(line) ? '' : '.'))
    .join(' ');
}

/** "kind, stubborn, funny" as it would be said. */
export function asList(items: string[]): string {
  const last = items.at(-1) ?? '';
  if (items.length < 2) return last;
  const isJoined = /\band\b|&|^(but|though|yet|especially|mostly|even|or|with|who|which|when|if|etc)\b/i.test(
    last,
  );
  return `${items.slice(0, -1).join(', ')}${isJoined ? ',' : ' and'} ${last}`;
}
