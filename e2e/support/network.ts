import type { Page, Route } from "@playwright/test";

import { API_URL } from "./server-urls";

/** A method and a path without its query, such as "GET /home". `*` matches one path segment. */
type Endpoint = `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`;

type Restore = () => Promise<void>;

type ErrorResponse = { status: number; code: string; message: string };

/** Puts the app's connection, or a single API endpoint, into a degraded state. */
export class Network {
  constructor(private readonly page: Page) {}

  /** A page cannot load while offline, so open the screen first. */
  goOffline(): Promise<void> {
    return this.page.context().setOffline(true);
  }

  goOnline(): Promise<void> {
    return this.page.context().setOffline(false);
  }

  /** Keeps requests pending until the returned function is called. */
  async holdRequests(endpoint: Endpoint): Promise<Restore> {
    const heldRoutes: Route[] = [];
    let isHolding = true;
    await this.intercept(endpoint, async (route) => {
      if (isHolding) heldRoutes.push(route);
      else await route.fallback();
    });
    return async () => {
      isHolding = false;
      await Promise.all(heldRoutes.map((route) => route.fallback()));
    };
  }

  /** Answers with `errorResponse`, or drops the connection, until the returned function is called. */
  failRequests(endpoint: Endpoint, errorResponse?: ErrorResponse): Promise<Restore> {
    return this.intercept(endpoint, (route) => {
      if (!errorResponse) return route.abort();
      const { status, ...json } = errorResponse;
      return route.fulfill({ status, json });
    });
  }

  /** Replaces `fields` in the server's JSON response. */
  overrideResponse(endpoint: Endpoint, fields: object): Promise<Restore> {
    return this.intercept(endpoint, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
    });
  }

  private async intercept(
    endpoint: Endpoint,
    handleRoute: (route: Route) => Promise<void>,
  ): Promise<Restore> {
    const [method, path] = endpoint.split(" ");
    const urlPattern = new RegExp(`^${API_URL}${path}(\\?|$)`.replaceAll("*", "[^/?]+"));
    const handler = (route: Route) =>
      route.request().method() === method ? handleRoute(route) : route.fallback();

    await this.page.route(urlPattern, handler);
    return () => this.page.unroute(urlPattern, handler);
  }
}
