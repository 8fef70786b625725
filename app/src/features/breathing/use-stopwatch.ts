import { useCallback, useEffect, useState } from 'react';

export interface Stopwatch {
  running: boolean;
  /** Whole seconds so far. */
  seconds: number;
  /** Milliseconds so far, at the moment of asking. */
  read(): number;
  pause(): void;
  resume(): void;
}

/** Starts at once. It reads the clock and never counts ticks, so a busy or sleeping device cannot stretch it. */
export function useStopwatch(): Stopwatch {
  const [{ banked, since }, setRun] = useState<{ banked: number; since: number | null }>(() => ({
    banked: 0,
    since: Date.now(),
  }));
  const [seconds, setSeconds] = useState(0);
  const read = useCallback(() => banked + sinceThen(since), [banked, since]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick(): void {
      const elapsed = read();
      setSeconds(Math.floor(elapsed / 1000));
      if (since !== null) timer = setTimeout(tick, 1000 - (elapsed % 1000));
    }
    tick();
    return () => clearTimeout(timer);
  }, [read, since]);

  return {
    running: since !== null,
    seconds,
    read,
    pause: useCallback(
      () => setRun((run) => ({ banked: run.banked + sinceThen(run.since), since: null })),
      [],
    ),
    resume: () => setRun((run) => ({ ...run, since: run.since ?? Date.now() })),
  };
}

function sinceThen(since: number | null): number {
  return since === null ? 0 : Math.max(0, Date.now() - since);
}
