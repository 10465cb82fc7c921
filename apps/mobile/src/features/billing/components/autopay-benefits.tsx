import Bell from "lucide-react-native/icons/bell";
import CircleStop from "lucide-react-native/icons/circle-stop";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, Section } from "@/shared/components";

const BENEFITS = [
  { name: "notice", icon: Bell },
  { name: "limit", icon: ShieldCheck },
  { name: "stop", icon: CircleStop },
] as const;

export function AutopayBenefits(): ReactElement {
  const { t } = useTranslation("billing");
  return (
    <Section title={t("autopay.howItWorks")}>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`autopay.benefits.${name}.title`)}
          subtitle={t(`autopay.benefits.${name}.hint`)}
        />
      ))}
    </Section>
  );
}
