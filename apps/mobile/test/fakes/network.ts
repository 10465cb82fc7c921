import { act } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";

import type { Network } from "@/shared/adapters/network";

import { server } from "../server";

/** While it is offline, requests also fail, ahead of every handler registered so far. */
export function createFakeNetwork(): Network & { setOnline: (isOnline: boolean) => void } {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  return {
    getIsOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      server.use(http.all("*", () => (isOnline ? undefined : HttpResponse.error())));
      act(() => listeners.forEach((listener) => listener(isOnline)));
    },
  };
}
