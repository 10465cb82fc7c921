import { useTranslation } from "react-i18next";

import { useAccounts } from "@/shared/api/use-accounts";

/** Names the account for a client who has several; with one account there is nothing to tell apart. */
export function useAccountLabel(accountId: string): string | undefined {
  const { t } = useTranslation();
  const { accounts } = useAccounts();
  const account = accounts.find(({ id }) => id === accountId);
  return account && accounts.length > 1
    ? `${t(`programTypes.${account.programType}`)} · ${account.accountNumber}`
    : undefined;
}
