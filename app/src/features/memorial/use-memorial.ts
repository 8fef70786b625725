import type { Memorial } from '@grief/shared/contract/memorial';
import { useServerData, type ServerData } from '../../data/use-server-data';
import type { Routes } from '../../routes';

export type Part = Routes['MemorialPart']['part'];

export const PART_TITLES: Record<Part, string> = {
  about: 'About them',
  photos: 'Photos',
  stories: 'Stories',
  service: 'The service and donations',
};

/** Where this device keeps changes to one part that have not been saved. */
export const editsKey = (spaceId: string, part: Part): string => `memorial/${spaceId}/${part}`;

export function useMemorial(spaceId: string): ServerData<Memorial> {
  return useServerData(`spaces/${spaceId}/memorial`, (api) => api.memorial.get({ spaceId }));
}

/** The page gives one day or time for the service, and the funeral plan another. */
export function differsFromPlan({ draft, planned }: Pick<Memorial, 'draft' | 'planned'>): boolean {
  if (!draft.showService || !planned.serviceDate) return false;
  const sameTime =
    draft.serviceTime === planned.serviceTime && draft.serviceTimeZone === planned.serviceTimeZone;
  return draft.serviceDate !== planned.serviceDate || (planned.serviceTime !== null && !sameTime);
}
