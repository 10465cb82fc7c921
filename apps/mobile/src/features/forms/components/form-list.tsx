import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import FilePen from "lucide-react-native/icons/file-pen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type FormRead, useListFormsQuery } from "@/shared/api/generated";
import { Badge, EmptyState, ListRow, QueryState, SkeletonRows } from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";

import { useLocalDraft } from "../lib/use-form-draft";

/** One row per form of the account's program. It belongs inside a scrolling `Screen`. */
export function FormList({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation("forms");
  const query = useListFormsQuery({ accountId });

  return (
    <QueryState query={query} skeleton={<SkeletonRows count={2} />}>
      {({ items }) => (
        <View>
          {items.length === 0 && (
            <EmptyState icon={FilePen} title={t("empty.title")} message={t("empty.message")} />
          )}
          {items.map((form) => (
            <FormRow key={form.seriesId} accountId={accountId} form={form} />
          ))}
        </View>
      )}
    </QueryState>
  );
}

function FormRow({ accountId, form }: { accountId: string; form: FormRead }): ReactElement {
  const { t } = useTranslation("forms");
  const { formatInstant } = useFormatters();
  const { draft } = useLocalDraft(accountId, form.id);
  const { title, seriesId, submittedAt } = form;
  const openForm = () =>
    router.navigate({ pathname: "/forms/[seriesId]", params: { seriesId, accountId } });

  if (submittedAt) {
    return (
      <ListRow
        icon={Check}
        tone="success"
        title={title}
        subtitle={t("submittedOn", { date: formatInstant(submittedAt, "medium") })}
        trailing={<Badge label={t("status.submitted")} tone="success" />}
        onPress={openForm}
      />
    );
  }

  const hasDraft = draft !== undefined || form.status === "draft";
  const summary = form.isRequired
    ? t("questionCount", { count: form.fields.length })
    : t("optionalForm");
  return (
    <ListRow
      icon={FilePen}
      tone="primary"
      title={title}
      subtitle={hasDraft ? t("draftSaved") : summary}
      trailing={hasDraft && <Badge label={t("status.draft")} tone="warning" />}
      onPress={openForm}
    />
  );
}
