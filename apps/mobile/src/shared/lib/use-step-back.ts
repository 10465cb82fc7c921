import { useIsFocused, useNavigation } from "expo-router";
import { useEffect } from "react";

import { useAndroidBack } from "./use-android-back";

/**
 * For a step that shares its route with other steps. While `onBack` is defined, Android's back
 * button calls it, and the iOS back swipe, which would close the whole route, is disabled.
 */
export function useStepBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const hasPreviousStep = onBack !== undefined;
  useAndroidBack(useIsFocused() ? onBack : undefined);

  useEffect(() => {
    if (!hasPreviousStep) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => {
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [navigation, hasPreviousStep]);
}
