import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "../tones";
import type { IconComponent } from "../types";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

export const ROW_CLASS_NAME = "min-h-14 flex-row items-center gap-3 border-b border-divider py-3";

export interface RowContentProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  isDestructive?: boolean;
}

/** The icon tile, title and subtitle that every kind of row starts with. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  isDestructive = false,
  children,
  footer,
}: RowContentProps & { footer?: ReactNode }): ReactElement {
  return (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? "danger" : tone} />}
      <View className="flex-1">
        <Text variant="bodyMedium" tone={isDestructive ? "danger" : "default"}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
        {children ? <View className="mt-1.5">{children}</View> : null}
        {footer}
      </View>
    </>
  );
}
