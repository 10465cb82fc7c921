import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useThemeColors } from "@/shared/theme";

import { useBusyHandler } from "../use-busy-handler";

/** The indicator follows the pull only, so background refetches stay silent. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  const { isBusy, runHandler } = useBusyHandler(() => Promise.resolve(onRefresh?.()));
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isBusy}
      onRefresh={runHandler}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
