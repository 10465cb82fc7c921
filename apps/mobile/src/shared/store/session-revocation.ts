import { createListenerMiddleware, isAnyOf, type Middleware } from "@reduxjs/toolkit";
import { z } from "zod/v3";

import type { SecureStore } from "@/shared/adapters/secure-store";
import { baseApi } from "@/shared/api/base-api";
import { parseJson } from "@/shared/lib/parse-json";

import type { AppDispatch, AppThunk, RootState } from "./types";

const TOKENS_KEY = "tokensToRevoke";

const tokensSchema = z.array(z.string()).catch([]);

async function readTokens(secureStore: SecureStore): Promise<string[]> {
  return tokensSchema.parse(parseJson(await secureStore.getItem(TOKENS_KEY)));
}

async function removeToken(secureStore: SecureStore, revokedToken: string): Promise<void> {
  const tokens = (await readTokens(secureStore)).filter((token) => token !== revokedToken);
  if (tokens.length === 0) await secureStore.deleteItem(TOKENS_KEY);
  else await secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

/** Sends each sign-out that the server has not confirmed. Until it has, pushes keep arriving. */
export const retryRevocations =
  (): AppThunk =>
  async (_dispatch, _getState, { adapters: { secureStore }, http }) => {
    for (const token of await readTokens(secureStore)) {
      const { error } = await http.sendWithToken(token, { method: "POST", url: "/auth/sign-out" });
      const isRevoked = !error || (error.kind === "refusal" && error.status === 401);
      if (isRevoked) await removeToken(secureStore, token);
    }
  };

/** Resolves once `token` is stored for revocation, without waiting for the server. */
export const revokeToken =
  (token: string): AppThunk =>
  async (dispatch, _getState, { adapters: { secureStore } }) => {
    const tokens = await readTokens(secureStore);
    await secureStore.setItem(TOKENS_KEY, JSON.stringify([...tokens, token]));
    void dispatch(retryRevocations());
  };

/** Retries on each reconnection and each return to the foreground. */
export function createRevocationRetrier(): Middleware {
  const { onOnline, onFocus } = baseApi.internalActions;
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    matcher: isAnyOf(onOnline, onFocus),
    effect: (_action, { dispatch }) => dispatch(retryRevocations()),
  });
  return listener.middleware;
}
