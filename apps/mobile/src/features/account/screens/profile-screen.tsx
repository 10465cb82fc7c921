import { router } from "expo-router";
import House from "lucide-react-native/icons/house";
import IdCard from "lucide-react-native/icons/id-card";
import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import Scale from "lucide-react-native/icons/scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  type ProfileRead,
  useGetMeQuery,
  useGetProfileQuery,
  type UserRead,
} from "@/shared/api/generated";
import {
  ListRow,
  OfflineLine,
  QueryState,
  Screen,
  Section,
  SkeletonRows,
} from "@/shared/components";
import { formatPhone } from "@/shared/lib/phone";

import { IdentityRow } from "../components/identity-row";
import { formatAddress } from "../lib/profile-text";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation("account");
  const profileQuery = useGetProfileQuery();
  const userQuery = useGetMeQuery();
  const skeleton = <SkeletonRows count={6} />;

  return (
    <Screen
      title={t("profile.title")}
      onRefresh={() => Promise.all([profileQuery.refetch(), userQuery.refetch()])}
    >
      <OfflineLine updatedAt={profileQuery.fulfilledTimeStamp} />
      <QueryState query={profileQuery} skeleton={skeleton}>
        {(profile) => (
          <QueryState query={userQuery} skeleton={skeleton}>
            {(user) => <ProfileSections profile={profile} user={user} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}

function ProfileSections({
  profile,
  user,
}: {
  profile: ProfileRead;
  user: UserRead;
}): ReactElement {
  const { t } = useTranslation("account");
  const notSet = t("profile.notSet");
  const passwordStatus = user.hasPassword ? t("profile.passwordSet") : notSet;

  return (
    <>
      <Section title={t("profile.identity")}>
        <IdentityRow field="legal_name" profile={profile} />
        <IdentityRow field="dob" profile={profile} />
        {profile.licenceLast4 ? (
          <ListRow
            icon={IdCard}
            title={t("profile.licence")}
            subtitle={t("profile.licenceEnding", { digits: profile.licenceLast4 })}
          />
        ) : null}
        {profile.caseNumber ? (
          <ListRow icon={Scale} title={t("profile.caseNumber")} subtitle={profile.caseNumber} />
        ) : null}
      </Section>
      <Section title={t("profile.contact")}>
        <ListRow
          icon={Mail}
          title={t("profile.email")}
          subtitle={user.email ?? notSet}
          onPress={() => router.navigate("/profile/email")}
        />
        <ListRow
          icon={Phone}
          title={t("profile.phone")}
          subtitle={user.phone ? formatPhone(user.phone) : notSet}
          onPress={() => router.navigate("/profile/phone")}
        />
        <ListRow
          icon={House}
          title={t("profile.address")}
          subtitle={formatAddress(profile) ?? notSet}
          onPress={() => router.navigate("/profile/address")}
        />
      </Section>
      <Section title={t("profile.security")}>
        <ListRow
          icon={KeyRound}
          title={t("profile.password")}
          subtitle={user.email ? passwordStatus : t("profile.passwordNeedsEmail")}
          onPress={() => router.navigate(user.email ? "/profile/password" : "/profile/email")}
        />
      </Section>
    </>
  );
}
