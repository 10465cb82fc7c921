import { useState } from "react";

import { type PaymentMethodRead, useListPaymentMethodsQuery } from "@/shared/api/generated";

import { useAddCard } from "./use-add-card";

export interface CardChoice {
  /** Undefined while the cards load, and when none can be charged. */
  card: PaymentMethodRead | undefined;
  selectCard: (cardId: string) => void;
  addCard: () => Promise<void>;
  isPickerOpen: boolean;
  setIsPickerOpen: (isOpen: boolean) => void;
}

/** The card to charge: the one selected, else `savedCardId`, else the first that is usable. */
export function useCardChoice(savedCardId?: string | null): CardChoice {
  const cards = useListPaymentMethodsQuery().data?.items ?? [];
  const addCard = useAddCard();
  const [selectedCardId, setSelectedCardId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const cardId = selectedCardId ?? savedCardId;

  return {
    // No fallback for a named card: another one must never be charged in its place.
    card: cards.find((card) => (cardId ? card.id === cardId : card.status === "usable")),
    selectCard: setSelectedCardId,
    addCard: async () => {
      const card = await addCard();
      if (card) setSelectedCardId(card.id);
    },
    isPickerOpen,
    setIsPickerOpen,
  };
}
