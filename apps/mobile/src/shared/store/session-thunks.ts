import { baseApi } from "@/shared/api/base-api";
import { guestCacheLoaded } from "@/shared/api/query-cache";

import { revokeToken, retryRevocations } from "./session-revocation";
import { type Session, sessionEnded, sessionStarted } from "./session-slice";
import { deleteStoredSession, readStoredSession, storeSession } from "./session-storage";
import type { AppThunk } from "./types";
import { GUEST_USER_ID, RECORD_NAMES, type RecordName } from "./user-records";

const SERVER_DATA_RECORD_NAMES: RecordName[] = ["queryCache", "selectedAccountId"];

const loadSession =
  (session: Session): AppThunk =>
  async (dispatch, _getState, { userStorage }) => {
    dispatch(sessionStarted({ session, ...(await userStorage.load(session.userId)) }));
  };

const loadGuestCache =
  (): AppThunk =>
  async (dispatch, _getState, { userStorage }) => {
    dispatch(guestCacheLoaded(await userStorage.load(GUEST_USER_ID)));
  };

const endSession =
  ({ hasExpired }: { hasExpired: boolean }): AppThunk =>
  async (dispatch, getState, { adapters, userStorage }) => {
    const session = getState().session.current;
    if (!session) return;

    dispatch(sessionEnded({ hasExpired }));
    dispatch(baseApi.util.resetApiState());
    await Promise.all([
      deleteStoredSession(adapters.secureStore),
      userStorage.remove(session.userId, hasExpired ? SERVER_DATA_RECORD_NAMES : RECORD_NAMES),
      !hasExpired && adapters.uploadFiles.remove(session.userId),
      dispatch(loadGuestCache()),
    ]);
  };

export const restoreSession =
  (): AppThunk =>
  async (dispatch, _getState, { adapters }) => {
    const session = await readStoredSession(adapters.secureStore);
    await dispatch(session ? loadSession(session) : loadGuestCache());
    void dispatch(retryRevocations());
  };

export const startSession =
  ({ token, userId }: Session): AppThunk =>
  async (dispatch, _getState, { adapters }) => {
    await storeSession(adapters.secureStore, { token, userId });
    await dispatch(loadSession({ token, userId }));
  };

/** Deletes the stored responses, unless the phone is offline and could not fetch them again. */
export const discardQueryCache =
  (): AppThunk =>
  async (dispatch, getState, { userStorage }) => {
    const { session, device } = getState();
    if (!device.isOnline) return;
    dispatch(baseApi.util.resetApiState());
    await userStorage.remove(session.current?.userId ?? GUEST_USER_ID, ["queryCache"]);
  };

/** Ends a session that the server no longer accepts, and keeps the user's unsent input. */
export const expireSession = (): AppThunk => endSession({ hasExpired: true });

/** Wipes everything stored for the user. It does not wait for the server, so it works offline. */
export const signOut = (): AppThunk => async (dispatch, getState) => {
  const token = getState().session.current?.token;
  if (token === undefined) return;
  await Promise.all([dispatch(revokeToken(token)), dispatch(endSession({ hasExpired: false }))]);
};
