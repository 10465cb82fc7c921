import type { ReactElement } from "react";
import { View } from "react-native";

import { type Tone, tones } from "../tones";
import type { IconComponent } from "../types";
import { Icon } from "./icon";

const sizes = {
  md: { className: "h-11 w-11", iconSize: 20 },
  lg: { className: "h-20 w-20", iconSize: 36 },
};

const shapeClassNames = { square: "rounded-md", circle: "rounded-full" };

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  shape?: keyof typeof shapeClassNames;
  size?: keyof typeof sizes;
}

export function IconTile({
  icon,
  tone = "neutral",
  shape = "square",
  size = "md",
}: IconTileProps): ReactElement {
  return (
    <View
      className={`items-center justify-center ${sizes[size].className} ${shapeClassNames[shape]} ${tones[tone].className}`}
    >
      <Icon icon={icon} size={sizes[size].iconSize} tone={tones[tone].textTone} />
    </View>
  );
}
