import { isFulfilled, type Middleware } from "@reduxjs/toolkit";

import { baseApi } from "./base-api";

/**
 * RTK Query deletes a result that no screen shows when its tag is invalidated or the app regains
 * focus. Such results are kept for offline reading; every query refetches on mount anyway.
 */
export const keepUnusedResults: Middleware = () => (next) => (action) =>
  baseApi.internalActions.removeQueryResult.match(action) ? action : next(action);

/** Home summarizes every feature, so any successful write refreshes it. */
export const refreshHomeAfterWrite: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  if (isFulfilled(action) && action.type === `${baseApi.reducerPath}/executeMutation/fulfilled`) {
    store.dispatch(baseApi.util.invalidateTags(["home"]));
  }
  return result;
};
