import { http, HttpResponse, type JsonBodyType } from "msw";
import { setupServer } from "msw/node";

export const API_URL = "https://api.milepost.test";

/** Intercepts every request of a test, so that none leaves the process. */
export const server = setupServer();

interface RecordedRequest {
  url: URL;
  headers: Headers;
  params: Record<string, unknown>;
  body: unknown;
}

type Reply = JsonBodyType | Response;

/**
 * Answers `route` ("POST /notes", "GET /payments/:id") with JSON, a Response, or the result of a
 * function. Returns the array in which the requests it receives are recorded.
 */
export function mockApi(
  route: `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`,
  reply: Reply | ((request: RecordedRequest) => Reply | Promise<Reply>) = {},
): RecordedRequest[] {
  const [method = "", path = ""] = route.split(" ");
  const requests: RecordedRequest[] = [];

  server.use(
    http[method.toLowerCase() as "get"](`${API_URL}${path}`, async ({ request, params }) => {
      const body: unknown = await request.json().catch(() => undefined);
      const recorded = { url: new URL(request.url), headers: request.headers, params, body };
      requests.push(recorded);

      const result: Reply = typeof reply === "function" ? await reply(recorded) : reply;
      if (!(result instanceof Response)) return HttpResponse.json(result);
      return result.type === "error" ? result : result.clone();
    }),
  );
  return requests;
}

export function buildRefusal(
  status: number,
  code: string,
  message: string,
  fields?: Record<string, string>,
): Response {
  return HttpResponse.json({ code, message, fields }, { status });
}

export function buildNetworkFailure(): Response {
  return HttpResponse.error();
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}
