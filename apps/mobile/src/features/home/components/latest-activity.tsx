import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LedgerRow } from "@/features/billing";
import type { HomeAccount } from "@/shared/api/generated";
import { Section } from "@/shared/components";

export function LatestActivity({ account }: { account: HomeAccount }): ReactElement | null {
  const { t } = useTranslation("home");
  const { latestEntries } = account.billing;
  if (latestEntries.length === 0) return null;

  const openBalance = () =>
    router.navigate({ pathname: "/balance", params: { accountId: account.id } });
  return (
    <Section
      title={t("activity.title")}
      action={{ label: t("activity.viewAll"), onPress: openBalance }}
    >
      {latestEntries.map((entry) => (
        <LedgerRow key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}
