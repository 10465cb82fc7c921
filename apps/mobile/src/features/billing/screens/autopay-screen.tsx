import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetAutopayQuery } from "@/shared/api/generated";
import { QueryState, Screen } from "@/shared/components";

import { AccountGate } from "../components/account-gate";
import { AutopaySettings } from "../components/autopay-settings";

export function AutopayScreen(): ReactElement {
  const { t } = useTranslation("billing");
  return (
    <AccountGate title={t("autopay.title")}>
      {(accountId) => <AccountAutopay accountId={accountId} />}
    </AccountGate>
  );
}

function AccountAutopay({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation("billing");
  const query = useGetAutopayQuery({ accountId });
  const autopay = query.currentData;

  if (autopay) {
    // The form starts over whenever the stored settings change.
    const key = [autopay.enabled, autopay.methodId, autopay.dayOfMonth, autopay.limitCents].join();
    return <AutopaySettings key={key} autopay={autopay} />;
  }
  return (
    <Screen title={t("autopay.title")}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
