import { router } from "expo-router";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button, FormTextField, Text, Touchable } from "@/shared/components";
import { FormScreen, useRequestForm } from "@/shared/forms";

import { EmailField } from "../components/contact-fields";
import { buildEmailSchema } from "../lib/schemas";
import { useSignIn } from "../lib/use-sign-in";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const { t: commonT } = useTranslation();
  const { signInWithPassword } = useSignIn();
  const requestForm = useRequestForm({
    schema: z.object({
      email: buildEmailSchema(commonT),
      password: z.string().min(1, t("validation.password")),
    }),
    defaultValues: { email: "", password: "" },
    onSubmit: signInWithPassword,
  });
  const { form, submit } = requestForm;

  function openPasswordReset(): void {
    router.navigate({ pathname: "/reset-password", params: { email: form.getValues("email") } });
  }

  return (
    <FormScreen
      title={t("signIn.title")}
      description={t("signIn.description")}
      submitLabel={t("signIn.submit")}
      requestForm={requestForm}
      alternative={
        <Button
          variant="text"
          icon={MessageSquareText}
          label={t("signIn.useTextCode")}
          onPress={() => router.navigate("/text-sign-in")}
        />
      }
    >
      <EmailField
        control={form.control}
        name="email"
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t("fields.password")}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Touchable className="-mt-2 min-h-11 justify-center self-start" onPress={openPasswordReset}>
        <Text variant="bodyStrong" tone="primary">
          {t("signIn.forgotPassword")}
        </Text>
      </Touchable>
    </FormScreen>
  );
}
