import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CaptionCue } from "@/shared/api/generated";
import { Section, Text, Touchable } from "@/shared/components";

import { formatVideoTime } from "../lib/playback";

interface TranscriptProps {
  cues: CaptionCue[];
  activeCue: CaptionCue | undefined;
  onSelect: (startSec: number) => void;
}

export function Transcript({ cues, activeCue, onSelect }: TranscriptProps): ReactElement {
  const { t } = useTranslation("training");

  return (
    <Section title={t("transcript")}>
      <View className="mt-2">
        {cues.map((cue, index) => (
          <Touchable
            key={index}
            className={`-mx-3 min-h-11 flex-row gap-3 rounded-md px-3 py-2.5 ${cue === activeCue ? "bg-primary-soft" : ""}`}
            onPress={() => onSelect(cue.startSec)}
          >
            <Text variant="bodyMedium" tone="primary">
              {formatVideoTime(cue.startSec)}
            </Text>
            <Text className="flex-1">{cue.text}</Text>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}
