import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RequestCodeForm } from "../components/request-code-form";

export function TextSignInScreen(): ReactElement {
  const { t } = useTranslation("auth");

  return (
    <RequestCodeForm
      channel="phone"
      title={t("textSignIn.title")}
      description={t("textSignIn.description")}
    />
  );
}
