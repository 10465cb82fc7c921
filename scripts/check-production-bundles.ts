/**
 * Checks the exported iOS and Android bundles: they hold no dev/ or test/ module, the map and ZIP
 * tables are separate assets, and the Hermes bytecode is within `MAX_BYTECODE_BYTES`. The export is
 * not minified, because Xcode and Gradle give Hermes unminified code too.
 */
import { execFile } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { exitWithError } from "./exit-with-error";

const EXPORT_DIRECTORY = "apps/mobile/dist";
const ENTRY_PATH = "/apps/mobile/index.tsx";
const NON_PRODUCTION_PATTERN = /^\/apps\/mobile\/(dev\/|test\/|src\/.*\.test\.tsx?$)/;
const TABLE_ASSET_COUNT = 2;
const MAX_BYTECODE_BYTES = 6_000_000;

const COMPILER_DIRECTORY = "node_modules/hermes-compiler/hermesc";
const COMPILER_PATHS: Record<string, string> = {
  "darwin-arm64": "osx-bin/hermesc",
  "darwin-x64": "osx-bin/hermesc",
  "linux-x64": "linux64-bin/hermesc",
  "win32-x64": "win64-bin/hermesc.exe",
};

interface PlatformExport {
  bundle: string;
  assets: { ext: string }[];
}

function checkSources(platform: string, bundlePath: string): void {
  const sourcePaths: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;
  if (!sourcePaths.includes(ENTRY_PATH)) {
    exitWithError(`The ${platform} source map does not list the production entry ${ENTRY_PATH}.`);
  }

  const leakedPaths = sourcePaths.filter((sourcePath) => NON_PRODUCTION_PATTERN.test(sourcePath));
  if (leakedPaths.length > 0) {
    exitWithError(`The ${platform} bundle holds non-production modules: ${leakedPaths.join(", ")}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/ or test/`);
}

function checkTableAssets(platform: string, assets: PlatformExport["assets"]): void {
  const tableCount = assets.filter(({ ext }) => ext === "tsv").length;
  if (tableCount !== TABLE_ASSET_COUNT) {
    exitWithError(`The ${platform} export has ${tableCount} TSV assets, not ${TABLE_ASSET_COUNT}.`);
  }
}

/** Compiles here, both platforms at once, because `expo export` compiles one after the other. */
async function checkBytecodeSize(platform: string, bundlePath: string): Promise<void> {
  const host = `${process.platform}-${process.arch}`;
  const compilerPath = COMPILER_PATHS[host];
  if (!compilerPath) {
    console.log(`${platform}: size not checked, because Hermes has no compiler for ${host}`);
    return;
  }

  const bytecodePath = `${bundlePath}.hbc`;
  const options = ["-emit-binary", "-O", "-w", "-output-source-map", "-out", bytecodePath];
  await promisify(execFile)(path.join(COMPILER_DIRECTORY, compilerPath), [...options, bundlePath]);

  const { size } = statSync(bytecodePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
  if (size >= MAX_BYTECODE_BYTES) {
    exitWithError(`The ${platform} bytecode is ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
  }
}

const { fileMetadata } = JSON.parse(
  readFileSync(path.join(EXPORT_DIRECTORY, "metadata.json"), "utf8"),
);

for (const platform of ["ios", "android"]) {
  const { bundle, assets }: PlatformExport = fileMetadata[platform];
  const bundlePath = path.join(EXPORT_DIRECTORY, bundle);
  checkSources(platform, bundlePath);
  checkTableAssets(platform, assets);
  void checkBytecodeSize(platform, bundlePath);
}
