import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useSetLanguageMutation } from "@/shared/api/generated";
import type { Language } from "@/shared/i18n/language";
import { useIsOnline } from "@/shared/lib/use-is-online";
import { useAppDispatch } from "@/shared/store/hooks";

import { patchSignedInUser, useSignedInUser } from "./use-signed-in-user";

/** Keeps the user's emails, texts and notifications in the language that the app is showing. */
export function useLanguageSync(): void {
  const language = useTranslation().i18n.language as Language;
  const dispatch = useAppDispatch();
  const user = useSignedInUser();
  const isOnline = useIsOnline();
  const [setLanguage] = useSetLanguageMutation();
  const isOutOfDate = user !== undefined && user.language !== language;

  useEffect(() => {
    if (!isOutOfDate || !isOnline) return;
    void setLanguage({ languageChange: { language } }).then(({ error }) => {
      if (!error) dispatch(patchSignedInUser({ language }));
    });
  }, [dispatch, isOutOfDate, isOnline, language, setLanguage]);
}
