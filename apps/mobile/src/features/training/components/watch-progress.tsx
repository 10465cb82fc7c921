import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { TrainingVideoRead } from "@/shared/api/generated";
import { Badge, ProgressBar, Text } from "@/shared/components";

export function WatchProgress({ video }: { video: TrainingVideoRead }): ReactElement {
  const { t } = useTranslation("training");
  if (video.completed) {
    return (
      <View className="flex-row">
        <Badge label={t("completed")} tone="success" icon={Check} />
      </View>
    );
  }
  if (video.watchedSec === 0) {
    return (
      <Text variant="label" tone="secondary">
        {t("notStarted")}
      </Text>
    );
  }

  const fraction = video.watchedSec / video.durationSec;
  const label = t("watched", { percent: Math.floor(fraction * 100) });
  return (
    <View className="gap-1">
      <ProgressBar value={fraction} label={label} />
      <Text variant="label" tone="secondary">
        {label}
      </Text>
    </View>
  );
}
