import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type TextTone, textTones } from "../tones";

const variantClassNames = {
  amount: "text-amount font-extrabold",
  display: "text-display font-bold",
  title: "text-title font-bold",
  section: "text-section font-bold",
  button: "text-button font-semibold",
  body: "text-body",
  bodyMedium: "text-body font-medium",
  bodyStrong: "text-body font-semibold",
  label: "text-label",
  labelStrong: "text-label font-semibold",
  meta: "text-meta font-semibold",
};

type TextVariant = keyof typeof variantClassNames;

const variantProps: Partial<Record<TextVariant, NativeTextProps>> = {
  amount: {
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: 1.3,
    numberOfLines: 1,
    style: { fontVariant: ["tabular-nums"] },
  },
  display: { role: "heading", maxFontSizeMultiplier: 1.5 },
  title: { role: "heading", maxFontSizeMultiplier: 1.6 },
  section: { role: "heading" },
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
}

export function Text({
  variant = "body",
  tone = "default",
  className = "",
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${variantClassNames[variant]} ${textTones[tone].className} ${className}`}
      {...variantProps[variant]}
      {...props}
    />
  );
}
