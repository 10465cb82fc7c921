import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListFormsQuery } from "@/shared/api/generated";
import { OfflineLine, Screen } from "@/shared/components";

import { FormList } from "../components/form-list";

export function FormsScreen(): ReactElement {
  const { t } = useTranslation("forms");
  const { accountId } = useLocalSearchParams<{ accountId: string }>();
  const query = useListFormsQuery({ accountId });

  return (
    <Screen title={t("title")} onRefresh={query.refetch}>
      <OfflineLine updatedAt={query.fulfilledTimeStamp} />
      <FormList accountId={accountId} />
    </Screen>
  );
}
