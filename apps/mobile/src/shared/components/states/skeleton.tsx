import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { ROW_CLASS_NAME } from "../content/row-content";

const PULSE_STYLE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={`rounded-md bg-muted ${className}`} />;
}

/** Pulses its `Skeleton` children, and reads as one "Loading" element to a screen reader. */
export function SkeletonGroup({
  className,
  children,
}: PropsWithChildren<{ className?: string }>): ReactElement {
  const { t } = useTranslation("ui");
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={isMotionReduced ? undefined : PULSE_STYLE}>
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
