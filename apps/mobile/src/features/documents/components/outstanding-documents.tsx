import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AccountRead, ChecklistItem, DocumentRead } from "@/shared/api/generated";
import { Banner, Section } from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { buildFollowUpTarget, type UploadTarget } from "../lib/pending-uploads";
import { awaitsReplacement } from "../lib/queries";
import { usePendingUploads } from "../lib/use-pending-uploads";
import { PendingUploadRow } from "./pending-upload-row";
import { RequirementRow } from "./requirement-row";

interface OutstandingDocumentsProps {
  account: AccountRead;
  checklist: ChecklistItem[];
  documents: DocumentRead[];
  onUpload: (target: UploadTarget) => void;
}

/** Rejections to answer, uploads in progress, and what the first visit still needs. */
export function OutstandingDocuments({
  account,
  checklist,
  documents,
  onUpload,
}: OutstandingDocumentsProps): ReactElement {
  const { t } = useTranslation("documents");
  const isOnline = useIsOnline();
  const uploads = usePendingUploads(account.id);

  // The checklist adds rejections that are older than the loaded pages.
  const knownDocuments = [...checklist.flatMap(({ document }) => document ?? []), ...documents];
  const rejectedDocuments = [...new Map(knownDocuments.map((item) => [item.id, item])).values()]
    .filter(awaitsReplacement)
    .filter(({ id }) => uploads.every(({ target }) => target.replacesId !== id));
  // An account that is already in service may have handed its documents in on paper.
  const missingItems = (account.status === "pending_install" ? checklist : [])
    .filter(({ isRequired, document }) => isRequired && !document)
    .filter(({ docType }) => uploads.every(({ target }) => target.docType !== docType));

  return (
    <>
      {rejectedDocuments.map((document) => (
        <Banner
          key={document.id}
          tone="danger"
          icon={FileX}
          title={t("rejection", { title: document.title })}
          message={document.rejectReason ?? undefined}
          action={
            isOnline
              ? { label: t("replace"), onPress: () => onUpload(buildFollowUpTarget(document)) }
              : undefined
          }
        />
      ))}
      {uploads.length > 0 && (
        <Section title={t("unsent")}>
          {uploads.map((upload) => (
            <PendingUploadRow key={upload.id} upload={upload} onChooseAnother={onUpload} />
          ))}
        </Section>
      )}
      {missingItems.length > 0 && (
        <Section title={t("needed")}>
          {missingItems.map((item) => (
            <RequirementRow
              key={item.docType}
              item={item}
              onPress={() =>
                onUpload({ accountId: account.id, docType: item.docType, title: item.title })
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}
