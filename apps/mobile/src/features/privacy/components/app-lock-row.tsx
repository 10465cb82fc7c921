import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAdapters } from "@/shared/adapters/adapters";
import { Banner, SwitchRow } from "@/shared/components";
import { useDevicePreferences } from "@/shared/store/use-device-preferences";

export function AppLockRow(): ReactElement {
  const { t } = useTranslation("privacy");
  const { biometrics } = useAdapters();
  const { isAppLockEnabled, setPreferences } = useDevicePreferences();
  const [isUnavailable, setIsUnavailable] = useState(false);

  /** Asks in both directions: to prove that unlocking works, and so that no borrower disables it. */
  async function changeLock(isEnabled: boolean): Promise<void> {
    const result = await biometrics.authenticate(t("lock.confirmPrompt"));
    setIsUnavailable(result === "unavailable");
    if (result !== "refused")
      setPreferences({ isAppLockEnabled: isEnabled && result === "confirmed" });
  }

  return (
    <>
      <SwitchRow
        icon={LockKeyhole}
        title={t("lock.title")}
        subtitle={t("lock.subtitle")}
        value={isAppLockEnabled}
        onChange={changeLock}
      />
      {isUnavailable && (
        <View className="mt-3">
          <Banner tone="warning" message={t("lock.unavailable")} />
        </View>
      )}
    </>
  );
}
