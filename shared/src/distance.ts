export interface Point {
  lat: number;
  lon: number;
}

const EARTH_KM = 6371;
const RADIANS = Math.PI / 180;
const KM_PER_MILE = 1.609344;

export function distanceKm(a: Point, b: Point): number {
  const northward = Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2;
  const eastward = Math.sin(((b.lon - a.lon) * RADIANS) / 2) ** 2;
  return (
    2 *
    EARTH_KM *
    Math.asin(Math.sqrt(northward + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * eastward))
  );
}

/** How many degrees of latitude and longitude a distance spans at a point. */
export function degreesSpanned({ lat }: Point, km: number): Point {
  const degrees = km / (EARTH_KM * RADIANS);
  return { lat: degrees, lon: Math.min(180, degrees / Math.cos(lat * RADIANS)) };
}

/** In miles where road signs use them. */
export function formatDistance(km: number, region: string | null): string {
  const inMiles = region === 'US' || region === 'GB';
  const amount = Math.max(0.1, inMiles ? km / KM_PER_MILE : km);
  return `${amount.toFixed(amount < 9.95 ? 1 : 0)} ${inMiles ? 'miles' : 'km'}`;
}
