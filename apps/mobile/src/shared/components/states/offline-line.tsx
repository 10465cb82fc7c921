import { isToday } from "date-fns/isToday";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormatters } from "@/shared/lib/use-formatters";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { Icon } from "../content/icon";
import { Text } from "../content/text";

interface OfflineLineProps {
  /** When the data on screen was fetched, in epoch milliseconds. */
  updatedAt?: number;
  /** Replaces the whole line. */
  message?: string;
}

export function OfflineLine({ updatedAt, message }: OfflineLineProps): ReactElement | null {
  const { t } = useTranslation("ui");
  const { formatInstant } = useFormatters();
  if (useIsOnline()) return null;

  const defaultMessage = updatedAt
    ? t("offlineSince", {
        time: formatInstant(updatedAt, isToday(updatedAt) ? "time" : "dateTime"),
      })
    : t("offline");

  return (
    <View role="status" className="flex-row items-center justify-center gap-1.5">
      <Icon icon={WifiOff} size={15} tone="secondary" />
      <Text variant="label" tone="secondary" className="shrink">
        {message ?? defaultMessage}
      </Text>
    </View>
  );
}
