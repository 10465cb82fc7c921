import { addEventListener, getLinkingURL } from "expo-linking";
import { type Href, router, usePathname, useSegments } from "expo-router";
import { useEffect, useRef, useState } from "react";

import { useIsSignedIn } from "@/shared/store/hooks";

// The app's own scheme has no host. Expo Go separates its host from the route with "/--".
const URL_PREFIX_PATTERN = /^milepost:\/*|^\w+:\/\/[^/]*(\/--)?\/?/;

function toRoute(url: string | null): string | null {
  const route = url?.replace(URL_PREFIX_PATTERN, "/");
  return route && /^\/[a-z]/.test(route) ? route : null;
}

/** Opens, after sign-in, the last link that the route guards refused to a signed-out user. */
export function LinkResumer(): null {
  const isSignedIn = useIsSignedIn();
  const pathname = usePathname();
  const isClientRoute = useSegments()[0] === "(client)";
  const [launchRoute] = useState(() => (isSignedIn ? null : toRoute(getLinkingURL())));
  const pendingRoute = useRef(launchRoute);

  useEffect(() => {
    if (isSignedIn) return;
    const subscription = addEventListener("url", ({ url }) => {
      pendingRoute.current = toRoute(url);
    });
    return () => subscription.remove();
  }, [isSignedIn]);

  useEffect(() => {
    const route = pendingRoute.current;
    if (route === null) return;

    if (isClientRoute && isSignedIn) {
      pendingRoute.current = null;
      router.navigate(route as Href);
    } else if (!isClientRoute && route.split("?")[0] === pathname) {
      // The link led to a public screen, so nothing is left to resume.
      pendingRoute.current = null;
    }
  }, [isClientRoute, isSignedIn, pathname]);

  return null;
}
