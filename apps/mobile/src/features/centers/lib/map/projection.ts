import type { Coordinates } from "../coordinates";

export type Point = { x: number; y: number };

/** Projects to Web Mercator world coordinates: 0 to 1 from west to east and north to south. */
export function projectToWorld({ lat, lng }: Coordinates): Point {
  const latitudeRadians = (lat * Math.PI) / 180;
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI),
  };
}
