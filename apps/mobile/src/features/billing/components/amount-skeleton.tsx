import type { ReactElement } from "react";

import { Skeleton, SkeletonGroup } from "@/shared/components";

export function AmountSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="items-center gap-3">
      <Skeleton className="h-4 w-24" />
      <Skeleton className="h-12 w-48" />
      <Skeleton className="h-6 w-28" />
    </SkeletonGroup>
  );
}
