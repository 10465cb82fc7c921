import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
}

export function ProgressBar({ value, label }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({ flex: withTiming(percent / 100) }), [percent]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 flex-row overflow-hidden rounded-full bg-divider"
    >
      <Animated.View style={fillStyle}>
        <View className="flex-1 rounded-full bg-primary" />
      </Animated.View>
    </View>
  );
}
