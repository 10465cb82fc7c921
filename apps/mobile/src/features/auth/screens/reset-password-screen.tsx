import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RequestCodeForm } from "../components/request-code-form";

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const { email } = useLocalSearchParams<{ email?: string }>();

  return (
    <RequestCodeForm
      channel="email"
      purpose="reset"
      initialValue={email}
      title={t("resetPassword.title")}
      description={t("resetPassword.description")}
    />
  );
}
