/**
 * - unreachable: no reply from the server (no network, timeout, captive portal). The request may have been applied.
 * - cancelled: the caller aborted the request.
 * - unavailable: the server failed or is rate limiting (5xx, 408, 429). A retry may succeed.
 * - refused: the server rejected the request (any other 4xx). A retry gives the same result.
 */
export type ApiErrorKind = "unreachable" | "cancelled" | "unavailable" | "refused";

export interface ErrorResponse {
  readonly status: number;
  readonly code: string;
  readonly message: string;
  readonly details?: unknown;
}

export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly kind: ApiErrorKind,
    /** Null when the server did not answer. */
    readonly response: ErrorResponse | null = null,
    cause?: unknown,
  ) {
    super(
      response ? `Request ${kind}: status ${response.status}, code ${response.code}` : `Request ${kind}`,
      {
        cause,
      },
    );
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.response?.code === code;
}

/** The error code when `error` means that the same request can never succeed. A 401 ends with the next sign-in. */
export function getRefusalCode(error: unknown): string | null {
  if (!(error instanceof ApiError) || error.kind !== "refused" || error.response?.status === 401) return null;
  return error.response?.code ?? null;
}
