import type { ReactElement } from "react";

import { CenterSearch, type CenterSearchProps } from "./center-search";

/** Search field, map and selectable cards. It goes inside a scrolling `Screen`. */
export function CenterPicker(props: Omit<CenterSearchProps, "mode">): ReactElement {
  return <CenterSearch {...props} mode="pick" />;
}
