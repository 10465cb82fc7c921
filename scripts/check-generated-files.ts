/** Fails if regenerating the API schema or the app's API types changes either file. */
import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";

import { exitWithError } from "./exit-with-error";

const GENERATED_PATHS = ["apps/api/openapi.json", "apps/mobile/src/shared/api/generated.ts"];

const previousFiles = GENERATED_PATHS.map((path) => ({ path, content: readFileSync(path) }));
execSync("npm run --silent generate:api", { stdio: "inherit" });

const stalePaths = previousFiles
  .filter(({ path, content }) => !content.equals(readFileSync(path)))
  .map(({ path }) => path);

if (stalePaths.length > 0) {
  exitWithError(`Regenerated stale files. Commit ${stalePaths.join(" and ")}.`);
}
