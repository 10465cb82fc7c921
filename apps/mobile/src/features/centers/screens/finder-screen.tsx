import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { CenterRead } from "@/shared/api/generated";
import { Button, Screen } from "@/shared/components";

import { useListAllCentersQuery } from "../api";
import { CenterSearch } from "../components/center-search";
import { useBookingHref } from "../lib/use-booking-href";

export function FinderScreen(): ReactElement {
  const { t } = useTranslation("centers");
  const { refetch } = useListAllCentersQuery(undefined);
  const [center, setCenter] = useState<CenterRead>();
  const bookingHref = useBookingHref(center);

  const bookButton = center && bookingHref && (
    <Button
      label={t("bookAt", { center: center.name })}
      // The finder sits above the client's stack, so navigating would mount a second one.
      onPress={() => router.dismissTo(bookingHref)}
    />
  );

  return (
    <Screen title={t("title")} onRefresh={refetch} footer={bookButton}>
      <CenterSearch
        mode="browse"
        selectedId={center?.id}
        onSelect={(pressedCenter) => {
          setCenter(pressedCenter.id === center?.id ? undefined : pressedCenter);
        }}
      />
    </Screen>
  );
}
