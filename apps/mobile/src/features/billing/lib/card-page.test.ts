import { redirectCardReturn } from "./card-page";

test.each([
  ["milepost://card-return", false, null],
  ["exp://192.168.1.5:8081/--/card-return?status=saved", false, null],
  ["milepost:///card-return", true, "/payment-methods"],
  ["milepost://pay?accountId=1", false, "milepost://pay?accountId=1"],
])("the link %s with initial=%s is routed to %s", (path, initial, expected) => {
  expect(redirectCardReturn({ path, initial })).toBe(expected);
});
