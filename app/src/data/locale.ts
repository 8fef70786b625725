import { localDay } from '@grief/shared/dates';
import { getCalendars, getLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { usePreference, useSessionState } from './app-services';
import { onForeground } from './foreground';

export function deviceRegion(): string | null {
  // Some regions are not countries, such as 419 for Latin America.
  return getLocales().find(({ regionCode }) => /^[A-Z]{2}$/.test(regionCode ?? ''))?.regionCode ?? null;
}

export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Where the user is: what they chose on this device, else their profile's country, else the device's. */
export function useRegion(): [string | null, (region: string | undefined) => void] {
  const { profile } = useSessionState();
  return usePreference<string | null>('region', profile?.region ?? deviceRegion());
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
