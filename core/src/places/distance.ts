export type Point = {lat: number; lon: number};

const EARTH_RADIUS_MILES = 3958.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const RADIUS_CHOICES = [25, 50, 100, 250, null] as const;
export const DEFAULT_RADIUS_MILES = 100;

/** Miles, or null for "Any". */
export type Radius = number | null;

/** Haversine distance, to a tenth of a mile. */
export function milesBetween(from: Point, to: Point): number {
  const half =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return Math.round(20 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(Math.min(1, half)))) / 10;
}

export function milesToBid(
  from: Point | null,
  bid: {popLat: number | null; popLon: number | null},
): number | null {
  return from && bid.popLat !== null && bid.popLon !== null
    ? milesBetween(from, {lat: bid.popLat, lon: bid.popLon})
    : null;
}

/** A job with no distance shows only under "Any". */
export function isWithinRadius(miles: number | null, radius: Radius): boolean {
  return radius === null || (miles !== null && miles <= radius);
}
