import Mail from "lucide-react-native/icons/mail";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { CodeForm } from "@/features/auth";
import {
  type Contact,
  type ReauthenticateApiArg,
  useGetMeQuery,
  useReauthenticateMutation,
  useRequestCodeMutation,
  type UserRead,
} from "@/shared/api/generated";
import {
  Button,
  FormTextField,
  HelpLine,
  ListRow,
  PageHeading,
  QueryState,
  Screen,
  Section,
  useToast,
} from "@/shared/components";
import { FormScreen, type SubmitResult, useRequestForm } from "@/shared/forms";
import { formatPhone } from "@/shared/lib/phone";
import { useStepBack } from "@/shared/lib/use-step-back";

interface ReauthenticationProps {
  onConfirmed: () => void;
  onCancel: () => void;
}

type SendProof = (proof: ReauthenticateApiArg["body"]) => SubmitResult;

/** A whole screen that takes the current password, or a code sent to a contact on file. */
export function Reauthentication({ onConfirmed, onCancel }: ReauthenticationProps): ReactElement {
  const userQuery = useGetMeQuery();
  const [reauthenticate] = useReauthenticateMutation();
  const [prefersCode, setPrefersCode] = useState(false);
  useStepBack(onCancel);

  const sendProof: SendProof = async (body) => {
    const result = await reauthenticate({ body });
    if (!result.error) onConfirmed();
    return result;
  };

  if (userQuery.data?.hasPassword && !prefersCode) {
    return (
      <PasswordProofForm
        sendProof={sendProof}
        onUseCode={() => setPrefersCode(true)}
        onCancel={onCancel}
      />
    );
  }
  return (
    <Screen leading="close" onLeadingPress={onCancel}>
      <QueryState query={userQuery}>
        {(user) => <CodeProofForm user={user} sendProof={sendProof} />}
      </QueryState>
    </Screen>
  );
}

interface PasswordProofFormProps {
  sendProof: SendProof;
  onUseCode: () => void;
  onCancel: () => void;
}

function PasswordProofForm({
  sendProof,
  onUseCode,
  onCancel,
}: PasswordProofFormProps): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const requestForm = useRequestForm({
    schema: z.object({ password: z.string().min(1, t("common:validation.required")) }),
    defaultValues: { password: "" },
    onSubmit: sendProof,
  });

  return (
    <FormScreen
      title={t("reauthentication.title")}
      description={t("reauthentication.passwordDescription")}
      submitLabel={t("common:actions.continue")}
      requestForm={requestForm}
      screenProps={{ leading: "close", onLeadingPress: onCancel }}
      alternative={
        <Button variant="text" label={t("reauthentication.useCode")} onPress={onUseCode} />
      }
    >
      <FormTextField
        control={requestForm.form.control}
        name="password"
        label={t("reauthentication.password")}
        isPassword
        autoFocus
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={requestForm.submit}
      />
    </FormScreen>
  );
}

function CodeProofForm({
  user,
  sendProof,
}: {
  user: UserRead;
  sendProof: SendProof;
}): ReactElement {
  const { t } = useTranslation("account");
  const toast = useToast();
  const [requestCode] = useRequestCodeMutation();
  const [recipient, setRecipient] = useState<{ contact: Contact; destination: string } | null>(
    null,
  );

  async function sendCode(contact: Contact, destination: string): Promise<void> {
    const { error } = await requestCode({ contact });
    if (error) toast.showRequestError(error);
    else setRecipient({ contact, destination });
  }

  if (recipient) {
    const { contact, destination } = recipient;
    return (
      <CodeForm
        destination={destination}
        onSubmit={(code) => sendProof({ ...contact, code })}
        onResend={() => requestCode({ contact })}
      />
    );
  }

  const { phone, email } = user;
  return (
    <>
      <PageHeading
        title={t("reauthentication.title")}
        description={t("reauthentication.codeDescription")}
      />
      <Section>
        {phone ? (
          <ListRow
            icon={MessageSquareText}
            title={t("reauthentication.sendText")}
            subtitle={formatPhone(phone)}
            onPress={() => sendCode({ phone }, phone)}
          />
        ) : null}
        {email ? (
          <ListRow
            icon={Mail}
            title={t("reauthentication.sendEmail")}
            subtitle={email}
            onPress={() => sendCode({ email }, email)}
          />
        ) : null}
      </Section>
      <HelpLine />
    </>
  );
}
