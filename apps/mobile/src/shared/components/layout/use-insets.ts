import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/shared/theme";

export const TAB_BAR_HEIGHT = 72;

const MIN_BOTTOM_INSET = 16;
const CONTENT_GAP = 16;

/** The distance to keep from the bottom edge: the home indicator, and the tab bar on a tab. */
export function useBottomInset(variant: "stack" | "tab" = "stack"): number {
  const bottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
  return variant === "tab" ? bottom + TAB_BAR_HEIGHT + CONTENT_GAP : bottom;
}

export function useContentPadding(
  variant: "stack" | "tab" | undefined,
  hasFooter: boolean,
): ViewStyle {
  const bottomInset = useBottomInset(variant);
  return {
    paddingHorizontal: spacing.gutter,
    paddingTop: 8,
    paddingBottom: hasFooter ? CONTENT_GAP : bottomInset,
  };
}
