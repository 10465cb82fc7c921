import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconComponent, Text } from "@/shared/components";

export function StepNote({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5 px-1">
      <Icon icon={icon} size={18} tone="secondary" />
      <Text variant="label" tone="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
