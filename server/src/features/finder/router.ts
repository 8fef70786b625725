import type { Findings, ListingKind } from '@grief/shared/contract/finder';
import { distanceKm, type Point } from '@grief/shared/distance';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { loadGazetteer } from '../../core/places/gazetteer';
import { signedIn } from '../../core/procedures';
import type { Services } from '../../core/services';
import type { Listing } from '../../ports/finder';
import { withoutDuplicates } from './duplicates';
import { findPlaces } from './find-places';
import { hasDirectory, listingsAround } from './nearby';

const MOST_RESULTS = 60;
/** With nothing at all this near, the directory does not cover the area. */
const COVERAGE_KM = 150;
const PLACES_CREDIT = 'Place names from GeoNames (CC BY 4.0)';

interface Wanted {
  radiusKm: number;
  kind?: ListingKind;
  country?: string;
}

function phoneOf(
  { phone }: Listing,
  home: string | undefined,
): Record<'phone' | 'phoneDisplay', string | undefined> {
  const number = phone ? parsePhoneNumberFromString(phone) : undefined;
  return {
    phone: number?.number,
    phoneDisplay: number?.format(home && number.country === home ? 'NATIONAL' : 'INTERNATIONAL'),
  };
}

async function searchAround(
  { db, spareDirectory }: Services,
  centre: Point,
  { radiusKm, kind, country }: Wanted,
): Promise<Pick<Findings, 'outcome' | 'results' | 'more' | 'credits' | 'caution'>> {
  const spare = spareDirectory && !(await hasDirectory(db)) ? spareDirectory : null;
  const around: (Listing & { credit?: string })[] = await (spare?.near(centre, radiusKm) ??
    listingsAround(db, centre, radiusKm, kind, 3 * MOST_RESULTS));
  const inRange = withoutDuplicates(around)
    .map((listing) => ({ ...listing, distanceKm: Math.round(distanceKm(centre, listing) * 100) / 100 }))
    .filter((listing) => listing.distanceKm <= radiusKm && (!kind || listing.kinds.includes(kind)))
    .sort((a, b) => a.distanceKm - b.distanceKm);
  const results = inRange
    .slice(0, MOST_RESULTS)
    .map((listing) => ({ ...listing, ...phoneOf(listing, country) }));

  const covered =
    around.length > 0 ||
    (await (spare?.near(centre, COVERAGE_KM) ?? listingsAround(db, centre, COVERAGE_KM, undefined, 1)))
      .length > 0;
  return {
    outcome: results.length > 0 ? 'found' : covered ? 'noneNearby' : 'noDirectory',
    results,
    more: inRange.length > results.length,
    credits: [...new Set(results.flatMap(({ credit }) => credit ?? []))],
    caution: spare?.caution ?? null,
  };
}

export const finder = {
  search: signedIn.finder.search.handler(
    async ({ context, input: { place: typed, lat = 0, lon = 0, ...wanted } }) => {
      const { MAP_STYLE_URL: light, MAP_DARK_STYLE_URL: dark = light } = context.config;
      const nothing = {
        results: [],
        more: false,
        place: null,
        otherPlaces: [],
        credits: [],
        caution: null,
        mapStyles: { light, dark },
      };
      if (typed === undefined) return { ...nothing, ...(await searchAround(context, { lat, lon }, wanted)) };

      const { places, hasPostcode } = await findPlaces(
        context.db,
        await loadGazetteer(),
        typed,
        wanted.country,
      );
      const [place, ...otherPlaces] = places;
      if (!place) return { ...nothing, outcome: hasPostcode ? 'postcodeUnknown' : 'placeNotFound' };
      const found = await searchAround(context, place, wanted);
      return { ...nothing, ...found, place, otherPlaces, credits: [...found.credits, PLACES_CREDIT] };
    },
  ),
};
