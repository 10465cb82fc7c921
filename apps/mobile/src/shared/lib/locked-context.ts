import { createContext } from "react";

/** True while the app lock covers the app. A native dialog must wait, or it would draw on top. */
export const LockedContext = createContext(false);
