import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../content/text";
import { IconButton } from "../controls/icon-button";

const leadingIcons = { back: ChevronLeft, close: X };

export interface ScreenHeaderProps {
  title?: string;
  variant?: "stack" | "tab";
  leading?: "back" | "close" | "none";
  onLeadingPress?: () => void;
  /** Replaces the title and the leading button. */
  header?: ReactNode;
  headerRight?: ReactNode;
}

/** Returns to the previous screen, or to the start when a link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function ScreenHeader({
  title,
  variant = "stack",
  leading = "back",
  onLeadingPress = goBack,
  header,
  headerRight,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();

  if (header || variant === "tab") {
    return (
      <View className="min-h-14 flex-row items-center gap-2 pl-gutter pr-2.5">
        <View className="flex-1">{header ?? <Text variant="title">{title}</Text>}</View>
        {headerRight}
      </View>
    );
  }

  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2.5">
      <View className="min-w-11">
        {leading !== "none" && (
          <IconButton
            icon={leadingIcons[leading]}
            label={t(`actions.${leading}`)}
            onPress={onLeadingPress}
          />
        )}
      </View>
      <View className="flex-1">
        {title ? (
          <Text variant="section" className="text-center" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 items-end">{headerRight}</View>
    </View>
  );
}
