import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../content/text";

interface PageHeadingProps {
  title: string;
  description?: string;
}

export function PageHeading({ title, description }: PageHeadingProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="title">{title}</Text>
      {description ? <Text tone="secondary">{description}</Text> : null}
    </View>
  );
}
