import { usePreference } from './app-services';
import { useProfile } from './user-data';

/** Whether this user has asked for the app to be locked on this phone. */
export function useAppLockSetting(): [boolean, (on: boolean | undefined) => void] {
  return usePreference(`appLock:${useProfile().id}`, false);
}
