import type { ReactElement } from "react";

import { type ProfileRead, useGetProfileQuery } from "@/shared/api/generated";
import { QueryState, Screen } from "@/shared/components";

interface ProfileQueryStateProps {
  children: (profile: ProfileRead) => ReactElement;
}

/** Draws the loading or error screen until there is a profile to start a form from. */
export function ProfileQueryState({ children }: ProfileQueryStateProps): ReactElement {
  const query = useGetProfileQuery();
  if (query.data) return children(query.data);

  return (
    <Screen>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
