import { createContext, use, useSyncExternalStore } from 'react';
import { useDevice } from '../device/context';
import type { Device } from '../device/types';
import type { Api } from './api';
import type { CreateLink } from './api-link';
import { loadPreferences, type Preferences } from './preferences';
import { createSession, type Session, type SessionState } from './session';
import { useSignal } from './signal';

/** What the app has whether or not anyone is signed in. */
export interface AppServices {
  preferences: Preferences;
  session: Session;
}

export async function startAppServices(device: Device, linking: Promise<CreateLink>): Promise<AppServices> {
  const preferences = await loadPreferences(device.tabs);
  return { preferences, session: createSession(device, preferences, linking) };
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  return use(AppServicesContext) as AppServices;
}

export function useSession(): Session {
  return useAppServices().session;
}

export function useSessionState(): SessionState {
  return useSignal(useSession());
}

export function useApi(): Api {
  return useSession().api;
}

export function usePreference<T>(name: string, unset: T): [T, (value: T | undefined) => void] {
  const { preferences } = useAppServices();
  const value = useSyncExternalStore(preferences.subscribe, () => preferences.get<T>(name));
  return [value ?? unset, (next) => preferences.set(name, next)];
}

export function useOnline(): boolean {
  const { network } = useDevice();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
