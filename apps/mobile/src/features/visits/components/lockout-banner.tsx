import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AccountRead, AppointmentRead } from "@/shared/api/generated";
import { Banner, HelpLine } from "@/shared/components";
import { useCurrentMinute } from "@/shared/lib/use-current-minute";
import { useFormatters } from "@/shared/lib/use-formatters";

import { getLockoutRisk } from "../lib/lockout";

interface LockoutBannerProps {
  account: AccountRead;
  openVisits: readonly AppointmentRead[];
  onPress?: () => void;
}

/** Renders nothing unless the account risks a lockout. */
export function LockoutBanner({
  account,
  openVisits,
  onPress,
}: LockoutBannerProps): ReactElement | null {
  const { t } = useTranslation("visits");
  const { formatDate } = useFormatters();
  const risk = getLockoutRisk(account, openVisits, useCurrentMinute());
  if (!risk) return null;

  const { daysLeft, hasLateVisit, lockoutOn } = risk;
  const messageKey = hasLateVisit ? "lockout.moveBy" : "lockout.bookBy";
  const overdueMessageKey = hasLateVisit ? "lockout.keepVisit" : "lockout.bookNow";
  const urgentTitle = t(daysLeft === 0 ? "lockout.today" : "lockout.passed");
  return (
    <>
      <Banner
        icon={TriangleAlert}
        tone={daysLeft > 1 ? "warning" : "danger"}
        title={daysLeft > 0 ? t("lockout.inDays", { count: daysLeft }) : urgentTitle}
        message={t(daysLeft >= 0 ? messageKey : overdueMessageKey, {
          date: formatDate(lockoutOn, "short"),
        })}
        onPress={onPress}
      />
      {daysLeft <= 0 && <HelpLine />}
    </>
  );
}
