/** Makes an imported TSV asset its own path, which `fakes/read-asset-text.ts` reads from disk. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
