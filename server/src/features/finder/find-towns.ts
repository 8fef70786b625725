import { distanceKm } from '@grief/shared/distance';
import { describes } from '../../core/places/areas';
import type { Gazetteer, Town } from '../../core/places/gazetteer';
import { nameKey, slipsOf } from '../../core/places/names';
import { splitCounty, type InCounty } from './counties';

type Match = ReturnType<Gazetteer['named']>[number];
type LookUp = (key: string) => Match[];

const MOST_WORDS = 10;
const MOST_PARTS = 6;
/** No town is farther than this from its county's main town. */
const COUNTY_KM = 110;

const NOT_THE_PLACE =
  /^(?:.*\b(?:near|in|around)|(?:north|south)? ?(?:east|west)?|central) | (?:(?:city|town) cent(?:re|er)|area|north|south|east|west|mid|[nsew])$/gi;
const STREET =
  /\b(?:street|st|road|rd|lane|avenue|ave|drive|close|way|crescent|terrace|boulevard|blvd)\b\.?/i;
/** Such as Perthshire, which is neither a council nor among the counties that are known by name. */
const OLD_SHIRE = / (?:[\w-]+shire|(?:east )?midlands)$/i;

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

const lettersOf = (key: string): string => [...new Set(key)].sort().join('');

/**
 * Nearly any short word is one slip from some town, as "large" is from Larne. So a short one keeps its first
 * letter, and leads only to a city at home unless its letters are just jumbled or doubled, which seldom makes a word.
 */
function oneSlipFrom(gazetteer: Gazetteer, key: string, home: string | undefined): Match[] {
  if (key.length < 5 || key.length > 30) return [];
  const short = key.length < 8;
  const slips = [...slipsOf(key)].filter((meant) => !short || meant[0] === key[0]);
  return slips.flatMap((meant) =>
    gazetteer.named(meant).filter(({ population, country, byOwnName }) => {
      if (short && lettersOf(key) !== lettersOf(meant))
        return byOwnName && country === home && population >= 75_000;
      return population >= (!byOwnName ? 1_000_000 : country === home ? 2000 : 100_000);
    }),
  );
}

function readAsAddress(gazetteer: Gazetteer, text: string, home: string | undefined): Match[] {
  // Many an ordinary word was once the name of some village abroad.
  const exactly: LookUp = (key) =>
    gazetteer
      .named(key)
      .filter((town) => town.byOwnName || town.country === home || town.population >= 30_000);
  const allowingSlip: LookUp = (key) => oneSlipFrom(gazetteer, key, home);

  // In an address the town may be any of the parts. It is the one that most of the later parts agree with.
  const parts = text.split(',').map(wordsOf).slice(0, MOST_PARTS);
  const candidates = parts.flatMap((words, index) => {
    const exact = readAsTown(words, exactly);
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
  return text.trim().replace(NOT_THE_PLACE, '').replace(STREET, '$&,').replace(OLD_SHIRE, ',$&');
}

/** A county or a state at home means its larger towns. */
function readAsPlace(gazetteer: Gazetteer, text: string, home: string | undefined): Match[] {
  const read = (words: string): Match[] => [
    ...readAsAddress(gazetteer, words, home),
    ...gazetteer.inArea(home ?? '', nameKey(words)).map((town) => ({ ...town, byOwnName: false })),
  ];
  const asTyped = read(text);
  return asTyped.length > 0 || loosened(text) === text ? asTyped : read(loosened(text));
}

/** `usual` is what the same words give when the county is not known by name. */
function readInCounty(
  gazetteer: Gazetteer,
  { name, country, mainTown, rest, certain }: InCounty,
  usual: Match[],
): Match[] {
  const [main] = gazetteer
    .named(nameKey(mainTown))
    .filter((town) => town.country === country)
    .sort((a, b) => likelihood(b, country) - likelihood(a, country));
  if (!main) return usual;
  const whole = { ...main, byOwnName: true };
  if (wordsOf(rest).length === 0 && !certain) {
    const isAlsoATown = usual.some((town) => town.country === country && town.name === name);
    return isAlsoATown ? usual : [whole, ...usual];
  }

  const isIn = (town: Town): boolean => describes([name], town);
  const near = readAsPlace(gazetteer, rest, country)
    .filter((town) => distanceKm(town, main) < COUNTY_KM)
    .sort((a, b) => distanceKm(a, main) - distanceKm(b, main));
  if (near.length === 0) return certain ? [whole] : usual;
  // Without commas, every word has agreed: Reading is also in Berks County, Pennsylvania.
  const abroad = usual.filter((town) => town.country !== country && (!rest.includes(',') || isIn(town)));
  return [...(near.some(isIn) ? near.filter(isIn) : near.slice(0, 1)), ...abroad];
}

/** The towns that typed words may mean, likeliest first. */
export function findTowns(gazetteer: Gazetteer, text: string, home: string | undefined): Town[] {
  const [usual, county] = [readAsPlace(gazetteer, text, home), splitCounty(text)];
  const matches = county ? readInCounty(gazetteer, county, usual) : usual;
  return matches.sort((a, b) => likelihood(b, home) - likelihood(a, home));
}
