import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { line } from '../text';

export const USUAL_KM = 25;
export const WIDER_KM = 50;

const Kind = z.enum(['funeralHome', 'crematorium']);
export type ListingKind = z.infer<typeof Kind>;

const Search = z
  .object({
    place: line(120, 'Please type a town or a postcode.').optional(),
    /** The user's own, whose places are preferred. */
    country: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{2}$/, 'A country is two letters, such as GB.')
      .optional(),
    lat: z.number().min(-90).max(90).optional(),
    lon: z.number().min(-180).max(180).optional(),
    radiusKm: z.number().min(1).max(100).default(USUAL_KM),
    kind: Kind.optional(),
  })
  .refine(
    ({ place, lat, lon }) => place !== undefined || (lat !== undefined && lon !== undefined),
    'Please give a place, or both lat and lon.',
  );

const Place = z.object({ name: z.string(), lat: z.number(), lon: z.number() });
export type Place = z.infer<typeof Place>;

const FuneralHomeResult = Place.extend({
  kinds: z.array(Kind),
  address: z.string(),
  /** In international form, ready to dial. */
  phone: z.string().optional(),
  /** As people in the user's country would write it. */
  phoneDisplay: z.string().optional(),
  distanceKm: z.number(),
});
export type FuneralHomeResult = z.infer<typeof FuneralHomeResult>;

const Findings = z.object({
  outcome: z.enum(['found', 'placeNotFound', 'postcodeUnknown', 'noneNearby', 'noDirectory']),
  results: z.array(FuneralHomeResult),
  /** Whether farther ones were left out. */
  more: z.boolean(),
  /** What typed words were taken to mean, and what else they might. */
  place: Place.nullable(),
  otherPlaces: z.array(Place),
  credits: z.array(z.string()),
  /** Something that the user must know about these listings. */
  caution: z.string().nullable(),
  /** The address of the map's style. */
  mapStyles: z.object({ light: z.string(), dark: z.string() }),
});
export type Findings = z.infer<typeof Findings>;

export const finder = {
  search: oc
    .meta(openapi({ method: 'GET', path: '/funeral-homes' }))
    .input(Search)
    .output(Findings),
};
