import { type VideoPlayer, VideoView } from "expo-video";
import VideoOff from "lucide-react-native/icons/video-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, useAnnouncement } from "@/shared/components";

const VIDEO_STYLE = { width: "100%", aspectRatio: 16 / 9 } as const;

interface CaptionedVideoProps {
  player: VideoPlayer;
  caption: string | undefined;
}

export function CaptionedVideo({ player, caption }: CaptionedVideoProps): ReactElement {
  return (
    <View className="overflow-hidden rounded-lg bg-muted">
      <VideoView
        player={player}
        playsInline
        style={VIDEO_STYLE}
        // Android's default surface ignores the rounded corners of its parent.
        surfaceType="textureView"
        // The captions below are not part of the system's full-screen view.
        fullscreenOptions={{ enable: false }}
      />
      <View className="min-h-[72px] justify-center px-4 py-3">
        <Text testID="caption" variant="bodyMedium" className="text-center">
          {caption}
        </Text>
      </View>
    </View>
  );
}

export function PlaybackError(): ReactElement {
  const { t } = useTranslation("training");
  useAnnouncement(t("playbackFailed"));

  return (
    <View
      role="alert"
      className="min-h-52 items-center justify-center gap-3 rounded-lg bg-muted p-6"
    >
      <Icon icon={VideoOff} size={32} tone="secondary" />
      <Text tone="secondary" className="text-center">
        {t("playbackFailed")}
      </Text>
    </View>
  );
}
