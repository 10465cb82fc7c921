import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSelectedAccount } from "@/shared/api/use-accounts";
import { ChipGroup } from "@/shared/components";

/** Switches the account that the tabs show. It renders nothing for a user with one account. */
export function AccountChips(): ReactElement | null {
  const { t } = useTranslation();
  const { account, accounts, selectAccount } = useSelectedAccount();
  if (accounts.length < 2) return null;

  return (
    <ChipGroup
      label={t("tabs.account")}
      value={account?.id}
      onChange={selectAccount}
      options={accounts.map(({ id, programType, accountNumber }) => ({
        value: id,
        label: `${t(`programTypes.${programType}`)} · ${accountNumber.slice(-4)}`,
      }))}
    />
  );
}
