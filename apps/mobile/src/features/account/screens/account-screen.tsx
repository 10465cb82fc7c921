import { router } from "expo-router";
import BellRing from "lucide-react-native/icons/bell-ring";
import CirclePlay from "lucide-react-native/icons/circle-play";
import FileBadge from "lucide-react-native/icons/file-badge";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Settings from "lucide-react-native/icons/settings";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InboxBell } from "@/features/inbox";
import { useGetMeQuery, useGetProfileQuery } from "@/shared/api/generated";
import { useSelectedAccount } from "@/shared/api/use-accounts";
import { HelpLine, ListRow, OfflineLine, Screen, Section } from "@/shared/components";

import { AccountList } from "../components/account-list";
import { ProfileCard } from "../components/profile-card";

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(["account", "common", "privacy"]);
  const userQuery = useGetMeQuery();
  const profileQuery = useGetProfileQuery();
  const { account, query: accountsQuery } = useSelectedAccount();

  return (
    <Screen
      variant="tab"
      title={t("common:tabs.account")}
      headerRight={<InboxBell />}
      onRefresh={() =>
        Promise.all([userQuery.refetch(), profileQuery.refetch(), accountsQuery.refetch()])
      }
    >
      <OfflineLine updatedAt={accountsQuery.fulfilledTimeStamp} />
      <ProfileCard user={userQuery.data} legalName={profileQuery.data?.legalName} />
      <AccountList />
      <Section title={t("menu.program")}>
        {account && (
          <>
            <ListRow
              icon={FileBadge}
              title={t("menu.record")}
              subtitle={t("menu.recordHint")}
              onPress={() => router.navigate("/program-record")}
            />
            <ListRow
              icon={MessageSquareText}
              title={t("menu.notes")}
              subtitle={t("menu.notesHint")}
              onPress={() => router.navigate("/notes")}
            />
            <ListRow
              icon={CirclePlay}
              title={t("menu.training")}
              onPress={() =>
                router.navigate({ pathname: "/training", params: { accountId: account.id } })
              }
            />
          </>
        )}
        <ListRow
          icon={MapPin}
          title={t("menu.centers")}
          onPress={() => router.navigate("/centers")}
        />
      </Section>
      <Section title={t("menu.app")}>
        <ListRow
          icon={BellRing}
          title={t("menu.preferences")}
          onPress={() => router.navigate("/preferences")}
        />
        <ListRow
          icon={ShieldCheck}
          title={t("privacy:title")}
          onPress={() => router.navigate("/privacy")}
        />
        <ListRow
          icon={Settings}
          title={t("settings.title")}
          onPress={() => router.navigate("/settings")}
        />
      </Section>
      <HelpLine />
    </Screen>
  );
}
