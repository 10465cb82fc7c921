import type { ReactElement } from "react";
import { View } from "react-native";

import { type Tone, tones } from "../tones";
import type { IconComponent } from "../types";
import { Icon } from "./icon";
import { Text } from "./text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
  const textTone = tone === "neutral" ? "secondary" : tones[tone].textTone;
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${tones[tone].className}`}
    >
      {icon && <Icon icon={icon} size={13} tone={textTone} />}
      <Text variant="meta" tone={textTone} className="shrink" maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </View>
  );
}
