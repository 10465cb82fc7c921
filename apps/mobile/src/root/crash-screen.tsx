import * as SplashScreen from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, HelpLine } from "@/shared/components";
import { useAppDispatch } from "@/shared/store/hooks";
import { discardQueryCache } from "@/shared/store/session-thunks";

/** Drawn outside the router, so it cannot use `Screen`. */
export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  useEffect(() => SplashScreen.hide(), []);

  // A stored response that a screen cannot draw would crash every retry and every launch.
  function retry(): Promise<void> {
    return dispatch(discardQueryCache()).then(onRetry, onRetry);
  }

  return (
    <View className="flex-1 justify-center bg-background px-gutter">
      <View>
        <EmptyState
          icon={TriangleAlert}
          title={t("crash.title")}
          message={t("crash.message")}
          action={{ label: t("actions.retry"), onPress: retry }}
        />
        <HelpLine />
      </View>
    </View>
  );
}
