import { router } from "expo-router";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import Mail from "lucide-react-native/icons/mail";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod/v3";

import { Button, FormTextField, Text } from "@/shared/components";
import { FormScreen, useRequestForm } from "@/shared/forms";

import { EmailField } from "../components/contact-fields";
import { TextLink } from "../components/text-link";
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
        icon={Mail}
        textContentType="username"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t("fields.password")}
        icon={LockKeyhole}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <View className="-mt-2">
        <TextLink label={t("signIn.forgotPassword")} onPress={openPasswordReset} />
      </View>
      <View className="border-t border-divider pt-5">
        <Text tone="secondary">{t("signIn.firstTime")}</Text>
        <TextLink label={t("signIn.setUp")} onPress={() => router.navigate("/sign-up")} />
      </View>
    </FormScreen>
  );
}
