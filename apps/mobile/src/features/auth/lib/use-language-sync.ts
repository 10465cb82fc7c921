import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useGetMeQuery, useSetLanguageMutation } from "@/shared/api/generated";
import type { Language } from "@/shared/i18n/language";
import { useIsOnline } from "@/shared/lib/use-is-online";

/** Keeps the user's emails, texts and notifications in the language that the app is showing. */
export function useLanguageSync(): void {
  const language = useTranslation().i18n.language as Language;
  const { data: user } = useGetMeQuery();
  const [setLanguage] = useSetLanguageMutation();
  const isOnline = useIsOnline();
  const isOutOfDate = user !== undefined && user.language !== language;

  useEffect(() => {
    if (isOutOfDate && isOnline) void setLanguage({ languageChange: { language } });
  }, [isOutOfDate, isOnline, language, setLanguage]);
}
