export type Coordinates = { lat: number; lng: number };

const EARTH_RADIUS_MILES = 3958.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function getDistanceMiles(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE) *
    Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(Math.min(1, latitudeTerm + longitudeTerm)));
}

export type WithDistance<Item> = { item: Item; distanceMiles: number };

/** Pairs each item with its distance from `origin`, nearest first. */
export function sortByDistance<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
): WithDistance<Item>[] {
  return items
    .map((item) => ({ item, distanceMiles: getDistanceMiles(origin, item) }))
    .sort((first, second) => first.distanceMiles - second.distanceMiles);
}
