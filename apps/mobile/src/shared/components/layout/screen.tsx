import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { ScreenFrame, type ScreenFrameProps } from "./screen-frame";
import { useContentPadding } from "./use-insets";
import { useRefreshControl } from "./use-refresh-control";

interface ScreenProps extends PropsWithChildren<ScreenFrameProps> {
  onRefresh?: () => unknown;
  isScrollable?: boolean;
}

export function Screen({
  onRefresh,
  isScrollable = true,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const padding = useContentPadding(frameProps.variant, Boolean(frameProps.footer));
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScreenFrame {...frameProps}>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={{ flexGrow: 1 }}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          <View className="grow gap-4" style={padding}>
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className="flex-1 gap-4" style={padding}>
          {children}
        </View>
      )}
    </ScreenFrame>
  );
}
