import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

export interface Network {
  getIsOnline: () => Promise<boolean>;
  /** Returns a function that ends the subscription. */
  subscribe: (onChange: (isOnline: boolean) => void) => () => void;
}

// `isInternetReachable` is also false on a weak signal, where a request can still succeed.
function isOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const deviceNetwork: Network = {
  getIsOnline: async () => isOnline(await getNetworkStateAsync()),
  subscribe(onChange) {
    const subscription = addNetworkStateListener((state) => onChange(isOnline(state)));
    return () => subscription.remove();
  },
};
