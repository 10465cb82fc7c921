import Navigation from "lucide-react-native/icons/navigation";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, Touchable } from "@/shared/components";
import { callPhone } from "@/shared/lib/phone";

import { openDirections } from "../lib/directions";
import type { RankedCenter } from "../lib/rank-centers";
import { CenterSummary } from "./center-summary";
import { WeeklyHours } from "./weekly-hours";

/** `browse` shows Call and Directions on every card; `pick` keeps the cards short to compare. */
export type CenterListMode = "browse" | "pick";

interface CenterCardProps {
  rankedCenter: RankedCenter;
  mode: CenterListMode;
  isSelected: boolean;
  now: number;
  onPress: () => void;
}

export function CenterCard({
  rankedCenter,
  mode,
  isSelected,
  now,
  onPress,
}: CenterCardProps): ReactElement {
  const { t } = useTranslation("centers");
  const { center } = rankedCenter;
  const selectionProps =
    mode === "pick"
      ? ({ role: "radio", "aria-checked": isSelected } as const)
      : { "aria-expanded": isSelected };

  return (
    <Card isSelected={isSelected} className="gap-3">
      <Touchable {...selectionProps} className="-m-4 p-4" onPress={onPress}>
        <CenterSummary {...rankedCenter} now={now} isExpanded={isSelected} />
      </Touchable>
      {isSelected && <WeeklyHours center={center} />}
      {(isSelected || mode === "browse") && (
        <View className="flex-row flex-wrap gap-2">
          <View className="grow">
            <Button
              variant="outline"
              size="sm"
              icon={Phone}
              label={t("card.call")}
              onPress={() => {
                callPhone(center.phone);
              }}
            />
          </View>
          <View className="grow">
            <Button
              variant="outline"
              size="sm"
              icon={Navigation}
              label={t("card.directions")}
              onPress={() => {
                openDirections(center);
              }}
            />
          </View>
        </View>
      )}
    </Card>
  );
}
