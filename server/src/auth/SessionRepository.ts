import { createHash, randomBytes } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { and, eq, gt, isNull, lte, sql } from "drizzle-orm";
import { type UserRow, users } from "../accounts/accountTables.js";
import { Database, type QueryRunner } from "../database/Database.js";
import { sessions } from "./authTables.js";

export const SESSION_IDLE_TIMEOUT_DAYS = 180;
const TOKEN_BYTE_COUNT = 32;
const idleCutoff = sql`now() - make_interval(days => ${SESSION_IDLE_TIMEOUT_DAYS})`;

@Injectable()
export class SessionRepository {
  constructor(private readonly database: Database) {}

  /** Returns the new session's token. Only its hash is stored. */
  async createSession(queryRunner: QueryRunner, userId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
    await queryRunner.insert(sessions).values({ tokenHash: hashToken(token), userId });
    return token;
  }

  /** Returns the user of a live session, and extends the session with at most one write a day. */
  async authenticateToken(token: string): Promise<UserRow | undefined> {
    const hasToken = eq(sessions.tokenHash, hashToken(token));
    const [session] = await this.database
      .select({ user: users, needsRenewal: sql<boolean>`${sessions.lastUsedAt} < now() - interval '1 day'` })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(hasToken, gt(sessions.lastUsedAt, idleCutoff)));
    if (session?.needsRenewal) {
      await this.database
        .update(sessions)
        .set({ lastUsedAt: sql`now()` })
        .where(hasToken);
    }
    return session?.user;
  }

  async isTokenOfDeletedAccount(token: string): Promise<boolean> {
    const isMatch = and(eq(sessions.tokenHash, hashToken(token)), isNull(sessions.userId));
    return (await this.database.$count(sessions, isMatch)) > 0;
  }

  async deleteSession(token: string): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
  }

  async deleteExpiredSessions(): Promise<void> {
    await this.database.delete(sessions).where(lte(sessions.lastUsedAt, idleCutoff));
  }
}

function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}
