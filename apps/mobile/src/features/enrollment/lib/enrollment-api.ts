import { api } from "@/shared/api/generated";

export const {
  useChooseProgramMutation,
  useDiscardEnrollmentMutation,
  useSubmitEnrollmentMutation,
} = api.enhanceEndpoints({
  endpoints: {
    chooseProgram: {
      invalidatesTags: ["accounts", "forms", "documents", "training"],
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        const enrollment = (await queryFulfilled.catch(() => undefined))?.data;
        if (enrollment)
          dispatch(api.util.updateQueryData("getEnrollment", undefined, () => enrollment));
      },
    },
    savePersonalDetails: {
      invalidatesTags: ["enrollment", "forms"],
      // The next step searches from the ZIP code without waiting for the refetch.
      onQueryStarted({ personalDetails }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          api.util.updateQueryData("getEnrollment", undefined, (enrollment) => {
            enrollment.details = { caseNumber: null, ...personalDetails };
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    },
    discardEnrollment: { invalidatesTags: ["enrollment", "accounts"] },
    submitEnrollment: { invalidatesTags: ["enrollment", "accounts", "appointments", "centers"] },
  },
});
