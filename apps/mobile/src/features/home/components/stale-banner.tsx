import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";

interface StaleBannerProps {
  updatedAt: number;
  onRetry: () => unknown;
}

/** The phone is online but the server did not answer, so the cached Home is on screen. */
export function StaleBanner({ updatedAt, onRetry }: StaleBannerProps): ReactElement {
  const { t } = useTranslation(["home", "common"]);
  const { formatInstant } = useFormatters();
  return (
    <Banner
      tone="neutral"
      icon={CloudOff}
      message={t("stale", { time: formatInstant(updatedAt, "dateTime") })}
      action={{ label: t("common:actions.retry"), onPress: onRetry }}
    />
  );
}
