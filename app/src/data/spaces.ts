import type { Space } from '@grief/shared/contract/spaces';
import { useServerData, type ServerData } from './use-server-data';

/** The user's Family Spaces with their members, most recently joined first. */
export function useSpaces(): ServerData<Space[]> {
  return useServerData('spaces', (api) => api.spaces.list());
}

/** One space. Until it has been fetched, its entry in the list stands in, so it opens at once and offline. */
export function useSpace(spaceId: string): ServerData<Space> {
  const listed = useSpaces().data?.find(({ id }) => id === spaceId);
  const space = useServerData(`spaces/${spaceId}`, (api) => api.spaces.get({ spaceId }));
  return space.gone || space.data ? space : { ...space, data: listed };
}
