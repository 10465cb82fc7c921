import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import Smartphone from "lucide-react-native/icons/smartphone";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/shared/components";

import { RequestCodeForm } from "../components/request-code-form";
import { TextLink } from "../components/text-link";

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation(["auth", "privacy"]);
  const [channel, setChannel] = useState<"phone" | "email">("phone");
  const isPhone = channel === "phone";

  return (
    <RequestCodeForm
      key={channel}
      channel={channel}
      title={t("signUp.title")}
      description={t(`signUp.${channel}Description`)}
      alternative={
        <Button
          variant="text"
          icon={isPhone ? Mail : Smartphone}
          label={t(isPhone ? "signUp.useEmail" : "signUp.usePhone")}
          onPress={() => setChannel(isPhone ? "email" : "phone")}
        />
      }
    >
      <TextLink
        label={t("privacy:notice.title")}
        onPress={() => router.navigate("/privacy-notice")}
      />
    </RequestCodeForm>
  );
}
