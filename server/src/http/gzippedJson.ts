import { createHash } from "node:crypto";
import { pipeline } from "node:stream";
import { promisify } from "node:util";
import { createGunzip, gzip } from "node:zlib";
import type { Response } from "express";

/** A gzipped response body that is sent many times. */
export interface CachedJson {
  readonly body: Buffer;
  readonly etag: string;
}

export function compressJson(json: string): Promise<Buffer> {
  return promisify(gzip)(json);
}

/** The ETag is weak because it stands for both the gzip and the identity encoding. */
export function addEtag(body: Buffer): CachedJson {
  return { body, etag: `W/"${createHash("sha256").update(body).digest("base64url")}"` };
}

export function sendCachedJson(response: Response, { body, etag }: CachedJson): void {
  response.set({ ETag: etag, "Cache-Control": "public, no-cache" });
  if (response.req.fresh) response.vary("Accept-Encoding").status(304).end();
  else sendGzippedJson(response, body);
}

export function sendGzippedJson(response: Response, body: Buffer): void {
  response.type("json").vary("Accept-Encoding");
  if (response.req.acceptsEncodings("gzip")) {
    response.set("Content-Encoding", "gzip").send(body);
  } else {
    // Streamed, as the text is ten times larger. If the client disconnects, both streams are destroyed.
    pipeline(createGunzip().end(body), response, () => {});
  }
}
