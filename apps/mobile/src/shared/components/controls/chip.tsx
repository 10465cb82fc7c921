import type { ReactElement } from "react";

import { Text } from "../content/text";
import type { ChoiceProps } from "../types";
import { RadioGroup, Selectable, type SelectableProps } from "./selectable";

interface ChipProps extends SelectableProps {
  label: string;
  role?: "radio" | "checkbox";
  className?: string;
}

export function Chip({ label, className = "", ...props }: ChipProps): ReactElement {
  const idleClassName = props.isDisabled
    ? "border-divider bg-divider"
    : "border-divider bg-surface";
  return (
    <Selectable
      className={`min-h-11 min-w-11 max-w-full items-center justify-center rounded-lg border px-4 py-1.5 ${props.isSelected ? "border-primary bg-primary" : idleClassName} ${className}`}
      {...props}
    >
      <Text
        variant="bodyMedium"
        tone={props.isSelected ? "onPrimary" : "default"}
        className={`text-center ${props.isDisabled ? "line-through" : ""}`}
      >
        {label}
      </Text>
    </Selectable>
  );
}

export interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  isCentered?: boolean;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isCentered = false,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <RadioGroup
      label={label}
      className={`flex-row flex-wrap gap-2 ${isCentered ? "justify-center" : ""}`}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          isDisabled={option.isDisabled}
          onPress={() => {
            onChange(option.value);
          }}
        />
      ))}
    </RadioGroup>
  );
}
