import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NewPasswordForm } from "@/features/auth";
import { useChangePasswordMutation } from "@/shared/api/generated";

import { ReauthenticationGate } from "../components/reauthentication-gate";
import { useFinishEdit } from "../lib/use-finish-edit";

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation("account");
  const [changePassword] = useChangePasswordMutation();
  const finishEdit = useFinishEdit();

  return (
    <ReauthenticationGate>
      {(sendSensitive) => (
        <NewPasswordForm
          title={t("password.title")}
          description={t("password.description")}
          submitLabel={t("password.submit")}
          onSubmit={(passwordChange) =>
            finishEdit(
              sendSensitive(() => changePassword({ passwordChange })),
              t("password.saved"),
            )
          }
        />
      )}
    </ReauthenticationGate>
  );
}
