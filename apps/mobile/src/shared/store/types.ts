import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";

import type { Adapters } from "@/shared/adapters/adapters";
import type { HttpClient } from "@/shared/api/http-client";

import type { rootReducer } from "./root-reducer";
import type { UserStorage } from "./user-storage";

/** The third argument of every thunk. */
export interface StoreServices {
  adapters: Adapters;
  http: HttpClient;
  userStorage: UserStorage;
}

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreServices,
  UnknownAction
>;
