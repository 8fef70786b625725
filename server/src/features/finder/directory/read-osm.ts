import type { Point } from '@grief/shared/distance';
import * as z from 'zod';
import { FileError } from '../data-file';
import { OSM_CREDIT, type DirectoryFile, type Entry } from './entry';

const Tags = z.record(z.string(), z.unknown());
type Tags = z.infer<typeof Tags>;
const Position = z.object({ lat: z.number(), lon: z.number() }).partial();

const Overpass = z.object({
  remark: z.string().optional(),
  elements: z.array(Position.extend({ center: Position.optional(), tags: Tags.optional() })),
});

const GeoJson = z.object({
  features: z.array(
    z.object({
      properties: z.looseObject({ tags: Tags.optional() }).nullish(),
      geometry: z.object({ coordinates: z.array(z.unknown()).optional() }).nullish(),
    }),
  ),
});

/** The average of a point, a line or a polygon's corners. */
function middleOf(coordinates: unknown[]): Point {
  const corners = (part: unknown): unknown[][] =>
    !Array.isArray(part) ? [] : Array.isArray(part[0]) ? part.flatMap(corners) : [part];
  const all = corners(coordinates);
  const average = (axis: number): number =>
    all.reduce((sum, corner) => sum + Number(corner[axis]), 0) / all.length;
  return { lon: average(0), lat: average(1) };
}

function toEntry(index: number, tags: Tags, { lat = NaN, lon = NaN }: Partial<Point>): Entry {
  const join = (separator: string, ...keys: string[]): string =>
    keys
      .map((key) => tags[key])
      .filter(Boolean)
      .join(separator);
  const street = join(' ', 'addr:housenumber', 'addr:street');
  const isForPets =
    [tags.crematorium, tags.funeral_directors].some((value) => /pet|animal/.test(String(value))) ||
    tags.pets === 'only';
  return {
    at: `item ${index + 1}`,
    name: String(tags.name ?? tags.brand ?? ''),
    category: isForPets ? 'pets' : join(' ', 'shop', 'amenity') || 'untagged',
    address:
      join('', 'addr:full') ||
      [street, join(', ', 'addr:suburb', 'addr:city', 'addr:postcode')].filter(Boolean).join(', '),
    phone: join('; ', 'phone', 'contact:phone', 'contact:mobile'),
    lat,
    lon,
    confidence: 1,
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new FileError(`its JSON is broken or cut short (${(error as Error).message})`);
  }
}

/** OpenStreetMap data, as GeoJSON or as an answer from Overpass. */
export function readOsm(text: string): DirectoryFile {
  const { data } = z.union([Overpass, GeoJson]).safeParse(parseJson(text));
  if (!data) throw new FileError('it is neither a GeoJSON FeatureCollection nor an answer from Overpass');
  if ('features' in data) {
    const entries = data.features.map(({ properties, geometry }, index) =>
      toEntry(index, properties?.tags ?? properties ?? {}, middleOf(geometry?.coordinates ?? [])),
    );
    return { credit: OSM_CREDIT, entries };
  }
  if (data.remark) throw new FileError(`Overpass gave only part of its answer: ${data.remark}`);
  return {
    credit: OSM_CREDIT,
    entries: data.elements.map((element, index) =>
      toEntry(index, element.tags ?? {}, element.center ?? element),
    ),
  };
}
