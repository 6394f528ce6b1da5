import { HttpStatus, Injectable } from "@nestjs/common";
import { inArray, lte, sql } from "drizzle-orm";
import { Database, type QueryRunner } from "../database/Database.js";
import { getSingleRow } from "../database/getSingleRow.js";
import { ApiError } from "../http/ApiError.js";
import { rateLimitWindows } from "./authTables.js";

export interface RateLimit {
  /** What is counted, as the error message words it: "sign-in codes per address". */
  readonly name: string;
  readonly maxRequestCount: number;
  readonly windowMinutes: number;
}

/** Fixed-window counters in PostgreSQL, shared by all server processes. */
@Injectable()
export class RateLimiter {
  constructor(private readonly database: Database) {}

  /** Counts one request by `subject`, and throws `too_many_requests` when it exceeds `limit`. */
  async countRequest(queryRunner: QueryRunner, limit: RateLimit, subject: string): Promise<void> {
    const { requestCount, expiresAt } = rateLimitWindows;
    const nextExpiry = sql`now() + make_interval(mins => ${limit.windowMinutes})`;
    const rows = await queryRunner
      .insert(rateLimitWindows)
      .values({ key: createKey(limit, subject), requestCount: 1, expiresAt: nextExpiry })
      .onConflictDoUpdate({
        target: rateLimitWindows.key,
        set: {
          requestCount: sql`case when ${expiresAt} <= now() then 1 else ${requestCount} + 1 end`,
          expiresAt: sql`case when ${expiresAt} <= now() then ${nextExpiry} else ${expiresAt} end`,
        },
      })
      .returning({
        requestCount,
        retryAfterSeconds: sql<number>`ceil(extract(epoch from ${expiresAt} - now()))::int`,
      });
    const window = getSingleRow(rows);
    if (window.requestCount <= limit.maxRequestCount) return;
    throw new ApiError(
      HttpStatus.TOO_MANY_REQUESTS,
      "too_many_requests",
      `The limit is ${limit.maxRequestCount} ${limit.name} in ${limit.windowMinutes} minutes.`,
      { retryAfterSeconds: window.retryAfterSeconds },
    );
  }

  async resetCounts(queryRunner: QueryRunner, limits: readonly RateLimit[], subject: string): Promise<void> {
    const keys = limits.map((limit) => createKey(limit, subject));
    await queryRunner.delete(rateLimitWindows).where(inArray(rateLimitWindows.key, keys));
  }

  async deleteExpiredWindows(): Promise<void> {
    await this.database.delete(rateLimitWindows).where(lte(rateLimitWindows.expiresAt, sql`now()`));
  }
}

function createKey(limit: RateLimit, subject: string): string {
  return `${limit.name}/${limit.windowMinutes}/${subject}`;
}
