import zipCodesAsset from "../assets/zip-codes.tsv";
import { createTableLoader } from "./asset-table";
import type { Coordinates } from "./coordinates";

export type ZipCodeLocation = Coordinates & { zipCode: string; city: string; state: string };

const ZIP_CODE_PATTERN = /^\s*(\d{5})[\s-]*\d{0,4}\s*$/;

const loadZipCodeTable = createTableLoader(zipCodesAsset);

/** The five-digit ZIP code of `text`, which may continue with all or part of a ZIP+4 suffix. */
export function parseZipCode(text: string): string | null {
  return ZIP_CODE_PATTERN.exec(text)?.[1] ?? null;
}

/** Resolves to null when `text` is not a known US ZIP code. Works offline. */
export async function lookUpZipCode(text: string): Promise<ZipCodeLocation | null> {
  const zipCode = parseZipCode(text);
  if (!zipCode) return null;
  const findRow = await loadZipCodeTable();
  const [city, state, lat, lng] = findRow(zipCode) ?? [];
  return city && state ? { zipCode, city, state, lat: Number(lat), lng: Number(lng) } : null;
}
