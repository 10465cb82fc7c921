/** The format of `map-tiles.tsv`: one row per tile, with its key and then its `Tile` as JSON. */

/** Width and height of a tile in its own coordinates. */
export const TILE_EXTENT = 2048;

/** Web Mercator zoom levels that have tiles. Only `world` covers the whole earth. */
export const TILE_ZOOMS = { world: 2, region: 5, city: 8 } as const;

export type TilePlace = [name: string, x: number, y: number, population: number];

/** Each geometry layer is SVG path data. */
export type Tile = {
  seas: string;
  lakes: string;
  borders: string;
  roads: string;
  places: TilePlace[];
};

export type TileAddress = { zoom: number; column: number; row: number };

export function getTileKey({ zoom, column, row }: TileAddress): string {
  return `${zoom}/${column}/${row}`;
}
