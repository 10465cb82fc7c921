import Clock from "lucide-react-native/icons/clock";
import FileText from "lucide-react-native/icons/file-text";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ApiError } from "@/shared/api/errors";
import { Button, IconTile, ListRow, ProgressBar, Text, useConfirm } from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";
import { useAppDispatch, useAppSelector } from "@/shared/store/hooks";

import { type PendingUpload, removeUpload, type UploadTarget } from "../lib/pending-uploads";
import { useSendUpload } from "../lib/use-pending-uploads";

interface PendingUploadRowProps {
  upload: PendingUpload;
  onChooseAnother: (target: UploadTarget) => void;
}

export function PendingUploadRow(props: PendingUploadRowProps): ReactElement {
  const { t } = useTranslation("documents");
  const { id, refusal, target } = props.upload;
  const attempt = useAppSelector((state) => state.uploadAttempts[id]);

  if (refusal || attempt?.status !== "sending") {
    return (
      <UnsentRow {...props} error={attempt?.status === "failed" ? attempt.error : undefined} />
    );
  }
  return (
    <ListRow
      icon={FileText}
      tone="primary"
      title={target.title}
      trailing={
        <Text variant="label" tone="secondary">{`${Math.round(attempt.fraction * 100)}%`}</Text>
      }
    >
      <ProgressBar value={attempt.fraction} label={t("upload.progress", target)} />
    </ListRow>
  );
}

function UnsentRow({
  upload,
  error,
  onChooseAnother,
}: PendingUploadRowProps & { error: ApiError | undefined }): ReactElement {
  const { t } = useTranslation("documents");
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const sendUpload = useSendUpload();
  const isOnline = useIsOnline();
  const { refusal, target } = upload;

  function describeCause(): string {
    if (refusal) return refusal === "fileMissing" ? t("problems.unreadable") : refusal.message;
    if (!isOnline) return t("upload.waiting");
    if (error?.kind === "refusal") return error.message;
    return t(error?.kind === "unexpected" ? "upload.unreadable" : "upload.interrupted");
  }

  async function confirmRemoval(): Promise<void> {
    const question = {
      title: t("upload.removeTitle"),
      message: t("upload.removeMessage"),
      confirmLabel: t("upload.remove"),
      isDestructive: true,
    };
    if (refusal || (await confirm(question))) await dispatch(removeUpload(upload));
  }

  async function chooseAnotherFile(): Promise<void> {
    onChooseAnother(target);
    await dispatch(removeUpload(upload));
  }

  const tone = refusal ? "danger" : "warning";
  return (
    <View className="gap-2 border-b border-divider py-3">
      <View accessible role="alert" className="flex-row items-center gap-3">
        <IconTile icon={refusal || isOnline ? TriangleAlert : Clock} tone={tone} />
        <View className="flex-1">
          <Text variant="bodyMedium">{target.title}</Text>
          <Text variant="labelStrong" tone={tone}>
            {describeCause()}
          </Text>
          {!refusal && (
            <Text variant="label" tone="secondary">
              {t("upload.kept")}
            </Text>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1 pl-14">
        <Button
          variant="secondary"
          size="sm"
          label={t(refusal ? "preview.chooseAnother" : "upload.retry")}
          isDisabled={!isOnline}
          onPress={refusal ? chooseAnotherFile : () => sendUpload(upload)}
        />
        <Button variant="text" label={t("upload.remove")} onPress={confirmRemoval} />
      </View>
    </View>
  );
}
