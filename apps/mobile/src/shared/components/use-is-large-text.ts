import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.5;

/** Whether the system text size is so large that text side by side must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
