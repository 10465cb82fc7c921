import { baseApi } from "@/shared/api/base-api";
import type { CenterRead, ListCentersApiResponse } from "@/shared/api/generated";

const PAGE_SIZE = 100;

export const { useListAllCentersQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** The phone keeps its position to itself, so it needs every center to find the nearest. */
    listAllCenters: build.query<CenterRead[], undefined>({
      queryFn: async (_argument, _api, _options, sendRequest) => {
        const centers: CenterRead[] = [];
        let cursor: string | null = null;
        do {
          const result = await sendRequest({
            url: "/centers",
            params: { cursor, limit: PAGE_SIZE },
          });
          if (result.error) return { error: result.error };
          const page = result.data as ListCentersApiResponse;
          centers.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        return { data: centers };
      },
    }),
  }),
});
