import type { ReactElement } from "react";
import { View } from "react-native";

import { Skeleton, SkeletonGroup, SkeletonRows } from "@/shared/components";

const QUICK_ACTION_INDEXES = [0, 1, 2, 3, 4];

export function HomeSkeleton(): ReactElement {
  return (
    <>
      <SkeletonGroup className="gap-6">
        <View className="items-center gap-3">
          <Skeleton className="h-4 w-24" />
          <Skeleton className="h-11 w-44" />
          <Skeleton className="h-5 w-48" />
        </View>
        <View className="flex-row justify-between">
          {QUICK_ACTION_INDEXES.map((index) => (
            <View key={index} className="h-[52px] w-[52px] rounded-full bg-muted" />
          ))}
        </View>
        <Skeleton className="h-28" />
      </SkeletonGroup>
      <SkeletonRows count={3} />
    </>
  );
}
