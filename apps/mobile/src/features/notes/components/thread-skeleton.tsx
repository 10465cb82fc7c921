import type { ReactElement } from "react";

import { Skeleton, SkeletonGroup } from "@/shared/components";

export function ThreadSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-6 pt-4">
      <Skeleton className="h-16 w-4/5 self-end" />
      <Skeleton className="h-16 w-3/4" />
      <Skeleton className="h-11 w-3/5 self-end" />
    </SkeletonGroup>
  );
}
