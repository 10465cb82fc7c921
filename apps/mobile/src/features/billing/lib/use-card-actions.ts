import { router } from "expo-router";
import Star from "lucide-react-native/icons/star";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import {
  type PaymentMethodRead,
  useDeletePaymentMethodMutation,
  useSetDefaultPaymentMethodMutation,
} from "@/shared/api/generated";
import { type SheetAction, useConfirm, useToast } from "@/shared/components";

import { formatCardName } from "./card-text";

/** Returns a function that lists what can be done with a saved card. */
export function useCardActions(): (card: PaymentMethodRead) => SheetAction[] {
  const { t } = useTranslation("billing");
  const confirm = useConfirm();
  const toast = useToast();
  const [setDefaultPaymentMethod] = useSetDefaultPaymentMethodMutation();
  const [deletePaymentMethod] = useDeletePaymentMethodMutation();

  function showResult({ error }: { error?: unknown }, successMessage: string): void {
    if (error) toast.showRequestError(error);
    else toast.showSuccess(successMessage);
  }

  async function makeDefault(card: PaymentMethodRead): Promise<void> {
    const result = await setDefaultPaymentMethod({ methodId: card.id });
    showResult(result, t("methods.madeDefault", { card: formatCardName(card, t) }));
  }

  async function explainAutopayBlock(accountId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t("methods.blockedTitle"),
      message: t("methods.blockedMessage"),
      confirmLabel: t("methods.openAutopay"),
    });
    if (isConfirmed) router.navigate({ pathname: "/autopay", params: { accountId } });
  }

  async function deleteCard(card: PaymentMethodRead): Promise<void> {
    const isConfirmed = await confirm({
      title: t("methods.deleteTitle", { card: formatCardName(card, t) }),
      message: t("methods.deleteMessage"),
      confirmLabel: t("methods.delete"),
      isDestructive: true,
    });
    if (isConfirmed)
      showResult(await deletePaymentMethod({ methodId: card.id }), t("methods.deleted"));
  }

  return (card) => {
    const [autopayAccountId] = card.autopayAccountIds;
    const defaultAction = {
      label: t("methods.makeDefault"),
      icon: Star,
      onPress: () => makeDefault(card),
    };
    const deleteAction = {
      label: t("methods.delete"),
      icon: Trash,
      isDestructive: true,
      onPress: () => (autopayAccountId ? explainAutopayBlock(autopayAccountId) : deleteCard(card)),
    };
    return card.isDefault || card.status !== "usable"
      ? [deleteAction]
      : [defaultAction, deleteAction];
  };
}
