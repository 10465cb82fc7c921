import { createInstance } from "i18next";

import { en } from "./en";
import { es } from "./es";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en, es },
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // React renders text as text, so escaping would show "&#39;" in a name like O'Neil.
  interpolation: { escapeValue: false },
});
