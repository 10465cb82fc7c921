import mapTilesAsset from "../../assets/map-tiles.tsv";
import { createTableLoader } from "../asset-table";
import {
  type Camera,
  getCanvasBounds,
  getWorldSize,
  projectToScreen,
  type Size,
  unprojectFromScreen,
} from "./camera";
import type { Point } from "./projection";
import { getTileKey, type Tile, type TileAddress, TILE_EXTENT, TILE_ZOOMS } from "./tile-format";

export type TileSet = (address: TileAddress) => Tile | undefined;

/** A tile with the transform from its coordinates to the screen. */
export type PositionedTile = Tile & { key: string; zoom: number; origin: Point; scale: number };

const loadTileTable = createTableLoader(mapTilesAsset);

export async function loadTileSet(): Promise<TileSet> {
  const findRow = await loadTileTable();
  const parsedTiles = new Map<string, Tile | undefined>();
  return (address) => {
    const key = getTileKey(address);
    if (!parsedTiles.has(key)) {
      const [json] = findRow(key) ?? [];
      parsedTiles.set(key, json ? (JSON.parse(json) as Tile) : undefined);
    }
    return parsedTiles.get(key);
  };
}

function listIndexes(start: number, end: number, tileCount: number): number[] {
  const firstIndex = Math.max(0, Math.floor(start * tileCount));
  const lastIndex = Math.min(tileCount - 1, Math.floor(end * tileCount));
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

function listAddresses(zoom: number, camera: Camera, viewport: Size): TileAddress[] {
  const { left, top, right, bottom } = getCanvasBounds(viewport);
  const start = unprojectFromScreen({ x: left, y: top }, camera, viewport);
  const end = unprojectFromScreen({ x: right, y: bottom }, camera, viewport);
  return listIndexes(start.x, end.x, 2 ** zoom).flatMap((column) =>
    listIndexes(start.y, end.y, 2 ** zoom).map((row) => ({ zoom, column, row })),
  );
}

/** The tiles of the most detailed level that suits the camera and covers the whole canvas. */
export function getVisibleTiles(
  tileSet: TileSet,
  camera: Camera,
  viewport: Size,
): PositionedTile[] {
  const zoom =
    [TILE_ZOOMS.city, TILE_ZOOMS.region].find(
      (levelZoom) =>
        levelZoom <= camera.zoom && listAddresses(levelZoom, camera, viewport).every(tileSet),
    ) ?? TILE_ZOOMS.world;
  const tileCount = 2 ** zoom;
  const scale = getWorldSize(camera.zoom) / tileCount / TILE_EXTENT;

  return listAddresses(zoom, camera, viewport).flatMap((address) => {
    const tile = tileSet(address);
    const corner = { x: address.column / tileCount, y: address.row / tileCount };
    const origin = projectToScreen(corner, camera, viewport);
    return tile ? [{ ...tile, key: getTileKey(address), zoom, origin, scale }] : [];
  });
}
