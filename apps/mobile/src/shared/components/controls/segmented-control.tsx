import type { ReactElement } from "react";

import { Text } from "../content/text";
import type { ChoiceProps } from "../types";
import { useIsLargeText } from "../use-is-large-text";
import { RadioGroup, Selectable } from "./selectable";

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <RadioGroup
      label={label}
      className={`rounded-xl bg-muted p-1 ${isStacked ? "" : "flex-row flex-wrap"}`}
    >
      {options.map((option) => (
        <Selectable
          key={option.value}
          className={`min-h-11 grow items-center justify-center rounded-lg px-3 ${option.value === value ? "bg-primary" : "bg-transparent"}`}
          isSelected={option.value === value}
          isDisabled={option.isDisabled}
          onPress={() => {
            onChange(option.value);
          }}
        >
          <Text variant="bodyMedium" tone={option.value === value ? "onPrimary" : "default"}>
            {option.label}
          </Text>
        </Selectable>
      ))}
    </RadioGroup>
  );
}
