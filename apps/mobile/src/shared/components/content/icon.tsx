import type { ReactElement } from "react";
import { View } from "react-native";

import { useThemeColors } from "@/shared/theme";

import { type TextTone, textTones } from "../tones";
import type { IconComponent } from "../types";

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: TextTone;
}

export function Icon({ icon: Glyph, size = 20, tone = "default" }: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[textTones[tone].color]} size={size} />
    </View>
  );
}
