import { act } from "@testing-library/react-native";

import { useAppDispatch } from "@/shared/store/hooks";

import { buildPayment } from "../../../test/billing-factories";
import { renderAppHook } from "../../../test/render-app";
import { mockApi } from "../../../test/server";
import { savedCardBilling } from "./billing";

test("a purchase is posted with its idempotency key and resolves to the payment", async () => {
  const requests = mockApi("POST /unlock-codes", buildPayment());
  const { result } = await renderAppHook(useAppDispatch);
  const purchase = { accountId: "account-1", methodId: "card-1", expectedFeeCents: 5000 };

  const { data } = await act(() =>
    savedCardBilling.purchaseUnlockCode(purchase, {
      idempotencyKey: "key-1",
      dispatch: result.current,
    }),
  );

  expect(data).toEqual(buildPayment());
  expect(requests[0]?.body).toEqual(purchase);
  expect(requests[0]?.headers.get("Idempotency-Key")).toBe("key-1");
});
