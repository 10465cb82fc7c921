/** Runs the dev server, then Expo in the same terminal. When either exits, the other is stopped. */
import { type ChildProcess, spawn } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";

const HEALTH_POLL_INTERVAL_MS = 500;

const apiPort = process.env.API_PORT ?? "8000";
const gatewayPort = process.env.FAKE_GATEWAY_PORT ?? "8100";
const childProcesses: ChildProcess[] = [];
let isStopping = false;

function stopProcesses(): void {
  isStopping = true;
  childProcesses.forEach((childProcess) => childProcess.kill("SIGTERM"));
}

function registerProcess(childProcess: ChildProcess): void {
  childProcesses.push(childProcess);
  childProcess.on("exit", (exitCode) => {
    if (isStopping) return;
    process.exitCode = exitCode ?? 1;
    stopProcesses();
  });
}

function isApiHealthy(): Promise<boolean> {
  return fetch(`http://127.0.0.1:${apiPort}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

async function main(): Promise<void> {
  process.on("SIGINT", stopProcesses).on("SIGTERM", stopProcesses);

  registerProcess(
    spawn("poetry", ["-C", "apps/api", "run", "python", "-m", "dev"], {
      stdio: ["ignore", "inherit", "inherit"],
    }),
  );

  // Expo starts last so that the server's startup output does not scroll its QR code away.
  while (!isStopping && !(await isApiHealthy())) await sleep(HEALTH_POLL_INTERVAL_MS);
  if (isStopping) return;

  registerProcess(
    spawn("expo", ["start", ...process.argv.slice(2)], {
      cwd: "apps/mobile/dev",
      stdio: "inherit",
      env: {
        ...process.env,
        EXPO_PUBLIC_API_PORT: apiPort,
        EXPO_PUBLIC_FAKE_GATEWAY_PORT: gatewayPort,
      },
    }),
  );
}

void main();
