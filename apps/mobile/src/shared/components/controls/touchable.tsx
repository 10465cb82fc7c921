import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

export function Touchable({ className = "", disabled, ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? "opacity-40" : ""} ${className}`}
      {...props}
    />
  );
}
