import { buildBalance } from "../../../../test/billing-factories";
import { allocatePayment } from "./allocate-payment";

test.each([
  [1000, [1000]],
  [2500, [2500]],
  [6000, [2500, 3500]],
  [50_000, [2500, 9500]],
])("%i cents cover the oldest charges first, as %j", (amountCents, expected) => {
  const charges = allocatePayment(buildBalance().openCharges, amountCents);

  expect(charges.map(({ coveredCents }) => coveredCents)).toEqual(expected);
});
