import { api, useListFormsQuery } from "@/shared/api/generated";

export const { useSubmitFormMutation } = api.enhanceEndpoints({
  endpoints: {
    submitForm: {
      // The list that the client returns to shows the form as sent without waiting for a refetch.
      async onQueryStarted({ formAnswers: { accountId } }, { dispatch, queryFulfilled }) {
        const form = (await queryFulfilled.catch(() => undefined))?.data;
        if (!form) return;
        dispatch(
          api.util.updateQueryData("listForms", { accountId }, (page) => {
            page.items = page.items.map((item) => (item.seriesId === form.seriesId ? form : item));
          }),
        );
      },
    },
  },
});

/** Whether every required form is submitted. False until that is known. */
export function useFormsComplete(accountId: string): boolean {
  const { currentData } = useListFormsQuery({ accountId });
  return (
    currentData?.items.every((form) => form.status === "submitted" || !form.isRequired) ?? false
  );
}
