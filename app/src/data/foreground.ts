import { AppState } from 'react-native';

/** Calls `listener` each time that the user comes back to the app or its tab. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
