import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAvoidingView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ProgressBar } from "../content/progress-bar";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";
import { useBottomInset } from "./use-insets";

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** From 0 to 1; draws a bar under the header. */
  progress?: number;
  footer?: ReactNode;
}

interface BodyProps {
  /** Draws a divider under the header, where the body is cut off. */
  isBodyScrolled: boolean;
  /** The body scrolls clear of the keyboard by itself, so only the footer moves. */
  isBodyKeyboardAware?: boolean;
  onFooterLayout?: (height: number) => void;
}

const KEYBOARD_GAP = 12;

/** The header, the pinned footer and the keyboard avoidance around a screen's body. */
export function ScreenFrame({
  progress,
  footer,
  isBodyScrolled,
  isBodyKeyboardAware = false,
  onFooterLayout,
  children,
  ...headerProps
}: PropsWithChildren<ScreenFrameProps & BodyProps>): ReactElement {
  const { t } = useTranslation("ui");
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset(headerProps.variant);
  // The keyboard covers the bottom inset, so only a small gap is kept above it.
  const coveredHeight = footer ? bottomInset - KEYBOARD_GAP : 0;

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!isBodyKeyboardAware}
        keyboardVerticalOffset={-coveredHeight}
        style={{ flex: 1 }}
      >
        <ScreenHeader {...headerProps} />
        {progress !== undefined && (
          <View className="px-gutter pb-2">
            <ProgressBar value={progress} label={t("progress")} />
          </View>
        )}
        <View
          className={`flex-1 border-t ${isBodyScrolled ? "border-divider" : "border-transparent"}`}
        >
          {children}
        </View>
        {footer ? (
          <KeyboardStickyView enabled={isBodyKeyboardAware} offset={{ opened: coveredHeight }}>
            <View
              className="gap-2.5 bg-background px-gutter pt-3"
              style={{ paddingBottom: bottomInset }}
              onLayout={({ nativeEvent }) => onFooterLayout?.(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
