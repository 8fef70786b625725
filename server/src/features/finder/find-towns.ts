import { describes } from '../../core/places/areas';
import type { Gazetteer, Town } from '../../core/places/gazetteer';
import { nameKey, slipsOf } from '../../core/places/names';

type Match = ReturnType<Gazetteer['named']>[number];
type LookUp = (key: string) => Match[];

const MOST_WORDS = 10;
const MOST_PARTS = 6;

const NOT_THE_PLACE =
  /^(?:.*\b(?:near|in|around)|(?:north|south)? ?(?:east|west)?|central) | (?:(?:city|town) cent(?:re|er)|area)$/gi;
const STREET =
  /\b(?:street|st|road|rd|lane|avenue|ave|drive|close|way|crescent|terrace|boulevard|blvd)\b\.?/i;
/** GeoNames has Britain's councils, and not the counties that people put in an address. */
const COUNTY =
  / (?:(?:north|south|east|west|[nsew]) )?(?:\w+shire|yorks|lancs|notts|hants|herts|staffs|midlands|merseyside|middlesex|surrey|kent|essex|sussex|devon|dorset|somerset)$/i;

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

function readAsAddress(gazetteer: Gazetteer, text: string, home: string | undefined): Match[] {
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
  return candidates.filter(({ agreeing }) => agreeing === most);
}

/** Takes "near" from "near Leeds", and gives "12 Mill Lane Leeds West Yorkshire" its commas. */
function loosened(text: string): string {
  return text.trim().replace(NOT_THE_PLACE, '').replace(STREET, '$&,').replace(COUNTY, ',$&');
}

/** The towns that typed words may mean, likeliest first. A county or a state at home means its larger towns. */
export function findTowns(gazetteer: Gazetteer, text: string, home: string | undefined): Town[] {
  const read = (words: string): Match[] => [
    ...readAsAddress(gazetteer, words, home),
    ...gazetteer.inArea(home ?? '', nameKey(words)).map((town) => ({ ...town, byOwnName: false })),
  ];
  const asTyped = read(text);
  const matches = asTyped.length > 0 || loosened(text) === text ? asTyped : read(loosened(text));
  return matches.sort((a, b) => likelihood(b, home) - likelihood(a, home));
}
