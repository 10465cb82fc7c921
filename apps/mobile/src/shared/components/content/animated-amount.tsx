import { type ReactElement, useEffect, useState } from "react";
import { useAnimatedReaction, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { formatMoney } from "@/shared/lib/money";

import { Text } from "./text";

const DURATION_MS = 450;

/** Counts to a new amount. Reanimated skips the count when the system asks for reduced motion. */
export function AnimatedAmount({ cents }: { cents: number }): ReactElement {
  const animatedCents = useSharedValue(cents);
  const [displayedCents, setDisplayedCents] = useState(cents);

  useEffect(() => {
    animatedCents.set(withTiming(cents, { duration: DURATION_MS }));
  }, [animatedCents, cents]);

  useAnimatedReaction(
    () => Math.round(animatedCents.get()),
    (currentCents) => {
      scheduleOnRN(setDisplayedCents, currentCents);
    },
    [animatedCents],
  );

  return (
    <Text variant="amount" className="text-center">
      {formatMoney(displayedCents)}
    </Text>
  );
}
