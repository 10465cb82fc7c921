import { useLocalSearchParams } from "expo-router";
import FilePen from "lucide-react-native/icons/file-pen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListFormsQuery } from "@/shared/api/generated";
import { EmptyState, QueryState, Screen } from "@/shared/components";

import { FormEditor } from "../components/form-editor";
import { FormRecord } from "../components/form-record";

export function FormFillerScreen(): ReactElement {
  const { t } = useTranslation("forms");
  const { accountId, seriesId } = useLocalSearchParams<{ accountId: string; seriesId: string }>();
  const query = useListFormsQuery({ accountId });
  const definition = query.currentData?.items.find((form) => form.seriesId === seriesId);

  if (definition?.isEditable) {
    return <FormEditor key={definition.id} accountId={accountId} definition={definition} />;
  }
  if (definition) return <FormRecord definition={definition} />;
  return (
    <Screen title={t("formTitle")}>
      <QueryState query={query}>
        {() => (
          <EmptyState icon={FilePen} title={t("notFound.title")} message={t("notFound.message")} />
        )}
      </QueryState>
    </Screen>
  );
}
