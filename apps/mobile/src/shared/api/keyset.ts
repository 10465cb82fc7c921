import type { ApiRequest } from "./base-api";

export type Cursor = string | null;

interface KeysetPage<Item> {
  items: Item[];
  nextCursor?: Cursor;
}

interface KeysetQueryOptions {
  infiniteQueryOptions: {
    initialPageParam: Cursor;
    getNextPageParam: (lastPage: KeysetPage<unknown>) => Cursor | undefined;
  };
  query: (argument: { queryArg: unknown; pageParam: Cursor }) => ApiRequest;
}

/** Options for `build.infiniteQuery` over a list at `url`. The query argument is its filter. */
export function buildKeysetQuery(url: string): KeysetQueryOptions {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => ({
      url,
      params: { ...(queryArg as object | undefined), cursor: pageParam },
    }),
  };
}

export function getKeysetItems<Item>(data: { pages: KeysetPage<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
