import { Switch } from "@gluestack-ui/themed";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useThemeColors } from "@/shared/theme";

import { ROW_CLASS_NAME, RowContent, type RowContentProps } from "../content/row-content";
import { haptics } from "../haptics";

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
  /** Names the switch when `title` alone is ambiguous, as in a list of repeated channels. */
  accessibilityLabel?: string;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  accessibilityLabel,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  const thumbColors = { thumbColor: colors.inverse, activeThumbColor: colors.inverse };
  return (
    <View className={ROW_CLASS_NAME}>
      <RowContent {...contentProps} />
      <Switch
        accessible
        aria-label={accessibilityLabel ?? contentProps.title}
        value={value}
        isDisabled={isDisabled}
        style={{ opacity: isDisabled ? 0.4 : 1 }}
        hitSlop={12}
        trackColor={{ false: colors.secondary, true: colors.primary }}
        {...thumbColors}
        onValueChange={(nextValue: boolean) => {
          haptics.playSelection();
          onChange(nextValue);
        }}
      />
    </View>
  );
}
