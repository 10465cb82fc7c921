import {
  createListenerMiddleware,
  isAnyOf,
  isFulfilled,
  type Middleware,
  type UnknownAction,
} from "@reduxjs/toolkit";

import { baseApi } from "@/shared/api/base-api";
import { buildQueryCache } from "@/shared/api/query-cache";

import { sessionEnded } from "./session-slice";
import type { RootState } from "./types";
import { GUEST_USER_ID } from "./user-records";
import type { UserStorage } from "./user-storage";

// One screen's responses arrive together, and the cache is the only large record.
const CACHE_WRITE_DELAY_MS = 300;

const SLICE_RECORD_NAMES = ["selectedAccountId", "drafts", "outbox", "idempotencyKeys"] as const;

// Only public data is stored for a guest.
const GUEST_ENDPOINT = "listAllCenters";

function isCacheUpdate(action: UnknownAction): boolean {
  return isFulfilled(action) || baseApi.internalActions.queryResultPatched.match(action);
}

/** Writes each change of the signed-in user's state, or a guest's centers, to `userStorage`. */
export function createPersistence(userStorage: UserStorage): Middleware {
  const listener = createListenerMiddleware<RootState>();

  for (const name of SLICE_RECORD_NAMES) {
    listener.startListening({
      predicate: (_action, state, previousState) =>
        state.session === previousState.session && state[name] !== previousState[name],
      effect: (_action, { getState }) => {
        const state = getState();
        if (state.session.current)
          userStorage.save(state.session.current.userId, name, state[name]);
      },
    });
  }

  listener.startListening({
    predicate: (action, state) => state.session.current !== null && isCacheUpdate(action),
    effect: async (_action, { condition, getState, subscribe, unsubscribe }) => {
      unsubscribe();
      await condition(isAnyOf(sessionEnded), CACHE_WRITE_DELAY_MS);
      subscribe();

      const { session, api } = getState();
      if (session.current) {
        userStorage.save(session.current.userId, "queryCache", buildQueryCache(api.queries));
      }
    },
  });

  listener.startListening({
    predicate: (action, state) => state.session.current === null && isCacheUpdate(action),
    effect: (_action, { getState }) => {
      const cache = buildQueryCache(getState().api.queries).filter(
        ({ endpointName }) => endpointName === GUEST_ENDPOINT,
      );
      if (cache.length > 0) userStorage.save(GUEST_USER_ID, "queryCache", cache);
    },
  });

  return listener.middleware;
}
