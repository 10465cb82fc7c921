import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "../content/icon";
import { Spinner } from "../content/spinner";
import { Text } from "../content/text";
import type { Action, IconComponent } from "../types";
import { useBusyHandler } from "../use-busy-handler";
import { Touchable } from "./touchable";

const variants = {
  primary: { className: "bg-primary", tone: "onPrimary" },
  secondary: { className: "bg-primary-soft", tone: "primary" },
  outline: { className: "border border-divider bg-surface", tone: "default" },
  text: { className: "", tone: "primary" },
  danger: { className: "bg-danger-soft", tone: "danger" },
} as const;

const sizes = {
  lg: { className: "min-h-14 gap-2 px-5", textVariant: "button", iconSize: 20 },
  sm: { className: "min-h-11 gap-1.5 px-3.5", textVariant: "bodyStrong", iconSize: 17 },
} as const;

interface ButtonProps extends Action {
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: IconComponent;
  isDisabled?: boolean;
  isBusy?: boolean;
}

/** Stays busy, and ignores taps, until a promise that `onPress` returns has settled. */
export function Button({
  label,
  onPress,
  variant = "primary",
  size = variant === "text" ? "sm" : "lg",
  icon,
  isDisabled,
  isBusy: isBusyExternally = false,
}: ButtonProps): ReactElement {
  const { isBusy: isHandlerBusy, runHandler } = useBusyHandler(onPress);
  const isBusy = isBusyExternally || isHandlerBusy;
  const { tone } = variants[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      className={`flex-row items-center justify-center rounded-xl py-2 ${sizes[size].className} ${variants[variant].className}`}
      onPress={() => {
        if (!isBusy) runHandler();
      }}
    >
      {isBusy ? (
        <View aria-hidden>
          <Spinner tone={tone} />
        </View>
      ) : (
        icon && <Icon icon={icon} size={sizes[size].iconSize} tone={tone} />
      )}
      <Text variant={sizes[size].textVariant} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
