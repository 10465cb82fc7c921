import { Redirect } from "expo-router";
import type { ReactElement } from "react";

import { useGetHomeQuery } from "@/shared/api/generated";
import { Screen, SkeletonRows } from "@/shared/components";
import { useAppSelector, useIsSignedIn } from "@/shared/store/hooks";

function ClientRedirect(): ReactElement {
  const query = useGetHomeQuery();
  const hasAccount = query.data !== undefined && query.data.accounts.length > 0;

  // Home explains a failed request and offers a retry.
  if (hasAccount || (query.isError && !query.isFetching)) return <Redirect href="/home" />;
  // A cached empty list is not trusted: an account may have been added since.
  if (query.isSuccess && !query.isFetching) return <Redirect href="/enroll" />;

  return (
    <Screen leading="none">
      <SkeletonRows />
    </Screen>
  );
}

/** The route "/", where every launch, sign-in and sign-out lands. */
export function StartRedirect(): ReactElement {
  const ageGatePassed = useAppSelector((state) => state.device.ageGatePassed);
  const isSignedIn = useIsSignedIn();

  if (!ageGatePassed) return <Redirect href="/age-gate" />;
  return isSignedIn ? <ClientRedirect /> : <Redirect href="/welcome" />;
}
