import { describes } from '../../core/places/areas';
import type { Gazetteer, Town } from '../../core/places/gazetteer';
import { nameKey, slipsOf } from '../../core/places/names';

type Match = ReturnType<Gazetteer['named']>[number];
type LookUp = (key: string) => Match[];

const MOST_WORDS = 10;

export function wordsOf(text: string): string[] {
  return text.split(/[\s,;/()]+/).filter(nameKey);
}

/** A village at home comes before a city abroad. Other names count for less, since many are long out of use. */
function likelihood({ population, country, byOwnName }: Match, home: string | undefined): number {
  return Math.max(population, 500) * (country === home ? 3000 : 1) * (byOwnName ? 1 : 0.05);
}

/** The first words name the town, and any that are left must say where it is. */
function readAsTown(words: string[], lookUp: LookUp): Match[] {
  if (words.length > MOST_WORDS) return [];
  for (let length = words.length; length > 0; length--) {
    const towns = lookUp(nameKey(words.slice(0, length).join(' '))).filter((town) =>
      describes(words.slice(length), town),
    );
    if (towns.length > 0) return towns;
  }
  return [];
}

/** The towns that typed words may mean, likeliest first. */
export function findTowns(gazetteer: Gazetteer, text: string, home: string | undefined): Town[] {
  // Nearly any short word is one slip from some village, so slips lead only to places that the user may well mean.
  const isKnown = ({ population, country, byOwnName }: Match): boolean =>
    population >= (!byOwnName ? 1_000_000 : country === home ? 2000 : 100_000);
  const allowingSlip: LookUp = (key) =>
    key.length < 5 || key.length > 30 ? [] : [...slipsOf(key)].flatMap(gazetteer.named).filter(isKnown);

  // An address may start with a street, which is passed over.
  const readings = text
    .split(',')
    .slice(-5)
    .map((_, first, parts) => wordsOf(parts.slice(first).join()));
  for (const words of readings) {
    for (const lookUp of [gazetteer.named, allowingSlip]) {
      const towns = readAsTown(words, lookUp);
      if (towns.length > 0) return towns.sort((a, b) => likelihood(b, home) - likelihood(a, home));
    }
  }
  return [];
}
