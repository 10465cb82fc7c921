import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import X from "lucide-react-native/icons/x";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { IconTile } from "../content/icon-tile";
import { Spinner } from "../content/spinner";
import { Text } from "../content/text";
import { haptics } from "../haptics";
import type { IconComponent } from "../types";
import { useAnnouncement } from "../use-announcement";

const appearances = {
  success: { icon: Check, tone: "success" },
  failure: { icon: X, tone: "danger" },
  waiting: { icon: Clock, tone: "warning" },
  neutral: { icon: Check, tone: "neutral" },
} as const;

interface ResultViewProps extends PropsWithChildren {
  status: keyof typeof appearances | "pending";
  title: string;
  message?: string;
  amount?: string;
  icon?: IconComponent;
}

export function ResultView({
  status,
  title,
  message,
  amount,
  icon,
  children,
}: ResultViewProps): ReactElement {
  useAnnouncement([title, amount, message].filter(Boolean).join(". "));

  useEffect(() => {
    if (status === "success") haptics.playSuccess();
    if (status === "failure") haptics.playError();
  }, [status]);

  return (
    <View className={`grow gap-5 ${children ? "pt-4" : "justify-center pb-24"}`}>
      <View role="status" className="items-center gap-1 px-3">
        <View className="mb-3">
          {status === "pending" ? (
            <View className="h-20 w-20 items-center justify-center rounded-full bg-primary-soft">
              <Spinner size="large" />
            </View>
          ) : (
            <Animated.View entering={ZoomIn.duration(240)}>
              <IconTile
                icon={icon ?? appearances[status].icon}
                tone={appearances[status].tone}
                shape="circle"
                size="lg"
              />
            </Animated.View>
          )}
        </View>
        <Text variant={amount ? "section" : "title"} className="text-center">
          {title}
        </Text>
        {amount ? <Text variant="amount">{amount}</Text> : null}
        {message ? (
          <Text tone="secondary" className="mt-1 text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
