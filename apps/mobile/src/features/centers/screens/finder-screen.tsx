import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/shared/components";

import { useListAllCentersQuery } from "../api";
import { CenterSearch } from "../components/center-search";

export function FinderScreen(): ReactElement {
  const { t } = useTranslation("centers");
  const { refetch } = useListAllCentersQuery(undefined);
  const [selectedId, setSelectedId] = useState<string>();

  return (
    <Screen title={t("title")} onRefresh={refetch}>
      <CenterSearch
        mode="browse"
        selectedId={selectedId}
        onSelect={({ id }) => {
          setSelectedId(id);
        }}
      />
    </Screen>
  );
}
