import { type ComponentProps, type ReactElement, useMemo } from "react";

import { buildPagingProps, getKeysetItems, type PagedQuery } from "@/shared/api/keyset";
import { ListScreen, QueryState, Text } from "@/shared/components";
import type { PlainDate } from "@/shared/lib/plain-date";
import { useFormatters } from "@/shared/lib/use-formatters";

import { buildMonthRows } from "../lib/month-rows";

type FrameProps = Pick<
  ComponentProps<typeof ListScreen>,
  "title" | "variant" | "headerRight" | "footer" | "listHeader" | "onRefresh"
>;

interface MonthListScreenProps<Item> extends FrameProps {
  query: PagedQuery & {
    currentData?: { pages: { items: Item[] }[] };
    error?: unknown;
    isFetching: boolean;
    refetch: () => unknown;
  };
  /** Must keep its identity between renders, or every row is regrouped each time. */
  getDate: (item: Item) => PlainDate;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** A paged, virtualized list under month headings. */
export function MonthListScreen<Item extends { id: string }>({
  query,
  getDate,
  renderItem,
  empty,
  ...frameProps
}: MonthListScreenProps<Item>): ReactElement {
  const { formatDate } = useFormatters();
  const rows = useMemo(
    () => buildMonthRows(getKeysetItems(query.currentData), getDate),
    [query.currentData, getDate],
  );

  return (
    <ListScreen
      {...frameProps}
      items={rows}
      getKey={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={(row) =>
        row.type === "item" ? (
          renderItem(row.item)
        ) : (
          <Text variant="labelStrong" tone="secondary" role="heading" className="pt-4">
            {formatDate(row.month, "monthYear")}
          </Text>
        )
      }
      empty={<QueryState query={query}>{() => empty}</QueryState>}
      {...buildPagingProps(query)}
    />
  );
}
