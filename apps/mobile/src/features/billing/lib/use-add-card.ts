import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { getErrorCode } from "@/shared/api/errors";
import { type PaymentMethodRead, useCreatePaymentMethodMutation } from "@/shared/api/generated";
import { useToast } from "@/shared/components";
import { useAppDispatch } from "@/shared/store/hooks";

import { openCardPage, takeInterruptedSessionId } from "./card-page";
import { formatCardName } from "./card-text";

/** Only the server knows a session's result: the page can be closed after the card was entered. */
function useSaveCard(): (sessionId: string) => Promise<PaymentMethodRead | undefined> {
  const { t } = useTranslation("billing");
  const toast = useToast();
  const [createPaymentMethod] = useCreatePaymentMethodMutation();

  return async (sessionId) => {
    const { data: card, error } = await createPaymentMethod({ paymentMethodCreate: { sessionId } });
    if (card) toast.showSuccess(t("methods.added", { card: formatCardName(card, t) }));
    else if (getErrorCode(error) !== "card_not_entered") toast.showRequestError(error);
    return card;
  };
}

/** Returns a function that opens the processor's card page and resolves to the card it saved. */
export function useAddCard(): () => Promise<PaymentMethodRead | undefined> {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const saveCard = useSaveCard();

  return async () => {
    try {
      return await saveCard(await dispatch(openCardPage()));
    } catch (error) {
      toast.showRequestError(error);
      return undefined;
    }
  };
}

/** At launch, saves the card from a page that was open when the system ended the app. */
export function useCardEntryResumption(): void {
  const dispatch = useAppDispatch();
  const saveCard = useEffectEvent(useSaveCard());

  useEffect(() => {
    const sessionId = dispatch(takeInterruptedSessionId());
    if (sessionId) void saveCard(sessionId);
  }, [dispatch]);
}
