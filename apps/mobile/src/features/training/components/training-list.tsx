import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type TrainingVideoRead, useListTrainingVideosQuery } from "@/shared/api/generated";
import {
  EmptyState,
  Icon,
  ListRow,
  OfflineLine,
  QueryState,
  SkeletonRows,
  Text,
} from "@/shared/components";
import { gradients, radii } from "@/shared/theme";

import { formatVideoTime } from "../lib/playback";
import { WatchProgress } from "./watch-progress";

const GRADIENTS = ["brand", "blue", "teal"] as const;

/** The videos of one account's program, or of all. It belongs inside a scrolling `Screen`. */
export function TrainingList({ accountId }: { accountId?: string }): ReactElement {
  const { t } = useTranslation("training");
  const query = useListTrainingVideosQuery({ accountId });

  return (
    <View className="grow gap-2">
      <OfflineLine message={t("offline")} />
      <QueryState query={query} skeleton={<SkeletonRows count={3} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={CirclePlay} title={t("empty.title")} message={t("empty.message")} />
          ) : (
            <View>
              {items.map((video, index) => (
                <VideoRow key={video.id} video={video} index={index} />
              ))}
            </View>
          )
        }
      </QueryState>
    </View>
  );
}

function VideoRow({ video, index }: { video: TrainingVideoRead; index: number }): ReactElement {
  const thumbnail = (
    <LinearGradient
      colors={gradients[GRADIENTS[index % GRADIENTS.length] ?? "brand"]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: radii.md }}
    >
      <View className="min-h-16 w-24 items-center justify-center gap-0.5 p-2">
        <Icon icon={Play} size={22} tone="inverse" />
        <Text variant="meta" tone="inverse">
          {formatVideoTime(video.durationSec)}
        </Text>
      </View>
    </LinearGradient>
  );

  return (
    <ListRow
      leading={thumbnail}
      title={video.title}
      onPress={() =>
        router.navigate({ pathname: "/training/[videoId]", params: { videoId: video.id } })
      }
    >
      <WatchProgress video={video} />
    </ListRow>
  );
}
