import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/shared/components";
import { mapPalettes, useTheme } from "@/shared/theme";

import type { Size } from "../../lib/map/camera";
import { useTileSet } from "../../lib/map/use-tile-set";
import { type MapContentProps, MapScene } from "./map-scene";

/** A map drawn from the tiles that ship with the app. It sends no request. */
export function MapView({
  className,
  ...contentProps
}: MapContentProps & { className: string }): ReactElement {
  const { t } = useTranslation("centers");
  const { land } = mapPalettes[useTheme().scheme];
  const { tileSet, hasFailed } = useTileSet();
  const [viewport, setViewport] = useState<Size>();

  return (
    <View
      role="group"
      aria-label={t("map.label")}
      className={`overflow-hidden rounded-lg ${className}`}
      style={{ backgroundColor: land }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another can report an empty layout.
        if (layout.width > 0) setViewport({ width: layout.width, height: layout.height });
      }}
    >
      {viewport && <MapScene {...contentProps} tileSet={tileSet} viewport={viewport} />}
      <View
        className="absolute bottom-0 right-0 rounded-tl-sm py-0.5 pl-2 pr-4"
        style={{ backgroundColor: land }}
      >
        <Text
          variant="meta"
          tone="secondary"
          style={{ fontWeight: "400" }}
          maxFontSizeMultiplier={1.2}
        >
          {t(hasFailed ? "map.unavailable" : "map.attribution")}
        </Text>
      </View>
    </View>
  );
}
