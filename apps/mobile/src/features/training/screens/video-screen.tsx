import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetTrainingVideoQuery } from "@/shared/api/generated";
import { QueryState, Screen, Skeleton, SkeletonGroup } from "@/shared/components";

import { VideoLesson } from "../components/video-lesson";

export function VideoScreen(): ReactElement {
  const { t } = useTranslation("training");
  const { videoId } = useLocalSearchParams<{ videoId: string }>();
  const query = useGetTrainingVideoQuery({ videoId });
  const [loadCount, setLoadCount] = useState(0);

  if (query.currentData) {
    return (
      <VideoLesson
        key={`${videoId}:${loadCount}`}
        video={query.currentData}
        onReload={() => setLoadCount(loadCount + 1)}
      />
    );
  }

  const skeleton = (
    <SkeletonGroup className="gap-4">
      <Skeleton className="h-64 w-full" />
      <Skeleton className="h-7 w-48" />
    </SkeletonGroup>
  );
  return (
    <Screen title={t("title")}>
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
