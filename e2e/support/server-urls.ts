import { ok } from "node:assert";

function getUrl(variableName: string): string {
  const url = process.env[variableName];
  ok(url, `${variableName} is not set. Run "npm run test:e2e" or "npm run screenshots".`);
  return url;
}

export const APP_URL = getUrl("E2E_APP_URL");
export const API_URL = getUrl("E2E_API_URL");
export const GATEWAY_URL = getUrl("E2E_GATEWAY_URL");
export const DEV_SERVER_URLS = { apiUrl: API_URL, gatewayUrl: GATEWAY_URL };
