import { spawnSync } from "node:child_process";

import { exitWithError } from "./exit-with-error";

const result = spawnSync("poetry", ["-C", "apps/api", "run", "python", "-c", "import milepost"]);

if (result.error) {
  exitWithError("Poetry is not on PATH. Install it with `pipx install poetry`.");
}
if (result.status !== 0) {
  exitWithError("The server's packages are not installed. Run `poetry -C apps/api install`.");
}
