import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CenterService } from "@/shared/api/generated";
import { EmptyState, HelpLine, OfflineLine, QueryState } from "@/shared/components";

import { useListAllCentersQuery } from "../api";
import { useOrigin } from "../lib/use-origin";
import type { CenterListMode } from "./center-card";
import { CenterResults, CenterResultsSkeleton, type CenterSelectionProps } from "./center-results";
import { OriginField } from "./origin-field";

export interface CenterSearchProps extends CenterSelectionProps {
  mode: CenterListMode;
  /** Lists only the centers that offer this service. */
  service?: CenterService;
  /** Without it, the search starts from the device position. */
  initialZipCode?: string;
}

export function CenterSearch({
  service,
  initialZipCode,
  ...resultsProps
}: CenterSearchProps): ReactElement {
  const { t } = useTranslation("centers");
  const search = useOrigin(initialZipCode);
  const query = useListAllCentersQuery(undefined);
  const centers = useMemo(
    () => query.data?.filter(({ services }) => !service || services.includes(service)) ?? [],
    [query.data, service],
  );

  return (
    <View className="grow gap-3">
      <OfflineLine updatedAt={query.fulfilledTimeStamp} />
      <OriginField search={search} />
      <QueryState query={query} skeleton={<CenterResultsSkeleton mode={resultsProps.mode} />}>
        {() =>
          centers.length > 0 ? (
            <CenterResults {...resultsProps} centers={centers} origin={search.origin} />
          ) : (
            <EmptyState icon={MapPinOff} title={t("empty.title")} message={t("empty.message")}>
              <HelpLine />
            </EmptyState>
          )
        }
      </QueryState>
    </View>
  );
}
