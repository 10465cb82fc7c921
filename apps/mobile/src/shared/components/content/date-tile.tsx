import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./text";

export function DateTile({ month, day }: { month: string; day: string }): ReactElement {
  return (
    <View className="min-w-14 items-center rounded-md bg-primary-soft px-2 py-2">
      <Text variant="meta" tone="primary" className="uppercase">
        {month}
      </Text>
      <Text variant="title" tone="primary" role={undefined}>
        {day}
      </Text>
    </View>
  );
}
