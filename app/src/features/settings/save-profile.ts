import type { ProfileFields } from '@grief/shared/contract/profile';
import { useSession } from '../../data/app-services';

export function useSaveProfile(): (fields: Partial<ProfileFields>) => Promise<void> {
  const { api, setProfile } = useSession();
  return async (fields) => setProfile(await api.profile.update(fields));
}
