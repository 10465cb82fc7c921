import { useTranslation } from "react-i18next";

import { useConfirm } from "@/shared/components";
import { useAppDispatch, useAppSelector } from "@/shared/store/hooks";
import { signOut } from "@/shared/store/session-thunks";

/** Returns a function that asks first, warning of anything unsent, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const hasUnsentInput = useAppSelector(
    ({ outbox, drafts }) => outbox.length > 0 || Object.keys(drafts).length > 0,
  );

  return async () => {
    const isConfirmed = await confirm({
      title: t("signOut.title"),
      message: t(hasUnsentInput ? "signOut.unsentMessage" : "signOut.message"),
      confirmLabel: t(hasUnsentInput ? "signOut.confirmUnsent" : "signOut.confirm"),
      isDestructive: hasUnsentInput,
    });
    if (isConfirmed) await dispatch(signOut());
  };
}
