import { setupListeners } from "@reduxjs/toolkit/query";
import { AppState } from "react-native";

import type { Network } from "@/shared/adapters/network";
import { deviceChanged } from "@/shared/store/device-slice";

import type { AppStore } from "./create-store";

/** Reports connectivity and foreground changes to `store`, and returns a function that stops. */
export function watchDevice(store: AppStore, network: Network): () => void {
  return setupListeners(store.dispatch, (dispatch, actions) => {
    const reportConnectivity = (isOnline: boolean): void => {
      if (isOnline === store.getState().device.isOnline) return;
      dispatch(deviceChanged({ isOnline }));
      dispatch(isOnline ? actions.onOnline() : actions.onOffline());
    };

    const stopWatchingNetwork = network.subscribe(reportConnectivity);
    void network.getIsOnline().then(reportConnectivity);

    const appStateSubscription = AppState.addEventListener("change", (status) => {
      dispatch(status === "active" ? actions.onFocus() : actions.onFocusLost());
      // A suspended app receives no network events.
      if (status === "active") void network.getIsOnline().then(reportConnectivity);
    });

    return () => {
      stopWatchingNetwork();
      appStateSubscription.remove();
    };
  });
}
