import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/shared/api/errors";
import { useWithdrawDeletionMutation } from "@/shared/api/generated";
import { useConfirm, useToast } from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";
import { useAppDispatch } from "@/shared/store/hooks";

import { patchSignedInUser, useSignedInUser } from "./use-signed-in-user";

/** Asks a user who is signed in with a deletion request pending whether to withdraw it. */
export function useWithdrawDeletionOffer(): void {
  const { t } = useTranslation("auth");
  const confirm = useConfirm();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { formatInstant } = useFormatters();
  const [withdrawDeletion] = useWithdrawDeletionMutation();
  const deletionRequestedAt = useSignedInUser()?.deletionRequestedAt;

  async function offerWithdrawal(message: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t("deletion.title"),
      message,
      confirmLabel: t("deletion.withdraw"),
      cancelLabel: t("deletion.keep"),
    });
    if (!isConfirmed) return;

    const { error } = await withdrawDeletion();
    // A failure that went unnoticed would end in the erasure of the user's data.
    if (error) return offerWithdrawal(t("deletion.failed", { reason: getErrorMessage(error) }));
    dispatch(patchSignedInUser({ deletionRequestedAt: null }));
    toast.showSuccess(t("deletion.withdrawn"));
  }

  const startOffer = useEffectEvent((requestedAt: string) =>
    offerWithdrawal(t("deletion.message", { date: formatInstant(requestedAt, "long") })),
  );

  useEffect(() => {
    if (deletionRequestedAt) void startOffer(deletionRequestedAt);
  }, [deletionRequestedAt]);
}
