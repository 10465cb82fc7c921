import type { Config } from "tailwindcss";

import { toColorClassName, toColorVariableName } from "./color-variables";
import { palettes, radii, spacing, typography } from "./tokens";

const colors = Object.keys(palettes.light).map((name): [string, string] => [
  toColorClassName(name),
  `var(${toColorVariableName(name)})`,
]);

const fontSizes = Object.entries(typography).map(
  ([name, { fontSize, lineHeight }]): [string, [string, string]] => [
    name,
    [toPixels(fontSize), toPixels(lineHeight)],
  ],
);

const borderRadii = Object.entries(radii).map(([name, radius]): [string, string] => [
  name,
  toPixels(radius),
]);

function toPixels(value: number): string {
  return `${String(value)}px`;
}

export default {
  darkMode: "class",
  theme: {
    colors: { transparent: "transparent", ...Object.fromEntries(colors) },
    fontSize: Object.fromEntries(fontSizes),
    borderRadius: Object.fromEntries(borderRadii),
    extend: { spacing: { gutter: toPixels(spacing.gutter) } },
  },
} satisfies Partial<Config>;
