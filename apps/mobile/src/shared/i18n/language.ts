import { getLocales, type Locale } from "expo-localization";

export const LANGUAGES = ["en", "es"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Resolves "system" to the first of the phone's languages that the app has. */
export function resolveLanguage(
  preference: Language | "system",
  locales: Locale[] = getLocales(),
): Language {
  if (preference !== "system") return preference;

  const supportedLanguages = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? "en";
}
