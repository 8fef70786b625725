import { describes } from '../../core/places/areas';
import type { Gazetteer, Town } from '../../core/places/gazetteer';
import { nameKey, slipsOf } from '../../core/places/names';

type Match = ReturnType<Gazetteer['named']>[number];
type LookUp = (key: string) => Match[];

const MOST_WORDS = 10;
const MOST_PARTS = 6;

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

  // In an address the town may be any of the parts. It is the one that most of the later parts agree with.
  const parts = text.split(',').map(wordsOf).slice(0, MOST_PARTS);
  const candidates = parts.flatMap((words, index) => {
    const exact = readAsTown(words, gazetteer.named);
    return (
      (exact.length > 0 ? exact : readAsTown(words, allowingSlip))
        // There is a village called Uk in Russia, and an England in Arkansas.
        .filter((town) => index === 0 || town.country === home || town.population >= 20_000)
        .map((town) => ({
          ...town,
          agreeing: parts.slice(index + 1).filter((later) => describes(later, town)).length,
        }))
    );
  });
  const most = Math.max(...candidates.map(({ agreeing }) => agreeing));
  return candidates
    .filter(({ agreeing }) => agreeing === most)
    .sort((a, b) => likelihood(b, home) - likelihood(a, home));
}
