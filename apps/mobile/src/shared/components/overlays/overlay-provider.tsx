import { GluestackUIProvider } from "@gluestack-ui/themed";
import type { PropsWithChildren, ReactElement } from "react";

import { gluestackConfig } from "@/shared/theme";

import { ConfirmProvider } from "./confirm-dialog";
import { SheetProvider } from "./sheet-provider";

/** Hosts toasts, dialogs and sheets. Their content sees only the contexts above this provider. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <GluestackUIProvider config={gluestackConfig}>
      <ConfirmProvider>
        <SheetProvider>{children}</SheetProvider>
      </ConfirmProvider>
    </GluestackUIProvider>
  );
}
