import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { BrandMark } from "@/shared/components";
import { brandColors } from "@/shared/theme";

const MARK_SIZE = 64;

/** Draws an S-curve from below the bottom left corner up to (`endX`, `endY`). */
function buildRoadPath(width: number, height: number, endX: number, endY: number): string {
  const toPoint = (xFraction: number, yFraction: number): string =>
    `${width * xFraction} ${endY + (height - endY) * yFraction}`;

  return [
    `M ${toPoint(0.08, 1.15)}`,
    `C ${toPoint(0.16, 0.68)} ${toPoint(0.74, 0.76)} ${toPoint(0.73, 0.48)}`,
    `C ${toPoint(0.72, 0.27)} ${endX} ${endY + (height - endY) * 0.3} ${endX} ${endY}`,
  ].join(" ");
}

/** Fills its parent with a road that leads to the brand mark, `topInset` below the top edge. */
export function RoadIllustration({ topInset }: { topInset: number }): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const markX = width * 0.47;
  const markY = topInset + (height - topInset) * 0.12 + MARK_SIZE / 2;
  const roadPath = buildRoadPath(width, height, markX, markY);

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={height}>
            <Defs>
              <LinearGradient id="road" x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={brandColors.white} stopOpacity={0.08} />
                <Stop offset={1} stopColor={brandColors.white} stopOpacity={0.22} />
              </LinearGradient>
            </Defs>
            <Path d={roadPath} fill="none" stroke="url(#road)" strokeWidth={52} />
            <Path
              d={roadPath}
              fill="none"
              stroke={brandColors.white}
              strokeWidth={3}
              strokeDasharray="11 15"
              strokeLinecap="round"
            />
          </Svg>
          <View
            className="absolute"
            style={{ left: markX - MARK_SIZE / 2, top: markY - MARK_SIZE / 2 }}
          >
            <BrandMark size={MARK_SIZE} />
          </View>
        </>
      )}
    </View>
  );
}
