import { act } from "@testing-library/react-native";
import { useNavigationContainerRef } from "expo-router";
import { useState } from "react";

import { renderAppHook } from "../../../test/render-app";
import { useStepBack } from "./use-step-back";

function useSecondStep() {
  const [isFirstStep, setIsFirstStep] = useState(false);
  const goToFirstStep = () => setIsFirstStep(true);
  useStepBack(isFirstStep ? undefined : goToFirstStep);
  return { goToFirstStep, navigation: useNavigationContainerRef() };
}

test("a step with a previous step disables the back swipe", async () => {
  const { result } = await renderAppHook(useSecondStep);

  expect(result.current.navigation.getCurrentOptions()).toMatchObject({ gestureEnabled: false });
});

test("the first step enables the back swipe again", async () => {
  const { result } = await renderAppHook(useSecondStep);

  act(() => result.current.goToFirstStep());

  expect(result.current.navigation.getCurrentOptions()).toMatchObject({ gestureEnabled: true });
});
