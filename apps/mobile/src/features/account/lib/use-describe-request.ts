import { useTranslation } from "react-i18next";

import type { ChangeRequestRead } from "@/shared/api/generated";
import { useFormatters } from "@/shared/lib/use-formatters";

/** Returns a function that gives the requested value, or the reason that staff declined it. */
export function useDescribeRequest(): (request: ChangeRequestRead) => string {
  const { t } = useTranslation("account");
  const { formatDate, formatInstant } = useFormatters();

  return ({ legalName, dob, createdAt, declineReason }) =>
    declineReason ??
    t("request.pendingDetail", {
      value: dob ? formatDate(dob) : legalName,
      date: formatInstant(createdAt, "short"),
    });
}
