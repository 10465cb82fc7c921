import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  CanceledError,
  isAxiosError,
} from "axios";

import { type ApiError, type ApiResult, refusalSchema } from "./errors";

const REQUEST_TIMEOUT_MS = 15_000;

interface HttpClientOptions {
  apiUrl: string;
  getToken: () => string | null;
  getLanguage: () => string;
  getIsOnline: () => boolean;
  onUnauthorized: () => void;
}

export interface HttpClient {
  /** Never rejects: every failure resolves to `{ error }`. */
  send: <Data>(request: AxiosRequestConfig) => Promise<ApiResult<Data>>;
  /** Like `send`, for a session other than the current one. A 401 signs nobody out. */
  sendWithToken: (token: string, request: AxiosRequestConfig) => Promise<ApiResult<unknown>>;
}

function toResult<Data>({ status, data }: AxiosResponse<unknown>): ApiResult<Data> {
  if (status < 300) return { data: data as Data };

  const refusal = refusalSchema.safeParse({ ...(data as object), kind: "refusal", status });
  // A body in another format comes from a proxy or a captive portal, not from the API.
  return { error: refusal.data ?? { kind: "unreachable" } };
}

function classifyFailure(error: unknown, isOnline: boolean): ApiError {
  if (error instanceof CanceledError) return { kind: "unexpected" };
  if (!isOnline) return { kind: "offline" };
  const isTimeout = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
  return { kind: isTimeout ? "timeout" : "unreachable" };
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const client = axios.create({
    baseURL: options.apiUrl,
    // An absolute `url` would carry the session token to another host.
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // FastAPI reads a list as `id=1&id=2`.
    paramsSerializer: { indexes: null },
    validateStatus: null,
  });

  // A derived instance inherits the settings and none of the interceptors.
  const sessionlessClient = client.create();

  const getAuthorization = (): string | undefined => {
    const token = options.getToken();
    return token === null ? undefined : `Bearer ${token}`;
  };

  client.interceptors.request.use(
    (request) => {
      request.headers.set("Authorization", getAuthorization());
      request.headers.set("Accept-Language", options.getLanguage());
      return request;
    },
    null,
    // A request belongs to the session that is current when it is made, not a tick later.
    { synchronous: true },
  );

  client.interceptors.response.use((response) => {
    const sentAuthorization = response.config.headers.get("Authorization");
    if (!sentAuthorization) return response;

    if (sentAuthorization !== getAuthorization()) {
      throw new CanceledError("The response belongs to an earlier session.");
    }
    if (response.status === 401) options.onUnauthorized();
    return response;
  });

  async function sendThrough<Data>(
    instance: AxiosInstance,
    request: AxiosRequestConfig,
  ): Promise<ApiResult<Data>> {
    try {
      return toResult(await instance.request(request));
    } catch (error) {
      return { error: classifyFailure(error, options.getIsOnline()) };
    }
  }

  return {
    send: (request) => sendThrough(client, request),
    sendWithToken: (token, request) =>
      sendThrough(sessionlessClient, { ...request, headers: { Authorization: `Bearer ${token}` } }),
  };
}
