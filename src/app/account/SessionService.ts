import { Mutex } from "async-mutex";
import type { SecretStorage } from "../../device/adapters";
import { type User, userSchema } from "../../domain/account/user";
import { type Observable, ObservableState } from "../../domain/state/ObservableState";
import type { ApiClient } from "../../protocol/ApiClient";
import { hasErrorCode } from "../../protocol/ApiError";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import { StoredDocument } from "../../storage/StoredDocument";
import {
  readIssuedToken,
  SESSION_DOCUMENT,
  type StoredSession,
  TOKEN_SECRET_KEY,
  writeIssuedToken,
} from "./sessionStorage";

const ACCOUNT_DELETED_CODE = "account_deleted";

export type SessionState = Omit<StoredSession, "pendingRelease">;

/** Data on the device that belongs to an account. Both operations are repeated after an interruption. */
export interface AccountData {
  /** The number of changes that signing out would lose. */
  getUnsentCount(): number;
  /** Runs after sign-out and after account deletion. */
  erase(userId: string): Promise<void>;
  /** Runs after a refused token. Hides data that is not stored by user ID, and deletes nothing. */
  suspend?(userId: string): Promise<void>;
}

/** Who is signed in, known without a network, and the token that every request carries. */
export class SessionService implements Observable<SessionState> {
  private readonly state = new ObservableState<SessionState>(SESSION_DOCUMENT.initialValue);
  readonly getSnapshot = this.state.getSnapshot;
  readonly subscribe = this.state.subscribe;
  private readonly document: StoredDocument<StoredSession>;
  private readonly accountData: AccountData[] = [];
  private readonly mutex = new Mutex();
  private token: string | null = null;
  /** Also held here because a refused token takes effect even when storage is full. */
  private pendingRelease: StoredSession["pendingRelease"] = null;

  constructor(
    private readonly secrets: SecretStorage,
    private readonly api: ApiClient,
    documents: DocumentStorage,
  ) {
    this.document = new StoredDocument(documents, SESSION_DOCUMENT);
    api.setAuthenticator({
      getToken: () => this.token,
      handleRejectedToken: (token, code) => this.handleRejectedToken(token, code),
    });
  }

  /** All data is registered before `load`. */
  registerAccountData(data: AccountData): void {
    this.accountData.push(data);
  }

  async load(): Promise<void> {
    const [issuedToken] = await Promise.all([readIssuedToken(this.secrets), this.document.load()]);
    const stored = this.document.getSnapshot();
    const user = stored.user ?? issuedToken?.user;
    if (stored.pendingRelease || !user) {
      this.publishSession(stored, null);
      await this.attemptRelease();
    } else if (stored.user && issuedToken?.user.id === user.id) {
      this.publishSession(stored, issuedToken.token);
    } else {
      // Only the token or only the user is left: the iOS keychain outlives a reinstall, for example.
      await this.expireSession(user);
    }
  }

  async requestCode(email: string): Promise<void> {
    await this.api.send((http) => http.POST("/auth/code", { body: { email } }));
  }

