import createClient, { type Client } from "openapi-fetch";
import { z } from "zod";
import type { DeviceAdapters } from "../device/adapters";
import { ObservableState } from "../domain/state/ObservableState";
import { ApiError } from "./ApiError";
import type { paths } from "./schema.generated";

const DEFAULT_TIMEOUT_MS = 20_000;
/** Only the Rigbook server sets this header; a captive portal or a proxy's error page does not. */
const SERVER_TIME_HEADER = "X-Server-Time";

const errorBodySchema = z.object({ code: z.string(), message: z.string(), details: z.unknown().optional() });

export type HttpClient = Client<paths>;

interface HttpResult<T> {
  readonly data?: T;
  readonly error?: unknown;
  readonly response: Response;
}

export interface RequestOptions {
  readonly signal?: AbortSignal;
  /** Covers the whole exchange, including the response body. */
  readonly timeoutMs?: number;
}

export interface Authenticator {
  getToken(): string | null;
  /** Called when the server answers 401 to a request that carried `token`. */
  handleRejectedToken(token: string, code: string): void;
}

export class ApiClient {
  /** Server time minus device time at the latest response; null before the first. */
  readonly clockOffsetMs = new ObservableState<number | null>(null);
  private authenticator: Authenticator | null = null;

  constructor(private readonly device: Pick<DeviceAdapters, "apiBaseUrl" | "fetch" | "getTime">) {}

  setAuthenticator(authenticator: Authenticator): void {
    this.authenticator = authenticator;
  }

  getMediaUrl(fileKey: string): string {
    return `${this.device.apiBaseUrl}/media/${encodeURIComponent(fileKey)}`;
  }

  /** Sends the request that `call` makes and resolves to its body. Rejects only with ApiError. */
  async send<T>(
    call: (http: HttpClient) => Promise<HttpResult<T>>,
    options: RequestOptions = {},
  ): Promise<T> {
    const token = this.authenticator?.getToken() ?? null;
    const { data, error, response } = await this.exchange(call, token, options);
    if (response.ok && data !== undefined) return data;

    const body = errorBodySchema.safeParse(error);
    if (!body.success) throw new ApiError("unreachable");
    const { status } = response;
    if (status === 401 && token !== null) this.authenticator?.handleRejectedToken(token, body.data.code);
    const isTransient = status >= 500 || status === 408 || status === 429;
    throw new ApiError(isTransient ? "unavailable" : "refused", { status, ...body.data });
  }

  private async exchange<T>(
    call: (http: HttpClient) => Promise<HttpResult<T>>,
    token: string | null,
    { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions,
  ): Promise<HttpResult<T>> {
    if (signal?.aborted) throw new ApiError("cancelled");
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener("abort", abortRequest);
    try {
      return await call(
        createClient<paths>({
          baseUrl: this.device.apiBaseUrl,
          fetch: (request) => this.fetchFromServer(request),
          signal: controller.signal,
          headers: token === null ? {} : { Authorization: `Bearer ${token}` },
        }),
      );
    } catch (cause) {
      throw new ApiError(signal?.aborted ? "cancelled" : "unreachable", null, cause);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abortRequest);
    }
  }

  private async fetchFromServer(request: Request): Promise<Response> {
    const response = await this.device.fetch(request);
    const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
    if (!serverTime) throw new Error(`Response to ${request.url} has no ${SERVER_TIME_HEADER} header`);
    // A response with an ETag can come from the device's HTTP cache, with the time of an earlier request.
    if (!response.headers.has("ETag")) this.clockOffsetMs.setSnapshot(serverTime - this.device.getTime());
    return response;
  }
}
