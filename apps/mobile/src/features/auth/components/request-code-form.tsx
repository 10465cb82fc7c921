import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { useRequestCodeMutation } from "@/shared/api/generated";
import { FormScreen, useRequestForm } from "@/shared/forms";

import { buildEmailSchema, buildPhoneSchema } from "../lib/schemas";
import { EmailField, PhoneField } from "./contact-fields";

interface RequestCodeFormProps extends PropsWithChildren {
  channel: "phone" | "email";
  purpose?: "reset";
  title: string;
  description: string;
  initialValue?: string;
  alternative?: ReactNode;
}

/** Asks for a phone number or an email address, sends a code to it and opens /verify-code. */
export function RequestCodeForm({
  channel,
  purpose,
  initialValue = "",
  children,
  ...screenProps
}: RequestCodeFormProps): ReactElement {
  const { t } = useTranslation("auth");
  const { t: commonT } = useTranslation();
  const [requestCode] = useRequestCodeMutation();
  const isPhone = channel === "phone";

  const requestForm = useRequestForm({
    schema: z.object({ [channel]: (isPhone ? buildPhoneSchema : buildEmailSchema)(commonT) }),
    defaultValues: { [channel]: initialValue },
    onSubmit: async (contact) => {
      const result = await requestCode({ contact });
      if (!result.error)
        router.navigate({ pathname: "/verify-code", params: { ...contact, purpose } });
      return result;
    },
  });
  const ContactField = isPhone ? PhoneField : EmailField;

  return (
    <FormScreen
      {...screenProps}
      submitLabel={t(`requestCode.${channel}`)}
      requestForm={requestForm}
    >
      <ContactField
        control={requestForm.form.control}
        name={channel}
        icon={isPhone ? Smartphone : Mail}
        hint={isPhone ? t("requestCode.phoneHint") : undefined}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={requestForm.submit}
      />
      {children}
    </FormScreen>
  );
}
