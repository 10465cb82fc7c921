import LockOpen from "lucide-react-native/icons/lock-open";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, View } from "react-native";

import { BrandMark, Button, HelpLine, Screen, Text } from "@/shared/components";
import { useAndroidBack } from "@/shared/lib/use-android-back";

export function LockCover({ onUnlock }: { onUnlock: () => Promise<void> }): ReactElement {
  const { t } = useTranslation("privacy");
  useAndroidBack(() => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View className="absolute inset-0">
      <Screen
        leading="none"
        footer={
          <>
            <Button icon={LockOpen} label={t("lock.unlock")} onPress={onUnlock} />
            <HelpLine />
          </>
        }
      >
        <View className="grow items-center justify-center gap-2 pb-12">
          <BrandMark size={72} />
          <Text variant="title" className="mt-3 text-center">
            {t("lock.locked")}
          </Text>
          <Text tone="secondary" className="text-center">
            {t("lock.description")}
          </Text>
        </View>
      </Screen>
    </View>
  );
}
