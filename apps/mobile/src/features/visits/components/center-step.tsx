import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CenterPicker, SERVICE_BY_VISIT_KIND } from "@/features/centers";
import type { CenterSummary, VisitKind } from "@/shared/api/generated";
import { Button, PageHeading, Screen } from "@/shared/components";
import { useStepBack } from "@/shared/lib/use-step-back";

interface CenterStepProps {
  title: string;
  kind: VisitKind;
  currentCenter: CenterSummary | undefined;
  onChoose: (center: CenterSummary) => void;
}

export function CenterStep({
  title,
  kind,
  currentCenter,
  onChoose,
}: CenterStepProps): ReactElement {
  const { t } = useTranslation(["visits", "common"]);
  const [center, setCenter] = useState(currentCenter);
  const keepCenter =
    currentCenter &&
    (() => {
      onChoose(currentCenter);
    });
  useStepBack(keepCenter);

  return (
    <Screen
      title={title}
      onLeadingPress={keepCenter}
      footer={
        <Button
          label={
            center
              ? t("booking.continueWith", { center: center.name })
              : t("common:actions.continue")
          }
          isDisabled={!center}
          onPress={() => {
            if (center) onChoose(center);
          }}
        />
      }
    >
      <PageHeading title={t("booking.chooseCenter")} />
      <CenterPicker
        service={SERVICE_BY_VISIT_KIND[kind]}
        initialZipCode={currentCenter?.addressText.match(/\b\d{5}(?=(-\d{4})?$)/)?.[0]}
        selectedId={center?.id}
        onSelect={setCenter}
      />
    </Screen>
  );
}
