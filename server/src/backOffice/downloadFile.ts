import { lookup } from "node:dns/promises";
import { once } from "node:events";
import http, { type IncomingMessage } from "node:http";
import https from "node:https";
import { urlToHttpOptions } from "node:url";
import ipaddr from "ipaddr.js";
import { assertMediaSize } from "../media/prepareMedia.js";

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);

export interface DownloadPolicy {
  readonly isAllowedAddress: (address: string) => boolean;
  /** Applies to the whole download, redirects included. */
  readonly timeoutMs: number;
}

/** Tells a public address from a loopback, private, link-local, multicast or otherwise reserved one. */
export function isPublicAddress(address: string): boolean {
  return ipaddr.process(address).range() === "unicast";
}

/** Downloads a URL that a fixture file supplied. The policy applies to each redirect's target too. */
export async function downloadFile(sourceUrl: string, policy: DownloadPolicy): Promise<Buffer> {
  const signal = AbortSignal.timeout(policy.timeoutMs);
  try {
    return await readBody(await followRedirects(new URL(sourceUrl), policy, signal));
  } catch (error) {
    if (!signal.aborted) throw error;
    throw new Error(`the download exceeded the timeout of ${policy.timeoutMs / 1000} s`, { cause: error });
  }
}

async function followRedirects(
  firstUrl: URL,
  policy: DownloadPolicy,
  signal: AbortSignal,
): Promise<IncomingMessage> {
  let url = firstUrl;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const response = await sendRequest(url, policy, signal);
    const { statusCode = 0, headers } = response;
    if (statusCode === 200) return response;
    response.destroy();
    if (!REDIRECT_STATUSES.has(statusCode) || !headers.location) {
      throw new Error(`the server answered with status ${statusCode}`);
    }
    url = new URL(headers.location, url);
  }
  throw new Error(`the server redirected more than ${MAX_REDIRECT_COUNT} times`);
}

async function sendRequest(url: URL, policy: DownloadPolicy, signal: AbortSignal): Promise<IncomingMessage> {
  if (url.protocol !== "http:" && url.protocol !== "https:") {
    throw new Error(`the protocol ${url.protocol} is neither http: nor https:`);
  }
  const addresses = await lookup(urlToHttpOptions(url).hostname ?? "", { all: true });
  const refused = addresses.find(({ address }) => !policy.isAllowedAddress(address));
  if (refused) throw new Error(`the host ${url.hostname} has the non-public address ${refused.address}`);
  const request = (url.protocol === "https:" ? https : http).get(url, {
    signal,
    agent: false,
    headers: { "User-Agent": "Rigbook manual mirror", Accept: "application/pdf, */*" },
    // Connects to the checked addresses: a second DNS query could return others.
    lookup: (_hostname, _options, callback) => callback(null, addresses),
  });
  const [response] = await once(request, "response");
  // A later failure also ends the response stream, where the caller sees it.
  request.on("error", () => {});
  return response;
}

async function readBody(response: IncomingMessage): Promise<Buffer> {
  try {
    assertMediaSize(Number(response.headers["content-length"] ?? 0));
    const chunks: Buffer[] = [];
    let byteCount = 0;
    for await (const chunk of response as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      assertMediaSize(byteCount);
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  } finally {
    response.destroy();
  }
}
