import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Text } from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";

import { getOpeningStatus } from "../lib/opening-hours";
import type { RankedCenter } from "../lib/rank-centers";
import { useHoursText } from "../lib/use-hours-text";

function formatMiles(miles: number): string {
  return miles < 100 ? miles.toFixed(1) : Math.round(miles).toLocaleString("en-US");
}

export function CenterSummary({
  center,
  number,
  distanceMiles,
  now,
}: RankedCenter & { now: number }): ReactElement {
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
      <Text variant="label" tone={status.kind === "open" ? "success" : "secondary"}>
        {describeStatus(status)}
      </Text>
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
