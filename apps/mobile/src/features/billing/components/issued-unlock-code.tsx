import { setStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Copy from "lucide-react-native/icons/copy";
import KeyRound from "lucide-react-native/icons/key-round";
import Keyboard from "lucide-react-native/icons/keyboard";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountCaption } from "@/shared/accounts/account-caption";
import {
  Button,
  GradientCard,
  Icon,
  ListRow,
  Screen,
  Section,
  Text,
  useToast,
} from "@/shared/components";
import { useHelpPhone } from "@/shared/lib/config";
import { callPhone, formatPhone } from "@/shared/lib/phone";
import { useFormatters } from "@/shared/lib/use-formatters";

import { formatUnlockCode, type IssuedCode } from "../lib/unlock-code";

interface IssuedUnlockCodeProps {
  unlockCode: IssuedCode;
  onBuyAnother?: () => void;
}

export function IssuedUnlockCode({
  unlockCode,
  onBuyAnother,
}: IssuedUnlockCodeProps): ReactElement {
  const { t } = useTranslation("billing");
  const { formatInstant } = useFormatters();
  const helpPhone = useHelpPhone();
  const toast = useToast();
  const { accountId, code, expiresAt } = unlockCode;

  async function copyCode(): Promise<void> {
    if (await setStringAsync(code)) toast.showSuccess(t("unlock.copied"));
  }

  return (
    <Screen title={t("unlock.title")} leading="close">
      <AccountCaption accountId={accountId} />
      <GradientCard gradient="brand" className="items-center gap-2 py-7">
        <Icon icon={KeyRound} size={28} tone="inverse" />
        {/* Spaced digits are spoken one by one instead of as a number. */}
        <Text
          variant="amount"
          tone="inverse"
          className="text-center"
          aria-label={code.replace(/\B/g, " ")}
        >
          {formatUnlockCode(code)}
        </Text>
        <Text tone="inverse" className="text-center">
          {t("unlock.validUntil", { time: formatInstant(expiresAt, "dateTime") })}
        </Text>
      </GradientCard>
      <Button variant="secondary" icon={Copy} label={t("unlock.copy")} onPress={copyCode} />
      <Section title={t("unlock.nextSteps")}>
        <ListRow icon={Keyboard} title={t("unlock.enterTitle")} subtitle={t("unlock.enterHint")} />
        <ListRow
          icon={CalendarPlus}
          title={t("unlock.bookTitle")}
          subtitle={t("unlock.bookHint")}
          onPress={() => {
            router.navigate({ pathname: "/book-visit", params: { accountId } });
          }}
        />
        <ListRow
          icon={Phone}
          title={t("unlock.call")}
          subtitle={formatPhone(helpPhone)}
          onPress={() => {
            callPhone(helpPhone);
          }}
        />
      </Section>
      {onBuyAnother && (
        <Button variant="text" label={t("unlock.buyAnother")} onPress={onBuyAnother} />
      )}
    </Screen>
  );
}
