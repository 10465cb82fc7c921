import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import type { CenterRead } from "@/shared/api/generated";
import { Button, Card, haptics, Skeleton, SkeletonGroup } from "@/shared/components";
import { useCurrentMinute } from "@/shared/lib/use-current-minute";

import type { Coordinates } from "../lib/coordinates";
import { listFramedCenters, rankCenters } from "../lib/rank-centers";
import { CenterCard, type CenterListMode } from "./center-card";
import { MapView } from "./map/map-view";

export interface CenterSelectionProps {
  selectedId?: string | null;
  onSelect: (center: CenterRead) => void;
}

interface CenterResultsProps extends CenterSelectionProps {
  centers: CenterRead[];
  origin?: Coordinates;
  mode: CenterListMode;
}

interface Choices {
  origin?: Coordinates;
  /** The center last chosen on the map; its card moves to right under the map. */
  firstCardId?: string;
  /** The center last chosen from the list; the map moves to include it. */
  framedId?: string | null;
}

const CARD_PAGE_SIZE = 6;
const MAP_HEIGHT_CLASS_NAMES = { browse: "h-72", pick: "h-56" };

/** The map, and under it the nearest centers. */
export function CenterResults({
  centers,
  origin,
  mode,
  selectedId,
  onSelect,
}: CenterResultsProps): ReactElement {
  const { t } = useTranslation("centers");
  const now = useCurrentMinute();
  const [cardCount, setCardCount] = useState(CARD_PAGE_SIZE);
  const initialChoices = { origin, framedId: selectedId };
  const [choices, setChoices] = useState<Choices>(initialChoices);
  // A new search starts over, except that the first origin keeps an earlier selection in frame.
  if (choices.origin !== origin) setChoices(choices.origin ? { origin } : initialChoices);
  const { firstCardId, framedId } = choices;

  const rankedCenters = useMemo(() => rankCenters(centers, origin), [centers, origin]);
  const pins = useMemo(
    () =>
      rankedCenters.map(({ center: { id, name, lat, lng }, number }) => ({
        id,
        name,
        lat,
        lng,
        number,
      })),
    [rankedCenters],
  );
  const cards = [
    ...rankedCenters.filter(({ center }) => center.id === firstCardId),
    ...rankedCenters.filter(({ center }) => center.id !== firstCardId),
  ].filter(({ center }, index) => index < cardCount || center.id === selectedId);

  function selectCenter(center: CenterRead): void {
    Keyboard.dismiss();
    haptics.playSelection();
    onSelect(center);
  }

  return (
    <>
      <MapView
        className={MAP_HEIGHT_CLASS_NAMES[mode]}
        pins={pins}
        selectedId={selectedId}
        origin={origin}
        focus={origin ? [origin, ...listFramedCenters(rankedCenters, framedId)] : centers}
        onPinPress={(id) => {
          const center = centers.find((candidate) => candidate.id === id);
          setChoices({ ...choices, firstCardId: id });
          if (center) selectCenter(center);
        }}
      />
      <View
        role={mode === "pick" ? "radiogroup" : "group"}
        aria-label={t("title")}
        className="gap-3"
      >
        {cards.map((rankedCenter) => (
          <CenterCard
            key={rankedCenter.center.id}
            rankedCenter={rankedCenter}
            mode={mode}
            isSelected={rankedCenter.center.id === selectedId}
            now={now}
            onPress={() => {
              setChoices({ ...choices, framedId: rankedCenter.center.id });
              selectCenter(rankedCenter.center);
            }}
          />
        ))}
      </View>
      {cardCount < centers.length && (
        <Button
          variant="text"
          label={t("showMore")}
          onPress={() => {
            setCardCount(cardCount + CARD_PAGE_SIZE);
          }}
        />
      )}
    </>
  );
}

export function CenterResultsSkeleton({ mode }: { mode: CenterListMode }): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className={MAP_HEIGHT_CLASS_NAMES[mode]} />
      {["w-1/2", "w-2/5"].map((titleClassName) => (
        <Card key={titleClassName} className="gap-3">
          <Skeleton className={`h-4 ${titleClassName}`} />
          <Skeleton className="h-2.5 w-5/6" />
          <Skeleton className="h-2.5 w-2/3" />
          <Skeleton className="h-6 w-28" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
