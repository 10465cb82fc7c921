import { useEffect } from "react";

import { useAdapters } from "@/shared/adapters/adapters";
import { api } from "@/shared/api/generated";
import { useAppDispatch } from "@/shared/store/hooks";

import { openLink } from "./inbox-items";
import { usePushRegistrationQuery } from "./push-api";

/** Keeps this phone registered, and handles its pushes. It never asks for permission. */
export function usePushNotifications(): void {
  const { pushGateway } = useAdapters();
  const dispatch = useAppDispatch();
  usePushRegistrationQuery(undefined, { selectFromResult: () => ({}) });

  useEffect(
    () =>
      pushGateway.onMessage(() => {
        dispatch(api.util.invalidateTags(["home", "notifications", "notes"]));
      }),
    [dispatch, pushGateway],
  );
  useEffect(() => pushGateway.onOpen(({ link }) => openLink(link)), [pushGateway]);
}
