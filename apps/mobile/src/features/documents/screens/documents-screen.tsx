import Folder from "lucide-react-native/icons/folder";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { InboxBell } from "@/features/inbox";
import { AccountChips } from "@/shared/accounts/account-chips";
import { NoAccountState } from "@/shared/accounts/no-account-state";
import {
  type AccountRead,
  type DocumentRead,
  useGetDocumentChecklistQuery,
} from "@/shared/api/generated";
import { buildPagingProps, getKeysetItems } from "@/shared/api/keyset";
import { useSelectedAccount } from "@/shared/api/use-accounts";
import {
  EmptyState,
  ListScreen,
  OfflineLine,
  QueryState,
  Screen,
  Section,
} from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";

import { DocumentActions } from "../components/document-actions";
import { DocumentRow } from "../components/document-row";
import { DocumentSheet } from "../components/document-sheet";
import { OutstandingDocuments } from "../components/outstanding-documents";
import { UploadSheet } from "../components/upload-sheet";
import { useDocumentPagesInfiniteQuery } from "../lib/queries";
import { usePendingUploads } from "../lib/use-pending-uploads";
import { useUploadFlow } from "../lib/use-upload-flow";

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation("documents");
  const { account, query } = useSelectedAccount();
  if (account) return <AccountDocuments account={account} />;

  return (
    <Screen variant="tab" title={t("title")} headerRight={<InboxBell />} onRefresh={query.refetch}>
      <QueryState query={query}>{() => <NoAccountState />}</QueryState>
    </Screen>
  );
}

function AccountDocuments({ account }: { account: AccountRead }): ReactElement {
  const { t } = useTranslation("documents");
  const { formatInstant } = useFormatters();
  const pagesQuery = useDocumentPagesInfiniteQuery({ accountId: account.id });
  const checklistQuery = useGetDocumentChecklistQuery({ accountId: account.id });
  const flow = useUploadFlow(account.id);
  const hasPendingUploads = usePendingUploads(account.id).length > 0;
  const [openDocument, setOpenDocument] = useState<DocumentRead>();
  const documents = getKeysetItems(pagesQuery.currentData);
  const checklist = checklistQuery.currentData?.items ?? [];

  // The word joiner keeps a reference on one line.
  const describeReceipt = ({ uploadedAt, reference }: DocumentRead) =>
    `${formatInstant(uploadedAt, "medium")} · ${reference.replace("-", "-\u2060")}`;

  return (
    <>
      <ListScreen
        variant="tab"
        title={t("title")}
        headerRight={<InboxBell />}
        items={documents}
        getKey={(document) => document.id}
        renderItem={(document) => (
          <DocumentRow
            document={document}
            subtitle={describeReceipt(document)}
            onPress={() => setOpenDocument(document)}
          />
        )}
        listHeader={
          <>
            <OfflineLine updatedAt={pagesQuery.fulfilledTimeStamp} />
            <AccountChips />
            <OutstandingDocuments
              account={account}
              checklist={checklist}
              documents={documents}
              onUpload={flow.start}
            />
            <DocumentActions accountId={account.id} checklist={checklist} onUpload={flow.start} />
            {(documents.length > 0 || pagesQuery.isLoading) && <Section title={t("history")} />}
          </>
        }
        empty={
          <QueryState query={pagesQuery}>
            {() =>
              !hasPendingUploads && (
                <EmptyState icon={Folder} title={t("empty.title")} message={t("empty.message")} />
              )
            }
          </QueryState>
        }
        onRefresh={() => Promise.all([pagesQuery.refetch(), checklistQuery.refetch()])}
        {...buildPagingProps(pagesQuery)}
      />
      {openDocument && (
        <DocumentSheet
          document={openDocument}
          onClose={() => setOpenDocument(undefined)}
          onUpload={flow.start}
        />
      )}
      <UploadSheet flow={flow} checklist={checklist} />
    </>
  );
}
