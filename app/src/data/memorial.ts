import type { Memorial } from '@grief/shared/contract/memorial';
import { useServerData, type ServerData } from './use-server-data';

export function useMemorial(spaceId: string): ServerData<Memorial> {
  return useServerData(`spaces/${spaceId}/memorial`, (api) => api.memorial.get({ spaceId }));
}
