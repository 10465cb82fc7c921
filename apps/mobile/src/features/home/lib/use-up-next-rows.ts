import type { Href } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Clock from "lucide-react-native/icons/clock";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import CreditCard from "lucide-react-native/icons/credit-card";
import FileExclamationPoint from "lucide-react-native/icons/file-exclamation-point";
import KeyRound from "lucide-react-native/icons/key-round";
import { useTranslation } from "react-i18next";

import { formatUnlockCode } from "@/features/billing";
import { usePendingUploads } from "@/features/documents";
import { useVisitText, VISIT_ICONS } from "@/features/visits";
import type { HomeAccount } from "@/shared/api/generated";
import type { IconComponent, Tone } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";
import { useCurrentMinute } from "@/shared/lib/use-current-minute";
import { useFormatters } from "@/shared/lib/use-formatters";

import { buildBookingHref, countDaysUntil } from "./schedule";
import { listUpNextItems, type UpNextItem } from "./up-next";

interface UpNextRow {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  subtitle: string;
  href: Href;
}

/** Words each item of `listUpNextItems`, and names the screen that it opens. */
export function useUpNextRows(account: HomeAccount): UpNextRow[] {
  const { t } = useTranslation("home");
  const { formatInstant } = useFormatters();
  const { formatVisitTime, getVisitTitle } = useVisitText();
  const now = useCurrentMinute();
  const unsentTitles = usePendingUploads(account.id).map(({ target }) => target.title);
  const params = { accountId: account.id };

  function getBookingTitle(): string {
    if (account.nextServiceOn === null) return t("upNext.bookVisit");
    const count = countDaysUntil(account.nextServiceOn, account, now);
    return count > 0 ? t("upNext.serviceIn", { count }) : t("upNext.serviceNow");
  }

  function describeOffer(): string {
    const { offer } = account.visits;
    if (!offer?.earliestSlot) return t("upNext.chooseTime");
    const time = formatVisitTime(offer.earliestSlot.startsAt, offer.center.timeZone);
    return t("upNext.firstOpening", { time, center: offer.center.name });
  }

  function buildRow(item: UpNextItem): UpNextRow {
    switch (item.type) {
      case "urgentBooking":
      case "booking":
        return {
          icon: CalendarPlus,
          tone: item.type === "urgentBooking" ? "warning" : "neutral",
          title: getBookingTitle(),
          subtitle: describeOffer(),
          href: buildBookingHref(account),
        };
      case "failedPayment":
        return {
          icon: CreditCard,
          tone: "danger",
          title: t("upNext.failedPayment", { amount: formatMoney(item.payment.amountCents) }),
          subtitle: t("upNext.failedPaymentHint"),
          href: { pathname: "/pay", params },
        };
      case "overdueBalance":
        return {
          icon: CreditCard,
          tone: "warning",
          title: t("upNext.overdueBalance"),
          subtitle: t("upNext.overdueBalanceHint", { amount: formatMoney(account.balanceCents) }),
          href: { pathname: "/pay", params },
        };
      case "pendingPayment":
        return {
          icon: Clock,
          title: t("upNext.pendingPayment", { amount: formatMoney(item.payment.amountCents) }),
          subtitle: t("upNext.pendingPaymentHint"),
          href: { pathname: "/receipts/[paymentId]", params: { paymentId: item.payment.id } },
        };
      case "rejectedDocument":
        return {
          icon: FileExclamationPoint,
          tone: "warning",
          title: t("upNext.rejectedDocument", { title: item.document.title }),
          subtitle: item.document.rejectReason,
          href: "/documents",
        };
      case "unsentDocument":
        return {
          icon: CloudUpload,
          tone: "warning",
          title: t("upNext.unsentDocument", { title: item.title }),
          subtitle: t("upNext.unsentDocumentHint"),
          href: "/documents",
        };
      case "issuingCode":
        return {
          icon: KeyRound,
          title: t("upNext.unlockCodeIssuing"),
          subtitle: t("upNext.unlockCodeIssuingHint"),
          href: { pathname: "/unlock-code", params },
        };
      case "unlockCode":
        return {
          icon: KeyRound,
          tone: "primary",
          title: t("upNext.unlockCode", { code: formatUnlockCode(item.unlockCode.code) }),
          subtitle: t("upNext.unlockCodeExpiry", {
            time: formatInstant(item.unlockCode.expiresAt, "dateTime"),
          }),
          href: { pathname: "/unlock-code", params },
        };
      case "visit":
        return {
          icon: VISIT_ICONS[item.visit.kind],
          title: getVisitTitle(item.visit),
          subtitle: t("upNext.visit", {
            time: formatVisitTime(item.visit.startsAt, item.visit.center.timeZone),
            center: item.visit.center.name,
          }),
          href: "/visits",
        };
      case "training":
        return {
          icon: CirclePlay,
          title: t("upNext.training"),
          subtitle: t("upNext.videoCount", { count: account.paperwork.unfinishedVideoCount }),
          href: { pathname: "/training", params },
        };
    }
  }

  return listUpNextItems(account, now, unsentTitles).map(buildRow);
}
