import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useHelpPhone } from "@/shared/lib/config";
import { callPhone, formatPhone } from "@/shared/lib/phone";

import { Button } from "../controls/button";
import { useIsLargeText } from "../use-is-large-text";

const NO_BREAK_SPACE = "\u00a0";

export function HelpLine(): ReactElement {
  const { t } = useTranslation("ui");
  const helpPhone = useHelpPhone();
  const isLargeText = useIsLargeText();
  return (
    <Button
      variant="text"
      icon={isLargeText ? undefined : Phone}
      label={t("callForHelp", { phone: formatPhone(helpPhone).replace(" ", NO_BREAK_SPACE) })}
      onPress={() => {
        callPhone(helpPhone);
      }}
    />
  );
}
