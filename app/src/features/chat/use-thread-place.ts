import { newId } from '@grief/shared/ids';
import { useState } from 'react';

export interface ThreadPlace {
  threadId: string;
  saved: boolean;
  onSaved(threadId: string): void;
}

/**
 * A new thread's id goes into the address once it is saved, so that reloading finds it. `key` stays the same through
 * that, and changes only when the address moves to another thread.
 */
export function useThreadPlace(
  id: string | undefined,
  setParams: (params: { id: string }) => void,
): [key: string, place: ThreadPlace] {
  const [freshId] = useState(newId);
  const [begunHere, setBegunHere] = useState(freshId);
  const threadId = id ?? begunHere;
  function onSaved(savedId: string): void {
    setBegunHere(savedId);
    setParams({ id: savedId });
  }
  return [threadId === begunHere ? freshId : threadId, { threadId, saved: Boolean(id), onSaved }];
}
