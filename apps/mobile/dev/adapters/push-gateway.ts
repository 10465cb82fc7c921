import { nanoid } from "@reduxjs/toolkit";
import axios from "axios";
import { Alert } from "react-native";

import type { PushGateway, PushMessage, PushPermission } from "@/shared/adapters/push-gateway";

import { devConfig, readPreviewSetting } from "../settings";

type Listener = (message: PushMessage) => void;

const POLLING_INTERVAL_MS = 1_000;

const SCRIPTED_MESSAGES = {
  payment: { title: "Payment received", body: "Open the app for details.", link: "/payments" },
  reply: { title: "We replied to your note", body: "Open the app for details.", link: "/notes" },
  emergency: { title: "Emergency alert", body: "Centers closed today.", link: "/inbox" },
} satisfies Record<string, PushMessage>;

function readPermission(): PushPermission {
  const setting = readPreviewSetting("pushPermission");
  return setting === "denied" || setting === "undetermined" ? setting : "granted";
}

/** Calls `listener` with each new push that the stand-in gateway holds for `token`. */
function pollStandInGateway(token: string, listener: Listener): void {
  let deliveredCount = 0;

  async function fetchMessages(): Promise<void> {
    const response = await axios
      .get<PushMessage[]>(`${devConfig.gatewayUrl}/messages`, { params: { to: token } })
      .catch(() => undefined);
    if (response) {
      response.data.slice(deliveredCount).forEach(listener);
      deliveredCount = response.data.length;
    }
    setTimeout(() => void fetchMessages(), POLLING_INTERVAL_MS);
  }

  void fetchMessages();
}

/**
 * Delivers what the server pushes, as a dialog on a phone. In the JavaScript console,
 * `devPush.emit("emergency")` delivers a scripted message and `devPush.openLast()` taps the latest.
 */
export function createDevPushGateway(): PushGateway {
  const messageListeners = new Set<Listener>();
  const openListeners = new Set<Listener>();
  let permission = readPermission();
  let token: string | undefined;
  let lastMessage: PushMessage | undefined;

  function openMessage(message: PushMessage | undefined): void {
    if (message) openListeners.forEach((listener) => listener(message));
  }

  function deliverMessage(message: PushMessage): void {
    lastMessage = message;
    messageListeners.forEach((listener) => listener(message));
    Alert.alert(message.title, message.body, [
      { text: "Dismiss", style: "cancel" },
      { text: "Open", onPress: () => openMessage(message) },
    ]);
  }

  const buildSubscribe = (listeners: Set<Listener>) => (listener: Listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };

  Object.assign(globalThis, {
    devPush: {
      emit: (name: keyof typeof SCRIPTED_MESSAGES) => deliverMessage(SCRIPTED_MESSAGES[name]),
      openLast: () => openMessage(lastMessage),
    },
  });

  return {
    getPermission: () => Promise.resolve(permission),
    register() {
      if (permission === "denied") return Promise.resolve(null);
      permission = "granted";
      if (!token) {
        token = `dev-${nanoid()}`;
        pollStandInGateway(token, deliverMessage);
      }
      return Promise.resolve(token);
    },
    onMessage: buildSubscribe(messageListeners),
    onOpen: buildSubscribe(openListeners),
  };
}
