import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CirclePause from "lucide-react-native/icons/circle-pause";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LockoutBanner } from "@/features/visits";
import type { HomeAccount } from "@/shared/api/generated";
import { Banner } from "@/shared/components";
import { useHelpPhone } from "@/shared/lib/config";
import { callPhone, formatPhone } from "@/shared/lib/phone";

import { buildBookingHref } from "../lib/schedule";

const STATUS_BANNERS = {
  pending_install: { name: "pending", tone: "primary", icon: CalendarClock },
  suspended: { name: "suspended", tone: "warning", icon: CirclePause },
  closed: { name: "closed", tone: "neutral", icon: Archive },
} as const;

function StatusBanner({ status }: Pick<HomeAccount, "status">): ReactElement | null {
  const { t } = useTranslation("home");
  const helpPhone = useHelpPhone();
  if (status === "active" || status === "enrolling") return null;

  const { name, ...appearance } = STATUS_BANNERS[status];
  const callAction = {
    label: t("call", { phone: formatPhone(helpPhone) }),
    onPress: () => callPhone(helpPhone),
  };
  return (
    <Banner
      {...appearance}
      title={t(`${name}.title`)}
      message={t(`${name}.message`)}
      action={status === "closed" ? undefined : callAction}
    />
  );
}

/** Explains a status other than active, and warns of a lockout that is near. */
export function AccountWarning({ account }: { account: HomeAccount }): ReactElement {
  const { openVisits, bookableKinds } = account.visits;
  const needsBooking = openVisits.length === 0 && bookableKinds.length > 0;

  return (
    <>
      <StatusBanner status={account.status} />
      <LockoutBanner
        account={account}
        openVisits={openVisits}
        onPress={() => router.navigate(needsBooking ? buildBookingHref(account) : "/visits")}
      />
    </>
  );
}
