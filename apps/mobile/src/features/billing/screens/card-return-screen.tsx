import { router } from "expo-router";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { useEffect } from "react";

/** Where the processor's card page ends. It returns to the screen that opened the page. */
export function CardReturnScreen(): null {
  useEffect(() => {
    maybeCompleteAuthSession();
    // There is no history if the system ended the app meanwhile; the webhook saves the card then.
    if (router.canGoBack()) router.back();
    else router.replace("/payment-methods");
  }, []);

  return null;
}
