import { Redirect } from "expo-router";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { type ReactElement, useEffect } from "react";

/** The card page's return URL where `redirectCardReturn` does not run: in a browser's popup. */
export function CardReturnScreen(): ReactElement {
  useEffect(() => {
    maybeCompleteAuthSession();
  }, []);

  return <Redirect href="/payment-methods" />;
}
