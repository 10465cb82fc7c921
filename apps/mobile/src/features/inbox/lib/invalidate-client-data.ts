import type { UnknownAction } from "@reduxjs/toolkit";

import { addTagTypes, api } from "@/shared/api/generated";

const CLIENT_DATA_TAGS = addTagTypes.filter((tag) => tag !== "push" && tag !== "centers");

/** A notification reports a change that any mounted tab may show. Only mounted queries refetch. */
export function invalidateClientData(): UnknownAction {
  return api.util.invalidateTags(CLIENT_DATA_TAGS);
}
