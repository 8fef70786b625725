import { useEffect } from 'react';
import { useDevice } from '../device/context';

/** Fetches the code for writing while a list is being read, so that it is here if the connection then goes. */
export function useEditorAhead(): void {
  const { fetchEditor } = useDevice();
  useEffect(() => {
    // Not at once, or it would hold up the list. If it fails, the screen tries again when it is opened.
    const timer = setTimeout(() => fetchEditor?.().catch(() => undefined), 400);
    return () => clearTimeout(timer);
  }, [fetchEditor]);
}
