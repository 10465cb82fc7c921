import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsLargeText } from "../use-is-large-text";
import { Text } from "./text";

export function KeyValueRow({ label, value }: { label: string; value: string }): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View
      accessible
      className={`border-b border-divider py-3 ${isStacked ? "" : "flex-row flex-wrap justify-between gap-x-4"}`}
    >
      <Text tone="secondary" className="shrink">
        {label}
      </Text>
      <Text variant="bodyMedium" className={isStacked ? "" : "shrink grow text-right"}>
        {value}
      </Text>
    </View>
  );
}
