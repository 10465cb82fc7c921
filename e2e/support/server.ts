import { type APIRequestContext, expect } from "@playwright/test";

import { DEV_SERVER_URLS } from "./server-urls";

/** A new client's credentials, plus the ids that the scenario returns. */
export type Scenario<Ids = object> = { email: string; password: string; token: string } & Ids;

export type SentMessage = { channel: string; to: string; body: string };

const ONE_TIME_CODE_PATTERN = /\b\d{6}\b/;

/** Arranges and inspects state on the dev server and its gateway stand-ins. */
export class Server {
  constructor(
    private readonly request: APIRequestContext,
    private readonly urls = DEV_SERVER_URLS,
  ) {}

  createScenario<Ids = { accountId: string }>(name: string, data?: object): Promise<Scenario<Ids>> {
    return this.fetchJson(`${this.urls.apiUrl}/dev/scenarios/${name}`, { method: "POST", data });
  }

  /** Calls the API as the scenario's client. */
  callApi<Body>(
    { token }: { token: string },
    path: string,
    options: { method?: string; data?: object } = {},
  ): Promise<Body> {
    return this.fetchJson(`${this.urls.apiUrl}${path}`, {
      ...options,
      headers: { Authorization: `Bearer ${token}`, "Idempotency-Key": crypto.randomUUID() },
    });
  }

  /** Lists what was sent to an email address or E.164 phone number, oldest first. */
  getMessages(to: string): Promise<SentMessage[]> {
    return this.fetchJson(`${this.urls.gatewayUrl}/messages`, { params: { to } });
  }

  /** Waits for the one-time code at `index` among those sent to `to`, oldest first. */
  async waitForCode(to: string, index = 0): Promise<string> {
    let code = "";
    await expect(async () => {
      const messages = await this.getMessages(to);
      code = messages.flatMap(({ body }) => body.match(ONE_TIME_CODE_PATTERN) ?? [])[index] ?? "";
      expect(code, `one-time code ${index} sent to ${to}`).not.toBe("");
    }).toPass({ timeout: 20_000 });
    return code;
  }

  private async fetchJson<Body>(
    url: string,
    options: Parameters<APIRequestContext["fetch"]>[1],
  ): Promise<Body> {
    const response = await this.request.fetch(url, { ...options, failOnStatusCode: true });
    const text = await response.text();
    return text === "" ? (undefined as Body) : JSON.parse(text);
  }
}
