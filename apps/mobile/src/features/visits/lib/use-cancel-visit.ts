import { useTranslation } from "react-i18next";

import { getErrorCode } from "@/shared/api/errors";
import type { AccountRead, AppointmentRead } from "@/shared/api/generated";
import { useConfirm, useToast } from "@/shared/components";
import { callPhone, formatPhone } from "@/shared/lib/phone";
import { useFormatters } from "@/shared/lib/use-formatters";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { useCancelAppointmentMutation } from "../api";
import { useVisitText } from "./use-visit-text";
import { isChangeable } from "./visit-status";

/** Asks before cancelling `visit`. Offline or inside 24 hours, it offers to call the center. */
export function useCancelVisit(
  visit: AppointmentRead,
  { lockoutOn }: AccountRead,
): () => Promise<void> {
  const { t } = useTranslation(["visits", "common"]);
  const { formatDate } = useFormatters();
  const { formatVisitTime } = useVisitText();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const toast = useToast();
  const [cancelAppointment] = useCancelAppointmentMutation();
  const { center } = visit;

  async function offerCall(reason: "tooLate" | "offline"): Promise<void> {
    const phone = formatPhone(center.phone);
    const shouldCall = await confirm({
      title: t("cancel.refusedTitle"),
      message: t(`cancel.refusals.${reason}`, { center: center.name }),
      confirmLabel: t("cancel.call", { phone }),
      cancelLabel: t("common:actions.close"),
    });
    if (shouldCall) callPhone(center.phone);
  }

  function confirmCancellation(): Promise<boolean> {
    const values = { time: formatVisitTime(visit.startsAt, center.timeZone), center: center.name };
    return confirm({
      title: t("cancel.title"),
      message:
        visit.kind === "calibration" && lockoutOn
          ? t("cancel.lockoutMessage", { ...values, date: formatDate(lockoutOn, "short") })
          : t("cancel.message", values),
      confirmLabel: t("cancel.confirm"),
      cancelLabel: t("cancel.keep"),
      isDestructive: true,
    });
  }

  async function cancelVisit(): Promise<void> {
    if (!isChangeable(visit, Date.now())) return offerCall("tooLate");
    if (!isOnline) return offerCall("offline");
    if (!(await confirmCancellation())) return;

    const { error } = await cancelAppointment({ appointmentId: visit.id });
    if (getErrorCode(error) === "too_late_to_change") return offerCall("tooLate");
    if (error) toast.showRequestError(error);
    else toast.showSuccess(t("cancel.done"));
  }

  return cancelVisit;
}
