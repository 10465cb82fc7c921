const { readFile } = jest.requireActual<{
  readFile: (path: string, encoding: "utf8") => Promise<string>;
}>("node:fs/promises");

export function readAssetText(assetPath: string): Promise<string> {
  return readFile(assetPath, "utf8");
}
