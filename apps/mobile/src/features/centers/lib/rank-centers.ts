import type { CenterRead } from "@/shared/api/generated";

import { type Coordinates, sortByDistance } from "./coordinates";

/** `number` is shown on both the center's pin and its card. */
export type RankedCenter = { center: CenterRead; number: number; distanceMiles?: number };

/** Nearest first, or by name while there is no `origin`. */
export function rankCenters(centers: CenterRead[], origin?: Coordinates): RankedCenter[] {
  if (!origin) {
    const collator = new Intl.Collator("en-US");
    return [...centers]
      .sort((first, second) => collator.compare(first.name, second.name))
      .map((center, index) => ({ center, number: index + 1 }));
  }
  return sortByDistance(centers, origin).map(({ item, distanceMiles }, index) => ({
    center: item,
    number: index + 1,
    distanceMiles,
  }));
}

const FRAMED_CENTER_COUNT = 3;
const FRAMED_DETOUR_MILES = 25;

/** The center `chosenId` and the nearest ones, less any so far that the map would lose detail. */
export function listFramedCenters(
  rankedCenters: RankedCenter[],
  chosenId?: string | null,
): CenterRead[] {
  const maximumMiles = (rankedCenters[0]?.distanceMiles ?? 0) + FRAMED_DETOUR_MILES;
  return rankedCenters
    .filter(
      ({ center, number, distanceMiles = 0 }) =>
        center.id === chosenId || (number <= FRAMED_CENTER_COUNT && distanceMiles <= maximumMiles),
    )
    .map(({ center }) => center);
}
