import type { ReactElement } from "react";

import { Text } from "@/shared/components";

import { useAccountLabel } from "./use-account-label";

export function AccountCaption({ accountId }: { accountId: string }): ReactElement | null {
  const label = useAccountLabel(accountId);
  if (!label) return null;
  return (
    <Text variant="label" tone="secondary" className="text-center">
      {label}
    </Text>
  );
}
