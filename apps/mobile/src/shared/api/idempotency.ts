import { randomUUID } from "expo-crypto";
import { useCallback } from "react";

import { useAppDispatch } from "@/shared/store/hooks";
import { keyIssued, keyReleased } from "@/shared/store/idempotency-slice";
import type { AppThunk } from "@/shared/store/types";

import { type ApiResult, isFinalRefusal, toApiError } from "./errors";

// Without a limit, next month's payment of the same amount would replay an unanswered one.
const KEY_LIFETIME_MS = 24 * 60 * 60 * 1000;

type KeyedRequest<Data> = (key: string) => PromiseLike<{ data?: Data; error?: unknown }>;

export function createIdempotencyKey(): string {
  return randomUUID();
}

export const sendIdempotently =
  <Data>(scope: string, request: KeyedRequest<Data>): AppThunk<Promise<ApiResult<Data>>> =>
  async (dispatch, getState, { userStorage }) => {
    const issued = getState().idempotencyKeys[scope];
    const isReusable = issued !== undefined && Date.now() - issued.issuedAt < KEY_LIFETIME_MS;
    const key = isReusable ? issued.key : createIdempotencyKey();
    dispatch(keyIssued({ scope, key, issuedAt: Date.now() }));

    try {
      await userStorage.flush();
    } catch {
      // A key that is not on disk could not prevent a second charge after a restart.
      return { error: { kind: "unexpected" } };
    }

    const result = await request(key);
    const error = result.error === undefined ? undefined : toApiError(result.error);
    if (error === undefined || isFinalRefusal(error)) dispatch(keyReleased(scope));
    return error ? { error } : { data: result.data as Data };
  };

/**
 * Returns a function that runs a request with the `Idempotency-Key` of `scope`. The key is stored
 * before the request leaves and is reused, also after a restart, until a final result arrives.
 */
export function useIdempotentRequest(): <Data>(
  scope: string,
  request: KeyedRequest<Data>,
) => Promise<ApiResult<Data>> {
  const dispatch = useAppDispatch();
  return useCallback((scope, request) => dispatch(sendIdempotently(scope, request)), [dispatch]);
}
