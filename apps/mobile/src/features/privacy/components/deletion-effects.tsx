import CreditCard from "lucide-react-native/icons/credit-card";
import Eraser from "lucide-react-native/icons/eraser";
import LogOut from "lucide-react-native/icons/log-out";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Scale from "lucide-react-native/icons/scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DeletionSummary } from "@/shared/api/generated";
import { ListRow, Section } from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";

export function DeletionEffects({ summary }: { summary: DeletionSummary }): ReactElement {
  const { t } = useTranslation("privacy");
  const { formatDate } = useFormatters();
  const { requestedAt, erasesOn, retainedAccounts, hasPaymentRecords } = summary;

  return (
    <>
      {requestedAt === null && (
        <Section title={t("deletion.now")}>
          <ListRow
            icon={LogOut}
            title={t("deletion.signOut.title")}
            subtitle={t("deletion.signOut.detail")}
          />
          <ListRow
            icon={CreditCard}
            title={t("deletion.billing.title")}
            subtitle={t("deletion.billing.detail")}
          />
        </Section>
      )}
      <Section title={t("deletion.later", { date: formatDate(erasesOn, "long") })}>
        <ListRow
          icon={Eraser}
          title={t("deletion.erasure.title")}
          subtitle={t("deletion.erasure.detail")}
        />
      </Section>
      {(retainedAccounts.length > 0 || hasPaymentRecords) && (
        <Section title={t("deletion.kept")}>
          {retainedAccounts.map(({ id, accountNumber, reason }) => (
            <ListRow
              key={id}
              icon={Scale}
              tone="warning"
              title={t("deletion.account", { number: accountNumber })}
              subtitle={t(`deletion.reasons.${reason}`)}
            />
          ))}
          {hasPaymentRecords && (
            <ListRow
              icon={ReceiptText}
              title={t("deletion.payments.title")}
              subtitle={t("deletion.payments.detail")}
            />
          )}
        </Section>
      )}
    </>
  );
}
