import { api, useGetMeQuery, type UserRead } from "@/shared/api/generated";
import type { AppThunk } from "@/shared/store/types";

/** The user as fetched after sign-in and cached since, so that a launch adds no request. */
export function useSignedInUser(): UserRead | undefined {
  return useGetMeQuery(undefined, {
    refetchOnMountOrArgChange: false,
    refetchOnFocus: false,
    refetchOnReconnect: false,
  }).data;
}

/** A user restored from storage provides no tag, so a write does not refresh it by itself. */
export function patchSignedInUser(changes: Partial<UserRead>): AppThunk<unknown> {
  return api.util.updateQueryData("getMe", undefined, (user) => ({ ...user, ...changes }));
}
