import { HttpResponse } from "msw";

import { API_URL, buildNetworkFailure, buildRefusal, mockApi } from "../../../test/server";
import { createHttpClient } from "./http-client";

function createClient({ isOnline = true } = {}) {
  const options = {
    apiUrl: API_URL,
    getToken: jest.fn((): string | null => "token-a"),
    getLanguage: () => "es",
    getIsOnline: () => isOnline,
    onUnauthorized: jest.fn(),
  };
  return { ...options, ...createHttpClient(options) };
}

test("a request carries the token and the language", async () => {
  const requests = mockApi("GET /me");

  await createClient().send({ url: "/me" });

  expect(requests[0]?.headers.get("Authorization")).toBe("Bearer token-a");
  expect(requests[0]?.headers.get("Accept-Language")).toBe("es");
});

test("a refusal keeps the server's code, message and fields", async () => {
  mockApi("GET /me", buildRefusal(422, "invalid_input", "Check it.", { email: "Wrong." }));

  const { error } = await createClient().send({ url: "/me" });

  expect(error).toEqual({
    kind: "refusal",
    status: 422,
    code: "invalid_input",
    message: "Check it.",
    fields: { email: "Wrong." },
  });
});

test.each([
  ["a proxy's error page", () => HttpResponse.html("<h1>Bad gateway</h1>", { status: 502 })],
  ["a dropped connection", buildNetworkFailure],
])("%s is unreachable", async (_name, reply) => {
  mockApi("GET /me", reply);

  expect(await createClient().send({ url: "/me" })).toEqual({ error: { kind: "unreachable" } });
});

test("a failure with no network is offline", async () => {
  mockApi("GET /me", buildNetworkFailure);

  const result = await createClient({ isOnline: false }).send({ url: "/me" });

  expect(result).toEqual({ error: { kind: "offline" } });
});

test("a response that does not come is a timeout", async () => {
  mockApi("GET /me", () => new Promise(() => undefined));

  const result = await createClient().send({ url: "/me", timeout: 10 });

  expect(result).toEqual({ error: { kind: "timeout" } });
});

test("a 401 for an earlier session does not end the current one", async () => {
  mockApi("GET /me", buildRefusal(401, "unauthenticated", "Sign in."));
  const client = createClient();

  const response = client.send({ url: "/me" });
  client.getToken.mockReturnValue("token-b");
  await response;

  expect(client.onUnauthorized).not.toHaveBeenCalled();
});
