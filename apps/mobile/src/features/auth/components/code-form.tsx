import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod/v3";

import { FormCodeInput, PageHeading } from "@/shared/components";
import { formatPhone } from "@/shared/lib/phone";
import { FormError, SubmitButton, type SubmitResult, useRequestForm } from "@/shared/forms";

import { buildCodeSchema, buildNewPasswordSchema } from "../lib/schemas";
import { NewPasswordField } from "./new-password-field";
import { ResendButton } from "./resend-button";

interface CodeFormProps {
  /** The phone number or email address that received the code. */
  destination: string;
  /** Adds a password field, whose value is the second argument of `onSubmit`. */
  asksNewPassword?: boolean;
  onSubmit: (code: string, newPassword?: string) => SubmitResult;
  onResend: () => SubmitResult;
}

/** The body of a screen that asks for a one-time code. The last digit submits it. */
export function CodeForm({
  destination,
  asksNewPassword = false,
  onSubmit,
  onResend,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation("auth");
  const { t: commonT } = useTranslation();
  const { form, submit } = useRequestForm({
    schema: z.object({
      code: buildCodeSchema(commonT),
      newPassword: asksNewPassword ? buildNewPasswordSchema(commonT) : z.string(),
    }),
    defaultValues: { code: "", newPassword: "" },
    onSubmit: ({ code, newPassword }) =>
      asksNewPassword ? onSubmit(code, newPassword) : onSubmit(code),
  });

  async function resendCode(): Promise<{ error?: unknown }> {
    const result = await onResend();
    if (result.error === undefined) form.resetField("code");
    return result;
  }

  return (
    <>
      <PageHeading
        title={t("code.title")}
        description={t("code.description", { destination: formatPhone(destination) })}
      />
      <FormCodeInput
        control={form.control}
        name="code"
        label={t("fields.code")}
        onComplete={asksNewPassword ? () => form.setFocus("newPassword") : submit}
      />
      {asksNewPassword && (
        <NewPasswordField
          control={form.control}
          name="newPassword"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      )}
      <FormError control={form.control} />
      <View className="gap-1">
        <SubmitButton
          control={form.control}
          label={t(asksNewPassword ? "resetPassword.submit" : "code.submit")}
          onPress={submit}
        />
        <ResendButton hasHelpLine={!form.formState.errors.root} onResend={resendCode} />
      </View>
    </>
  );
}
