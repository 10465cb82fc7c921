import { router } from "expo-router";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { HomeAccount } from "@/shared/api/generated";
import { AnimatedAmount, Badge, Text, Touchable } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";
import { useCurrentMinute } from "@/shared/lib/use-current-minute";
import { useFormatters } from "@/shared/lib/use-formatters";

import { isBalanceOverdue } from "../lib/schedule";

function DueDateBadge({ account }: { account: HomeAccount }): ReactElement | null {
  const { t } = useTranslation("home");
  const { formatDate } = useFormatters();
  const now = useCurrentMinute();
  if (account.nextDueDate === null) return null;

  const date = formatDate(account.nextDueDate, "short");
  if (account.balanceCents <= 0) return <Badge label={t("balance.nextOn", { date })} />;
  if (isBalanceOverdue(account, now)) {
    return <Badge tone="warning" label={t("balance.overdue", { date })} />;
  }
  return <Badge label={t("balance.dueOn", { date })} />;
}

function getTitleKey(balanceCents: number): "due" | "credit" | "paid" {
  if (balanceCents > 0) return "due";
  return balanceCents < 0 ? "credit" : "paid";
}

export function BalanceSummary({ account }: { account: HomeAccount }): ReactElement {
  const { t } = useTranslation("home");
  const params = { accountId: account.id };
  const title = t(`balance.${getTitleKey(account.balanceCents)}`);
  const cents = Math.abs(account.balanceCents);
  const isAutopayOn = account.billing.autopay.enabled;

  return (
    <View className="items-center">
      <Touchable
        className="items-center"
        aria-label={t("balance.label", { title, amount: formatMoney(cents) })}
        onPress={() => router.navigate({ pathname: "/balance", params })}
      >
        <Text variant="bodyMedium" tone="secondary">
          {title}
        </Text>
        <AnimatedAmount key={account.id} cents={cents} />
      </Touchable>
      <View className="-my-1.5 min-h-11 flex-row flex-wrap content-center items-center justify-center gap-x-2">
        <View>
          <DueDateBadge account={account} />
        </View>
        {account.status !== "closed" && (
          <Touchable
            className="min-h-11 justify-center"
            onPress={() => router.navigate({ pathname: "/autopay", params })}
          >
            <Badge
              icon={Repeat}
              tone={isAutopayOn ? "success" : "neutral"}
              label={t(isAutopayOn ? "balance.autopayOn" : "balance.autopayOff")}
            />
          </Touchable>
        )}
      </View>
    </View>
  );
}
