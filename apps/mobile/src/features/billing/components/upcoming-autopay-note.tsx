import Repeat from "lucide-react-native/icons/repeat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { api } from "@/shared/api/generated";
import { Banner } from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";

/** Tells a client who has autopay, by Home's cached response, that it will not repeat a payment. */
export function UpcomingAutopayNote({ accountId }: { accountId: string }): ReactElement | null {
  const { t } = useTranslation("billing");
  const { formatDate } = useFormatters();
  const { data: home } = api.endpoints.getHome.useQueryState();
  const nextRunOn = home?.accounts.find(({ id }) => id === accountId)?.billing.autopay.nextRunOn;
  if (!nextRunOn) return null;

  const message = t("pay.autopayNote", { date: formatDate(nextRunOn, "short") });
  return <Banner tone="neutral" icon={Repeat} message={message} />;
}
