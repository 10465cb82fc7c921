import { configureStore, type EnhancedStore } from "@reduxjs/toolkit";

import type { Adapters } from "@/shared/adapters/adapters";
import { baseApi } from "@/shared/api/base-api";
import { keepUnusedResults, refreshHomeAfterWrite } from "@/shared/api/cache-middleware";
import { createHttpClient } from "@/shared/api/http-client";
import { resolveLanguage } from "@/shared/i18n/language";
import { createOutboxSender } from "@/shared/store/outbox-sender";
import { createPersistence } from "@/shared/store/persistence";
import { rootReducer } from "@/shared/store/root-reducer";
import { createRevocationRetrier } from "@/shared/store/session-revocation";
import { expireSession } from "@/shared/store/session-thunks";
import type { AppDispatch, RootState, StoreServices } from "@/shared/store/types";
import { createUserStorage } from "@/shared/store/user-storage";

export type AppStore = { dispatch: AppDispatch } & EnhancedStore<RootState>;

export function createStore(adapters: Adapters, apiUrl: string): AppStore {
  const services: StoreServices = {
    adapters,
    userStorage: createUserStorage(adapters.encryption),
    http: createHttpClient({
      apiUrl,
      getToken: () => store.getState().session.current?.token ?? null,
      getLanguage: () => resolveLanguage(store.getState().device.preferences.language),
      getIsOnline: () => store.getState().device.isOnline,
      onUnauthorized: () => void store.dispatch(expireSession()),
    }),
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        keepUnusedResults,
        baseApi.middleware,
        refreshHomeAfterWrite,
        createPersistence(services.userStorage),
        createOutboxSender(),
        createRevocationRetrier(),
      ),
    // The default waits for an animation frame, which never comes while the app is in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: "tick" } }),
  });
  return store;
}
