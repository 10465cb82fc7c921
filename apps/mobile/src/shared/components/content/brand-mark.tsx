import Milestone from "lucide-react-native/icons/milestone";
import type { ReactElement } from "react";
import { View } from "react-native";

import { brandColors } from "@/shared/theme";

export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-inverse"
      style={{ width: size, height: size, borderRadius: size / 3 }}
    >
      <Milestone color={brandColors.primary} size={size / 2} />
    </View>
  );
}
