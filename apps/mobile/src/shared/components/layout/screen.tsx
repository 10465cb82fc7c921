import { type PropsWithChildren, type ReactElement, useState } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { ScreenFrame, type ScreenFrameProps } from "./screen-frame";
import { useContentPadding } from "./use-insets";
import { useRefreshControl } from "./use-refresh-control";
import { useScrollTracking } from "./use-scroll-tracking";

interface ScreenProps extends PropsWithChildren<ScreenFrameProps> {
  onRefresh?: () => unknown;
  isScrollable?: boolean;
}

// Leaves room under the focused input for its hint or error.
const FIELD_CLEARANCE = 48;

export function Screen({
  onRefresh,
  isScrollable = true,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const padding = useContentPadding(frameProps.variant, Boolean(frameProps.footer));
  const refreshControl = useRefreshControl(onRefresh);
  const { isScrolled, scrollProps } = useScrollTracking<KeyboardAwareScrollViewRef>();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame
      {...frameProps}
      isBodyScrolled={isScrollable && isScrolled}
      isBodyKeyboardAware={isScrollable}
      onFooterLayout={setFooterHeight}
    >
      {isScrollable ? (
        <KeyboardAwareScrollView
          {...scrollProps}
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          contentContainerStyle={{ flexGrow: 1 }}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          <View className="grow gap-4" style={padding}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1 gap-4" style={padding}>
          {children}
        </View>
      )}
    </ScreenFrame>
  );
}
