import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AccountRead, AppointmentRead } from "@/shared/api/generated";
import { Banner, HelpLine } from "@/shared/components";
import { useCurrentMinute } from "@/shared/lib/use-current-minute";
import { useFormatters } from "@/shared/lib/use-formatters";

import { getLockoutRisk, type LockoutRisk } from "../lib/lockout";

interface LockoutBannerProps {
  account: AccountRead;
  openVisits: readonly AppointmentRead[];
  onPress?: () => void;
}

function getAdviceKey({ daysLeft, hasLateVisit }: LockoutRisk, isSuspended: boolean) {
  const isOverdue = daysLeft < 0;
  if (hasLateVisit) return isOverdue ? "lockout.keepVisit" : "lockout.moveBy";
  if (isSuspended) return isOverdue ? "lockout.callNow" : "lockout.callBy";
  return isOverdue ? "lockout.bookNow" : "lockout.bookBy";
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

  const { daysLeft, lockoutOn } = risk;
  const isSuspended = account.status === "suspended";
  const urgentTitle = t(daysLeft === 0 ? "lockout.today" : "lockout.passed");
  return (
    <>
      <Banner
        icon={TriangleAlert}
        tone={daysLeft > 1 ? "warning" : "danger"}
        title={daysLeft > 0 ? t("lockout.inDays", { count: daysLeft }) : urgentTitle}
        message={t(getAdviceKey(risk, isSuspended), {
          date: formatDate(lockoutOn, "short"),
        })}
        onPress={onPress}
      />
      {/* Wherever an account shows as suspended, the help number already shows. */}
      {daysLeft <= 0 && !isSuspended && <HelpLine />}
    </>
  );
}
