import { readAssetText } from "./read-asset-text";

/** Returns the other cells of the row whose first cell is `key`. */
export type FindRow = (key: string) => string[] | undefined;

// Searching the text on demand spares the JavaScript thread from parsing megabytes of unused rows.
function findRow(text: string, key: string): string[] | undefined {
  const newlineIndex = text.indexOf(`\n${key}\t`);
  if (newlineIndex === -1) return undefined;
  return text
    .slice(newlineIndex + 1, text.indexOf("\n", newlineIndex + 1))
    .split("\t")
    .slice(1);
}

/** Returns a loader that reads a TSV asset on its first call, and again only after a failure. */
export function createTableLoader(assetModule: number): () => Promise<FindRow> {
  let textPromise: Promise<string> | undefined;
  return async () => {
    textPromise ??= readAssetText(assetModule);
    try {
      const text = await textPromise;
      return (key) => findRow(text, key);
    } catch (error) {
      textPromise = undefined;
      throw error;
    }
  };
}
