/** Exports the dev entry for the browser, unless the previous export has the same inputs. */
import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

const DEV_ENTRY_DIRECTORY = "apps/mobile/dev";
const INPUT_HASH_PATH = path.join(DEV_ENTRY_DIRECTORY, "dist/input-hash");
const EXCLUDED_NAME_PATTERN =
  /^(\..*|android|coverage|dist|ios|node_modules|test)$|\.(test\.tsx?|tsbuildinfo)$/;

function listInputFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !EXCLUDED_NAME_PATTERN.test(entry.name))
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listInputFiles(entryPath) : [entryPath];
    });
}

function hashInputs(): string {
  const hash = createHash("sha256");
  for (const filePath of ["package-lock.json", ...listInputFiles("apps/mobile").sort()]) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest("hex");
}

const inputHash = hashInputs();

if (!existsSync(INPUT_HASH_PATH) || readFileSync(INPUT_HASH_PATH, "utf8") !== inputHash) {
  // Metro's default is a single worker on two cores.
  const command = `expo export --platform web --max-workers ${availableParallelism()}`;
  execSync(command, { cwd: DEV_ENTRY_DIRECTORY, stdio: "inherit" });
  writeFileSync(INPUT_HASH_PATH, inputHash);
}
