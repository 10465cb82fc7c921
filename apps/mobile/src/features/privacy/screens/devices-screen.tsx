import { router } from "expo-router";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  type SignedInDevice,
  useListSignedInDevicesQuery,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
} from "@/shared/api/generated";
import {
  Badge,
  Button,
  ListRow,
  OfflineLine,
  QueryState,
  Screen,
  Section,
  SkeletonRows,
  Text,
  useConfirm,
  useToast,
} from "@/shared/components";
import type { SubmitResult } from "@/shared/forms";
import { useFormatters } from "@/shared/lib/use-formatters";
import { useIsOnline } from "@/shared/lib/use-is-online";

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation(["privacy", "common"]);
  const { formatInstant } = useFormatters();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const toast = useToast();
  const query = useListSignedInDevicesQuery();
  const [signOutDevice] = useSignOutDeviceMutation();
  const [signOutOtherDevices] = useSignOutOtherDevicesMutation();
  const hasOtherDevices = query.data?.items.some(({ isCurrent }) => !isCurrent);

  async function confirmSignOut(title: string, sendRequest: () => SubmitResult): Promise<void> {
    const isConfirmed = await confirm({
      title,
      message: t("devices.confirmMessage"),
      confirmLabel: t("common:signOut.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await sendRequest();
    if (error) toast.showRequestError(error);
    else toast.showSuccess(t("devices.signedOut"));
  }

  function renderDevice({
    id,
    deviceName,
    isCurrent,
    createdAt,
    lastSeenAt,
  }: SignedInDevice): ReactElement {
    const name = deviceName ?? t("devices.unnamed");
    return isCurrent ? (
      <ListRow
        key={id}
        icon={Smartphone}
        tone="primary"
        title={name}
        subtitle={t("devices.signedInOn", { date: formatInstant(createdAt, "medium") })}
        trailing={<Badge label={t("devices.current")} tone="primary" />}
      />
    ) : (
      <ListRow
        key={id}
        icon={Smartphone}
        title={name}
        subtitle={t("devices.lastUsedOn", { date: formatInstant(lastSeenAt, "medium") })}
        actionLabel={t("common:signOut.confirm")}
        isDisabled={!isOnline}
        onPress={() =>
          confirmSignOut(t("devices.confirmOne", { name }), () => signOutDevice({ sessionId: id }))
        }
      />
    );
  }

  return (
    <Screen
      title={t("devices.title")}
      onRefresh={query.refetch}
      footer={
        hasOtherDevices && (
          <Button
            variant="secondary"
            label={t("devices.signOutOthers")}
            isDisabled={!isOnline}
            onPress={() => confirmSignOut(t("devices.confirmOthers"), signOutOtherDevices)}
          />
        )
      }
    >
      <OfflineLine updatedAt={query.fulfilledTimeStamp} />
      <QueryState query={query} skeleton={<SkeletonRows count={2} />}>
        {({ items }) => (
          <>
            <Section>{items.map(renderDevice)}</Section>
            <Text variant="label" tone="secondary">
              {t(hasOtherDevices ? "devices.advice" : "devices.onlyDevice")}
            </Text>
            {hasOtherDevices && (
              <Button
                variant="text"
                label={t("devices.changePassword")}
                onPress={() => router.navigate("/profile/password")}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
