import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Link from "lucide-react-native/icons/link";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { HomeAccount, HomeRead } from "@/shared/api/generated";
import {
  Icon,
  IconTile,
  ListRow,
  RadioGroup,
  RadioRow,
  Sheet,
  Text,
  Touchable,
} from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";
import { PROGRAM_ICONS } from "@/shared/lib/program-icons";

// The header does not scroll, so four lines of it would crowd out the balance.
const MAX_HEADER_FONT_SCALE = 1.5;

interface AccountSwitcherProps {
  home: HomeRead;
  account: HomeAccount;
  onSelect: (accountId: string) => void;
}

export function AccountSwitcher({ home, account, onSelect }: AccountSwitcherProps): ReactElement {
  const { t } = useTranslation(["home", "common"]);
  const [isOpen, setIsOpen] = useState(false);
  const program = t(`common:programTypes.${account.programType}`);

  const closeAndRun = (action: () => void) => () => {
    setIsOpen(false);
    action();
  };

  function describeStatus({ status, balanceCents }: HomeAccount): string {
    if (status !== "active") return t(`common:accountStatuses.${status}`);
    if (balanceCents === 0) return t("balance.paid");
    return t(balanceCents > 0 ? "switcher.due" : "switcher.credit", {
      amount: formatMoney(Math.abs(balanceCents)),
    });
  }

  return (
    <>
      <Touchable
        className="min-h-11 max-w-full flex-row items-center gap-2.5 self-start"
        aria-label={t("switcher.label", { program, number: account.accountNumber })}
        onPress={() => setIsOpen(true)}
      >
        <IconTile icon={PROGRAM_ICONS[account.programType]} tone="primary" shape="circle" />
        <View className="shrink">
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {program}
          </Text>
          <Text variant="label" tone="secondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {t("switcher.number", { number: account.accountNumber })}
          </Text>
        </View>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t("switcher.title")}>
        <View>
          <RadioGroup label={t("switcher.title")}>
            {home.accounts.map((option) => (
              <RadioRow
                key={option.id}
                icon={PROGRAM_ICONS[option.programType]}
                title={t(`common:programTypes.${option.programType}`)}
                subtitle={`${option.accountNumber} · ${describeStatus(option)}`}
                isSelected={option.id === account.id}
                onPress={closeAndRun(() => onSelect(option.id))}
              />
            ))}
          </RadioGroup>
          <ListRow
            icon={Link}
            title={t("switcher.link")}
            onPress={closeAndRun(() => router.navigate("/link-account"))}
          />
          <ListRow
            icon={Plus}
            title={t(home.isEnrolling ? "switcher.resume" : "switcher.enroll")}
            onPress={closeAndRun(() => router.navigate("/enroll"))}
          />
        </View>
      </Sheet>
    </>
  );
}
