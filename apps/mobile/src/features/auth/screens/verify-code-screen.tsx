import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorCode } from "@/shared/api/errors";
import { type CodeSignIn, useRequestCodeMutation } from "@/shared/api/generated";
import { Screen, useToast } from "@/shared/components";
import { formatPhone } from "@/shared/lib/phone";

import { CodeForm } from "../components/code-form";
import { DobForm } from "../components/dob-form";
import { NewPasswordForm } from "../components/new-password-form";
import { NewUserQuestion } from "../components/new-user-question";
import { useSignIn } from "../lib/use-sign-in";

type Step = "code" | "newUser" | "password" | "dob";

const STEPS_BY_ERROR_CODE: Partial<Record<string, Step>> = {
  user_not_found: "newUser",
  dob_required: "dob",
  wrong_code: "code",
};

/**
 * Completes every sign-in that uses a code. When the server needs more than the code, the code
 * stays valid, and the next step sends it again with the client's answer.
 */
export function VerifyCodeScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const { phone, email, purpose } = useLocalSearchParams<{
    phone?: string;
    email?: string;
    purpose?: "reset";
  }>();
  const toast = useToast();
  const { signInWithCode } = useSignIn();
  const [requestCode] = useRequestCodeMutation();
  const [step, setStep] = useState<Step>("code");
  const [proof, setProof] = useState<CodeSignIn>({ phone, email, code: "", createUser: false });
  const destination = phone ? formatPhone(phone) : email;

  async function submitProof(answers: Partial<CodeSignIn>): Promise<{ error?: unknown }> {
    const nextProof = { ...proof, ...answers };
    const { error } = await signInWithCode(nextProof);
    const nextStep = STEPS_BY_ERROR_CODE[getErrorCode(error) ?? ""] ?? step;
    if (nextStep === step) return { error };

    if (nextStep === "code") toast.showRequestError(error);
    setProof(nextProof);
    setStep(nextStep);
    return {};
  }

  async function createUser(): Promise<{ error?: unknown }> {
    if (phone || proof.newPassword) return submitProof({ createUser: true });
    setStep("password");
    return {};
  }

  if (!destination) return <Redirect href="/welcome" />;

  switch (step) {
    case "newUser":
      return <NewUserQuestion destination={destination} onCreate={createUser} />;
    case "password":
      return (
        <NewPasswordForm
          title={t("createPassword.title")}
          description={t("createPassword.description", { destination })}
          submitLabel={t("createPassword.submit")}
          onSubmit={({ newPassword }) => submitProof({ newPassword, createUser: true })}
        />
      );
    case "dob":
      return <DobForm onSubmit={submitProof} />;
    case "code":
      return (
        <Screen>
          <CodeForm
            destination={destination}
            asksNewPassword={purpose === "reset"}
            onSubmit={(code, newPassword) => submitProof({ code, newPassword, createUser: false })}
            onResend={() => requestCode({ contact: { phone, email } })}
          />
        </Screen>
      );
  }
}
