import { z } from "zod";
import type { SecretStorage } from "../../device/adapters";
import { userSchema } from "../../domain/account/user";
import type { DocumentDefinition } from "../../storage/StoredDocument";

export const TOKEN_SECRET_KEY = "rigbook.session";

const storedSessionSchema = z
  .object({
    user: userSchema.nullable(),
    /** The address of the account whose token the server refused, until someone signs in. */
    expiredEmail: z.string().nullable(),
    /** False until the user signs in or continues without an account, and again after a refused token. */
    hasAnsweredSignIn: z.boolean(),
    /** Stored before an account's data is touched, so that an interrupted release resumes at the next launch. */
    pendingRelease: z.object({ userId: z.string(), action: z.enum(["suspend", "erase"]) }).nullable(),
  })
  .readonly();
export type StoredSession = z.infer<typeof storedSessionSchema>;

export const SESSION_DOCUMENT: DocumentDefinition<StoredSession> = {
  key: "session",
  schemaVersion: 1,
  schema: storedSessionSchema,
  initialValue: { user: null, expiredEmail: null, hasAnsweredSignIn: false, pendingRelease: null },
};

const issuedTokenSchema = z.object({ user: userSchema, token: z.string() }).readonly();
export type IssuedToken = z.infer<typeof issuedTokenSchema>;

/** An unreadable secret, as after Android has replaced its keystore key, counts as absent. */
export async function readIssuedToken(secrets: SecretStorage): Promise<IssuedToken | null> {
  try {
    return issuedTokenSchema
      .nullable()
      .parse(JSON.parse((await secrets.getSecret(TOKEN_SECRET_KEY)) ?? "null"));
  } catch {
    return null;
  }
}

export function writeIssuedToken(secrets: SecretStorage, issuedToken: IssuedToken): Promise<void> {
  return secrets.setSecret(TOKEN_SECRET_KEY, JSON.stringify(issuedToken));
}
