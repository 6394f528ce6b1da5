import { Injectable } from "@nestjs/common";
import { and, eq, gt, lt, lte, sql } from "drizzle-orm";
import { Database, type Transaction } from "../database/Database.js";
import { signInCodes } from "./authTables.js";

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;

type SignInCodeRow = typeof signInCodes.$inferSelect;

@Injectable()
export class SignInCodeRepository {
  constructor(private readonly database: Database) {}

  async replaceCode(
    transaction: Transaction,
    { email, salt, codeHash }: Pick<SignInCodeRow, "email" | "salt" | "codeHash">,
  ): Promise<void> {
    const expiresAt = sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`;
    const values = { salt, codeHash, attemptCount: 0, expiresAt };
    await transaction
      .insert(signInCodes)
      .values({ email, ...values })
      .onConflictDoUpdate({ target: signInCodes.email, set: values });
  }

  /** Counts the attempt before the code is compared, so that concurrent attempts cannot exceed the limit. */
  async recordAttempt(email: string): Promise<SignInCodeRow | undefined> {
    const [code] = await this.database
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(
        and(
          eq(signInCodes.email, email),
          gt(signInCodes.expiresAt, sql`now()`),
          lt(signInCodes.attemptCount, MAX_CODE_ATTEMPT_COUNT),
        ),
      )
      .returning();
    return code;
  }

  /** Returns false when a concurrent request has already used or replaced the code. */
  async consumeCode(transaction: Transaction, { email, codeHash }: SignInCodeRow): Promise<boolean> {
    const { rowCount } = await transaction
      .delete(signInCodes)
      .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)));
    return rowCount === 1;
  }

  async deleteExpiredCodes(): Promise<void> {
    await this.database.delete(signInCodes).where(lte(signInCodes.expiresAt, sql`now()`));
  }
}
