import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Touchable } from "../controls/touchable";
import { useBusyHandler } from "../use-busy-handler";
import { useIsLargeText } from "../use-is-large-text";
import { Icon } from "./icon";
import { ROW_CLASS_NAME, RowContent, type RowContentProps } from "./row-content";
import { Spinner } from "./spinner";
import { Text } from "./text";

interface RowEndProps {
  value?: string;
  trailing?: ReactNode;
  actionLabel?: string;
}

interface ListRowProps extends RowContentProps, RowEndProps {
  leading?: ReactNode;
  onPress?: () => unknown;
  isDisabled?: boolean;
  isUnread?: boolean;
}

export function ListRow({
  leading,
  value,
  trailing,
  actionLabel,
  onPress,
  isDisabled,
  isUnread,
  ...contentProps
}: ListRowProps): ReactElement {
  const { t } = useTranslation("ui");
  const { isBusy, runHandler } = useBusyHandler(onPress);
  const isStacked = useIsLargeText();
  const end = [value, trailing, actionLabel].some(Boolean) && (
    <RowEnd value={value} trailing={trailing} actionLabel={actionLabel} isStacked={isStacked} />
  );
  const content = (
    <>
      {leading}
      <RowContent {...contentProps} footer={isStacked && end} />
      {isUnread && (
        <View role="img" aria-label={t("unread")} className="h-2.5 w-2.5 rounded-full bg-primary" />
      )}
      {!isStacked && end}
      {!end &&
        onPress &&
        (isBusy ? <Spinner /> : <Icon icon={ChevronRight} size={18} tone="secondary" />)}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable className={ROW_CLASS_NAME} disabled={isDisabled} onPress={runHandler}>
      {content}
    </Touchable>
  );
}

function RowEnd({
  value,
  trailing,
  actionLabel,
  isStacked,
}: RowEndProps & { isStacked: boolean }): ReactElement {
  const textClassName = isStacked ? "" : "text-right";
  return (
    <View className={isStacked ? "mt-1 items-start gap-1" : "max-w-[45%] items-end gap-0.5"}>
      {value ? (
        <Text variant="bodyStrong" className={textClassName}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {actionLabel ? (
        <Text variant="bodyStrong" tone="primary" className={textClassName}>
          {actionLabel}
        </Text>
      ) : null}
    </View>
  );
}
