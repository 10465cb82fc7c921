import type { ReactElement } from "react";

import { Text, Touchable } from "@/shared/components";

interface TextLinkProps {
  label: string;
  onPress: () => void;
}

/** A text action that lines up with the left edge of the fields above it. */
export function TextLink({ label, onPress }: TextLinkProps): ReactElement {
  return (
    <Touchable className="min-h-11 justify-center self-start" onPress={onPress}>
      <Text variant="bodyStrong" tone="primary">
        {label}
      </Text>
    </Touchable>
  );
}
