let openScreenCount = 0;

/**
 * Runs `open`, which shows a camera, picker, browser or system prompt until it settles. Android
 * reports the app as in the background meanwhile, which the app lock must not take for leaving.
 */
export async function showSystemScreen<Result>(open: () => Promise<Result>): Promise<Result> {
  openScreenCount += 1;
  try {
    return await open();
  } finally {
    openScreenCount -= 1;
  }
}

export function isSystemScreenOpen(): boolean {
  return openScreenCount > 0;
}
