import { useState } from 'react';
import { PlainError, refusalOf } from '../../data/api';
import { useAction, type Attempt } from '../../data/use-action';

/** A server that never answers ends in a retry, not in a button that spins for ever. */
export function patiently(): { signal: AbortSignal } {
  return { signal: AbortSignal.timeout(30_000) };
}

/** A step of signing in. `unreachable` means that nothing was wrong with what the user gave. */
export function useStep<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Attempt<Args> & { unreachable: boolean } {
  const [unreachable, setUnreachable] = useState(false);
  const attempt = useAction(async (...args: Args) => {
    setUnreachable(false);
    await work(...args).catch((error: unknown) => {
      setUnreachable(!refusalOf(error) && !(error instanceof PlainError));
      throw error;
    });
  });
  return { ...attempt, unreachable };
}
