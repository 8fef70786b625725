import { loadGazetteer, type Town } from '@grief/server/core/places/gazetteer';
import type { FinderPorts, Listing } from '@grief/server/ports/finder';

const LARGER_TOWN = 50_000;

/** Ranges that regulators keep for fiction, less their last two digits. Ireland and New Zealand borrow a neighbour's. */
const FICTIONAL_NUMBERS: Record<string, string> = {
  GB: '+4420794600',
  IE: '+4420794601',
  US: '+120255501',
  CA: '+161355501',
  AU: '+612555000',
  NZ: '+612555001',
};

const SAMPLES = [
  { name: 'Sample Family Funerals', kind: 'funeralHome', north: 0.006, east: -0.009 },
  { name: 'Sample & Daughters', kind: 'funeralHome', north: -0.017, east: 0.02 },
  { name: 'Sample Crematorium', kind: 'crematorium', north: 0.034, east: 0.027 },
] as const;

function samplesIn(town: Town): Listing[] {
  const numbers = FICTIONAL_NUMBERS[town.country];
  if (!numbers || town.population < LARGER_TOWN) return [];
  return SAMPLES.map(({ name, kind, north, east }, index) => ({
    name: `${name}, ${town.name}`,
    kinds: [kind],
    address: `${index + 1} Example Street, ${town.name}`,
    phone: `${numbers}1${index}`,
    lat: town.lat + north,
    lon: town.lon + east,
  }));
}

export const sampleDirectory: FinderPorts['spareDirectory'] = {
  caution:
    'These are samples, not real businesses, and their numbers do not ring. No directory has been loaded.',
  near: async (point, km) => (await loadGazetteer()).near(point, km + 5).flatMap(samplesIn),
};
