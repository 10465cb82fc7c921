import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { buildNewPasswordSchema, NewPasswordField } from "@/features/auth";
import { useChangePasswordMutation } from "@/shared/api/generated";
import { FormScreen, useRequestForm } from "@/shared/forms";

import { ReauthenticationGate, type SendSensitive } from "../components/reauthentication-gate";
import { useFinishEdit } from "../lib/use-finish-edit";

export function ChangePasswordScreen(): ReactElement {
  return (
    <ReauthenticationGate>
      {(sendSensitive) => <PasswordForm sendSensitive={sendSensitive} />}
    </ReauthenticationGate>
  );
}

function PasswordForm({ sendSensitive }: { sendSensitive: SendSensitive }): ReactElement {
  const { t } = useTranslation("account");
  const { t: commonT } = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const finishEdit = useFinishEdit();
  const requestForm = useRequestForm({
    schema: z.object({ newPassword: buildNewPasswordSchema(commonT) }),
    defaultValues: { newPassword: "" },
    onSubmit: (passwordChange) =>
      finishEdit(
        sendSensitive(() => changePassword({ passwordChange })),
        t("password.saved"),
      ),
  });

  return (
    <FormScreen
      title={t("password.title")}
      description={t("password.description")}
      submitLabel={t("password.submit")}
      requestForm={requestForm}
    >
      <NewPasswordField
        control={requestForm.form.control}
        name="newPassword"
        autoFocus
        returnKeyType="go"
        onSubmitEditing={requestForm.submit}
      />
    </FormScreen>
  );
}
