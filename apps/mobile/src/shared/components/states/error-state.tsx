import CloudAlert from "lucide-react-native/icons/cloud-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/shared/api/errors";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { useAnnouncement } from "../use-announcement";
import { EmptyState } from "./empty-state";
import { HelpLine } from "./help-line";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation("ui");
  const { t: tCommon } = useTranslation();
  const isOnline = useIsOnline();
  const message = useErrorMessage()(error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOnline ? CloudAlert : WifiOff}
      tone="warning"
      title={t(isOnline ? "errorTitle" : "offlineTitle")}
      message={message}
      action={{ label: tCommon("actions.retry"), onPress: onRetry }}
    >
      <HelpLine />
    </EmptyState>
  );
}
