import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./text";

export function KeyValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View
      accessible
      className="flex-row flex-wrap justify-between gap-x-4 border-b border-divider py-3"
    >
      <Text tone="secondary" className="shrink">
        {label}
      </Text>
      <Text variant="bodyMedium" className="shrink grow text-right">
        {value}
      </Text>
    </View>
  );
}
