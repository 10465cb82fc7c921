import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useShareFile } from "@/shared/api/file-transfer";
import type { DocumentRead } from "@/shared/api/generated";
import {
  Banner,
  Button,
  KeyValueRow,
  OfflineLine,
  Sheet,
  Text,
  useToast,
} from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { buildFileName } from "../lib/file-types";
import { buildFollowUpTarget, type UploadTarget } from "../lib/pending-uploads";
import { useFileDescription } from "../lib/use-file-description";

interface DocumentSheetProps {
  document: DocumentRead;
  onClose: () => void;
  onUpload: (target: UploadTarget) => void;
}

/** The proof of an upload, the result of its review, and what the client can do next. */
export function DocumentSheet({ document, onClose, onUpload }: DocumentSheetProps): ReactElement {
  const { t } = useTranslation("documents");
  const { formatInstant } = useFormatters();
  const describeFile = useFileDescription();
  const shareFile = useShareFile();
  const toast = useToast();
  const isOnline = useIsOnline();
  const target = buildFollowUpTarget(document);

  async function saveCopy(): Promise<void> {
    const { error } = await shareFile({
      path: `/documents/${document.id}/file`,
      fileName: buildFileName(document.reference, document.mime),
      mimeType: document.mime,
    });
    if (error) toast.showRequestError(error);
  }

  return (
    <Sheet isOpen onClose={onClose} title={document.title}>
      {document.status === "uploaded" && <Text tone="secondary">{t("details.inReview")}</Text>}
      <View className="mt-2 gap-3">
        {document.rejectReason ? (
          <Banner
            tone={document.isReplaced ? "neutral" : "danger"}
            title={t("status.rejected")}
            message={document.rejectReason}
          />
        ) : null}
        <View>
          <KeyValueRow label={t("details.reference")} value={document.reference} />
          <KeyValueRow
            label={t("details.uploadedAt")}
            value={formatInstant(document.uploadedAt, "dateTimeWithZone")}
          />
          {document.reviewedAt ? (
            <KeyValueRow
              label={t(document.status === "accepted" ? "status.accepted" : "details.reviewedAt")}
              value={formatInstant(document.reviewedAt, "medium")}
            />
          ) : null}
          <KeyValueRow
            label={t("details.file")}
            value={describeFile(document.mime, document.sizeBytes)}
          />
        </View>
        <OfflineLine message={t("offline")} />
        <View className="gap-1">
          <Button
            variant={target.replacesId ? "primary" : "secondary"}
            label={t(target.replacesId ? "replace" : "details.addAnother")}
            isDisabled={!isOnline}
            onPress={() => {
              onClose();
              onUpload(target);
            }}
          />
          <Button
            variant="text"
            label={t("details.saveCopy")}
            isDisabled={!isOnline}
            onPress={saveCopy}
          />
        </View>
      </View>
    </Sheet>
  );
}
