import * as SplashScreen from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, HelpLine } from "@/shared/components";

/** Drawn outside the router, so it cannot use `Screen`. */
export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();

  useEffect(() => SplashScreen.hide(), []);

  return (
    <View className="flex-1 justify-center bg-background px-gutter">
      <View>
        <EmptyState
          icon={TriangleAlert}
          title={t("crash.title")}
          message={t("crash.message")}
          action={{ label: t("actions.retry"), onPress: onRetry }}
        />
        <HelpLine />
      </View>
    </View>
  );
}
