import { distanceKm } from '@grief/shared/distance';
import { nameKey } from '../../core/places/names';
import type { Listing } from '../../ports/finder';

const SAME_SITE_KM = 0.2;
const TRADE_WORDS =
  /\b(the|and|ltd|limited|inc|llc|funerals?|funeralcare|directors?|homes?|services?|mortuary)\b|&/gi;

function detail({ phone, address }: Listing): number {
  return (phone ? 1000 : 0) + address.length;
}

/** Of listings with one name at one site, keeps the fullest. They are never merged, so each keeps its licence. */
export function withoutDuplicates<T extends Listing>(listings: T[]): T[] {
  const byName = new Map<string, T[]>();
  // In order of latitude, only the last few of a chain's many branches can be close by.
  for (const listing of listings.toSorted((a, b) => a.lat - b.lat)) {
    const key = nameKey(listing.name.replace(TRADE_WORDS, ''));
    const namesakes = byName.get(key) ?? [];
    byName.set(key, namesakes);
    const twin = namesakes.slice(-20).find((other) => distanceKm(other, listing) < SAME_SITE_KM);
    if (!twin) namesakes.push(listing);
    else if (detail(listing) > detail(twin)) namesakes[namesakes.lastIndexOf(twin)] = listing;
  }
  return [...byName.values()].flat();
}
