import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text, Touchable } from "@/shared/components";
import { mapPalettes, useTheme } from "@/shared/theme";

import type { MapPin } from "../../lib/map/markers";
import type { Point } from "../../lib/map/projection";

const TARGET_SIZE = 44;

function Anchor({ position, children }: PropsWithChildren<{ position: Point }>): ReactElement {
  return (
    <View
      className="absolute h-11 w-11 items-center justify-center"
      style={{
        left: position.x - TARGET_SIZE / 2,
        top: position.y - TARGET_SIZE / 2,
        pointerEvents: "box-none",
      }}
    >
      {children}
    </View>
  );
}

interface PinMarkerProps {
  pin: MapPin;
  position: Point;
  isSelected: boolean;
  onPress: () => void;
}

export function PinMarker({ pin, position, isSelected, onPress }: PinMarkerProps): ReactElement {
  const { t } = useTranslation("centers");
  const pinClassName = isSelected ? "h-10 min-w-10 bg-primary" : "h-8 min-w-8 bg-foreground";
  return (
    <Anchor position={position}>
      <Touchable
        aria-label={t("map.pin", { number: pin.number, name: pin.name })}
        className="h-11 w-11 items-center justify-center"
        onPress={onPress}
      >
        <View
          className={`items-center justify-center rounded-full border-2 border-surface px-1 ${pinClassName}`}
        >
          <Text
            variant={isSelected ? "bodyStrong" : "labelStrong"}
            tone="onPrimary"
            maxFontSizeMultiplier={1.2}
          >
            {pin.number}
          </Text>
        </View>
      </Touchable>
    </Anchor>
  );
}

interface ClusterMarkerProps {
  pinCount: number;
  position: Point;
  onPress: () => void;
}

/** Outlined and with a multiplication sign, so that its count is not read as a pin's number. */
export function ClusterMarker({ pinCount, position, onPress }: ClusterMarkerProps): ReactElement {
  const { t } = useTranslation("centers");
  return (
    <Anchor position={position}>
      <Touchable
        aria-label={t("map.cluster", { count: pinCount })}
        className="h-11 min-w-11 items-center justify-center"
        onPress={onPress}
      >
        <View className="h-9 min-w-9 items-center justify-center rounded-full border-2 border-primary bg-primary-soft px-1">
          <Text variant="labelStrong" tone="primary" maxFontSizeMultiplier={1.2}>
            {t("map.clusterCount", { count: pinCount })}
          </Text>
        </View>
      </Touchable>
    </Anchor>
  );
}

export function OriginMarker({ position }: { position: Point }): ReactElement {
  const { position: backgroundColor } = mapPalettes[useTheme().scheme];
  return (
    <Anchor position={position}>
      <View className="absolute h-8 w-8 rounded-full opacity-20" style={{ backgroundColor }} />
      <View className="h-4 w-4 rounded-full border-2 border-inverse" style={{ backgroundColor }} />
    </Anchor>
  );
}
