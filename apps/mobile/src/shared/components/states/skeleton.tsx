import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { ROW_CLASS_NAME } from "../content/row-content";

const PULSE_DURATION_MS = 800;

export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={`rounded-md bg-muted ${className}`} />;
}

/** Pulses its `Skeleton` children, and reads as one "Loading" element to a screen reader. */
export function SkeletonGroup({
  className,
  children,
}: PropsWithChildren<{ className?: string }>): ReactElement {
  const { t } = useTranslation("ui");
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // Reanimated skips the pulse when the system asks for reduced motion.
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label={t("loading")} className={className}>
        {children}
      </View>
    </Animated.View>
  );
}

export function SkeletonRows({ count = 5 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className={ROW_CLASS_NAME}>
          <Skeleton className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <Skeleton className={index % 2 === 0 ? "h-3.5 w-11/12" : "h-3.5 w-2/3"} />
            <Skeleton className="h-2.5 w-2/5" />
          </View>
          <Skeleton className="h-5 w-16" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
