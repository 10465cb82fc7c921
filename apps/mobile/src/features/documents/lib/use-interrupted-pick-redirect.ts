import { router } from "expo-router";
import { useEffect } from "react";

import { api } from "@/shared/api/generated";
import { useAppDispatch } from "@/shared/store/hooks";
import { accountSelected } from "@/shared/store/selected-account-slice";
import type { AppThunk } from "@/shared/store/types";

import { selectInterruptedTarget } from "./pick-file";

const openInterruptedScreen = (): AppThunk => async (dispatch, getState) => {
  const target = selectInterruptedTarget(getState());
  if (!target) return;

  const { data } = await dispatch(
    api.endpoints.listAccounts.initiate(undefined, { subscribe: false }),
  );
  const account = data?.items.find(({ id }) => id === target.accountId);
  // The screen that the launch opened may have taken the target meanwhile.
  if (!account || !selectInterruptedTarget(getState())) return;

  if (account.status === "enrolling") return router.navigate("/enroll");
  dispatch(accountSelected(account.id));
  router.navigate("/documents");
};

/** After Android ended the app with a picker open, returns to the screen that offers the photo. */
export function useInterruptedPickRedirect(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    void dispatch(openInterruptedScreen());
  }, [dispatch]);
}
