import type { ListingKind } from '@grief/shared/contract/finder';
import { degreesSpanned, distanceKm, type Point } from '@grief/shared/distance';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/connect';
import type { Listing } from '../../ports/finder';

/** A box that the index can answer. Across the date line it takes two. */
function within(centre: Point, km: number): RawBuilder<boolean> {
  const span = degreesSpanned(centre, km);
  const middles =
    Math.abs(centre.lon) + span.lon > 180
      ? [centre.lon, centre.lon - Math.sign(centre.lon) * 360]
      : [centre.lon];
  const boxes = middles.map(
    (lon) =>
      sql`point(lon, lat) <@ box(point(${lon - span.lon}, ${centre.lat - span.lat}), point(${lon + span.lon}, ${centre.lat + span.lat}))`,
  );
  return sql`(${sql.join(boxes, sql` or `)})`;
}

/** The nearest listings in the box around a circle. */
function nearestInBox(
  db: Db,
  centre: Point,
  km: number,
  kind: ListingKind | undefined,
  most: number,
): Promise<(Listing & { credit: string })[]> {
  const closeness = sql`sind(lat) * sind(${centre.lat}) + cosd(lat) * cosd(${centre.lat}) * cosd(lon - ${centre.lon})`;
  return db
    .selectFrom('listings')
    .selectAll()
    .select(sql<string>`(select credit from directory_sources where name = source)`.as('credit'))
    .where(within(centre, km))
    .where('kinds', '@>', sql<ListingKind[]>`${kind ? [kind] : []}`)
    .orderBy(closeness, 'desc')
    .limit(most)
    .execute();
}

/** In a city there are enough close by, which saves sorting the thousands that a wider box holds. */
export const listingsAround: typeof nearestInBox = async (db, centre, km, kind, most) => {
  const close = await nearestInBox(db, centre, km / 4, kind, most);
  const farthest = close[most - 1];
  return farthest && distanceKm(centre, farthest) <= km / 4
    ? close
    : nearestInBox(db, centre, km, kind, most);
};

export async function hasDirectory(db: Db): Promise<boolean> {
  return (await db.selectFrom('directorySources').select('name').limit(1).executeTakeFirst()) !== undefined;
}
