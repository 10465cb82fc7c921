import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "../content/icon";
import { Text } from "../content/text";
import type { Action, IconComponent } from "../types";
import { Touchable } from "./touchable";

interface QuickActionProps extends Action {
  icon: IconComponent;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function QuickAction({
  icon,
  label,
  onPress,
  isPrimary = false,
  isDisabled,
}: QuickActionProps): ReactElement {
  return (
    <Touchable className="flex-1 items-center gap-2" disabled={isDisabled} onPress={onPress}>
      <View
        className={`h-[52px] w-[52px] items-center justify-center rounded-full ${isPrimary ? "bg-primary" : "bg-muted"}`}
      >
        <Icon icon={icon} size={22} tone={isPrimary ? "onPrimary" : "default"} />
      </View>
      <Text variant="meta" className="text-center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}
