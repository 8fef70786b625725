import { useServerData, type ServerData } from '../../data/use-server-data';

export function useAppleStatus(): ServerData<{ linked: boolean }> {
  return useServerData('apple', (api) => api.apple.status());
}
