import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useSelectedAccount } from "@/shared/api/use-accounts";
import { Chip, RadioGroup } from "@/shared/components";
import { spacing } from "@/shared/theme";

/** Switches the account that the tabs show. It renders nothing for a user with one account. */
export function AccountChips(): ReactElement | null {
  const { t } = useTranslation();
  const { account, accounts, selectAccount } = useSelectedAccount();
  const scrollRef = useRef<ScrollView>(null);
  if (accounts.length < 2) return null;

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -spacing.gutter }}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter }}
    >
      <RadioGroup label={t("tabs.account")} className="flex-row gap-2">
        {accounts.map(({ id, programType, accountNumber }) => (
          <View
            key={id}
            onLayout={({ nativeEvent: { layout } }) => {
              if (id === account?.id) scrollRef.current?.scrollTo({ x: layout.x, animated: false });
            }}
          >
            <Chip
              label={`${t(`shortProgramTypes.${programType}`)} · ${accountNumber.slice(-4)}`}
              isSelected={id === account?.id}
              onPress={() => selectAccount(id)}
            />
          </View>
        ))}
      </RadioGroup>
    </ScrollView>
  );
}
