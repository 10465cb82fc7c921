import { api } from "@/shared/api/generated";

import { isCodeValid, type IssuedCode } from "./unlock-code";

/**
 * The account's valid code, from the cache alone. Home's response counts too, since it may be the
 * only one that arrived before the signal dropped.
 */
export function useValidCode(accountId: string): IssuedCode | undefined {
  const offer = api.endpoints.getUnlockOffer.useQueryState({ accountId });
  const home = api.endpoints.getHome.useQueryState();
  const isHomeNewer = (home.fulfilledTimeStamp ?? 0) > (offer.fulfilledTimeStamp ?? 0);
  const homeCode = home.data?.accounts.find(({ id }) => id === accountId)?.billing.unlockCode;

  return [offer.currentData?.validCode, isHomeNewer ? homeCode : null].find(isCodeValid);
}
