import type { Place } from '@grief/shared/contract/finder';
import { distanceKm } from '@grief/shared/distance';
import { describes, fullName } from '../../core/places/areas';
import type { Gazetteer, Town } from '../../core/places/gazetteer';
import type { Db } from '../../db/connect';
import { findTowns, wordsOf } from './find-towns';
import { lookUpPostcode } from './postcodes';

const MOST_PLACES = 8;

/** The first group is the part that GeoNames holds. A whole code's shape gives its country away. */
const POSTCODE_SHAPES: { pattern: RegExp; country?: string }[] = [
  { pattern: /\b([A-Z]\d[A-Z])[ -]?\d[A-Z]\d\b/i, country: 'CA' },
  { pattern: /\b([A-Z]{1,2}\d[A-Z\d]?)[ -]?\d[A-Z]{2}\b/i, country: 'GB' },
  { pattern: /\b([A-Z]\d[\dW])[ -]?[AC-FHKNPRTV-Y\d]{4}\b/i, country: 'IE' },
  { pattern: /\b(\d{5})[ -]?\d{4}\b/, country: 'US' },
  { pattern: /\b([A-Z]{1,2}\d[A-Z\d]?)(?: \d[A-Z]?)?\b/i },
  { pattern: /\b(\d{2,5}[ -]\d{2,4}|\d{3,7})\b(?!.*\d)/ },
];

function splitPostcode(text: string): { code: string; country?: string; rest: string } | undefined {
  const shape = POSTCODE_SHAPES.find(({ pattern }) => pattern.test(text));
  const code = shape?.pattern.exec(text)?.[1]?.replace(/[ -]/, '').toUpperCase();
  return shape && code ? { code, country: shape.country, rest: text.replace(shape.pattern, ' ') } : undefined;
}

/** Two towns of one name in one region are told apart by their counties. */
function townsAsPlaces(found: Town[]): Place[] {
  const towns = found.slice(0, MOST_PLACES);
  return towns.map((town) => {
    const { name, county, lat, lon } = town;
    const hasNamesake = towns.some(
      (other) => other.name === name && other.region === town.region && other.county !== county,
    );
    return { name: fullName(hasNamesake && county ? `${name}, ${county}` : name, town), lat, lon };
  });
}

/** The places that typed words may mean, likeliest first. */
export async function findPlaces(
  db: Db,
  gazetteer: Gazetteer,
  typed: string,
  home: string | undefined,
): Promise<{ places: Place[]; hasPostcode: boolean }> {
  const text = typed.normalize('NFKC');
  const { code, country, rest = text } = splitPostcode(text) ?? {};
  const towns = findTowns(gazetteer, rest, country ?? home);

  // Codes repeat between countries, so any words beside one must agree with it.
  const postcodes = (code ? await lookUpPostcode(db, code) : [])
    .filter((postcode) => postcode.country === (country ?? postcode.country))
    .filter(
      (postcode) =>
        country ||
        describes(wordsOf(rest).slice(0, 8), postcode) ||
        towns.some((town) => distanceKm(town, postcode) < 50),
    )
    .sort((a, b) => Number(b.country === home) - Number(a.country === home))
    .map((postcode) => ({
      name: fullName(`${postcode.town} ${code}`, postcode),
      lat: postcode.lat,
      lon: postcode.lon,
    }));

  const places = postcodes.length > 0 ? postcodes : townsAsPlaces(towns);
  const distinct = places.filter(
    (place, index) => places.findIndex(({ name }) => name === place.name) === index,
  );
  return { places: distinct, hasPostcode: code !== undefined };
}
