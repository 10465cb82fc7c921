import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CenterRead } from "@/shared/api/generated";
import { Text } from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";

import { groupWeekdays } from "../lib/opening-hours";
import { useHoursText } from "../lib/use-hours-text";

export function WeeklyHours({ center }: { center: CenterRead }): ReactElement {
  const { t } = useTranslation("centers");
  const { formatTimeZone } = useFormatters();
  const { describeWeekdays, describePeriods } = useHoursText();

  return (
    <View className="gap-1 border-t border-divider pt-3">
      <Text variant="labelStrong">
        {t("hours.title", { timeZone: formatTimeZone(center.timeZone) })}
      </Text>
      {groupWeekdays(center.hours).map((range) => (
        <View key={range.firstWeekday} accessible className="flex-row justify-between gap-3">
          <Text variant="label" tone="secondary">
            {describeWeekdays(range)}
          </Text>
          <Text variant="label" tone="secondary" className="shrink text-right">
            {describePeriods(range.periods)}
          </Text>
        </View>
      ))}
    </View>
  );
}
