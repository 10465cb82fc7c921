import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/shared/components";

interface NoteBubbleProps extends PropsWithChildren {
  body: string;
  isFromStaff?: boolean;
}

/** `children` is the status line under the bubble. */
export function NoteBubble({ body, isFromStaff = false, children }: NoteBubbleProps): ReactElement {
  return (
    <View className={`gap-1.5 pt-4 ${isFromStaff ? "items-start pr-12" : "items-end pl-12"}`}>
      <View
        className={`max-w-full rounded-lg px-4 py-3 ${isFromStaff ? "bg-muted" : "bg-primary-soft"}`}
      >
        <Text selectable>{body}</Text>
      </View>
      <View className="min-h-6 max-w-full items-end px-2">{children}</View>
    </View>
  );
}
