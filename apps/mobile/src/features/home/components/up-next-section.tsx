import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { HomeAccount } from "@/shared/api/generated";
import { ListRow, Section } from "@/shared/components";
import { PROGRAM_ICONS } from "@/shared/lib/program-icons";
import { useCurrentMinute } from "@/shared/lib/use-current-minute";

import { needsAttention } from "../lib/up-next";
import { useUpNextRows } from "../lib/use-up-next-rows";

interface UpNextSectionProps {
  account: HomeAccount;
  allAccounts: HomeAccount[];
  onSelectAccount: (accountId: string) => void;
}

export function UpNextSection({
  account,
  allAccounts,
  onSelectAccount,
}: UpNextSectionProps): ReactElement | null {
  const { t } = useTranslation("home");
  const now = useCurrentMinute();
  const rows = useUpNextRows(account);
  const otherAccounts = allAccounts.filter(
    (other) => other.id !== account.id && needsAttention(other, now),
  );

  const isEmpty = rows.length + otherAccounts.length === 0;
  const hasBalanceToPay = account.balanceCents > 0 && !account.billing.autopay.enabled;
  // "You're all set" would contradict the balance or the suspension banner above it.
  if (isEmpty && (hasBalanceToPay || account.status === "suspended")) return null;

  return (
    <Section title={t("upNext.title")}>
      {rows.map(({ href, ...row }, index) => (
        <ListRow key={index} {...row} onPress={() => router.navigate(href)} />
      ))}
      {otherAccounts.map(({ id, programType, accountNumber }) => (
        <ListRow
          key={id}
          icon={PROGRAM_ICONS[programType]}
          tone="warning"
          title={t("upNext.otherAccount")}
          subtitle={t("switcher.number", { number: accountNumber })}
          onPress={() => onSelectAccount(id)}
        />
      ))}
      {isEmpty && (
        <ListRow
          icon={Check}
          tone="success"
          title={t("upNext.emptyTitle")}
          subtitle={t("upNext.emptyMessage")}
        />
      )}
    </Section>
  );
}
