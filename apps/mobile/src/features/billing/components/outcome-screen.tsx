import type { PropsWithChildren, ReactElement, ReactNode } from "react";

import { HelpLine, OfflineLine, Screen } from "@/shared/components";

interface OutcomeScreenProps extends PropsWithChildren {
  title: string;
  actions?: ReactNode;
}

/** The frame of an outcome that may strand a driver, so it always offers the help number. */
export function OutcomeScreen({ title, actions, children }: OutcomeScreenProps): ReactElement {
  return (
    <Screen
      title={title}
      leading="close"
      footer={
        <>
          {actions}
          <HelpLine />
        </>
      }
    >
      <OfflineLine />
      {children}
    </Screen>
  );
}
