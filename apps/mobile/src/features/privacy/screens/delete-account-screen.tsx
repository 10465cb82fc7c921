import { router } from "expo-router";
import FileBadge from "lucide-react-native/icons/file-badge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  useGetDeletionSummaryQuery,
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
} from "@/shared/api/generated";
import {
  Banner,
  Button,
  ListRow,
  OfflineLine,
  QueryState,
  Screen,
  Text,
  useConfirm,
  useToast,
} from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";
import { useIsOnline } from "@/shared/lib/use-is-online";
import { useAppDispatch } from "@/shared/store/hooks";
import { signOut } from "@/shared/store/session-thunks";

import { DeletionEffects } from "../components/deletion-effects";

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation("privacy");
  const { formatInstant } = useFormatters();
  const query = useGetDeletionSummaryQuery();
  const Action = query.data?.requestedAt ? WithdrawButton : RequestButton;

  return (
    <Screen title={t("deletion.title")} footer={query.data && <Action />}>
      <OfflineLine message={t("needsConnection")} />
      <QueryState query={query}>
        {(summary) => (
          <>
            {summary.requestedAt ? (
              <Banner
                tone="warning"
                title={t("deletion.pendingTitle")}
                message={t("deletion.pendingMessage", {
                  date: formatInstant(summary.requestedAt, "long"),
                })}
              />
            ) : (
              <Text tone="secondary">{t("deletion.intro")}</Text>
            )}
            <ListRow
              icon={FileBadge}
              tone="primary"
              title={t("deletion.saveRecord.title")}
              subtitle={t("deletion.saveRecord.detail")}
              onPress={() => router.navigate("/program-record")}
            />
            <DeletionEffects summary={summary} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function RequestButton(): ReactElement {
  const { t } = useTranslation("privacy");
  const { formatDate } = useFormatters();
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();
  const dispatch = useAppDispatch();
  const [requestDeletion] = useRequestDeletionMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("deletion.confirmTitle"),
      message: t("deletion.confirmMessage"),
      confirmLabel: t("deletion.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { data, error } = await requestDeletion();
    if (!data) return toast.showRequestError(error);
    toast.showSuccess(t("deletion.requested", { date: formatDate(data.erasesOn, "long") }));
    await dispatch(signOut());
  }

  return (
    <Button
      variant="danger"
      label={t("deletion.request")}
      isDisabled={!isOnline}
      onPress={confirmDeletion}
    />
  );
}

function WithdrawButton(): ReactElement {
  const { t } = useTranslation(["privacy", "auth"]);
  const toast = useToast();
  const isOnline = useIsOnline();
  const [withdrawDeletion] = useWithdrawDeletionMutation();

  async function withdraw(): Promise<void> {
    const { error } = await withdrawDeletion();
    if (error) toast.showRequestError(error);
    else toast.showSuccess(t("auth:deletion.withdrawn"));
  }

  return <Button label={t("auth:deletion.withdraw")} isDisabled={!isOnline} onPress={withdraw} />;
}
