export interface Place {
  /** How many must finish before this one's turn. */
  ahead(): number;
  turn: Promise<void>;
  leave(): void;
}

export interface Queue {
  /** Those being served and those waiting. */
  size(): number;
  join(): Place;
}

/** First come, first served, `slots` at a time. */
export function createQueue(slots: number): Queue {
  let line: (() => void)[] = [];
  const admit = (): void => line.slice(0, slots).forEach((begin) => begin());

  return {
    size: () => line.length,
    join() {
      let begin = (): void => {};
      const turn = new Promise<void>((resolve) => (begin = resolve));
      line.push(begin);
      admit();
      return {
        ahead: () => Math.max(0, line.indexOf(begin) + 1 - slots),
        turn,
        leave() {
          line = line.filter((other) => other !== begin);
          admit();
        },
      };
    },
  };
}
