import { resolve } from "node:path";
import { z } from "zod";

export const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/rigbook";
const DEFAULT_MEDIA_DIRECTORY = resolve(import.meta.dirname, "../../media");

const environmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: "Expected postgres://user:password@host:port/database" })
    .default(DEFAULT_DATABASE_URL),
  HOST: z.string().min(1).default("127.0.0.1"),
  PORT: z
    .string()
    .regex(/^\d+$/, "Expected a port number")
    .transform(Number)
    .pipe(z.int().max(65535))
    .default(3000),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: "Expected smtp://host:port or smtps://user:password@host:port" })
    .default("smtp://127.0.0.1:1025"),
  MAIL_FROM: z.string().includes("@").default("Rigbook <no-reply@rigbook.invalid>"),
  SUPPORT_EMAIL: z.email().default("support@rigbook.invalid"),
  MEDIA_DIRECTORY: z.string().min(1).default(DEFAULT_MEDIA_DIRECTORY),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

/** Validated settings. The constructor throws an error that names each invalid variable. */
export class ServerConfig {
  readonly databaseUrl: string;
  readonly host: string;
  readonly port: number;
  readonly smtpUrl: string;
  readonly mailFrom: string;
  readonly supportEmail: string;
  readonly mediaDirectory: string;
  /** Number of reverse proxies whose `X-Forwarded-For` entries identify the client. */
  readonly trustedProxyCount: number;
  readonly logLevel: string;

  constructor(environment: NodeJS.ProcessEnv) {
    const { data, error } = environmentSchema.safeParse(environment);
    if (error) throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);
    this.databaseUrl = data.DATABASE_URL;
    this.host = data.HOST;
    this.port = data.PORT;
    this.smtpUrl = data.SMTP_URL;
    this.mailFrom = data.MAIL_FROM;
    this.supportEmail = data.SUPPORT_EMAIL;
    this.mediaDirectory = resolve(data.MEDIA_DIRECTORY);
    this.trustedProxyCount = data.TRUSTED_PROXY_COUNT;
    this.logLevel = data.LOG_LEVEL;
  }
}
