import { useEffect } from "react";

import { useAdapters } from "@/shared/adapters/adapters";
import { useAppDispatch } from "@/shared/store/hooks";

import { openLink } from "./inbox-items";
import { invalidateClientData } from "./invalidate-client-data";
import { usePushRegistrationQuery } from "./push-api";

/** Keeps this phone registered, and handles its pushes. It never asks for permission. */
export function usePushNotifications(): void {
  const { pushGateway } = useAdapters();
  const dispatch = useAppDispatch();
  usePushRegistrationQuery(undefined, { selectFromResult: () => ({}) });

  useEffect(
    () => pushGateway.onMessage(() => void dispatch(invalidateClientData())),
    [dispatch, pushGateway],
  );
  useEffect(() => pushGateway.onOpen(({ link }) => openLink(link)), [pushGateway]);
}
