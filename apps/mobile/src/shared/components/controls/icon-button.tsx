import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "../content/icon";
import type { TextTone } from "../tones";
import type { Action, IconComponent } from "../types";
import { useBusyHandler } from "../use-busy-handler";
import { Touchable } from "./touchable";

const variants = {
  plain: { className: "h-11 w-11", tone: "default" },
  primary: { className: "h-14 w-14 bg-primary", tone: "onPrimary" },
} as const;

interface IconButtonProps extends Action {
  icon: IconComponent;
  variant?: keyof typeof variants;
  tone?: TextTone;
  hasDot?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  tone = variants[variant].tone,
  hasDot,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { runHandler } = useBusyHandler(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      className={`items-center justify-center rounded-full ${variants[variant].className}`}
      onPress={runHandler}
    >
      <Icon icon={icon} size={24} tone={tone} />
      {hasDot && (
        <View className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-background bg-primary" />
      )}
    </Touchable>
  );
}
