import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  type ChecklistItem,
  type DocumentRead,
  useGetDocumentChecklistQuery,
} from "@/shared/api/generated";
import { OfflineLine, QueryState, SkeletonRows, Text } from "@/shared/components";

import { awaitsReplacement } from "../lib/queries";
import { useFileDescription } from "../lib/use-file-description";
import { usePendingUploads } from "../lib/use-pending-uploads";
import { useUploadFlow } from "../lib/use-upload-flow";
import { DocumentRow } from "./document-row";
import { DocumentSheet } from "./document-sheet";
import { PendingUploadRow } from "./pending-upload-row";
import { RequirementRow } from "./requirement-row";
import { UploadSheet } from "./upload-sheet";

/** One row per document type of the account's program. It belongs inside a scrolling `Screen`. */
export function DocumentChecklist({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation("documents");
  const query = useGetDocumentChecklistQuery({ accountId });
  const pendingUploads = usePendingUploads(accountId);
  const flow = useUploadFlow(accountId);
  const describeFile = useFileDescription();
  const [openDocument, setOpenDocument] = useState<DocumentRead>();

  function renderItem(item: ChecklistItem): ReactElement | ReactElement[] {
    const { docType, title, document } = item;
    const uploads = pendingUploads.filter(({ target }) => target.docType === docType);
    if (uploads.length > 0) {
      return uploads.map((upload) => (
        <PendingUploadRow key={upload.id} upload={upload} onChooseAnother={flow.start} />
      ));
    }
    if (!document) {
      const startUpload = () => flow.start({ accountId, docType, title });
      return <RequirementRow key={docType} item={item} onPress={startUpload} />;
    }
    const reason = awaitsReplacement(document) ? document.rejectReason : null;
    return (
      <DocumentRow
        key={docType}
        document={document}
        subtitle={reason ?? describeFile(document.mime, document.sizeBytes)}
        onPress={() => setOpenDocument(document)}
      />
    );
  }

  return (
    <View className="gap-2">
      <OfflineLine message={t("offline")} />
      <QueryState query={query} skeleton={<SkeletonRows count={3} />}>
        {({ items }) =>
          items.length > 0 ? (
            <View>{items.flatMap(renderItem)}</View>
          ) : (
            <Text tone="secondary">{t("noneRequired")}</Text>
          )
        }
      </QueryState>
      {openDocument && (
        <DocumentSheet
          document={openDocument}
          onClose={() => setOpenDocument(undefined)}
          onUpload={flow.start}
        />
      )}
      <UploadSheet flow={flow} checklist={query.currentData?.items} />
    </View>
  );
}
