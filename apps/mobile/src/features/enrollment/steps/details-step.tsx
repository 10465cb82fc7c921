import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { PhoneField } from "@/features/auth";
import { ReauthenticationGate } from "@/features/account";
import { AddressFields } from "@/features/address";
import {
  type EnrollmentRead,
  useGetMeQuery,
  useRequestCodeMutation,
  useSavePersonalDetailsMutation,
} from "@/shared/api/generated";
import { FormTextField, QueryState } from "@/shared/components";
import { DobField, FormError, SubmitButton, useRequestForm } from "@/shared/forms";
import { formatPhone } from "@/shared/lib/phone";
import { useDraft } from "@/shared/store/use-draft";

import { PhoneProof } from "../components/phone-proof";
import { StepScreen, useContinueLabel } from "../components/step-screen";
import {
  buildDetailsSchema,
  type DetailsValues,
  toDetailsValues,
  typedDetailsSchema,
} from "../lib/details-schema";
import { DETAILS_DRAFT_KEY } from "../lib/local-input";
import type { Wizard } from "../lib/use-wizard";

interface DetailsStepProps {
  wizard: Wizard;
  enrollment: EnrollmentRead;
}

export function DetailsStep(props: DetailsStepProps): ReactElement {
  const userQuery = useGetMeQuery();
  if (userQuery.data) return <DetailsForm {...props} provedPhone={userQuery.data.phone} />;
  return (
    <StepScreen step="details" wizard={props.wizard}>
      <QueryState query={userQuery}>{() => null}</QueryState>
    </StepScreen>
  );
}

function DetailsForm({
  wizard,
  enrollment: { details, isIdentityLocked },
  provedPhone,
}: DetailsStepProps & { provedPhone: string | null }): ReactElement {
  const { t } = useTranslation("enrollment");
  const { t: commonT } = useTranslation();
  const continueLabel = useContinueLabel(wizard);
  const [saveDetails] = useSavePersonalDetailsMutation();
  const [requestCode] = useRequestCodeMutation();
  const [phoneToProve, setPhoneToProve] = useState<string>();
  const { draft, saveDraft, clearDraft } = useDraft(DETAILS_DRAFT_KEY, typedDetailsSchema);

  function completeStep(): void {
    clearDraft();
    wizard.completeStep();
  }

  async function submitDetails({
    phone,
    ...personalDetails
  }: DetailsValues): Promise<{ error?: unknown }> {
    const saveResult = await saveDetails({ personalDetails });
    if (saveResult.error) return saveResult;
    if (provedPhone) {
      completeStep();
      return saveResult;
    }
    const codeResult = await requestCode({ contact: { phone } });
    if (!codeResult.error) setPhoneToProve(phone);
    return codeResult;
  }

  const { form, submit } = useRequestForm({
    schema: buildDetailsSchema(commonT),
    defaultValues: {
      ...(draft ?? toDetailsValues(details)),
      phone: provedPhone ? formatPhone(provedPhone) : (draft?.phone ?? ""),
    },
    onSubmit: submitDetails,
  });
  const { control, setFocus, subscribe } = form;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [saveDraft, subscribe],
  );

  if (phoneToProve) {
    return (
      <ReauthenticationGate>
        {(sendSensitive) => (
          <StepScreen step="details" wizard={wizard} onBack={() => setPhoneToProve(undefined)}>
            <PhoneProof
              phone={phoneToProve}
              sendSensitive={sendSensitive}
              onProved={completeStep}
            />
          </StepScreen>
        )}
      </ReauthenticationGate>
    );
  }

  const isDobLocked = isIdentityLocked && Boolean(details?.dob);
  return (
    <StepScreen
      step="details"
      wizard={wizard}
      title={t("details.title")}
      description={t("details.description")}
      footer={
        <>
          <FormError control={control} />
          <SubmitButton control={control} label={continueLabel} onPress={submit} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="legalName"
        label={t("details.legalName")}
        readOnly={isIdentityLocked}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus("dob")}
      />
      <DobField
        control={control}
        name="dob"
        readOnly={isDobLocked}
        hint={isDobLocked ? t("details.identityLocked") : undefined}
        returnKeyType="next"
        onSubmitEditing={() => setFocus("addressLine")}
      />
      <AddressFields form={form} onSubmitEditing={() => setFocus("licenceNumber")} />
      <FormTextField
        control={control}
        name="licenceNumber"
        label={t("details.licenceNumber")}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus(provedPhone ? "caseNumber" : "phone")}
      />
      {!provedPhone && (
        <PhoneField
          control={control}
          name="phone"
          hint={t("details.phoneHint")}
          returnKeyType="next"
          onSubmitEditing={() => setFocus("caseNumber")}
        />
      )}
      <FormTextField
        control={control}
        name="caseNumber"
        label={t("details.caseNumber")}
        hint={t("details.caseNumberHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </StepScreen>
  );
}
