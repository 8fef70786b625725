import { getLocales } from 'expo-localization';
import { usePreference, useSessionState } from './app-services';

function deviceRegion(): string | null {
  // Some regions are not countries, such as 419 for Latin America.
  return getLocales().find(({ regionCode }) => /^[A-Z]{2}$/.test(regionCode ?? ''))?.regionCode ?? null;
}

/** Where the user is: what they chose on this device, else their profile's country, else the device's. */
export function useRegion(): [string | null, (region: string | undefined) => void] {
  const { profile } = useSessionState();
  return usePreference<string | null>('region', profile?.region ?? deviceRegion());
}
