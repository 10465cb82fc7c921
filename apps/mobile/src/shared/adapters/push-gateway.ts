/** "undetermined": the system will still show its prompt. "denied": only its settings can allow. */
export type PushPermission = "granted" | "undetermined" | "denied";

export interface PushMessage {
  title: string;
  body: string;
  /** The app route that a tap opens. */
  link: string | null;
}

/** Returns a function that ends the subscription. */
type Subscribe = (listener: (message: PushMessage) => void) => () => void;

export interface PushGateway {
  getPermission: () => Promise<PushPermission>;
  /** Asks for permission if needed. Resolves to the device token, or to null if it is denied. */
  register: () => Promise<string | null>;
  /** Reports each push that arrives while the app is in the foreground. */
  onMessage: Subscribe;
  /** Reports each tapped push once, including the one that launched the app. */
  onOpen: Subscribe;
}
