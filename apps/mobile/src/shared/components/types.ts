import type { ComponentType } from "react";

export type IconComponent = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;

export interface Action {
  label: string;
  onPress: () => unknown;
}

export interface Option<Value> {
  value: Value;
  label: string;
  isDisabled?: boolean;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
