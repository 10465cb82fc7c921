import { api, type ListNotesApiResponse } from "@/shared/api/generated";
import { buildKeysetQuery, type Cursor } from "@/shared/api/keyset";

const pagedApi = api.injectEndpoints({
  endpoints: (build) => ({
    notePages: build.infiniteQuery<ListNotesApiResponse, { accountId: string }, Cursor>({
      ...buildKeysetQuery("/notes"),
      providesTags: ["notes"],
    }),
  }),
});

export const notesApi = pagedApi.enhanceEndpoints({
  endpoints: {
    createNote: {
      // The queued copy is removed with the response, so the note must not wait for a refetch.
      async onQueryStarted({ noteCreate: { accountId } }, { dispatch, queryFulfilled }) {
        const note = (await queryFulfilled.catch(() => undefined))?.data;
        if (!note) return;
        dispatch(
          pagedApi.util.updateQueryData("notePages", { accountId }, ({ pages }) => {
            const isListed = pages.some(({ items }) => items.some(({ id }) => id === note.id));
            if (!isListed) pages[0]?.items.unshift(note);
          }),
        );
      },
    },
  },
});
