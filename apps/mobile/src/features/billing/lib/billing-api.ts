import {
  api,
  type ListLedgerEntriesApiResponse,
  type ListPaymentsApiResponse,
  type PaymentDetail,
} from "@/shared/api/generated";
import { buildKeysetQuery, type Cursor } from "@/shared/api/keyset";
import type { AppThunk } from "@/shared/store/types";

export const {
  useLedgerPagesInfiniteQuery,
  usePaymentPagesInfiniteQuery,
  useUpdateAutopayMutation,
} = api
  .enhanceEndpoints({
    endpoints: { updateAutopay: { invalidatesTags: ["autopay", "paymentMethods"] } },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      paymentPages: build.infiniteQuery<ListPaymentsApiResponse, { accountId?: string }, Cursor>({
        ...buildKeysetQuery("/payments"),
        providesTags: ["payments"],
      }),
      ledgerPages: build.infiniteQuery<ListLedgerEntriesApiResponse, { accountId: string }, Cursor>(
        {
          ...buildKeysetQuery("/ledger"),
          providesTags: ["payments"],
        },
      ),
    }),
  });

/** Caches a payment that is already at hand, so that its screen draws without a request. */
export const cachePayment =
  (payment: PaymentDetail): AppThunk<void> =>
  (dispatch) => {
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: "getPayment", arg: { paymentId: payment.id }, value: payment },
      ]),
    );
  };

/** Refreshes everything that a payment's result changes. */
export const applySettledPayment =
  ({ accountId, unlockCode }: PaymentDetail): AppThunk<void> =>
  (dispatch) => {
    if (unlockCode?.status === "issued") {
      // The code must be readable offline even if the signal drops before the refetch.
      dispatch(
        api.util.updateQueryData("getUnlockOffer", { accountId }, (offer) => {
          offer.validCode = unlockCode;
        }),
      );
    }
    dispatch(
      api.util.invalidateTags(["home", "accounts", "payments", "paymentMethods", "autopay"]),
    );
  };
