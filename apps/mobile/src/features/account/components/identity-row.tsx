import { router } from "expo-router";
import Cake from "lucide-react-native/icons/cake";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { IdentityField, ProfileRead } from "@/shared/api/generated";
import { Badge, ListRow, Text } from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";

import { useDescribeRequest } from "../lib/use-describe-request";

const FIELDS = {
  legal_name: { icon: UserRound, href: "/profile/name" },
  dob: { icon: Cake, href: "/profile/date-of-birth" },
} as const;
const STATUS_TONES = { pending: "warning", approved: "success", declined: "danger" } as const;

interface IdentityRowProps {
  field: IdentityField;
  profile: ProfileRead;
}

export function IdentityRow({ field, profile }: IdentityRowProps): ReactElement {
  const { t } = useTranslation("account");
  const { formatDate } = useFormatters();
  const describeRequest = useDescribeRequest();
  const value =
    field === "dob" ? profile.dob && formatDate(profile.dob, "long") : profile.legalName;
  const request = profile.changeRequests.find((candidate) => candidate.field === field);

  return (
    <ListRow
      icon={FIELDS[field].icon}
      title={t(`profile.${field}`)}
      subtitle={value ?? t("profile.notSet")}
      onPress={() => router.navigate(FIELDS[field].href)}
    >
      {request && (
        <View className="items-start gap-1">
          <Badge
            label={t(`request.statuses.${request.status}`)}
            tone={STATUS_TONES[request.status]}
          />
          {request.status !== "approved" && (
            <Text variant="label" tone="secondary">
              {describeRequest(request)}
            </Text>
          )}
        </View>
      )}
    </ListRow>
  );
}
