import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import type { SlotRead } from "@/shared/api/generated";
import { Chip, RadioGroup } from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";

// The window width, at normal text size, in which three chips hold "12:30 p.m." on one line.
const THREE_COLUMN_WIDTH = 380;

interface TimeGridProps {
  slots: SlotRead[];
  timeZone: string;
  selectedId: string | undefined;
  onSelect: (slotId: string) => void;
}

export function TimeGrid({ slots, timeZone, selectedId, onSelect }: TimeGridProps): ReactElement {
  const { t } = useTranslation("visits");
  const { formatInstant } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const columnClassName = width / fontScale >= THREE_COLUMN_WIDTH ? "w-1/3" : "w-1/2";

  return (
    <RadioGroup label={t("picker.times")} className="-m-1 flex-row flex-wrap">
      {slots.map(({ id, startsAt, isAvailable }) => (
        <View key={id} className={`p-1 ${columnClassName}`}>
          <Chip
            label={formatInstant(startsAt, "time", timeZone)}
            isSelected={isAvailable && id === selectedId}
            isDisabled={!isAvailable}
            onPress={() => {
              onSelect(id);
            }}
          />
        </View>
      ))}
    </RadioGroup>
  );
}
