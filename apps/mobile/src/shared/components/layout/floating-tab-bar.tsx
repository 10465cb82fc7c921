import type { Tabs } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { shadows } from "@/shared/theme";

import { Icon } from "../content/icon";
import { Text } from "../content/text";
import { Touchable } from "../controls/touchable";
import { haptics } from "../haptics";
import type { IconComponent } from "../types";
import { TAB_BAR_HEIGHT, useBottomInset } from "./use-insets";

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>["tabBar"]>>[0];

const ICON_SIZE = 22;
const COMPACT_WIDTH = 375;

export function createTabIcon(icon: IconComponent): (props: { focused: boolean }) => ReactElement {
  return function TabIcon({ focused }) {
    return <Icon icon={icon} size={ICON_SIZE} tone={focused ? "primary" : "secondary"} />;
  };
}

export function FloatingTabBar({ state, descriptors, navigation }: TabBarProps): ReactElement {
  const bottom = useBottomInset();
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;

  function selectTab(route: (typeof state.routes)[number]): void {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (event.defaultPrevented) return;
    haptics.playSelection();
    navigation.navigate(route.name);
  }

  return (
    <>
      {/* Hides the rows that would otherwise scroll past under the bar. */}
      <View
        className="absolute bottom-0 w-full bg-background"
        style={{ height: bottom + TAB_BAR_HEIGHT / 2 }}
      />
      <View
        role="tablist"
        className={`absolute flex-row rounded-full border border-divider bg-surface px-2 ${isCompact ? "left-1.5 right-1.5" : "left-4 right-4"}`}
        style={{ bottom, height: TAB_BAR_HEIGHT, boxShadow: shadows.floating }}
      >
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={options?.title}
              className="shrink grow items-center justify-center gap-0.5"
              onPress={() => {
                selectTab(route);
              }}
            >
              <View
                className={`h-8 w-12 items-center justify-center overflow-hidden rounded-md ${isSelected ? "bg-primary-soft" : "bg-transparent"}`}
              >
                {options?.tabBarIcon?.({ focused: isSelected, color: "", size: ICON_SIZE })}
              </View>
              <Text
                variant="meta"
                tone={isSelected ? "default" : "secondary"}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {options?.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
