import { useEffect, useRef, useState, type ReactNode } from 'react';
import { refusalOf } from '../../data/api';
import { useAction, type Attempt } from '../../data/use-action';
import { ProofDialog } from './proof-dialog';

/**
 * A `useAction` for which the server may want recent proof. Render `dialog`, which asks for it and runs `work` again.
 * Give a `warning` if that cannot be undone.
 */
export function useGuardedAction(
  work: () => Promise<unknown>,
  warning?: string,
): Attempt<[]> & { dialog: ReactNode } {
  const [asking, setAsking] = useState(false);
  const attempt = useAction(() =>
    work().catch((error: unknown) => {
      if (refusalOf(error) !== 'PRECONDITION_FAILED') throw error;
      setAsking(true);
    }),
  );
  // On a slow connection, the proof may be accepted after the user has pressed Cancel or left.
  const stillAsking = useRef(false);
  useEffect(() => {
    stillAsking.current = asking;
    return () => void (stillAsking.current = false);
  }, [asking]);

  function goOn(): void {
    if (!stillAsking.current) return;
    setAsking(false);
    void attempt.run();
  }
  return {
    ...attempt,
    dialog: asking && <ProofDialog warning={warning} onProved={goOn} onClose={() => setAsking(false)} />,
  };
}
