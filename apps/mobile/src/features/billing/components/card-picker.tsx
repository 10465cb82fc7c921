import CreditCard from "lucide-react-native/icons/credit-card";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListPaymentMethodsQuery } from "@/shared/api/generated";
import { ListRow, QueryState, SelectSheet, SkeletonRows } from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { describeCard, formatCardName } from "../lib/card-text";
import type { CardChoice } from "../lib/use-card-choice";

/** The chosen card as a row, and the sheet in which to choose or add another. */
export function CardPicker({ choice }: { choice: CardChoice }): ReactElement {
  const { t } = useTranslation("billing");
  const query = useListPaymentMethodsQuery();
  const isOnline = useIsOnline();
  const { card, setIsPickerOpen } = choice;

  const addRow = (
    <ListRow
      icon={Plus}
      tone="primary"
      title={t("methods.add")}
      isDisabled={!isOnline}
      onPress={() => {
        setIsPickerOpen(false);
        return choice.addCard();
      }}
    />
  );

  return (
    <QueryState query={query} skeleton={<SkeletonRows count={1} />}>
      {({ items }) => (
        <>
          {card ? (
            <ListRow
              icon={CreditCard}
              tone={card.status === "usable" ? "neutral" : "danger"}
              title={formatCardName(card, t)}
              subtitle={describeCard(card, t)}
              actionLabel={t("change")}
              onPress={() => {
                setIsPickerOpen(true);
              }}
            />
          ) : (
            addRow
          )}
          <SelectSheet
            title={t("card.choose")}
            isOpen={choice.isPickerOpen}
            onClose={() => {
              setIsPickerOpen(false);
            }}
            options={items.map((item) => ({
              value: item.id,
              icon: CreditCard,
              label: formatCardName(item, t),
              subtitle: describeCard(item, t),
              isDisabled: item.status !== "usable",
            }))}
            value={card?.id}
            onChange={choice.selectCard}
          >
            {addRow}
          </SelectSheet>
        </>
      )}
    </QueryState>
  );
}
