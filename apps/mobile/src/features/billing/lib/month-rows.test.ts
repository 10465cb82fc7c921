import { buildMonthRows } from "./month-rows";

test("each month gets one heading, and the same month of another year gets its own", () => {
  const items = ["2027-01-10", "2027-01-02", "2026-01-31"].map((id) => ({ id }));

  const rows = buildMonthRows(items, ({ id }) => id);

  expect(rows.map((row) => (row.type === "month" ? row.month : row.type))).toEqual([
    "2027-01-01",
    "item",
    "item",
    "2026-01-01",
    "item",
  ]);
});
