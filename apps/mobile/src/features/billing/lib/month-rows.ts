import type { PlainDate } from "@/shared/lib/plain-date";

export type MonthRow<Item> =
  { type: "month"; key: string; month: PlainDate } | { type: "item"; key: string; item: Item };

/** Inserts a heading row before the first item of each month. `items` are sorted by date. */
export function buildMonthRows<Item extends { id: string }>(
  items: readonly Item[],
  getDate: (item: Item) => PlainDate,
): MonthRow<Item>[] {
  const rows: MonthRow<Item>[] = [];
  let currentMonth: PlainDate | undefined;

  for (const item of items) {
    const month = `${getDate(item).slice(0, 7)}-01`;
    if (month !== currentMonth) rows.push({ type: "month", key: `month:${item.id}`, month });
    rows.push({ type: "item", key: item.id, item });
    currentMonth = month;
  }
  return rows;
}
