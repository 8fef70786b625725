/** How many sentences apart two signs may be. */
export const NEARBY = 2;

export const around = <T>(all: T[], at: number): T[] => all.slice(Math.max(0, at - NEARBY), at + NEARBY + 1);

/** Kinds of words that mean little alone. The weights follow a logistic regression on model-labelled messages. */
export interface Scale {
  kinds: { words: RegExp; weight: number }[];
  /** One of these must be among the kinds found, whatever the rest weigh. */
  needed: RegExp[];
  enough: number;
}

export const weighing = (weight: number, kinds: Record<string, RegExp>): Scale['kinds'] =>
  Object.values(kinds).map((words) => ({ words, weight }));

/** Whether the kinds that are `found` in sentences near each other weigh enough. Each kind counts once. */
export function tips(
  { kinds, needed, enough }: Scale,
  sentences: string[],
  found: (sentence: string, words: RegExp) => boolean,
): boolean {
  // Most messages end here, which spares them the other searches.
  if (!sentences.some((sentence) => needed.some((words) => found(sentence, words)))) return false;
  const bySentence = sentences.map((sentence) => kinds.filter(({ words }) => found(sentence, words)));
  return bySentence.some((_, at) => {
    const near = [...new Set(around(bySentence, at).flat())];
    return (
      near.some(({ words }) => needed.includes(words)) &&
      near.reduce((sum, { weight }) => sum + weight, 0) >= enough
    );
  });
}
