export type InTurn = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs pieces of work one at a time, in the order given. One that fails does not stop the next. */
export function oneAtATime(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
