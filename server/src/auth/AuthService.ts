import { randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import { HttpStatus, Injectable } from "@nestjs/common";
import ipaddr from "ipaddr.js";
import { v5 as createNameBasedId } from "uuid";
import { MAX_DISPLAY_NAME_LENGTH, serializeUser } from "../accounts/accountSchemas.js";
import { type UserRow, users } from "../accounts/accountTables.js";
import { Database, type Transaction } from "../database/Database.js";
import { getSingleRow } from "../database/getSingleRow.js";
import { ApiError } from "../http/ApiError.js";
import { type MailMessage, MailQueue } from "../mail/MailQueue.js";
import type { SignInRequest, SignInResponse } from "./authSchemas.js";
import { type RateLimit, RateLimiter } from "./RateLimiter.js";
import { SessionRepository } from "./SessionRepository.js";
import {
  CODE_LIFETIME_MINUTES,
  MAX_CODE_ATTEMPT_COUNT,
  SignInCodeRepository,
} from "./SignInCodeRepository.js";

/** A successful sign-in resets both. The daily limit caps the guesses against one address at 100. */
const ADDRESS_CODE_LIMITS: readonly RateLimit[] = [
  { name: "sign-in codes per address", maxRequestCount: 5, windowMinutes: 15 },
  { name: "sign-in codes per address", maxRequestCount: 20, windowMinutes: 24 * 60 },
];
/** The client limits leave room for a crew of fifty behind one IP address, with retries. */
export const CLIENT_CODE_LIMIT: RateLimit = {
  name: "sign-in codes per client",
  maxRequestCount: 300,
  windowMinutes: 15,
};
const CLIENT_ATTEMPT_LIMIT: RateLimit = {
  name: "sign-in attempts per client",
  maxRequestCount: 600,
  windowMinutes: 15,
};

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

@Injectable()
export class AuthService {
  constructor(
    private readonly database: Database,
    private readonly codeRepository: SignInCodeRepository,
    private readonly sessionRepository: SessionRepository,
    private readonly rateLimiter: RateLimiter,
    private readonly mailQueue: MailQueue,
  ) {}

  /** Never reads `users`, so neither the response nor its timing reveals whether the account exists. */
  async sendCode(email: string, clientIp: string): Promise<void> {
    await this.rateLimiter.countRequest(this.database, CLIENT_CODE_LIMIT, getClientNetwork(clientIp));
    for (const limit of ADDRESS_CODE_LIMITS) await this.rateLimiter.countRequest(this.database, limit, email);
    await this.deleteExpiredRows();

    const code = String(randomInt(1_000_000)).padStart(6, "0");
    const salt = randomBytes(16).toString("hex");
    const codeHash = (await hashCode(code, salt)).toString("hex");
    await this.database.transaction(async (transaction) => {
      await this.codeRepository.replaceCode(transaction, { email, salt, codeHash });
      await this.mailQueue.enqueue(transaction, composeCodeMessage(email, code), "urgent");
    });
  }

  async signIn({ email, code }: SignInRequest, clientIp: string): Promise<SignInResponse> {
    await this.rateLimiter.countRequest(this.database, CLIENT_ATTEMPT_LIMIT, getClientNetwork(clientIp));
    const storedCode = await this.codeRepository.recordAttempt(email);
    if (!storedCode) throw createCodeExpiredError();
    if (!timingSafeEqual(await hashCode(code, storedCode.salt), Buffer.from(storedCode.codeHash, "hex"))) {
      throw new ApiError(HttpStatus.UNAUTHORIZED, "code_incorrect", "The code does not match.", {
        remainingAttemptCount: MAX_CODE_ATTEMPT_COUNT - storedCode.attemptCount,
      });
    }

    return this.database.transaction(async (transaction) => {
      if (!(await this.codeRepository.consumeCode(transaction, storedCode))) throw createCodeExpiredError();
      await this.rateLimiter.resetCounts(transaction, ADDRESS_CODE_LIMITS, email);
      const user = await findOrCreateUser(transaction, email);
      const token = await this.sessionRepository.createSession(transaction, user.id);
      return { token, user: serializeUser(user) };
    });
  }

  async signOut(token: string): Promise<void> {
    await this.sessionRepository.deleteSession(token);
  }

  private async deleteExpiredRows(): Promise<void> {
    await this.codeRepository.deleteExpiredCodes();
    await this.sessionRepository.deleteExpiredSessions();
    await this.rateLimiter.deleteExpiredWindows();
  }
}

/** Uses scrypt because a fast hash of six digits could be reversed within the code's lifetime. */
function hashCode(code: string, salt: string): Promise<Buffer> {
  return deriveKey(code, salt, 32);
}

/** An IPv6 client controls a whole /64 prefix, so the prefix identifies it. */
function getClientNetwork(clientIp: string): string {
  if (!ipaddr.isValid(clientIp)) return clientIp;
  const address = ipaddr.process(clientIp);
  return address.kind() === "ipv4" ? address.toString() : address.toByteArray().slice(0, 8).join(".");
}

/**
 * Devices store an account's data under its ID. An account that a restored database lacks gets the same
 * ID again, so that they can upload that data.
 */
async function findOrCreateUser(transaction: Transaction, email: string): Promise<UserRow> {
  const id = createNameBasedId(`mailto:${email}`, createNameBasedId.URL);
  const displayName = email.slice(0, Math.min(email.indexOf("@"), MAX_DISPLAY_NAME_LENGTH));
  const rows = await transaction
    .insert(users)
    .values({ id, email, displayName })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return getSingleRow(rows);
}

function createCodeExpiredError(): ApiError {
  const message = "The address has no usable code: it expired, was used, or has no attempts left.";
  return new ApiError(HttpStatus.UNAUTHORIZED, "code_expired", message);
}

function composeCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Rigbook sign-in code`,
    text: [
      `Your Rigbook sign-in code is ${code}`,
      `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
      "If you did not ask for a code, you can ignore this e-mail. Nobody can sign in without it.",
    ].join("\n\n"),
  };
}
