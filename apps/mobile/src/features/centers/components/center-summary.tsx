import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Icon, Text } from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";

import { getOpeningStatus } from "../lib/opening-hours";
import type { RankedCenter } from "../lib/rank-centers";
import { useHoursText } from "../lib/use-hours-text";

function formatMiles(miles: number): string {
  return miles < 100 ? miles.toFixed(1) : Math.round(miles).toLocaleString("en-US");
}

interface CenterSummaryProps extends RankedCenter {
  now: number;
  /** Whether the weekly hours show under the summary. */
  isExpanded: boolean;
}

export function CenterSummary({
  center,
  number,
  distanceMiles,
  now,
  isExpanded,
}: CenterSummaryProps): ReactElement {
  const { t } = useTranslation("centers");
  const { formatInstant } = useFormatters();
  const { describeStatus } = useHoursText();
  const status = getOpeningStatus(center, now);
  const { earliestSlotAt, timeZone } = center;

  return (
    <View className="gap-1">
      <View className="flex-row justify-between gap-3">
        <Text variant="bodyStrong" className="shrink">
          {t("card.title", { number, name: center.name })}
        </Text>
        {distanceMiles !== undefined && (
          <Text variant="bodyStrong">
            {t("card.distance", { miles: formatMiles(distanceMiles) })}
          </Text>
        )}
      </View>
      <Text variant="label" tone="secondary">
        {center.addressText}
      </Text>
      <View className="flex-row items-center gap-1">
        <Text
          variant="label"
          tone={status.kind === "open" ? "success" : "default"}
          className="shrink"
        >
          {describeStatus(status)}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={15} tone="secondary" />
      </View>
      <Text variant="label" tone="secondary">
        {center.services.map((service) => t(`services.${service}`)).join(" · ")}
      </Text>
      <View className="mt-1.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {earliestSlotAt ? (
          <>
            <Badge tone="success" label={t("card.openSlots", { count: center.openSlotCount })} />
            <Text variant="label" tone="secondary">
              {t("card.earliest", { time: formatInstant(earliestSlotAt, "dateTime", timeZone) })}
            </Text>
          </>
        ) : (
          <Badge tone="warning" label={t("card.noOpenSlots")} />
        )}
      </View>
    </View>
  );
}
