import { newId } from '@grief/shared/ids';
import { useState } from 'react';

export interface ThreadPlace {
  threadId: string;
  saved: boolean;
  onSaved(): void;
}

/** A new thread's id goes into the address once it is saved, so that reloading finds it. */
export function useThreadPlace(
  id: string | undefined,
  setParams: (params: { id: string }) => void,
): ThreadPlace {
  const [freshId] = useState(newId);
  const threadId = id ?? freshId;
  return {
    threadId,
    saved: Boolean(id),
    onSaved: () => setParams({ id: threadId }),
  };
}
