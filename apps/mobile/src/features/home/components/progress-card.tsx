import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { HomeAccount } from "@/shared/api/generated";
import { Card, ProgressBar, Text } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";
import { countDaysBetween } from "@/shared/lib/plain-date";
import { useCurrentMinute } from "@/shared/lib/use-current-minute";
import { useFormatters } from "@/shared/lib/use-formatters";

import { countDaysUntil } from "../lib/schedule";

const DAYS_WITHOUT_YEAR = 300;

function Total({
  label,
  cents,
  className,
}: {
  label: string;
  cents: number;
  className: string;
}): ReactElement {
  return (
    <View accessible className="flex-1">
      <Text variant="label" tone="secondary" className={className}>
        {label}
      </Text>
      <Text variant="bodyStrong" className={className}>
        {formatMoney(cents)}
      </Text>
    </View>
  );
}

export function ProgressCard({ account }: { account: HomeAccount }): ReactElement | null {
  const { t } = useTranslation("home");
  const { formatDate } = useFormatters();
  const now = useCurrentMinute();
  if (account.progress === null) return null;

  const { startsOn, endsOn, paidCents, remainingCents } = account.progress;
  const dayCount = countDaysBetween(startsOn, endsOn) + 1;
  const daysLeft = countDaysUntil(endsOn, account, now);
  const day = Math.min(Math.max(dayCount - daysLeft, 0), dayCount);
  const endDate = formatDate(endsOn, daysLeft > DAYS_WITHOUT_YEAR ? "medium" : "short");

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="bodyStrong">{t("progress.day", { day, dayCount })}</Text>
        <Text variant="label" tone="secondary">
          {t("progress.ends", { date: endDate })}
        </Text>
      </View>
      <ProgressBar value={day / dayCount} label={t("progress.label")} />
      <View className="flex-row items-end gap-3">
        <Total label={t("progress.paid")} cents={paidCents} className="text-left" />
        <Total label={t("progress.remaining")} cents={remainingCents} className="text-right" />
      </View>
    </Card>
  );
}
