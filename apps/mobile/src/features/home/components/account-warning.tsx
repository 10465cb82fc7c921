import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CirclePause from "lucide-react-native/icons/circle-pause";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LockoutBanner } from "@/features/visits";
import type { HomeAccount } from "@/shared/api/generated";
import { Banner, HelpLine } from "@/shared/components";

import { buildBookingHref } from "../lib/schedule";

/** Explains a status other than active, or else warns of a lockout that is near. */
export function AccountWarning({ account }: { account: HomeAccount }): ReactElement {
  const { t } = useTranslation("home");

  if (account.status === "suspended") {
    return (
      <>
        <Banner
          tone="warning"
          icon={CirclePause}
          title={t("suspended.title")}
          message={t("suspended.message")}
        />
        <HelpLine />
      </>
    );
  }
  if (account.status === "pending_install") {
    return (
      <>
        <Banner
          tone="primary"
          icon={CalendarClock}
          title={t("pending.title")}
          message={t("pending.message")}
        />
        <HelpLine />
      </>
    );
  }
  if (account.status === "closed") {
    return (
      <Banner
        tone="neutral"
        icon={Archive}
        title={t("closed.title")}
        message={t("closed.message")}
      />
    );
  }
  const { openVisits } = account.visits;
  return (
    <LockoutBanner
      account={account}
      openVisits={openVisits}
      onPress={() => router.navigate(openVisits.length > 0 ? "/visits" : buildBookingHref(account))}
    />
  );
}
