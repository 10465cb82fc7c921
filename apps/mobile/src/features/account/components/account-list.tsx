import { router } from "expo-router";
import Link from "lucide-react-native/icons/link";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AccountStatus } from "@/shared/api/generated";
import { useSelectedAccount } from "@/shared/api/use-accounts";
import { Badge, ListRow, Section, SkeletonRows, type Tone } from "@/shared/components";
import { PROGRAM_ICONS } from "@/shared/lib/program-icons";

const STATUS_TONES: Record<AccountStatus, Tone> = {
  enrolling: "neutral",
  pending_install: "primary",
  active: "success",
  suspended: "danger",
  closed: "neutral",
};

export function AccountList(): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const { accounts, selectAccount, query } = useSelectedAccount();

  function openAccount(accountId: string): void {
    selectAccount(accountId);
    router.navigate("/home");
  }

  return (
    <Section title={t("menu.accounts")}>
      {query.isLoading && <SkeletonRows count={1} />}
      {accounts.map(({ id, programType, accountNumber, status }) => (
        <ListRow
          key={id}
          icon={PROGRAM_ICONS[programType]}
          tone="primary"
          title={t(`common:programTypes.${programType}`)}
          subtitle={t("menu.accountNumber", { number: accountNumber })}
          trailing={
            <Badge label={t(`common:accountStatuses.${status}`)} tone={STATUS_TONES[status]} />
          }
          onPress={() => openAccount(id)}
        />
      ))}
      {query.data && accounts.length === 0 && (
        <ListRow icon={Plus} title={t("menu.enroll")} onPress={() => router.navigate("/enroll")} />
      )}
      <ListRow
        icon={Link}
        title={t("menu.link")}
        onPress={() => router.navigate("/link-account")}
      />
    </Section>
  );
}
