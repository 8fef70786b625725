import { useState } from 'react';

/** Holds on to what a form is about, so that its being deleted elsewhere does not empty the form. */
export function useLastSeen<T>(current: T | undefined): T | undefined {
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  return current ?? last;
}
