/** Fails if the source map of an exported iOS or Android bundle lists a dev/ or test/ module. */
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { exitWithError } from "./exit-with-error";

const BUNDLE_DIRECTORY = "apps/mobile/dist/_expo/static/js";
const ENTRY_PATH = "/apps/mobile/index.tsx";
const NON_PRODUCTION_PATTERN = /^\/apps\/mobile\/(dev\/|test\/|src\/.*\.test\.tsx?$)/;

function readSourcePaths(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources,
    );
}

for (const platform of ["ios", "android"]) {
  const sourcePaths = readSourcePaths(platform);
  if (!sourcePaths.includes(ENTRY_PATH)) {
    exitWithError(`The ${platform} source map does not list the production entry ${ENTRY_PATH}.`);
  }

  const leakedPaths = sourcePaths.filter((sourcePath) => NON_PRODUCTION_PATTERN.test(sourcePath));
  if (leakedPaths.length > 0) {
    exitWithError(`The ${platform} bundle holds non-production modules: ${leakedPaths.join(", ")}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/ or test/`);
}
