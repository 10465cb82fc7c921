import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListTrainingVideosQuery } from "@/shared/api/generated";
import { Screen, Text } from "@/shared/components";

import { TrainingList } from "../components/training-list";

export function TrainingScreen(): ReactElement {
  const { t } = useTranslation("training");
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  const query = useListTrainingVideosQuery({ accountId });

  return (
    <Screen title={t("title")} onRefresh={query.refetch}>
      <Text tone="secondary">{t("intro")}</Text>
      <TrainingList accountId={accountId} />
    </Screen>
  );
}
