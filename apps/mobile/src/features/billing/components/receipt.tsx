import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Share from "lucide-react-native/icons/share";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useShareFile } from "@/shared/api/file-transfer";
import type { PaymentDetail } from "@/shared/api/generated";
import { Banner, Button, goBack, ResultView, Screen, useToast } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";

import { isCodeValid } from "../lib/unlock-code";
import { PaymentFacts } from "./payment-facts";

export function Receipt({ payment }: { payment: PaymentDetail }): ReactElement {
  const { t } = useTranslation(["billing", "common"]);
  const shareFile = useShareFile();
  const toast = useToast();
  const isRefunded = payment.status === "refunded";

  async function shareReceipt(): Promise<void> {
    const { error } = await shareFile({
      path: `/payments/${payment.id}/receipt`,
      fileName: `milepost-${payment.confirmationNumber}.pdf`,
      mimeType: "application/pdf",
    });
    if (error) toast.showRequestError(error);
  }

  return (
    <Screen
      title={t("receipt.title")}
      leading="close"
      footer={
        <>
          <Button
            variant="secondary"
            icon={Share}
            label={t("receipt.share")}
            onPress={shareReceipt}
          />
          <Button label={t("common:actions.done")} onPress={goBack} />
        </>
      }
    >
      <ResultView
        status={isRefunded ? "neutral" : "success"}
        icon={isRefunded ? Undo2 : undefined}
        title={t(isRefunded ? "receipt.refunded" : "receipt.received")}
        amount={formatMoney(payment.amountCents)}
      >
        <PaymentFacts payment={payment} />
        {isCodeValid(payment.unlockCode) && (
          <Banner
            tone="primary"
            icon={KeyRound}
            title={t("receipt.viewCode")}
            onPress={() => {
              router.navigate({
                pathname: "/unlock-code",
                params: { accountId: payment.accountId },
              });
            }}
          />
        )}
      </ResultView>
    </Screen>
  );
}
