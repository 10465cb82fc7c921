import { router } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { api } from "@/shared/api/generated";
import { ActionSheet, IconButton, useConfirm, useToast } from "@/shared/components";
import { useAppDispatch } from "@/shared/store/hooks";

import { useDiscardEnrollmentMutation } from "../lib/enrollment-api";
import { clearEnrollmentInput } from "../lib/local-input";

function openHome(): void {
  router.dismissTo("/home");
}

export function ExitButton({ hasDraft }: { hasDraft: boolean }): ReactElement {
  const { t } = useTranslation("enrollment");
  const [isOpen, setIsOpen] = useState(false);
  const [discardEnrollment] = useDiscardEnrollmentMutation();
  const accountId = api.endpoints.getEnrollment.useQueryState().data?.draft?.accountId;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("exit.confirmTitle"),
      message: t("exit.confirmMessage"),
      confirmLabel: t("exit.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed || !accountId) return;
    const { error } = await discardEnrollment();
    if (error) return toast.showRequestError(error);
    toast.showSuccess(t("exit.discarded"));
    openHome();
    await dispatch(clearEnrollmentInput(accountId, "discarded"));
  }

  return (
    <>
      <IconButton
        icon={X}
        label={t("exit.label")}
        onPress={hasDraft ? () => setIsOpen(true) : openHome}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("exit.label")}
        actions={[
          {
            icon: Bookmark,
            label: t("exit.finishLater"),
            subtitle: t("exit.finishLaterHint"),
            onPress: openHome,
          },
          { icon: Trash, label: t("exit.discard"), isDestructive: true, onPress: confirmDiscard },
        ]}
      />
    </>
  );
}
