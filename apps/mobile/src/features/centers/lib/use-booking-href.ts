import { skipToken } from "@reduxjs/toolkit/query";
import type { Href } from "expo-router";

import { type CenterRead, useGetHomeQuery } from "@/shared/api/generated";
import { useSelectedAccountId } from "@/shared/api/use-accounts";
import { useIsSignedIn } from "@/shared/store/hooks";

import { SERVICE_BY_VISIT_KIND } from "./services";

/** The route that books the visit that the account needs next, if `center` can take it. */
export function useBookingHref(center: CenterRead | undefined): Href | undefined {
  const isSignedIn = useIsSignedIn();
  const [selectedAccountId] = useSelectedAccountId();
  const { currentData: home } = useGetHomeQuery(isSignedIn && center ? undefined : skipToken);
  const account = home?.accounts.find(({ id }) => id === selectedAccountId) ?? home?.accounts[0];
  const kind = account?.visits.bookableKinds.find((candidate) => candidate !== "removal");

  if (!account || !kind || !center?.earliestSlotAt) return undefined;
  if (!center.services.includes(SERVICE_BY_VISIT_KIND[kind])) return undefined;
  return { pathname: "/book-visit", params: { accountId: account.id, kind, centerId: center.id } };
}
