import type { Bounds, Size } from "./camera";
import type { Point } from "./projection";
import type { PositionedTile } from "./tiles";

export type PlaceLabel = Point & { key: string; name: string; isMajor: boolean };

const MAJOR_POPULATION = 400_000;
const CHARACTER_WIDTH = 7;
const LABEL_HEIGHT = 16;
const LABEL_SPACING = { width: 44, height: 44 };
const PIN_SIZE = { width: 36, height: 36 };
// An obstructed label tries just below and just above its place before it is dropped.
const VERTICAL_OFFSETS = [0, 16, -16, 28, -28];

function getBounds({ x, y }: Point, { width, height }: Size): Bounds {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

function isOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** The pins, the zoom buttons, the attribution, and the edges at which a label would be cut. */
export function listObstacles(pins: Point[], { width, height }: Size): Bounds[] {
  return [
    ...pins.map((pin) => getBounds(pin, PIN_SIZE)),
    { left: width - 56, top: 0, right: width, bottom: 100 },
    { left: width / 2 - 24, top: height - 20, right: width, bottom: height },
    { left: 0, top: 0, right: 0, bottom: height },
    { left: width, top: 0, right: width, bottom: height },
    { left: 0, top: 0, right: width, bottom: 0 },
    { left: 0, top: height, right: width, bottom: height },
  ];
}

/** Labels the most populous places inside `area` first, clear of each other and of `obstacles`. */
export function layOutLabels(
  tiles: PositionedTile[],
  obstacles: Bounds[],
  area: Bounds,
): PlaceLabel[] {
  const places = tiles
    .flatMap(({ key, places: tilePlaces, origin, scale }) =>
      tilePlaces.map(([name, x, y, population], index) => ({
        key: `${key}/${index}`,
        name,
        population,
        x: origin.x + x * scale,
        y: origin.y + y * scale,
      })),
    )
    .filter(({ x, y }) => x > area.left && x < area.right && y > area.top && y < area.bottom)
    .sort((first, second) => second.population - first.population);

  const labelBounds: Bounds[] = [];
  const labels: PlaceLabel[] = [];
  for (const { key, name, population, x, y: placeY } of places) {
    const size = { width: name.length * CHARACTER_WIDTH, height: LABEL_HEIGHT };
    const isClear = (y: number, others: Bounds[]): boolean =>
      !others.some((other) => isOverlapping(other, getBounds({ x, y }, size)));
    const y = VERTICAL_OFFSETS.map((offset) => placeY + offset).find((candidateY) =>
      isClear(candidateY, obstacles),
    );
    if (y === undefined || !isClear(y, labelBounds)) continue;

    labelBounds.push(
      getBounds(
        { x, y },
        { width: size.width + LABEL_SPACING.width, height: size.height + LABEL_SPACING.height },
      ),
    );
    labels.push({ key, name, x, y, isMajor: population >= MAJOR_POPULATION });
  }
  return labels;
}
