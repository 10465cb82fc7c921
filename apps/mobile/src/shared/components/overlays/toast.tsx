import { createToastHook } from "@gluestack-ui/toast";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { Platform, useWindowDimensions, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useErrorMessage } from "@/shared/api/errors";
import { shadows, spacing } from "@/shared/theme";

import { Icon } from "../content/icon";
import { Text } from "../content/text";
import { haptics } from "../haptics";
import { useAnnouncement } from "../use-announcement";

const TOP_GAP = 4;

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

/** Lies over the header row, whose buttons stay usable through it. */
function ToastFrame({ children }: PropsWithChildren): ReactElement {
  return <View style={{ pointerEvents: "none" }}>{children}</View>;
}

const useGluestackToast = createToastHook(ToastAnimation, ToastFrame);

interface ToastActions {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
  /** Shows the server's refusal, or the cause of a request that got no answer. */
  showRequestError: (error: unknown) => void;
}

export function useToast(): ToastActions {
  const toast = useGluestackToast();
  const getErrorMessage = useErrorMessage();

  function showToast({ kind, message }: ToastProps): void {
    kinds[kind].playHaptic();
    toast.closeAll();
    toast.show({
      placement: "top",
      // gluestack never cancels its own timer, so the toast keeps one that ends with it.
      duration: null,
      render: ({ id }) => <Toast kind={kind} message={message} onExpire={() => toast.close(id)} />,
    });
  }

  return {
    showSuccess: (message) => {
      showToast({ kind: "success", message });
    },
    showError: (message) => {
      showToast({ kind: "danger", message });
    },
    showRequestError: (error) => {
      showToast({ kind: "danger", message: getErrorMessage(error) });
    },
  };
}

function Toast({ kind, message, onExpire }: ToastProps & { onExpire: () => void }): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // gluestack clears the status bar with React Native's SafeAreaView, which does nothing on Android.
  const marginTop = TOP_GAP + (Platform.OS === "android" ? insets.top : 0);
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onExpire, kinds[kind].durationMs);
    return () => clearTimeout(timer);
  }, [kind, onExpire]);

  // It is wider than the screen's content, so that no part of the header shows beside it.
  return (
    <View
      role="alert"
      className="flex-row items-center gap-2.5 rounded-lg border border-divider bg-surface px-4 py-3"
      style={{ marginTop, width: width - spacing.gutter, boxShadow: shadows.floating }}
    >
      <Icon icon={kinds[kind].icon} tone={kind} />
      <Text variant="bodyMedium" className="shrink">
        {message}
      </Text>
    </View>
  );
}
