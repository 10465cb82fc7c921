import { router } from "expo-router";
import CarFront from "lucide-react-native/icons/car-front";
import FileText from "lucide-react-native/icons/file-text";
import IdCard from "lucide-react-native/icons/id-card";
import Smartphone from "lucide-react-native/icons/smartphone";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PushPrompt } from "@/features/inbox";
import { VisitDetails } from "@/features/visits";
import type { EnrollmentResult } from "@/shared/api/generated";
import { Button, ListRow, ResultView, Screen, Section } from "@/shared/components";

const ITEM_ICONS = {
  id: IdCard,
  paperwork: FileText,
  vehicle: CarFront,
  driver: Users,
  phone: Smartphone,
};
const ITEMS_BY_PROGRAM = {
  interlock: ["id", "paperwork", "vehicle", "driver"],
  mobile: ["id", "paperwork", "phone"],
  checkin: ["id", "paperwork"],
} as const;

export function Confirmation({
  result: { account, appointment },
}: {
  result: EnrollmentResult;
}): ReactElement {
  const { t } = useTranslation("enrollment");

  return (
    <Screen
      leading="none"
      footer={<Button label={t("confirmation.done")} onPress={() => router.dismissTo("/home")} />}
    >
      <ResultView
        status="success"
        title={t("confirmation.title")}
        message={t("confirmation.message", { number: account.accountNumber })}
      >
        <VisitDetails visit={appointment} />
        <Section title={t("confirmation.bringTitle")}>
          {ITEMS_BY_PROGRAM[account.programType].map((item) => (
            <ListRow key={item} icon={ITEM_ICONS[item]} title={t(`confirmation.bring.${item}`)} />
          ))}
        </Section>
        <PushPrompt />
      </ResultView>
    </Screen>
  );
}
