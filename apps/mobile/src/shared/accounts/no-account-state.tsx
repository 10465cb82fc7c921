import { router } from "expo-router";
import Signpost from "lucide-react-native/icons/signpost";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAccounts } from "@/shared/api/use-accounts";
import { Button, EmptyState } from "@/shared/components";

interface NoAccountStateProps {
  /** The account that the route names. Without it, the user has no account at all. */
  routeAccountId?: string;
}

/** Replaces the content of a screen that has no account to show. */
export function NoAccountState({ routeAccountId }: NoAccountStateProps): ReactElement {
  const { t } = useTranslation();
  const { query } = useAccounts();
  const isEnrolling = query.data?.items.some(({ status }) => status === "enrolling");

  if (routeAccountId) {
    return (
      <EmptyState
        icon={Signpost}
        title={t("noAccount.notLinkedTitle")}
        message={t("noAccount.notLinkedMessage")}
        action={{ label: t("noAccount.goHome"), onPress: () => router.navigate("/home") }}
      />
    );
  }
  return (
    <EmptyState icon={Signpost} title={t("noAccount.title")} message={t("noAccount.message")}>
      <View className="mt-2 gap-2.5 self-stretch">
        <Button
          label={t(isEnrolling ? "noAccount.resume" : "noAccount.enroll")}
          onPress={() => router.navigate("/enroll")}
        />
        <Button
          variant="secondary"
          label={t("noAccount.link")}
          onPress={() => router.navigate("/link-account")}
        />
      </View>
    </EmptyState>
  );
}
