import {
  api,
  type DocumentRead,
  type ListDocumentsApiResponse,
  useGetDocumentChecklistQuery,
} from "@/shared/api/generated";
import { buildKeysetQuery, type Cursor } from "@/shared/api/keyset";
import type { AppThunk } from "@/shared/store/types";

export const OTHER_DOC_TYPE = "other";

const documentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    documentPages: build.infiniteQuery<ListDocumentsApiResponse, { accountId: string }, Cursor>({
      ...buildKeysetQuery("/documents"),
      providesTags: ["documents"],
    }),
  }),
});

export const { useDocumentPagesInfiniteQuery } = documentsApi;

export function awaitsReplacement(document: DocumentRead): boolean {
  return document.status === "rejected" && !document.isReplaced;
}

/** Whether the server has a document for each required type. False until that is known. */
export function useDocumentsComplete(accountId: string): boolean {
  const { currentData } = useGetDocumentChecklistQuery({ accountId });
  return currentData?.items.every((item) => item.isProvided || !item.isRequired) ?? false;
}

/** Shows `document` at once, so that no row falls back to "Required" before the refetch. */
export const addDocumentToCache =
  (document: DocumentRead, replacesId: string | undefined): AppThunk<void> =>
  (dispatch) => {
    const { updateQueryData, invalidateTags } = documentsApi.util;
    const filter = { accountId: document.accountId };
    dispatch(
      updateQueryData("getDocumentChecklist", filter, ({ items }) => {
        const item = items.find(({ docType }) => docType === document.docType);
        if (item) Object.assign(item, { document, isProvided: document.status !== "rejected" });
      }),
    );
    dispatch(
      updateQueryData("documentPages", filter, ({ pages }) => {
        const documents = pages.flatMap((page) => page.items);
        const replacedDocument = documents.find(({ id }) => id === replacesId);
        if (replacedDocument) replacedDocument.isReplaced = true;
        if (documents.every(({ id }) => id !== document.id)) pages[0]?.items.unshift(document);
      }),
    );
    dispatch(invalidateTags(["documents", "enrollment", "home"]));
  };
