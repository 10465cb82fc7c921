import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useHelpPhone } from "@/shared/lib/config";
import { callPhone, formatPhone } from "@/shared/lib/phone";

import { Button } from "../controls/button";

export function HelpLine(): ReactElement {
  const { t } = useTranslation("ui");
  const helpPhone = useHelpPhone();
  return (
    <Button
      variant="text"
      icon={Phone}
      label={t("callForHelp", { phone: formatPhone(helpPhone) })}
      onPress={() => {
        callPhone(helpPhone);
      }}
    />
  );
}
