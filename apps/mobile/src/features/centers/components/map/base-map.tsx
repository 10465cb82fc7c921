import { Fragment, type ReactElement } from "react";
import Svg, { Path, type PathProps, Text } from "react-native-svg";

import { mapPalettes, typography, useTheme } from "@/shared/theme";

import { type Camera, getCanvasBounds, type Size } from "../../lib/map/camera";
import { layOutLabels, listObstacles } from "../../lib/map/labels";
import type { Point } from "../../lib/map/projection";
import { getVisibleTiles, type TileSet } from "../../lib/map/tiles";

interface BaseMapProps {
  tileSet: TileSet;
  camera: Camera;
  viewport: Size;
  /** Screen points that labels keep clear of. */
  pins: Point[];
}

type Layer = "seas" | "lakes" | "borders" | "roads";

/** Water, borders, roads and place names. */
export function BaseMap({ tileSet, camera, viewport, pins }: BaseMapProps): ReactElement {
  const { scheme, colors } = useTheme();
  const palette = mapPalettes[scheme];
  const canvas = getCanvasBounds(viewport);
  const width = canvas.right - canvas.left;
  const height = canvas.bottom - canvas.top;
  const tiles = getVisibleTiles(tileSet, camera, viewport);
  const labels = layOutLabels(tiles, listObstacles(pins, viewport), canvas);
  const roadWidth = 2.6 * 1.45 ** (camera.zoom - 10);

  const renderLayer = (layer: Layer, paint: PathProps, strokeWidth = 0): ReactElement[] =>
    tiles
      .filter((tile) => tile[layer] !== "")
      .map((tile) => (
        <Path
          key={tile.key}
          d={tile[layer]}
          transform={`translate(${tile.origin.x} ${tile.origin.y}) scale(${tile.scale})`}
          fill="none"
          strokeWidth={strokeWidth / tile.scale}
          strokeLinecap="round"
          strokeLinejoin="round"
          {...paint}
        />
      ));

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${canvas.left} ${canvas.top} ${width} ${height}`}
      style={{ position: "absolute", left: canvas.left, top: canvas.top }}
    >
      {renderLayer("seas", { fill: palette.water })}
      {renderLayer("lakes", { fill: palette.water })}
      {renderLayer("roads", { stroke: palette.roadCasing }, roadWidth * 1.5)}
      {renderLayer("roads", { stroke: palette.road }, roadWidth)}
      {renderLayer("borders", { stroke: palette.border }, 0.8)}
      {labels.map(({ key, name, x, y, isMajor }) => {
        const { fontSize } = isMajor ? typography.label : typography.meta;
        const textProps = {
          x,
          y: y + fontSize / 3,
          fontSize,
          fontWeight: isMajor ? "700" : "400",
          textAnchor: "middle",
        } as const;
        return (
          <Fragment key={key}>
            <Text {...textProps} stroke={palette.land} strokeWidth={3} strokeLinejoin="round">
              {name}
            </Text>
            <Text {...textProps} fill={colors.secondary}>
              {name}
            </Text>
          </Fragment>
        );
      })}
    </Svg>
  );
}
