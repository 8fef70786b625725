import { createContext, use, useEffect } from 'react';

/** Has a browser ask before its tab is closed or reloaded, and gives a way to stop. A phone cannot ask. */
export const AskBeforeClosing = createContext<(() => () => void) | null>(null);

export function useClosingGuard(unsaved: boolean): void {
  const ask = use(AskBeforeClosing);
  useEffect(() => (unsaved ? ask?.() : undefined), [unsaved, ask]);
}
