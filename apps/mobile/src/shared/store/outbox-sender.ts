import { createListenerMiddleware, isAnyOf, type Middleware } from "@reduxjs/toolkit";

import { baseApi } from "@/shared/api/base-api";
import { isFinalRefusal, toApiError } from "@/shared/api/errors";

import { itemQueued, itemRefused, itemRemoved, type StoredOutboxItem } from "./outbox-slice";
import { sessionEnded, sessionStarted } from "./session-slice";
import type { AppDispatch, AppThunk, RootState } from "./types";

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

interface MutationEndpoint {
  initiate: (args: unknown, options: { track: boolean }) => AppThunk<Promise<{ error?: unknown }>>;
}

const { onOnline, onFocus } = baseApi.internalActions;
const isSendTrigger = isAnyOf(sessionStarted, itemQueued, onOnline, onFocus);

function selectNextItem(state: RootState): StoredOutboxItem | undefined {
  return state.device.isOnline ? state.outbox.find((item) => !item.refusal) : undefined;
}

/** Resolves to false if `item` has no final result and must be sent again. */
const sendItem =
  ({ id, endpointName, args }: StoredOutboxItem): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const endpoint = (baseApi.endpoints as Record<string, MutationEndpoint>)[endpointName];
    const result = await (endpoint && dispatch(endpoint.initiate(args, { track: false })));
    if (result && result.error === undefined) {
      dispatch(itemRemoved(id));
      return true;
    }

    const error = toApiError(result?.error);
    if (!isFinalRefusal(error)) return false;
    dispatch(itemRefused({ id, refusal: error }));
    return true;
  };

/** Sends queued items one at a time, oldest first, and retries each until it has a final result. */
export function createOutboxSender(): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();

  listener.startListening({
    matcher: isSendTrigger,
    effect: async (_action, { condition, dispatch, getState, subscribe, unsubscribe }) => {
      // While this loop runs, no second one may start and reorder the queue.
      unsubscribe();
      let retryDelayMs = FIRST_RETRY_DELAY_MS;

      for (let item = selectNextItem(getState()); item; item = selectNextItem(getState())) {
        if (await dispatch(sendItem(item))) {
          retryDelayMs = FIRST_RETRY_DELAY_MS;
        } else if (selectNextItem(getState()) === item) {
          await condition(isAnyOf(isSendTrigger, sessionEnded), retryDelayMs);
          retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        }
      }
      subscribe();
    },
  });

  return listener.middleware;
}
