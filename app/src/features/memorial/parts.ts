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
