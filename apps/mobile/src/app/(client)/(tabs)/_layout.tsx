import { Tabs } from "expo-router/js-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Folder from "lucide-react-native/icons/folder";
import House from "lucide-react-native/icons/house";
import User from "lucide-react-native/icons/user";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { createTabIcon, FloatingTabBar } from "@/shared/components";

const TABS = [
  { name: "home", tabBarIcon: createTabIcon(House) },
  { name: "payments", tabBarIcon: createTabIcon(Wallet) },
  { name: "visits", tabBarIcon: createTabIcon(CalendarDays) },
  { name: "documents", tabBarIcon: createTabIcon(Folder) },
  { name: "account", tabBarIcon: createTabIcon(User) },
] as const;

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      {TABS.map(({ name, tabBarIcon }) => (
        <Tabs.Screen key={name} name={name} options={{ title: t(`tabs.${name}`), tabBarIcon }} />
      ))}
    </Tabs>
  );
}
