import type { ReactElement } from "react";
import { View } from "react-native";

import { ListRow } from "../content/list-row";
import type { Action, IconComponent } from "../types";
import { Sheet, type SheetProps } from "./sheet";

export interface SheetAction extends Action {
  icon: IconComponent;
  subtitle?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ActionSheet({
  actions,
  ...sheetProps
}: SheetProps & { actions: readonly SheetAction[] }): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
}
