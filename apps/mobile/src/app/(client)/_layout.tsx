import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useInterruptedPickRedirect, useUploadResumption } from "@/features/documents";
import { useLanguageSync, useWithdrawDeletionOffer } from "@/features/auth";
import { useObsoleteInputCleanup } from "@/features/enrollment";
import { useCardEntryResumption } from "@/features/billing";
import { usePushNotifications } from "@/features/inbox";

// Puts the tabs under a screen that a link opens from a cold start, so Back leads to Home.
export const unstable_settings = { anchor: "(tabs)" };

export default function ClientLayout(): ReactElement {
  useUploadResumption();
  useInterruptedPickRedirect();
  useObsoleteInputCleanup();
  useCardEntryResumption();
  useLanguageSync();
  usePushNotifications();
  useWithdrawDeletionOffer();

  return <Stack screenOptions={{ headerShown: false }} />;
}
