import type { ReactElement, ReactNode } from "react";

import { ErrorState } from "./error-state";
import { SkeletonRows } from "./skeleton";

interface QueryStateProps<Data> {
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Cached data is drawn even after a failed refetch; the error shows only when there is none. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
