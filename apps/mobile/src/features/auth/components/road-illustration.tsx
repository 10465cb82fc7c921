import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { BrandMark } from "@/shared/components";
import { brandColors, gradients } from "@/shared/theme";

const [SHADOW_COLOR] = gradients.brand;

const VIEW_BOX = "0 0 390 260";
const FAR_HILLS = "M0 26C40 0 80 4 120 28C160 50 230 52 275 22C315 -4 355 -4 390 16V260H0Z";
const NEAR_HILLS = "M0 84C60 50 120 44 195 46C270 48 330 58 390 92V260H0Z";
const ROAD =
  "M191 46C193 60 236 68 232 90C226 122 74 136 22 260H262C214 170 296 138 276 90C264 62 203 58 199 46Z";
/** The center line in three parts, whose dashes shrink with distance. */
const CENTER_LINES = [
  { d: "M140 262C146 216 166 186 194 160", strokeWidth: 4, strokeDasharray: "18 17" },
  { d: "M203 152C232 128 260 112 254 89", strokeWidth: 2.5, strokeDasharray: "11 11" },
  { d: "M251 83C238 66 200 60 195 47", strokeWidth: 1.5, strokeDasharray: "5 7" },
];

/** Fills its parent with a road that leads over hills to the brand mark. */
export function RoadIllustration(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View className="h-[46%] items-center justify-end">
        <View className="absolute -bottom-[88px] h-60 w-60 rounded-full bg-inverse opacity-5" />
        <View className="absolute -bottom-[52px] h-[168px] w-[168px] rounded-full bg-inverse opacity-5" />
        <View className="absolute -bottom-5 h-[104px] w-[104px] rounded-full bg-inverse opacity-10" />
        <BrandMark />
      </View>
      <View className="flex-1">
        <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="none">
          <Defs>
            <LinearGradient id="road" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={brandColors.white} stopOpacity={0.5} />
              <Stop offset={1} stopColor={brandColors.white} stopOpacity={0.16} />
            </LinearGradient>
          </Defs>
          <Path d={FAR_HILLS} fill={SHADOW_COLOR} fillOpacity={0.22} />
          <Path d={NEAR_HILLS} fill={SHADOW_COLOR} fillOpacity={0.3} />
          <Path d={ROAD} fill="url(#road)" />
          {CENTER_LINES.map((line) => (
            <Path
              key={line.d}
              {...line}
              fill="none"
              stroke={brandColors.white}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}
