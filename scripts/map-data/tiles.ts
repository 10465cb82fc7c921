import type { Geometry } from "geojson";
import createTileIndex from "geojson-vt";

import type { Coordinates } from "../../apps/mobile/src/features/centers/lib/coordinates";
import { projectToWorld } from "../../apps/mobile/src/features/centers/lib/map/projection";
import {
  getTileKey,
  type Tile,
  type TileAddress,
  TILE_EXTENT,
  type TilePlace,
  TILE_ZOOMS,
} from "../../apps/mobile/src/features/centers/lib/map/tile-format";
import { type Polygon, readBorders, readLakes, readSeas } from "./geography";
import { PLACES } from "./places";
import { joinRoadSegments, readRoadSegments } from "./roads";

type Level = {
  zoom: number;
  /** Tiles kept on each side of a tile that contains a ZIP code. */
  marginTileCount: number;
  minimumPopulation: number;
  /** Omitted on a level without roads. */
  roadCellDegrees?: number;
};

const LEVELS: Level[] = [
  { zoom: TILE_ZOOMS.world, marginTileCount: 4, minimumPopulation: 300_000 },
  { zoom: TILE_ZOOMS.region, marginTileCount: 1, minimumPopulation: 20_000, roadCellDegrees: 0.08 },
  { zoom: TILE_ZOOMS.city, marginTileCount: 1, minimumPopulation: 1000, roadCellDegrees: 0.006 },
];

// Both in tile coordinates.
const WATER_TOLERANCE = 2.5;
const LINE_TOLERANCE = 1;

type Vertex = [x: number, y: number];

function toPathData(vertices: Vertex[]): string {
  const offsets = vertices.map(([x, y], index) => {
    const [previousX, previousY] = vertices[index - 1] ?? [0, 0];
    return `${x - previousX} ${y - previousY}`;
  });
  return `M${offsets[0]}l${offsets.slice(1).join(" ")}`.replaceAll(" -", "-");
}

/** Returns a function that gives the SVG path data of `geometries` inside a tile. */
function createLayer(
  geometries: Geometry[],
  zoom: number,
  tolerance: number,
): (address: TileAddress) => string {
  const index = createTileIndex(
    {
      type: "FeatureCollection",
      features: geometries.map((geometry) => ({ type: "Feature", geometry, properties: null })),
    },
    // geojson-vt does not simplify the tiles at maxZoom.
    { extent: TILE_EXTENT, tolerance, buffer: 8, maxZoom: zoom + 1, indexMaxZoom: 0 },
  );
  return ({ column, row }) =>
    (index.getTile(zoom, column, row)?.features ?? [])
      // The library's type describes points; lines and polygons are one level deeper.
      .flatMap(({ geometry }) => geometry as unknown as Vertex[][])
      .filter((vertices) => vertices.length > 1)
      .map(toPathData)
      .join("");
}

function locateInTile(
  position: Coordinates,
  zoom: number,
): { address: TileAddress; vertex: Vertex } {
  const { x, y } = projectToWorld(position);
  const tileX = x * 2 ** zoom;
  const tileY = y * 2 ** zoom;
  return {
    address: { zoom, column: Math.floor(tileX), row: Math.floor(tileY) },
    vertex: [Math.round((tileX % 1) * TILE_EXTENT), Math.round((tileY % 1) * TILE_EXTENT)],
  };
}

function listAddresses(positions: Coordinates[], { zoom, marginTileCount }: Level): TileAddress[] {
  const offsets = Array.from(
    { length: 2 * marginTileCount + 1 },
    (_, index) => index - marginTileCount,
  );
  const isInWorld = (index: number): boolean => index >= 0 && index < 2 ** zoom;
  const addresses = new Map<string, TileAddress>();
  for (const position of positions) {
    const { column, row } = locateInTile(position, zoom).address;
    for (const neighborColumn of offsets.map((offset) => column + offset).filter(isInWorld)) {
      for (const neighborRow of offsets.map((offset) => row + offset).filter(isInWorld)) {
        const address = { zoom, column: neighborColumn, row: neighborRow };
        addresses.set(getTileKey(address), address);
      }
    }
  }
  return [...addresses.values()];
}

function groupPlacesByTile({ zoom, minimumPopulation }: Level): Map<string, TilePlace[]> {
  const placesByTile = new Map<string, TilePlace[]>();
  for (const place of PLACES.filter(({ population }) => population >= minimumPopulation)) {
    const { address, vertex } = locateInTile(place, zoom);
    const key = getTileKey(address);
    placesByTile.set(key, [
      ...(placesByTile.get(key) ?? []),
      [place.name, ...vertex, place.population],
    ]);
  }
  return placesByTile;
}

function toPolygons(polygons: Polygon[]): Geometry[] {
  return polygons.map((coordinates) => ({ type: "Polygon", coordinates }));
}

function toLines(lines: Polygon): Geometry[] {
  return lines.map((coordinates) => ({ type: "LineString", coordinates }));
}

/** Builds the tiles around `positions` on every level, by tile key. */
export function buildTiles(positions: Coordinates[]): Map<string, Tile> {
  const seas = toPolygons(readSeas());
  const lakes = toPolygons(readLakes());
  const borders = toLines(readBorders());
  const roadSegments = readRoadSegments();
  const tiles = new Map<string, Tile>();

  for (const level of LEVELS) {
    const { zoom, roadCellDegrees } = level;
    const roads = roadCellDegrees ? toLines(joinRoadSegments(roadSegments, roadCellDegrees)) : [];
    const getSeas = createLayer(seas, zoom, WATER_TOLERANCE);
    const getLakes = createLayer(lakes, zoom, WATER_TOLERANCE);
    const getBorders = createLayer(borders, zoom, LINE_TOLERANCE);
    const getRoads = createLayer(roads, zoom, LINE_TOLERANCE);
    const placesByTile = groupPlacesByTile(level);

    for (const address of listAddresses(positions, level)) {
      const key = getTileKey(address);
      tiles.set(key, {
        seas: getSeas(address),
        lakes: getLakes(address),
        borders: getBorders(address),
        roads: getRoads(address),
        places: placesByTile.get(key) ?? [],
      });
    }
  }
  return tiles;
}
