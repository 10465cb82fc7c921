import { GluestackUIProvider } from "@gluestack-ui/themed";
import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { PropsWithChildren, ReactElement } from "react";

import { gluestackConfig } from "@/shared/theme";

import { ConfirmProvider } from "./confirm-dialog";

/** Hosts toasts, dialogs and sheets. Their content sees only the contexts above this provider. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <GluestackUIProvider config={gluestackConfig}>
      <ConfirmProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </ConfirmProvider>
    </GluestackUIProvider>
  );
}
