import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

interface CardProps extends PropsWithChildren {
  isSelected?: boolean;
  className?: string;
}

export function Card({ isSelected = false, className = "", children }: CardProps): ReactElement {
  // The padding absorbs the wider border, so selection does not move the content.
  const borderClassName = isSelected
    ? "border-2 border-primary p-[17px]"
    : "border border-divider p-[18px]";
  return (
    <View className={`rounded-lg bg-surface ${borderClassName} ${className}`}>{children}</View>
  );
}
