import { openSettings } from "expo-linking";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/shared/components";

import { usePushPermissionQuery, useRequestPushPermissionMutation } from "../lib/push-api";

interface PushPromptProps {
  /** After a denial, links to the phone's settings instead of rendering nothing. */
  isShownWhenDenied?: boolean;
}

/** Explains why to allow notifications before the system asks. Renders nothing once allowed. */
export function PushPrompt({ isShownWhenDenied = false }: PushPromptProps): ReactElement | null {
  const { t } = useTranslation("inbox");
  const { data: permission = "granted" } = usePushPermissionQuery(undefined);
  const [requestPermission] = useRequestPushPermissionMutation();

  const isDenied = permission === "denied";
  if (permission === "granted" || (isDenied && !isShownWhenDenied)) return null;

  return (
    <Banner
      tone={isDenied ? "neutral" : "primary"}
      icon={isDenied ? BellOff : BellRing}
      title={t(`push.${permission}.title`)}
      message={t(`push.${permission}.message`)}
      action={{
        label: t(`push.${permission}.action`),
        onPress: () => (isDenied ? openSettings() : requestPermission(undefined)),
      }}
    />
  );
}
