import { useTranslation } from "react-i18next";

import { useConfirm } from "@/shared/components";
import { useAppDispatch, useAppSelector } from "@/shared/store/hooks";
import { signOut } from "@/shared/store/session-thunks";
import type { RootState } from "@/shared/store/types";

function selectHasUnsentInput({ outbox, drafts }: RootState): boolean {
  // An item with a `replaceKey` only synchronizes progress. Once refused, it has no use left.
  const hasUnsentItem = outbox.some(({ refusal, replaceKey }) => !(refusal && replaceKey));
  return hasUnsentItem || Object.keys(drafts).length > 0;
}

/** Returns a function that asks first, warning of anything unsent, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const hasUnsentInput = useAppSelector(selectHasUnsentInput);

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
