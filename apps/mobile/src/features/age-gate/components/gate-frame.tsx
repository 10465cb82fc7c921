import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { BrandMark, Screen, Text } from "@/shared/components";

interface GateFrameProps extends PropsWithChildren {
  title?: string;
  message?: string;
}

/** The brand mark and a statement, centered, with `children` as the actions below. */
export function GateFrame({ title, message, children }: GateFrameProps): ReactElement {
  return (
    <Screen leading="none" footer={children}>
      <View className="grow items-center justify-center gap-3 px-2 pb-12">
        <View className="rounded-full bg-primary-soft p-8">
          <BrandMark size={80} />
        </View>
        {title && (
          <>
            <Text variant="title" className="mt-4 text-center">
              {title}
            </Text>
            <Text tone="secondary" className="text-center">
              {message}
            </Text>
          </>
        )}
      </View>
    </Screen>
  );
}
