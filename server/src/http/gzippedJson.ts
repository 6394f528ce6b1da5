import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { constants, gunzip, gzip } from "node:zlib";
import type { Response } from "express";

/** A response body that is compressed once and sent many times. */
export interface GzippedJson {
  readonly body: Buffer;
  readonly etag: string;
}

export function compressJson(json: string): Promise<Buffer> {
  return promisify(gzip)(json, { level: constants.Z_BEST_COMPRESSION });
}

/** The ETag is weak because it stands for both the gzip and the identity encoding. */
export function addEtag(body: Buffer): GzippedJson {
  return { body, etag: `W/"${createHash("sha256").update(body).digest("base64url")}"` };
}

/** Express answers 304 when the request's If-None-Match has the ETag. */
export async function sendGzippedJson(response: Response, { body, etag }: GzippedJson): Promise<void> {
  response.type("json").vary("Accept-Encoding").set({ ETag: etag, "Cache-Control": "public, no-cache" });
  if (response.req.acceptsEncodings("gzip")) response.set("Content-Encoding", "gzip").send(body);
  else response.send(await promisify(gunzip)(body));
}
