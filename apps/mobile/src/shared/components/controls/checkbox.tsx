import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "../content/icon";
import { Text } from "../content/text";
import { FieldError } from "../fields/field";
import { Selectable } from "./selectable";

export interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
  error?: string;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isDisabled,
  error,
}: CheckboxProps): ReactElement {
  return (
    <View>
      <Selectable
        role="checkbox"
        className="min-h-11 flex-row gap-3 py-2.5"
        isSelected={isChecked}
        isDisabled={isDisabled}
        onPress={() => {
          onChange(!isChecked);
        }}
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-[7px] border-2 ${isChecked ? "border-primary bg-primary" : "border-secondary"}`}
        >
          {isChecked && <Icon icon={Check} size={16} tone="onPrimary" />}
        </View>
        <Text className="flex-1">{label}</Text>
      </Selectable>
      <FieldError message={error} />
    </View>
  );
}
