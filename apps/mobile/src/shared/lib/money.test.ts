import { formatMoney, parseMoney } from "./money";

test.each([
  ["120", 12_000],
  ["120.5", 12_050],
  ["$1,200.00", 120_000],
  ["19.99", 1_999],
  [" $ 5. ", 500],
  [".07", 7],
  ["1,200", 120_000],
  ["19,99", 1_999],
])("%p is %d cents", (text, expectedCents) => {
  expect(parseMoney(text)).toBe(expectedCents);
});

test.each(["", "$", ".", "-5", "1.234", "1e3", "12,34,56", "1.2.3", "12345678901"])(
  "%p is not an amount",
  (text) => {
    expect(parseMoney(text)).toBeNull();
  },
);

test("cents are formatted as dollars", () => {
  expect([120_000, 5, -1_250].map(formatMoney)).toEqual(["$1,200.00", "$0.05", "-$12.50"]);
});
