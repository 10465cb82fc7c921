import { isFuture } from "date-fns/isFuture";

import type { UnlockCodeRead } from "@/shared/api/generated";

export type IssuedCode = UnlockCodeRead & { code: string };

/** Checks the expiry on the phone too, because a cached code can outlive it. */
export function isCodeValid(
  unlockCode: UnlockCodeRead | null | undefined,
): unlockCode is IssuedCode {
  return unlockCode?.status === "issued" && isFuture(unlockCode.expiresAt);
}

/** Groups "48271093" as "4827 1093". */
export function formatUnlockCode(code: string): string {
  return code.replace(/(\w{4})(?=\w)/g, "$1 ");
}
