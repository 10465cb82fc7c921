import { act } from "@testing-library/react-native";

import type { PushMessage, PushPermission } from "@/shared/adapters/push-gateway";

type Listener = (message: PushMessage) => void;

function createEmitter() {
  const listeners = new Set<Listener>();
  return {
    subscribe: (listener: Listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (link: string | null) =>
      act(() => listeners.forEach((listener) => listener({ title: "Title", body: "Body", link }))),
  };
}

/** Starts with permission undetermined, so that no test registers a device unless it asks to. */
export function createFakePushGateway() {
  const messages = createEmitter();
  const taps = createEmitter();
  const state = { permission: "undetermined" as PushPermission, isPromptAccepted: true };

  return {
    state,
    getPermission: async () => state.permission,
    register: jest.fn(async () => {
      if (state.permission === "undetermined") {
        state.permission = state.isPromptAccepted ? "granted" : "denied";
      }
      return state.permission === "granted" ? "push-token-1" : null;
    }),
    onMessage: messages.subscribe,
    onOpen: taps.subscribe,
    deliverMessage: messages.emit,
    openMessage: taps.emit,
  };
}
