import { router } from "expo-router";
import Signpost from "lucide-react-native/icons/signpost";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState } from "@/shared/components";

export function NoAccount({ isEnrolling }: { isEnrolling: boolean }): ReactElement {
  const { t } = useTranslation("home");
  return (
    <>
      <EmptyState icon={Signpost} title={t("noAccount.title")} message={t("noAccount.message")} />
      <Button
        label={t(isEnrolling ? "switcher.resume" : "noAccount.enroll")}
        onPress={() => router.navigate("/enroll")}
      />
      <Button
        variant="secondary"
        label={t("noAccount.link")}
        onPress={() => router.navigate("/link-account")}
      />
    </>
  );
}
