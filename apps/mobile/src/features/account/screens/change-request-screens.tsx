import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { type IdentityField, useCreateChangeRequestMutation } from "@/shared/api/generated";
import { FormTextField } from "@/shared/components";
import { buildDobSchema, DobField, FormScreen, useRequestForm } from "@/shared/forms";

import { RequestBanner } from "../components/request-banner";
import { useConfirmDiscard } from "../lib/use-confirm-discard";
import { useFinishEdit } from "../lib/use-finish-edit";

const MAX_TEXT_LENGTH = 200;

export function NameRequestScreen(): ReactElement {
  return <ChangeRequestForm field="legal_name" />;
}

export function DobRequestScreen(): ReactElement {
  return <ChangeRequestForm field="dob" />;
}

function ChangeRequestForm({ field }: { field: IdentityField }): ReactElement {
  const { t } = useTranslation("account");
  const { t: commonT } = useTranslation();
  const [createChangeRequest] = useCreateChangeRequestMutation();
  const finishEdit = useFinishEdit();
  const isDob = field === "dob";
  const name = isDob ? "dob" : "legalName";
  const valueSchema = isDob
    ? buildDobSchema(commonT)
    : z.string().trim().min(1, commonT("validation.required"));

  const requestForm = useRequestForm<Record<string, string>, Record<string, string>>({
    schema: z.object({ [name]: valueSchema, reason: z.string() }),
    defaultValues: { [name]: "", reason: "" },
    onSubmit: (changeRequestCreate) =>
      finishEdit(createChangeRequest({ changeRequestCreate }), t("request.sent")),
  });
  const { form, submit } = requestForm;
  useConfirmDiscard(form.control);
  const valueProps = {
    control: form.control,
    name,
    label: t(`request.${field}.field`),
    returnKeyType: "next",
    onSubmitEditing: () => form.setFocus("reason"),
  } as const;

  return (
    <FormScreen
      title={t(`request.${field}.title`)}
      description={t("request.description")}
      submitLabel={t("request.submit")}
      requestForm={requestForm}
    >
      <RequestBanner field={field} />
      {isDob ? (
        <DobField {...valueProps} />
      ) : (
        <FormTextField
          {...valueProps}
          autoComplete="name"
          autoCapitalize="words"
          maxLength={MAX_TEXT_LENGTH}
        />
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label={t("request.reason")}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
