import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { TrainingVideoDetail } from "@/shared/api/generated";
import { Button, OfflineLine, Screen, Text } from "@/shared/components";

import { formatVideoTime, getResumePosition } from "../lib/playback";
import { usePlayback } from "../lib/use-playback";
import { CaptionedVideo, PlaybackError } from "./captioned-video";
import { Transcript } from "./transcript";
import { WatchProgress } from "./watch-progress";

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
      {status === "error" ? (
        <PlaybackError />
      ) : (
        <CaptionedVideo player={player} caption={activeCue?.text} />
      )}
      <View className="gap-2">
        <Text variant="title">{video.title}</Text>
        <WatchProgress video={video} />
      </View>
      <Transcript cues={video.captions} activeCue={activeCue} onSelect={playFrom} />
    </Screen>
  );
}
