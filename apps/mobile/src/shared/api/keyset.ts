import type { ApiRequest } from "./base-api";

export type Cursor = string | null;

interface KeysetPage<Item> {
  items: Item[];
  nextCursor?: Cursor;
}

/** The paging part of an infinite query hook's result. */
export interface PagedQuery {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

export interface PagingProps {
  onEndReached?: () => void;
  isLoadingMore?: boolean;
  /** Set while the next page has failed to load; shows a retry button under the last row. */
  onRetryMore?: () => unknown;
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

/** The props with which a `ListScreen` loads the further pages of `query`. */
export function buildPagingProps(query: PagedQuery): PagingProps {
  return {
    onEndReached: query.hasNextPage ? () => void query.fetchNextPage() : undefined,
    isLoadingMore: query.isFetchingNextPage,
    onRetryMore: query.isFetchNextPageError ? query.fetchNextPage : undefined,
  };
}
