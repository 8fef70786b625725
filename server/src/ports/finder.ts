import type { ListingKind } from '@grief/shared/contract/finder';
import type { Point } from '@grief/shared/distance';

export interface Listing extends Point {
  name: string;
  kinds: ListingKind[];
  address: string;
  phone: string | null;
}

export interface FinderPorts {
  /** Listings to search while the server has no directory of its own. `caution` is shown above them. */
  spareDirectory: { caution: string; near(point: Point, km: number): Promise<Listing[]> } | null;
}
