import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { gradients, radii } from "@/shared/theme";

interface GradientCardProps extends PropsWithChildren {
  gradient: keyof typeof gradients;
  className?: string;
}

export function GradientCard({
  gradient,
  className = "",
  children,
}: GradientCardProps): ReactElement {
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: radii.xl }}
    >
      <View className={`p-5 ${className}`}>{children}</View>
    </LinearGradient>
  );
}
