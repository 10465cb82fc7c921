import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useThemeColors } from "@/shared/theme";

import { type TextTone, textTones } from "../tones";

interface SpinnerProps {
  tone?: TextTone;
  size?: "small" | "large";
}

export function Spinner({ tone = "primary", size = "small" }: SpinnerProps): ReactElement {
  const { t } = useTranslation("ui");
  const colors = useThemeColors();
  return (
    <ActivityIndicator
      aria-label={t("loading")}
      color={colors[textTones[tone].color]}
      size={size}
    />
  );
}
