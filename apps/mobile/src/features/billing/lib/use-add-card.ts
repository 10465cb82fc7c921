import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";

import { showSystemScreen } from "@/shared/lib/system-screens";
import { getErrorCode } from "@/shared/api/errors";
import {
  type PaymentMethodRead,
  useCreateCardSessionMutation,
  useCreatePaymentMethodMutation,
} from "@/shared/api/generated";
import { useToast } from "@/shared/components";

import { formatCardName } from "./card-text";

/** Returns a function that opens the processor's card page and resolves to the card it saved. */
export function useAddCard(): () => Promise<PaymentMethodRead | undefined> {
  const { t } = useTranslation("billing");
  const toast = useToast();
  const [createCardSession] = useCreateCardSessionMutation();
  const [createPaymentMethod] = useCreatePaymentMethodMutation();

  return async () => {
    try {
      const returnUrl = createURL("/card-return");
      const session = await createCardSession({ cardSessionCreate: { returnUrl } }).unwrap();
      // An ephemeral session spares the client iOS's "wants to sign in" prompt.
      await showSystemScreen(() =>
        openAuthSessionAsync(session.url, returnUrl, { preferEphemeralSession: true }),
      );
      // Only the server knows the result: the page can be closed after the card was saved.
      const card = await createPaymentMethod({
        paymentMethodCreate: { sessionId: session.id },
      }).unwrap();
      toast.showSuccess(t("methods.added", { card: formatCardName(card, t) }));
      return card;
    } catch (error) {
      if (getErrorCode(error) !== "card_not_entered") toast.showRequestError(error);
      return undefined;
    }
  };
}
