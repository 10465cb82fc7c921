import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import { z } from "zod/v3";

import { api } from "@/shared/api/generated";
import { showSystemScreen } from "@/shared/lib/system-screens";
import { draftCleared, draftSaved } from "@/shared/store/drafts-slice";
import type { AppThunk } from "@/shared/store/types";

const RETURN_PATH = "/card-return";
const DRAFT_KEY = "billing:open-card-session";

/** Shows the processor's card page, and resolves to its session id once the page has closed. */
export const openCardPage =
  (): AppThunk<Promise<string>> =>
  async (dispatch, _getState, { userStorage }) => {
    const returnUrl = createURL(RETURN_PATH);
    const session = await dispatch(
      api.endpoints.createCardSession.initiate({ cardSessionCreate: { returnUrl } }),
    ).unwrap();

    // Android may end the app while the browser is in front.
    dispatch(draftSaved({ key: DRAFT_KEY, value: session.id }));
    try {
      await userStorage.flush();
      // An ephemeral session spares the client iOS's "wants to sign in" prompt.
      await showSystemScreen(() =>
        openAuthSessionAsync(session.url, returnUrl, { preferEphemeralSession: true }),
      );
      return session.id;
    } finally {
      dispatch(draftCleared(DRAFT_KEY));
    }
  };

/** Returns, once, the session id of a card page that was open when the app last ended. */
export const takeInterruptedSessionId =
  (): AppThunk<string | undefined> => (dispatch, getState) => {
    const sessionId = z.string().safeParse(getState().drafts[DRAFT_KEY]).data;
    if (sessionId) dispatch(draftCleared(DRAFT_KEY));
    return sessionId;
  };

/**
 * Android delivers the card page's return URL as a link too. A running app ignores it and stays on
 * the screen that opened the page; an app that the link starts opens the saved cards.
 */
export function redirectCardReturn({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.split("?")[0]?.endsWith(RETURN_PATH)) return path;
  return initial ? "/payment-methods" : null;
}
