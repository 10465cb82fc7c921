import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { IconTile } from "../content/icon-tile";
import { Text } from "../content/text";
import { Button } from "../controls/button";
import type { Tone } from "../tones";
import type { Action, IconComponent } from "../types";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  tone = "primary",
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-3 py-8">
      <IconTile icon={icon} tone={tone} shape="circle" size="lg" />
      <View className="gap-1.5">
        <Text variant="section" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <View className="min-w-44 max-w-full">
          <Button variant="secondary" {...action} />
        </View>
      )}
      {children}
    </View>
  );
}
