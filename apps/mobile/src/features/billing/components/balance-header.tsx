import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AccountRead } from "@/shared/api/generated";
import { Button, Icon, Text, Touchable } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";
import { useFormatters } from "@/shared/lib/use-formatters";
import { useIsOnline } from "@/shared/lib/use-is-online";

/** The balance, which opens its charges, beside the button that pays it. */
export function BalanceHeader({ account }: { account: AccountRead }): ReactElement {
  const { t } = useTranslation("billing");
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const { balanceCents, nextDueDate } = account;
  const params = { accountId: account.id };
  const dueDate = balanceCents > 0 && nextDueDate && formatDate(nextDueDate, "short");

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-3">
      <Touchable className="grow" onPress={() => router.navigate({ pathname: "/balance", params })}>
        <Text variant="label" tone="secondary">
          {t(balanceCents < 0 ? "balance.credit" : "balance.due")}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="title" role={undefined}>
            {formatMoney(Math.abs(balanceCents))}
          </Text>
          <Icon icon={ChevronRight} size={18} tone="secondary" />
        </View>
        <Text variant="label" tone="secondary">
          {dueDate ? t("balance.dueOn", { date: dueDate }) : t("balance.hint")}
        </Text>
      </Touchable>
      {balanceCents > 0 && (
        <Button
          size="sm"
          label={t("balance.pay")}
          isDisabled={!isOnline}
          onPress={() => router.navigate({ pathname: "/pay", params })}
        />
      )}
    </View>
  );
}
