import { createContext } from "react";

import { useRequiredContext } from "./use-required-context";

export interface AppConfig {
  /** The API's base address, with no trailing slash. */
  apiUrl: string;
  /** The provider's phone number in E.164. A build setting, so it shows before any request. */
  helpPhone: string;
}

export const ConfigContext = createContext<AppConfig | null>(null);

export function useConfig(): AppConfig {
  return useRequiredContext(ConfigContext, "ConfigContext");
}

export function useHelpPhone(): string {
  return useConfig().helpPhone;
}
