import { useState, type ReactNode } from 'react';
import { refusalOf } from '../../data/api';
import { useAction, type Attempt } from '../../data/use-action';
import { ProofDialog } from './proof-dialog';

/** A `useAction` for which the server may want recent proof. Render `dialog`, which asks for it and runs `work` again. */
export function useGuardedAction(work: () => Promise<unknown>): Attempt<[]> & { dialog: ReactNode } {
  const [asking, setAsking] = useState(false);
  const attempt = useAction(() =>
    work().catch((error: unknown) => {
      if (refusalOf(error) !== 'PRECONDITION_FAILED') throw error;
      setAsking(true);
    }),
  );
  function goOn(): void {
    setAsking(false);
    void attempt.run();
  }
  return { ...attempt, dialog: asking && <ProofDialog onProved={goOn} onClose={() => setAsking(false)} /> };
}
