import { VideoView } from "expo-video";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { TrainingVideoDetail } from "@/shared/api/generated";
import { Banner, Button, OfflineLine, Screen, Text } from "@/shared/components";

import { formatVideoTime, getResumePosition } from "../lib/playback";
import { usePlayback } from "../lib/use-playback";
import { Transcript } from "./transcript";
import { WatchProgress } from "./watch-progress";

const VIDEO_STYLE = { width: "100%", aspectRatio: 16 / 9 } as const;

interface VideoLessonProps {
  video: TrainingVideoDetail;
  onReload: () => void;
}

export function VideoLesson({ video, onReload }: VideoLessonProps): ReactElement {
  const { t } = useTranslation(["training", "common"]);
  const { player, status, isPlaying, timeSec, playFrom } = usePlayback(video);
  const activeCue = video.captions.find((cue) => cue.startSec <= timeSec && timeSec < cue.endSec);
  const resumeSec = getResumePosition(timeSec, video.durationSec);

  function renderAction(): ReactElement {
    if (status === "error") return <Button label={t("common:actions.retry")} onPress={onReload} />;
    if (isPlaying) {
      return (
        <Button
          variant="secondary"
          icon={Pause}
          label={t("pause")}
          onPress={() => player.pause()}
        />
      );
    }
    return (
      <Button
        icon={Play}
        label={resumeSec < 1 ? t("play") : t("resume", { time: formatVideoTime(resumeSec) })}
        isBusy={status === "loading"}
        onPress={() => playFrom(resumeSec)}
      />
    );
  }

  return (
    <Screen title={t("title")} footer={renderAction()}>
      <OfflineLine message={t("offline")} />
      <View className="overflow-hidden rounded-lg bg-muted">
        <VideoView
          player={player}
          playsInline
          style={VIDEO_STYLE}
          // The captions below are not part of the system's full-screen view.
          fullscreenOptions={{ enable: false }}
        />
        <View className="min-h-[72px] justify-center px-4 py-3">
          <Text testID="caption" variant="bodyMedium" className="text-center">
            {activeCue?.text}
          </Text>
        </View>
      </View>
      {status === "error" && <Banner tone="danger" message={t("playbackFailed")} />}
      <View className="gap-2">
        <Text variant="title">{video.title}</Text>
        <WatchProgress video={video} />
      </View>
      <Transcript cues={video.captions} activeCue={activeCue} onSelect={playFrom} />
    </Screen>
  );
}
