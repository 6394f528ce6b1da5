/** A response as the server sends it. */
export function createJsonResponse(body: unknown, status = 200, serverTime = Date.now()) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { "Content-Type": "application/json", "X-Server-Time": String(serverTime) },
  });
}

export function createErrorResponse(status: number, code: string) {
  return createJsonResponse({ code, message: code }, status);
}

export function createCaptivePortalResponse(status = 200) {
  return new Response("<html><body>Accept the terms to use this Wi-Fi</body></html>", {
    status,
    headers: { "Content-Type": "text/html" },
  });
}

/** A request that is never answered and fails only when aborted. */
export function stallRequest(request: Request) {
  return new Promise<Response>((_, reject) => {
    request.signal.addEventListener("abort", () => reject(new Error("Aborted")));
  });
}

/** Rejects as `fetch` does when the connection is lost. */
export function dropConnection(): Promise<Response> {
  return Promise.reject(new TypeError("Network request failed"));
}
