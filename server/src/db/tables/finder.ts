import type { Listing } from '../../ports/finder';

export interface FinderTables {
  directorySources: { name: string; credit: string; checksum: string; bundled: boolean };
  listings: Listing & { source: string };
  postcodes: { country: string; code: string; town: string; region: string; lat: number; lon: number };
}
