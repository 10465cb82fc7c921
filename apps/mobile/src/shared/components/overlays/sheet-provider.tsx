import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useReducer,
} from "react";
import { View } from "react-native";

import { useRequiredContext } from "@/shared/lib/use-required-context";

const SheetCountContext = createContext<Dispatch<number> | null>(null);

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openCount, changeOpenCount] = useReducer((count, change: number) => count + change, 0);

  return (
    <SheetCountContext value={changeOpenCount}>
      <BottomSheetModalProvider>
        {/* `aria-modal` hides only a view's siblings, and only on iOS. */}
        <View
          className="flex-1"
          collapsable={false}
          accessibilityElementsHidden={openCount > 0}
          importantForAccessibility={openCount > 0 ? "no-hide-descendants" : "auto"}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const changeOpenCount = useRequiredContext(SheetCountContext, "SheetCountContext");

  useEffect(() => {
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, [changeOpenCount]);
}
