import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { FormField, FormRead } from "@/shared/api/generated";
import { PageHeading, Screen, Text } from "@/shared/components";

import { toInputValue } from "../lib/answers";
import { SubmissionBanner } from "./submission-banner";

/** A submitted form, in the version that the client signed. */
export function FormRecord({ definition }: { definition: FormRead }): ReactElement {
  const { t } = useTranslation("forms");
  const { title, body, fields, answers } = definition;

  function describeAnswer(field: FormField): string {
    const answer = toInputValue(field, answers[field.key]);
    if (typeof answer === "boolean") return t(answer ? "answers.yes" : "answers.no");
    if (!answer) return t("answers.none");
    return field.options.find(({ value }) => value === answer)?.label ?? answer;
  }

  return (
    <Screen title={t("formTitle")}>
      <PageHeading title={title} description={body ?? undefined} />
      <SubmissionBanner definition={definition} />
      <View>
        {fields.map((field) => (
          <View key={field.key} accessible className="gap-0.5 border-b border-divider py-3">
            <Text variant="label" tone="secondary">
              {field.label}
            </Text>
            <Text variant="bodyMedium">{describeAnswer(field)}</Text>
          </View>
        ))}
      </View>
    </Screen>
  );
}
