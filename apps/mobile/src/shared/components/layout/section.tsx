import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../content/text";
import { Touchable } from "../controls/touchable";
import type { Action } from "../types";

interface SectionProps extends PropsWithChildren {
  title?: string;
  action?: Action;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View>
      {title ? (
        <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="section" className="shrink">
            {title}
          </Text>
          {action && (
            <Touchable
              className="-my-2.5 min-h-11 min-w-11 justify-center"
              onPress={action.onPress}
            >
              <Text variant="bodyStrong" tone="primary" className="text-right">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      ) : null}
      {children}
    </View>
  );
}
