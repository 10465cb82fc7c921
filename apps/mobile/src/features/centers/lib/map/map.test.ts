import {
  fitCamera,
  getCanvasBounds,
  MAX_ZOOM,
  panCamera,
  projectToScreen,
  zoomCamera,
} from "./camera";
import { layOutLabels, listObstacles } from "./labels";
import { createPinIndex, getVisibleMarkers } from "./markers";
import { projectToWorld } from "./projection";
import { TILE_ZOOMS } from "./tile-format";
import { getVisibleTiles, loadTileSet } from "./tiles";

const VIEWPORT = { width: 400, height: 300 };
const CANVAS = getCanvasBounds(VIEWPORT);
const DALLAS = { lat: 32.783, lng: -96.807 };
const IRVING = { lat: 32.837, lng: -96.968 };
const DALLAS_CAMERA = { ...projectToWorld(DALLAS), zoom: 10 };
const PINS = [DALLAS, IRVING].map((position, index) => ({
  ...position,
  id: `center-${index}`,
  name: "Sample",
  number: index + 1,
}));

test("a pan moves the content by its offset", () => {
  const camera = panCamera(DALLAS_CAMERA, { x: 30, y: -20 });

  expect(projectToScreen(DALLAS_CAMERA, camera, VIEWPORT)).toEqual({
    x: expect.closeTo(230),
    y: expect.closeTo(130),
  });
});

test("a zoom keeps the content at its focus in place", () => {
  const { x, y } = projectToScreen(projectToWorld(IRVING), DALLAS_CAMERA, VIEWPORT);

  const camera = zoomCamera(DALLAS_CAMERA, 1.5, { x: x - 200, y: y - 150 });

  expect(projectToScreen(projectToWorld(IRVING), camera, VIEWPORT)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test("a zoom stops at the maximum", () => {
  expect(zoomCamera(DALLAS_CAMERA, 20, { x: 0, y: 0 }).zoom).toBe(MAX_ZOOM);
});

test("a fitted camera shows every pin", () => {
  const camera = fitCamera(PINS.map(projectToWorld), VIEWPORT);

  expect(getVisibleMarkers(createPinIndex(PINS), camera, VIEWPORT)).toMatchObject([
    { kind: "pin" },
    { kind: "pin" },
  ]);
});

test("pins that would overlap form a cluster whose expansion camera separates them", () => {
  const index = createPinIndex(PINS);

  const [marker] = getVisibleMarkers(index, { ...DALLAS_CAMERA, zoom: 5 }, VIEWPORT);

  if (marker?.kind !== "cluster") throw new Error("Expected a cluster at zoom 5");
  expect(marker.pinCount).toBe(2);
  expect(getVisibleMarkers(index, marker.expansionCamera, VIEWPORT)).toHaveLength(2);
});

test("the bundled tiles have roads and place names at city zoom", async () => {
  const tiles = getVisibleTiles(await loadTileSet(), DALLAS_CAMERA, VIEWPORT);

  expect(tiles[0]).toMatchObject({ zoom: TILE_ZOOMS.city, roads: expect.stringMatching(/^M/) });
  expect(layOutLabels(tiles, [], CANVAS).map(({ name }) => name)).toEqual(
    expect.arrayContaining(["Dallas", "Irving"]),
  );
});

test("a label moves clear of a pin on its place", async () => {
  const tiles = getVisibleTiles(await loadTileSet(), DALLAS_CAMERA, VIEWPORT);

  const [label] = layOutLabels(tiles, listObstacles([{ x: 200, y: 150 }], VIEWPORT), CANVAS);

  expect(label).toMatchObject({ name: "Dallas", y: expect.closeTo(178, -0.5) });
});

test("outside the United States, the map falls back to the world tiles", async () => {
  const camera = { ...projectToWorld({ lat: 48.86, lng: 2.35 }), zoom: 10 };

  expect(getVisibleTiles(await loadTileSet(), camera, VIEWPORT)).toMatchObject([
    { zoom: TILE_ZOOMS.world },
  ]);
});
