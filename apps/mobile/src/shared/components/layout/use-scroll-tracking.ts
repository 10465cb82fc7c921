import { useScrollToTop } from "expo-router";
import { type RefObject, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

type Scrollable = NonNullable<Parameters<typeof useScrollToTop>[0]["current"]>;

interface ScrollTracking<View> {
  isScrolled: boolean;
  scrollProps: {
    ref: RefObject<View | null>;
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  };
}

/** Reports whether a screen's body has left its top, and returns it there when its tab is tapped. */
export function useScrollTracking<View extends Scrollable>(): ScrollTracking<View> {
  const ref = useRef<View>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  useScrollToTop(ref);

  return {
    isScrolled,
    scrollProps: { ref, onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0) },
  };
}
