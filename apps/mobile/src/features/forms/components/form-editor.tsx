import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { getErrorCode } from "@/shared/api/errors";
import type { FormField, FormRead } from "@/shared/api/generated";
import {
  Banner,
  Button,
  goBack,
  OfflineLine,
  PageHeading,
  Screen,
  useToast,
} from "@/shared/components";
import { useRequestForm } from "@/shared/forms";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { type Answers, buildFormSchema, type FormValues, toInputValues } from "../lib/answers";
import { useSubmitFormMutation } from "../lib/queries";
import { useFormDraft } from "../lib/use-form-draft";
import { AnswerField } from "./answer-field";
import { SubmissionBanner } from "./submission-banner";

interface FormEditorProps {
  accountId: string;
  definition: FormRead;
}

export function FormEditor({ accountId, definition }: FormEditorProps): ReactElement {
  const { t } = useTranslation(["forms", "common"]);
  const toast = useToast();
  const isOnline = useIsOnline();
  const [submitForm] = useSubmitFormMutation();
  const { draft, saveAnswer, discardDraft } = useFormDraft(accountId, definition.id);
  const { form, submit } = useRequestForm<FormValues, FormValues>({
    schema: buildFormSchema(definition.fields, t),
    defaultValues: { answers: { ...toInputValues(definition), ...draft } },
    async onSubmit({ answers }) {
      const result = await submitForm({
        formId: definition.id,
        formAnswers: { accountId, answers },
      });
      // The new version replaces this editor, and any message inside it.
      if (getErrorCode(result.error) === "form_changed") toast.showError(t("changed"));
      if (!result.error) {
        discardDraft();
        toast.showSuccess(t("submitted"));
        goBack();
      }
      return result;
    },
  });
  const { errors } = form.formState;

  const saveChange = useEffectEvent((name: string, answers: Answers) => {
    const key = name.replace("answers.", "");
    saveAnswer(key, answers[key] ?? "");
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type, values }) => {
          if (name && type === "change") saveChange(name, values.answers);
        },
      }),
    [form],
  );

  // The form opens from the cache. A newer response fills in only what the client has not changed.
  const applyServerAnswers = useEffectEvent((latestDefinition: FormRead) => {
    for (const [key, answer] of Object.entries(toInputValues(latestDefinition))) {
      if (draft?.[key] === undefined) form.setValue(`answers.${key}`, answer);
    }
  });
  useEffect(() => applyServerAnswers(definition), [definition]);

  /** The return key skips no question, so it stops before a checkbox or a choice. */
  function buildFocusHandler(field: FormField | undefined): (() => void) | undefined {
    if (!field || field.type === "checkbox" || field.type === "choice") return undefined;
    return () => form.setFocus(`answers.${field.key}`);
  }

  const errorMessage = errors.root?.message ?? (errors.answers && t("validation.summary"));
  const hasSignature = definition.fields.some(({ type }) => type === "signature");
  return (
    <Screen
      title={t("formTitle")}
      footer={
        <>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <OfflineLine message={t("offline")} />
          <Button
            label={t(hasSignature ? "signAndSubmit" : "submit")}
            isDisabled={!isOnline}
            onPress={submit}
          />
        </>
      }
    >
      <PageHeading title={definition.title} description={definition.body ?? undefined} />
      <SubmissionBanner definition={definition} />
      {definition.fields.map((field, index) => (
        <AnswerField
          key={field.key}
          control={form.control}
          field={field}
          onNext={buildFocusHandler(definition.fields[index + 1])}
        />
      ))}
    </Screen>
  );
}
