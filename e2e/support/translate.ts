import { createInstance } from "i18next";

import { en } from "@/root/i18n/en";
import { es } from "@/root/i18n/es";

/** Returns the app's text for a "namespace:key", so that one script drives both languages. */
export type Translate = (key: string, values?: Record<string, unknown>) => string;

export async function createTranslate(locale: string | undefined): Promise<Translate> {
  return createInstance().init({
    lng: locale,
    resources: { en, es },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: (key) => {
      throw new Error(`The ${locale} locale has no key "${key}".`);
    },
  });
}
