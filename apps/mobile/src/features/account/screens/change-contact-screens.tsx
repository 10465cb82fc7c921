import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import {
  buildEmailSchema,
  buildPhoneSchema,
  CodeForm,
  EmailField,
  PhoneField,
} from "@/features/auth";
import {
  useChangeContactMutation,
  useGetMeQuery,
  useRequestCodeMutation,
} from "@/shared/api/generated";
import { Screen } from "@/shared/components";
import { FormScreen, useRequestForm } from "@/shared/forms";
import { useStepBack } from "@/shared/lib/use-step-back";

import { ReauthenticationGate } from "../components/reauthentication-gate";
import { useFinishEdit } from "../lib/use-finish-edit";

export function ChangeEmailScreen(): ReactElement {
  return <ChangeContactFlow channel="email" />;
}

export function ChangePhoneScreen(): ReactElement {
  return <ChangeContactFlow channel="phone" />;
}

function ChangeContactFlow({ channel }: { channel: "email" | "phone" }): ReactElement {
  const { t } = useTranslation("account");
  const { t: commonT } = useTranslation();
  const currentValue = useGetMeQuery().data?.[channel];
  const [requestCode] = useRequestCodeMutation();
  const [changeContact] = useChangeContactMutation();
  const finishEdit = useFinishEdit();
  const [destination, setDestination] = useState<string>();
  const editDestination = useCallback(() => setDestination(undefined), []);
  useStepBack(destination === undefined ? undefined : editDestination);
  const [buildSchema, ContactField] =
    channel === "phone" ? [buildPhoneSchema, PhoneField] : [buildEmailSchema, EmailField];

  const requestForm = useRequestForm<Record<string, string>, Record<string, string>>({
    schema: z.object({
      [channel]: buildSchema(commonT).refine(
        (value) => value.toLowerCase() !== currentValue,
        t("contact.unchanged"),
      ),
    }),
    defaultValues: { [channel]: "" },
    onSubmit: async (contact) => {
      const result = await requestCode({ contact });
      if (!result.error) setDestination(contact[channel]);
      return result;
    },
  });

  if (destination === undefined) {
    return (
      <FormScreen
        title={t(`contact.${channel}.title`)}
        description={t(`contact.${channel}.description`)}
        submitLabel={t("contact.submit")}
        requestForm={requestForm}
      >
        <ContactField
          control={requestForm.form.control}
          name={channel}
          autoFocus
          returnKeyType="send"
          onSubmitEditing={requestForm.submit}
        />
      </FormScreen>
    );
  }

  const contact = { [channel]: destination };
  return (
    <ReauthenticationGate>
      {(sendSensitive) => (
        <Screen onLeadingPress={editDestination}>
          <CodeForm
            destination={destination}
            onSubmit={(code) =>
              finishEdit(
                sendSensitive(() => changeContact({ contactProof: { ...contact, code } })),
                t(`contact.${channel}.saved`),
              )
            }
            onResend={() => requestCode({ contact })}
          />
        </Screen>
      )}
    </ReauthenticationGate>
  );
}
