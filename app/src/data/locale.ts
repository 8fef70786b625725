import { localDay } from '@grief/shared/dates';
import { getCalendars } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { onForeground } from './foreground';

export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, 60_000);
  const stop = onForeground(onChange);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** Today on this device. It moves on at midnight, even if the app is left open. */
export function useToday(): string {
  return useSyncExternalStore(watchClock, localDay);
}
