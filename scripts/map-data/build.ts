/** Rebuilds the map tiles and the ZIP code table that ship with the app. */
import { writeFileSync } from "node:fs";
import path from "node:path";

import { buildTiles } from "./tiles";
import { buildZipCodes } from "./zip-codes";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../apps/mobile/src/features/centers/assets");

function writeTable(fileName: string, header: string[], rows: (string | number)[][]): void {
  const text = [header, ...rows].map((row) => `${row.join("\t")}\n`).join("");
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), text);
  console.log(`${fileName}: ${rows.length} rows, ${Math.round(text.length / 1024)} KiB`);
}

const zipCodes = buildZipCodes();
writeTable(
  "zip-codes.tsv",
  ["zip", "city", "state", "lat", "lng"],
  zipCodes.map(({ zip, city, state, lat, lng }) => [
    zip,
    city,
    state,
    lat.toFixed(3),
    lng.toFixed(3),
  ]),
);
writeTable(
  "map-tiles.tsv",
  ["key", "tile"],
  [...buildTiles(zipCodes)].map(([key, tile]) => [key, JSON.stringify(tile)]),
);
