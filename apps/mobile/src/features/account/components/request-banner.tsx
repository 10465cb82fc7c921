import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  type IdentityField,
  useCancelChangeRequestMutation,
  useGetProfileQuery,
} from "@/shared/api/generated";
import { Banner, useConfirm, useToast } from "@/shared/components";

import { useDescribeRequest } from "../lib/use-describe-request";

/** The pending or declined request for `field`, if there is one. */
export function RequestBanner({ field }: { field: IdentityField }): ReactElement | null {
  const { t } = useTranslation("account");
  const confirm = useConfirm();
  const toast = useToast();
  const describeRequest = useDescribeRequest();
  const [cancelChangeRequest] = useCancelChangeRequestMutation();
  const request = useGetProfileQuery().data?.changeRequests.find(
    (candidate) => candidate.field === field,
  );

  async function cancelRequest(requestId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t("request.cancelTitle"),
      confirmLabel: t("request.cancel"),
      cancelLabel: t("request.keep"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await cancelChangeRequest({ requestId });
    if (error) toast.showRequestError(error);
    else toast.showSuccess(t("request.canceled"));
  }

  if (!request || request.status === "approved") return null;
  const title = t(`request.statuses.${request.status}`);
  if (request.status === "declined")
    return <Banner tone="danger" title={title} message={describeRequest(request)} />;
  return (
    <Banner
      tone="warning"
      title={title}
      message={`${describeRequest(request)} ${t("request.replaceHint")}`}
      action={{ label: t("request.cancel"), onPress: () => cancelRequest(request.id) }}
    />
  );
}