  signIn(email: string, code: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.token !== null) throw new Error("A user is already signed in");
      await this.completeRelease();
      const { token, user } = await this.api.send((http) =>
        http.POST("/auth/signin", { body: { email, code } }),
      );
      await writeIssuedToken(this.secrets, { user, token });
      await this.storeSession(
        { user: userSchema.parse(user), expiredEmail: null, hasAnsweredSignIn: true },
        token,
      );
    });
  }

  /** Takes effect even when it cannot be stored, so that full storage never locks the user out. */
  async continueWithoutAccount(): Promise<void> {
    const answer = { hasAnsweredSignIn: true };
    this.state.setSnapshot({ ...this.getSnapshot(), ...answer });
    await this.document.update((stored) => ({ ...stored, ...answer })).catch(() => undefined);
  }

  getUnsentCount(): number {
    return this.accountData.reduce((sum, data) => sum + data.getUnsentCount(), 0);
  }

  /** Works offline. A token that could not be revoked is removed from the device and expires unused. */
  signOut(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { user } = this.getSnapshot();
      if (!user) return;
      await this.storeErasure(user.id);
      this.api.send((http) => http.POST("/auth/signout")).catch(() => undefined);
      this.publishSession(this.document.getSnapshot(), null);
      await this.attemptRelease();
    });
  }

  /** Rejects with the code `sole_owner` while the user is a company's only owner. */
  deleteAccount(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { user } = this.getSnapshot();
      if (!user) return;
      await this.api
        .send((http) => http.DELETE("/account"))
        .catch((error: unknown) => {
          // An earlier attempt succeeded and its response was lost.
          if (!hasErrorCode(error, ACCOUNT_DELETED_CODE)) throw error;
        });
      await this.storeErasure(user.id);
      this.publishSession(this.document.getSnapshot(), null);
      await this.attemptRelease();
    });
  }

  async setDisplayName(displayName: string): Promise<void> {
    await this.storeUser(await this.api.send((http) => http.PATCH("/account", { body: { displayName } })));
  }

  /** Picks up a name that was changed on another device. */
  async refreshUser(): Promise<void> {
    if (this.token !== null) await this.storeUser(await this.api.send((http) => http.GET("/account")));
  }

  private storeUser({ id, email, displayName }: User): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { user } = this.getSnapshot();
      if (user?.id !== id || user.displayName === displayName) return;
      await this.storeSession({ user: { id, email, displayName } }, this.token);
    });
  }

  private handleRejectedToken(token: string, code: string): void {
    void this.mutex.runExclusive(async () => {
      const { user } = this.getSnapshot();
      if (!user || token !== this.token) return;
      await (code === ACCOUNT_DELETED_CODE ? this.eraseDeletedAccount(user) : this.expireSession(user));
    });
  }

  private async eraseDeletedAccount(user: User): Promise<void> {
    this.publishSession({ user: null, expiredEmail: null, hasAnsweredSignIn: false }, null);
    await this.attemptRelease({ userId: user.id, action: "erase" });
  }

  private async expireSession(user: User): Promise<void> {
    this.publishSession({ user: null, expiredEmail: user.email, hasAnsweredSignIn: false }, null);
    await this.attemptRelease({ userId: user.id, action: "suspend" });
  }

  private storeErasure(userId: string): Promise<void> {
    return this.document.update((stored) => ({
      ...stored,
      user: null,
      pendingRelease: { userId, action: "erase" },
    }));
  }

  /** A release that fails is repeated at the next launch, and before the next sign-in. */
  private async attemptRelease(release = this.document.getSnapshot().pendingRelease): Promise<void> {
    this.pendingRelease = release;
    await this.completeRelease().catch(() => undefined);
  }

  /** Removes the previous account's token, and erases or hides its data. */
  private async completeRelease(): Promise<void> {
    const { pendingRelease } = this;
    if (!pendingRelease) return;
    await this.secrets.removeSecret(TOKEN_SECRET_KEY);
    if (!this.document.getSnapshot().pendingRelease) {
      await this.document.update(() => ({ ...this.getSnapshot(), pendingRelease }));
    }
    for (const data of this.accountData) await data[pendingRelease.action]?.(pendingRelease.userId);
    await this.document.update((stored) => ({ ...stored, pendingRelease: null }));
    this.pendingRelease = null;
  }

  private async storeSession(change: Partial<SessionState>, token: string | null): Promise<void> {
    await this.document.update((stored) => ({ ...stored, ...change }));
    this.publishSession(this.document.getSnapshot(), token);
  }

  private publishSession(
    { user, expiredEmail, hasAnsweredSignIn }: SessionState,
    token: string | null,
  ): void {
    this.token = token;
    this.state.setSnapshot({ user, expiredEmail, hasAnsweredSignIn });
  }
}
