import type { PropsWithChildren, ReactElement } from "react";

import { RadioRow } from "../controls/radio";
import { RadioGroup } from "../controls/selectable";
import type { IconComponent, Option } from "../types";
import { Sheet, type SheetProps } from "./sheet";

interface SelectSheetProps<Value> extends PropsWithChildren<SheetProps> {
  options: readonly (Option<Value> & { subtitle?: string; icon?: IconComponent })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A single choice that closes on selection. `children` are drawn under the options. */
export function SelectSheet<Value extends string | number>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RadioGroup label={sheetProps.title}>
        {options.map(({ value: optionValue, label, ...rowProps }) => (
          <RadioRow
            key={optionValue}
            title={label}
            isSelected={optionValue === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(optionValue);
            }}
            {...rowProps}
          />
        ))}
      </RadioGroup>
      {children}
    </Sheet>
  );
}
