import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { UserRead } from "@/shared/api/generated";
import { Icon, Text, Touchable } from "@/shared/components";
import { formatPhone } from "@/shared/lib/phone";

import { getInitials } from "../lib/profile-text";

interface ProfileCardProps {
  user?: UserRead;
  legalName?: string | null;
}

/** Has fallback text in place of a loading state, so the profile is always one tap away. */
export function ProfileCard({ user, legalName }: ProfileCardProps): ReactElement {
  const { t } = useTranslation("account");
  const contact = user?.email ?? user?.phone;

  return (
    <Touchable
      className="flex-row items-center gap-3.5 rounded-lg border border-divider bg-surface p-4"
      onPress={() => router.navigate("/profile")}
    >
      <View
        aria-hidden
        className="min-h-14 min-w-14 items-center justify-center rounded-full bg-primary-soft"
      >
        {legalName ? (
          <Text variant="button" tone="primary">
            {getInitials(legalName)}
          </Text>
        ) : (
          <Icon icon={UserRound} size={24} tone="primary" />
        )}
      </View>
      <View className="flex-1">
        <Text variant="button">{legalName ?? t("menu.profileFallback")}</Text>
        <Text variant="label" tone="secondary" numberOfLines={1}>
          {contact ? formatPhone(contact) : t("menu.profileHint")}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} tone="secondary" />
    </Touchable>
  );
}
