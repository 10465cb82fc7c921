import { LinearGradient } from "expo-linear-gradient";
import { router, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import Languages from "lucide-react-native/icons/languages";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner, Button, HelpLine, Icon, Text, Touchable } from "@/shared/components";
import { useAppSelector } from "@/shared/store/hooks";
import { useDevicePreferences } from "@/shared/store/use-device-preferences";
import { gradients } from "@/shared/theme";

import { RoadIllustration } from "../components/road-illustration";

const MIN_ILLUSTRATION_HEIGHT = 200;
const SIGN_UP = { name: "becomeClient", href: "/sign-up" } as const;
const SIGN_IN = { name: "signIn", href: "/sign-in" } as const;

function LanguageSwitch(): ReactElement {
  const { t, i18n } = useTranslation("auth");
  const { setPreferences } = useDevicePreferences();

  return (
    <Touchable
      className="min-h-11 flex-row items-center gap-1.5 self-end px-gutter"
      onPress={() => setPreferences({ language: i18n.language === "en" ? "es" : "en" })}
    >
      <Icon icon={Languages} size={16} tone="inverse" />
      <Text variant="labelStrong" tone="inverse">
        {t("welcome.otherLanguage")}
      </Text>
    </Touchable>
  );
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasSessionExpired = useAppSelector((state) => state.session.hasExpired);
  const entryActions = hasSessionExpired ? [SIGN_IN, SIGN_UP] : [SIGN_UP, SIGN_IN];

  return (
    <ScrollView className="bg-background" contentContainerStyle={{ flexGrow: 1 }} bounces={false}>
      {isFocused && <StatusBar style="light" />}
      <LinearGradient
        colors={gradients.brand}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={{ flexGrow: 1, minHeight: top + MIN_ILLUSTRATION_HEIGHT, paddingTop: top + 4 }}
      >
        <View className="grow">
          <RoadIllustration />
          <LanguageSwitch />
        </View>
      </LinearGradient>

      <View
        className="-mt-7 gap-5 rounded-t-xl bg-background px-gutter pt-7"
        style={{ paddingBottom: Math.max(bottom, 12) }}
      >
        <View className="gap-1.5">
          <Text variant="display" role="heading">
            Milepost
          </Text>
          <Text tone="secondary">{t("welcome.tagline")}</Text>
        </View>
        {hasSessionExpired && <Banner tone="warning" message={t("welcome.sessionExpired")} />}
        <View className="gap-2.5">
          {entryActions.map(({ name, href }, index) => (
            <Button
              key={name}
              variant={index === 0 ? "primary" : "secondary"}
              label={t(`welcome.${name}`)}
              onPress={() => router.navigate(href)}
            />
          ))}
          <View>
            <Button
              variant="text"
              icon={MapPin}
              label={t("welcome.findCenter")}
              onPress={() => router.navigate("/centers")}
            />
            <HelpLine />
          </View>
        </View>
      </View>
    </ScrollView>
  );
}
