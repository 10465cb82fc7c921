import { useEffect } from "react";

import { useAdapters } from "@/shared/adapters/adapters";
import { useAppDispatch } from "@/shared/store/hooks";

import { invalidateClientData } from "./invalidate-client-data";
import { openLink } from "./open-link";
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
  useEffect(
    () => pushGateway.onOpen(({ link }) => dispatch(openLink(link))),
    [dispatch, pushGateway],
  );
}
