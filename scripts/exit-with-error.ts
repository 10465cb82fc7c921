/** Ends the process with a one-line instruction and no stack trace. */
export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}
