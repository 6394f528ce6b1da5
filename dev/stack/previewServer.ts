import { execa } from "execa";
import express from "express";
import getPort from "get-port";
import { createProxyMiddleware } from "http-proxy-middleware";
import { once } from "node:events";
import { mkdir } from "node:fs/promises";
import { Agent } from "node:http";
import path from "node:path";
import type { RunningService } from "./apiServer";
import { BUILD_DIRECTORY, PROJECT_DIRECTORY } from "./paths";
import { printPdf } from "./printPdf";

const HOST = "127.0.0.1";
const BUNDLE_DIRECTORY = path.join(BUILD_DIRECTORY, "preview");

/** Keeps Expo's command line from contacting its hosted services. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

interface PreviewOptions {
  readonly apiUrl: string;
  /** Without it, the bundle of `buildPreviewBundle` is served. */
  readonly metroUrl?: string;
  readonly preferredPort?: number;
}

export async function buildPreviewBundle(): Promise<void> {
  const bundlePath = path.join(BUNDLE_DIRECTORY, "dev/index.bundle");
  await mkdir(path.dirname(bundlePath), { recursive: true });
  // app.config.ts demands an https address of every release bundle. The preview itself calls /api.
  const env = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: "https://preview.invalid" };
  await execa({ cwd: PROJECT_DIRECTORY, preferLocal: true, env })`expo export:embed
    --platform web --dev false --minify false --entry-file dev/index.tsx
    --bundle-output ${bundlePath} --assets-dest ${BUNDLE_DIRECTORY}`;
}

/** Serves the browser preview, the API under /api and a PDF printer at /print, all on one origin. */
export async function startPreviewServer({
  apiUrl,
  metroUrl,
  preferredPort,
}: PreviewOptions): Promise<RunningService> {
  const application = express();
  application.use(
    "/api",
    createProxyMiddleware({ target: apiUrl, agent: new Agent({ keepAlive: true, timeout: 60_000 }) }),
  );
  application.post("/print", express.text({ limit: "100mb" }), async (request, response) => {
    response.type("pdf").send(await printPdf(request.body));
  });
  application.use("/pdfjs", express.static(path.dirname(require.resolve("pdfjs-dist"))));
  application.use(express.static(path.join(PROJECT_DIRECTORY, "dev/public")));
  application.use(
    metroUrl
      ? createProxyMiddleware({ target: metroUrl, ws: true })
      : express.static(BUNDLE_DIRECTORY, {
          setHeaders: (response, filePath) => filePath.endsWith(".bundle") && response.type("js"),
        }),
  );

  const port = await getPort({ host: HOST, port: preferredPort });
  const server = application.listen(port, HOST);
  await once(server, "listening");
  return { url: `http://${HOST}:${port}`, stop: async () => server.close().closeAllConnections() };
}
