import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, Skeleton, SkeletonGroup } from "@/shared/components";

export function VisitsSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-6">
      <Card className="gap-4">
        <View className="flex-row items-center gap-3">
          <Skeleton className="h-16 w-14" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-1/2" />
            <Skeleton className="h-3.5 w-5/6" />
            <Skeleton className="h-2.5 w-2/3" />
          </View>
        </View>
        <Skeleton className="h-14" />
      </Card>
      {["w-2/3", "w-1/2", "w-3/5"].map((widthClassName) => (
        <View key={widthClassName} className="flex-row items-center gap-3">
          <Skeleton className="h-11 w-11" />
          <Skeleton className={`h-3.5 ${widthClassName}`} />
        </View>
      ))}
    </SkeletonGroup>
  );
}
