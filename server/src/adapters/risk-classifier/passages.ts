/** Sentences are read together up to this many characters. More would blur the one that matters. */
const TOGETHER = 240;
const LONGEST = 300;

function sentencesOf(text: string): string[] {
  return (
    text
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/[‘’]/g, "'")
      .split(/(?<=[.!?])\s|\n/)
      .map((sentence) => sentence.replace(/\s+/g, ' ').trim())
      .filter((sentence) => /\p{L}/u.test(sentence))
      // The encoder has few words in capitals.
      .map((sentence) => sentence.replace(/\p{Lu}[\p{Lu}']+(?!\p{L})/gu, (shouted) => shouted.toLowerCase()))
  );
}

/** Unpunctuated writing is cut into overlapping stretches, so that no phrase is lost at a cut. */
function stretchesOf(sentence: string): string[] {
  if (sentence.length <= LONGEST) return [sentence];
  const thirds = sentence.match(new RegExp(`.{1,${LONGEST / 3 - 1}}(?: |$)|.{${LONGEST / 3}}`, 'gu')) ?? [];
  return thirds.slice(1).flatMap((_, at) =>
    at % 2
      ? []
      : thirds
          .slice(at, at + 3)
          .join('')
          .trim(),
  );
}

/** A message in the pieces that the encoder reads: whole if it is short, and otherwise a sentence or two at a time. */
export function passagesOf(text: string): string[] {
  const passages: string[] = [];
  for (const next of sentencesOf(text).flatMap(stretchesOf)) {
    const fits = (passages.at(-1)?.length ?? TOGETHER) + next.length < TOGETHER;
    passages.push(fits ? `${passages.pop()} ${next}` : next);
  }
  return [...new Set(passages)];
}
