import Clock from "lucide-react-native/icons/clock";
import FileText from "lucide-react-native/icons/file-text";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, IconButton, ListRow, ProgressBar, Text, useConfirm } from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";
import { useAppDispatch, useAppSelector } from "@/shared/store/hooks";

import { type PendingUpload, removeUpload, type UploadTarget } from "../lib/pending-uploads";
import { useSendUpload } from "../lib/use-pending-uploads";

interface PendingUploadRowProps {
  upload: PendingUpload;
  onChooseAnother: (target: UploadTarget) => void;
}

export function PendingUploadRow({ upload, onChooseAnother }: PendingUploadRowProps): ReactElement {
  const { t } = useTranslation("documents");
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const send = useSendUpload();
  const isOnline = useIsOnline();
  const attempt = useAppSelector((state) => state.uploadAttempts[upload.id]);
  const { refusal, target } = upload;

  if (!refusal && attempt?.status === "sending") {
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

  function describeFailure(): string {
    if (refusal) return refusal === "fileMissing" ? t("problems.unreadable") : refusal.message;
    if (!isOnline) return t("upload.waiting");
    const error = attempt?.status === "failed" ? attempt.error : undefined;
    return error?.kind === "refusal" ? error.message : t("upload.interrupted");
  }

  async function confirmRemoval() {
    const question = {
      title: t("upload.removeTitle"),
      message: t("upload.removeMessage"),
      confirmLabel: t("upload.remove"),
      isDestructive: true,
    };
    if (refusal || (await confirm(question))) await dispatch(removeUpload(upload));
  }

  async function chooseAnother() {
    onChooseAnother(target);
    await dispatch(removeUpload(upload));
  }

  const isWaiting = !refusal && !isOnline;
  return (
    <ListRow
      icon={isWaiting ? Clock : TriangleAlert}
      tone={isWaiting ? "warning" : "danger"}
      title={target.title}
      trailing={
        <IconButton icon={X} tone="secondary" label={t("upload.remove")} onPress={confirmRemoval} />
      }
    >
      <View role="alert">
        <Text variant="label" tone="secondary">
          {describeFailure()}
        </Text>
      </View>
      {isOnline && (
        <View className="mt-1 flex-row">
          <Button
            variant="secondary"
            size="sm"
            label={t(refusal ? "preview.chooseAnother" : "upload.retry")}
            onPress={refusal ? chooseAnother : () => send(upload)}
          />
        </View>
      )}
    </ListRow>
  );
}
