import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { haptics } from "../haptics";
import { Touchable } from "./touchable";

export interface SelectableProps {
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

interface StyleProps extends PropsWithChildren {
  className?: string;
}

/** The role, state and haptic that every radio button and checkbox shares. */
export function Selectable({
  role = "radio",
  isSelected,
  onPress,
  isDisabled,
  ...props
}: SelectableProps & StyleProps & { role?: "radio" | "checkbox" }): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      {...props}
    />
  );
}

export function RadioGroup({ label, ...props }: StyleProps & { label: string }): ReactElement {
  return <View role="radiogroup" aria-label={label} {...props} />;
}
