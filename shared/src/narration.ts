export interface Passage {
  words: string;
  /** The silence that follows. */
  pauseSec: number;
}

const PAUSE = /^\[pause (\d+)\]$/;

/** Reads a session's script: paragraphs to speak, with lines such as `[pause 8]` between them. */
export function parseScript(script: string): Passage[] {
  const passages: Passage[] = [];
  for (const block of script.trim().split(/\n\s*\n/)) {
    const words = block.trim().replace(/\s+/g, ' ');
    const pause = PAUSE.exec(words);
    const previous = passages.at(-1);
    if (pause && previous) previous.pauseSec += Number(pause[1]);
    else if (/[[\]]/.test(words))
      throw new Error(`Write a pause as [pause 8], after a paragraph and between blank lines: "${words}"`);
    else passages.push({ words, pauseSec: 0 });
  }
  return passages;
}
