import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AutopayRead } from "@/shared/api/generated";
import { Banner, Card, Text } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";
import { useFormatters } from "@/shared/lib/use-formatters";

/** The next run's date and amount, and a warning after failed runs. */
export function AutopayStatus({ autopay }: { autopay: AutopayRead }): ReactElement {
  const { t } = useTranslation("billing");
  const { formatDate } = useFormatters();
  const { enabled, failureCount, nextRunOn, nextAmountCents } = autopay;

  return (
    <>
      {failureCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t("autopay.failures", { count: failureCount })}
          message={t(enabled ? "autopay.failuresHint" : "autopay.failuresOffHint")}
        />
      )}
      {nextRunOn && (
        <Card className="gap-0.5">
          <Text variant="labelStrong" tone="secondary">
            {t("autopay.nextRun")}
          </Text>
          <Text variant="title">{formatDate(nextRunOn, "long")}</Text>
          <Text tone="secondary">
            {nextAmountCents
              ? t("autopay.nextAmount", { amount: formatMoney(nextAmountCents) })
              : t("autopay.nextSkipped")}
          </Text>
        </Card>
      )}
    </>
  );
}
