import { router } from "expo-router";
import CreditCard from "lucide-react-native/icons/credit-card";
import KeyRound from "lucide-react-native/icons/key-round";
import MapPin from "lucide-react-native/icons/map-pin";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Upload from "lucide-react-native/icons/upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isCodeValid } from "@/features/billing";
import type { HomeAccount } from "@/shared/api/generated";
import { HelpLine, QuickAction, Text } from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";

export function QuickActions({ account }: { account: HomeAccount }): ReactElement {
  const { t } = useTranslation("home");
  const isOffline = !useIsOnline();
  const hasDevice =
    account.programType !== "checkin" && ["active", "suspended"].includes(account.status);
  const params = { accountId: account.id };

  return (
    <View className="gap-3">
      <View className="-mx-2 flex-row">
        <QuickAction
          isPrimary
          icon={CreditCard}
          label={t("actions.pay")}
          isDisabled={isOffline}
          onPress={() => router.navigate({ pathname: "/pay", params })}
        />
        {hasDevice && (
          <QuickAction
            icon={KeyRound}
            label={t("actions.unlockCode")}
            isDisabled={isOffline && !isCodeValid(account.billing.unlockCode)}
            onPress={() => router.navigate({ pathname: "/unlock-code", params })}
          />
        )}
        <QuickAction
          icon={Upload}
          label={t("actions.upload")}
          isDisabled={isOffline}
          onPress={() => router.navigate("/documents")}
        />
        <QuickAction
          icon={NotebookPen}
          label={t("actions.note")}
          onPress={() => router.navigate({ pathname: "/notes", params })}
        />
        <QuickAction
          icon={MapPin}
          label={t("actions.centers")}
          onPress={() => router.navigate("/centers")}
        />
      </View>
      {isOffline && (
        <View className="-mb-2">
          <Text variant="label" tone="secondary" className="text-center">
            {t("actions.offline")}
          </Text>
          <HelpLine />
        </View>
      )}
    </View>
  );
}
