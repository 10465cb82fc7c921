import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";

import { Icon } from "../content/icon";
import { ROW_CLASS_NAME, RowContent, type RowContentProps } from "../content/row-content";
import { Card } from "../layout/card";
import type { IconComponent } from "../types";
import { Selectable, type SelectableProps } from "./selectable";

export function RadioRow({
  isSelected,
  onPress,
  isDisabled,
  ...contentProps
}: SelectableProps & RowContentProps): ReactElement {
  return (
    <Selectable
      className={ROW_CLASS_NAME}
      isSelected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
    >
      <RowContent {...contentProps} />
      <RadioMark isSelected={isSelected} />
    </Selectable>
  );
}

interface OptionCardProps extends SelectableProps {
  title: string;
  description?: string;
  detail?: string;
  icon?: IconComponent;
}

export function OptionCard({
  title,
  description,
  detail,
  icon,
  ...props
}: OptionCardProps): ReactElement {
  return (
    <Selectable {...props}>
      <Card isSelected={props.isSelected} className="flex-row items-center gap-3">
        <RowContent
          title={title}
          subtitle={[description, detail].filter(Boolean).join("\n")}
          icon={icon}
          tone={props.isSelected ? "primary" : "neutral"}
        />
        <RadioMark isSelected={props.isSelected} />
      </Card>
    </Selectable>
  );
}

function RadioMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return isSelected ? (
    <Icon icon={CircleCheck} size={24} tone="primary" />
  ) : (
    <Icon icon={Circle} size={24} tone="secondary" />
  );
}
