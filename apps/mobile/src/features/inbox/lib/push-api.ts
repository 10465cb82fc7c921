import { Platform } from "react-native";

import type { PushGateway, PushPermission } from "@/shared/adapters/push-gateway";
import { api, type PushRegistration } from "@/shared/api/generated";
import type { StoreServices } from "@/shared/store/types";

function getPushGateway(extra: unknown): PushGateway {
  return (extra as StoreServices).adapters.pushGateway;
}

/** Obtaining a token needs the network. After a failure, the next refetch tries again. */
function requestToken(gateway: PushGateway): Promise<string | null> {
  return gateway.register().catch(() => null);
}

// As queries, the first two run again on each return to the foreground and on each reconnection,
// which covers a rotated token and a permission changed in the phone's settings.
export const {
  usePushPermissionQuery,
  usePushRegistrationQuery,
  useRequestPushPermissionMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    pushPermission: build.query<PushPermission, undefined>({
      queryFn: async (_argument, { extra }) => ({
        data: await getPushGateway(extra).getPermission(),
      }),
      providesTags: ["push"],
    }),

    pushRegistration: build.query<null, undefined>({
      async queryFn(_argument, { extra }, _options, sendRequest) {
        const gateway = getPushGateway(extra);
        const isGranted = (await gateway.getPermission()) === "granted";
        const token = isGranted ? await requestToken(gateway) : null;
        if (token === null) return { data: null };

        const platform = Platform.OS === "ios" ? "ios" : "android";
        const body: PushRegistration = { token, platform };
        const { error } = await sendRequest({ url: "/push-device", method: "PUT", body });
        return error ? { error } : { data: null };
      },
      providesTags: ["push"],
    }),

    requestPushPermission: build.mutation<string | null, undefined>({
      queryFn: async (_argument, { extra }) => ({
        data: await requestToken(getPushGateway(extra)),
      }),
      invalidatesTags: ["push"],
    }),
  }),
});
