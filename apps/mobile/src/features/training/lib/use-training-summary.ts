import { useTranslation } from "react-i18next";

import { useListTrainingVideosQuery } from "@/shared/api/generated";

/** A line such as "1 of 3 watched". Undefined while loading, and for a program without videos. */
export function useTrainingSummary(accountId: string | undefined): string | undefined {
  const { t } = useTranslation("training");
  const videos = useListTrainingVideosQuery({ accountId }).currentData?.items ?? [];
  if (videos.length === 0) return undefined;

  const completedCount = videos.filter(({ completed }) => completed).length;
  return t("summary", { completedCount, videoCount: videos.length });
}
