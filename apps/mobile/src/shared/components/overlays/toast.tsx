import { createToastHook } from "@gluestack-ui/toast";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { PropsWithChildren, ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { shadows, spacing } from "@/shared/theme";

import { Icon } from "../content/icon";
import { Text } from "../content/text";
import { haptics } from "../haptics";
import { useAnnouncement } from "../use-announcement";

const kinds = {
  success: { icon: CircleCheck, durationMs: 3000, playHaptic: haptics.playSuccess },
  danger: { icon: CircleAlert, durationMs: 6000, playHaptic: haptics.playError },
};

interface ToastProps {
  kind: keyof typeof kinds;
  message: string;
}

function ToastAnimation({ children }: PropsWithChildren): ReactElement {
  return <Animated.View entering={FadeIn}>{children}</Animated.View>;
}

const useGluestackToast = createToastHook(ToastAnimation, View);

export function useToast(): Record<"showSuccess" | "showError", (message: string) => void> {
  const toast = useGluestackToast();

  function showToast({ kind, message }: ToastProps): void {
    kinds[kind].playHaptic();
    toast.show({
      placement: "top",
      duration: kinds[kind].durationMs,
      render: () => <Toast kind={kind} message={message} />,
    });
  }

  return {
    showSuccess: (message) => {
      showToast({ kind: "success", message });
    },
    showError: (message) => {
      showToast({ kind: "danger", message });
    },
  };
}

function Toast({ kind, message }: ToastProps): ReactElement {
  const { width } = useWindowDimensions();
  useAnnouncement(message);
  return (
    <View
      role="alert"
      className="mt-14 flex-row items-center gap-2.5 rounded-lg border border-divider bg-surface px-4 py-3"
      style={{ maxWidth: width - 2 * spacing.gutter, boxShadow: shadows.floating }}
    >
      <Icon icon={kinds[kind].icon} tone={kind} />
      <Text variant="bodyMedium" className="shrink">
        {message}
      </Text>
    </View>
  );
}
