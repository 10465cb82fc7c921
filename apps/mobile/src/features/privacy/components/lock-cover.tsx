import LockOpen from "lucide-react-native/icons/lock-open";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BrandMark, Button, HelpLine, Text } from "@/shared/components";
import { useAndroidBack } from "@/shared/lib/use-android-back";

/** Drawn outside the router, so it cannot use `Screen`. */
export function LockCover({ onUnlock }: { onUnlock: () => Promise<void> }): ReactElement {
  const { t } = useTranslation("privacy");
  const { top, bottom } = useSafeAreaInsets();
  useAndroidBack(() => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      className="absolute inset-0 bg-background px-gutter"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <View className="grow items-center justify-center gap-2 py-8">
          <BrandMark size={72} />
          <Text variant="title" className="mt-3 text-center">
            {t("lock.locked")}
          </Text>
          <Text tone="secondary" className="text-center">
            {t("lock.description")}
          </Text>
        </View>
      </ScrollView>
      <View className="gap-2.5 py-3">
        <Button icon={LockOpen} label={t("lock.unlock")} onPress={onUnlock} />
        <HelpLine />
      </View>
    </View>
  );
}
