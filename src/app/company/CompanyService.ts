import { type Company, type CompanyDirectory, EMPTY_DIRECTORY } from "../../domain/company/company";
import { ObservableState } from "../../domain/state/ObservableState";
import type { ApiClient } from "../../protocol/ApiClient";
import { hasErrorCode } from "../../protocol/ApiError";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import type { WriteQueue, WriteQueueDependencies } from "../queue/WriteQueue";
import { CoalescedTask } from "../sync/CoalescedTask";
import { AccountCompanies, getCompaniesKeyPrefix } from "./AccountCompanies";
import { fetchDirectory, getCompanyParams } from "./fetchDirectory";

export interface CompanyState extends CompanyDirectory {
  /** Null when signed out. */
  readonly userId: string | null;
  readonly selectedCompany: Company | null;
  readonly hasRefreshFailed: boolean;
}

export interface CompanyDependencies {
  readonly api: ApiClient;
  readonly documents: DocumentStorage;
  readonly session: WriteQueueDependencies["session"];
  readonly writeQueue: WriteQueue;
}

/** Erases what another service keeps of one company. */
type CompanyEraser = (companyId: string) => Promise<void>;

const SIGNED_OUT_STATE: CompanyState = {
  ...EMPTY_DIRECTORY,
  userId: null,
  selectedCompany: null,
  hasRefreshFailed: false,
};

/** The signed-in account's companies, cached for use offline. Changing a company needs a connection. */
export class CompanyService {
  readonly state = new ObservableState(SIGNED_OUT_STATE);
  private readonly refreshTask = new CoalescedTask(() => this.runRefresh());
  private readonly erasers: CompanyEraser[] = [];
  private account: AccountCompanies | null = null;
  private hasRefreshFailed = false;

  constructor(private readonly dependencies: CompanyDependencies) {}

  /** Reads the signed-in account's companies, and follows the session from then on. */
  async load(): Promise<void> {
    this.dependencies.session.subscribe(() => {
      // A failure is published as `hasRefreshFailed`.
      if (this.followSession()) this.refresh().catch(() => undefined);
    });
    this.followSession();
    await this.account?.directory.load();
  }

  registerEraser(eraseCompany: CompanyEraser): void {
    this.erasers.push(eraseCompany);
  }

  /** Reads the companies, their members and invites, and drops the companies that the user has lost. */
  refresh(): Promise<void> {
    return this.refreshTask.requestRun();
  }

  select(companyId: string): Promise<void> {
    return this.getAccount().update(() => ({ selectedCompanyId: companyId }));
  }

  /** `companyId` is chosen by the caller, so that trying again after a lost response creates no second company. */
  create(companyId: string, name: string): Promise<void> {
    return this.join(() =>
      this.dependencies.api.send((http) => http.POST("/companies", { body: { id: companyId, name } })),
    );
  }

  /** Stores and selects the company that `request` makes the user a member of. */
  async join(request: () => Promise<Pick<Company, "id" | "name" | "role">>): Promise<void> {
    const account = this.getAccount();
    const { id, name, role } = await request();
    await account.update(({ companies, removalNotices }) => ({
      companies: [
        ...companies.filter((other) => other.id !== id),
        { id, name, role, members: [], invites: [] },
      ],
      selectedCompanyId: id,
      removalNotices: removalNotices.filter(({ companyId }) => companyId !== id),
    }));
    // The user has joined even if the members cannot be read until the next sync.
    await this.refresh().catch(() => undefined);
  }

  async rename(companyId: string, name: string): Promise<void> {
    const account = this.getAccount();
    const params = getCompanyParams(companyId);
    const company = await this.send(companyId, (http) =>
      http.PATCH("/companies/{companyId}", { params, body: { name } }),
    );
    await account.updateCompany(companyId, () => ({ name: company.name }));
  }

  async delete(companyId: string): Promise<void> {
    const account = this.getAccount();
    const params = getCompanyParams(companyId);
    await this.send(companyId, (http) => http.DELETE("/companies/{companyId}", { params }));
    await this.dropCompany(account, companyId);
    await this.dismissRemovalNotice(companyId);
  }

  async leave(companyId: string): Promise<void> {
    const account = this.getAccount();
    const params = getCompanyParams(companyId);
    // A failed upload leaves the writes queued; the confirmation has told the user that they will be lost.
    await this.dependencies.writeQueue.flush().catch(() => undefined);
    await this.send(companyId, (http) => http.POST("/companies/{companyId}/leave", { params }));
    await this.dropCompany(account, companyId);
    await this.dismissRemovalNotice(companyId);
  }

  dismissRemovalNotice(companyId: string): Promise<void> {
    return this.getAccount().update(({ removalNotices }) => ({
      removalNotices: removalNotices.filter((notice) => notice.companyId !== companyId),
    }));
  }

  /** Sends a request about one company. When the user is no longer a member, drops its data and rejects. */
  async send<T>(companyId: string, ...request: Parameters<typeof this.dependencies.api.send<T>>): Promise<T> {
    const account = this.getAccount();
    try {
      return await this.dependencies.api.send(...request);
    } catch (error) {
      if (hasErrorCode(error, "not_a_member")) await this.dropCompany(account, companyId);
      if (hasErrorCode(error, "owner_required")) await this.refresh().catch(() => undefined);
      throw error;
    }
  }

  /** Erases every company of `userId`, on signing out. */
  async erase(userId: string): Promise<void> {
    if (this.account?.userId === userId) await this.account.close();
    await this.dependencies.documents.erasePrefix(getCompaniesKeyPrefix(userId));
  }

  getAccount(): AccountCompanies {
    if (this.account === null) throw new Error("Companies need a signed-in user");
    return this.account;
  }

  /** Returns whether the account changed. */
  private followSession(): boolean {
    const userId = this.dependencies.session.getSnapshot().user?.id;
    if (userId === this.account?.userId) return false;
    if (this.account) this.account.isClosed = true;
    this.account = userId === undefined ? null : new AccountCompanies(userId, this.dependencies.documents);
    this.account?.directory.subscribe(() => this.publishState());
    this.hasRefreshFailed = false;
    this.publishState();
    return true;
  }

  private async runRefresh(): Promise<void> {
    const { account } = this;
    if (account === null) return;
    let hasFailed = true;
    try {
      await this.refreshAccount(account);
      hasFailed = false;
    } finally {
      this.hasRefreshFailed = hasFailed && !account.isClosed;
      this.publishState();
    }
  }

  private async refreshAccount(account: AccountCompanies): Promise<void> {
    await account.directory.load();
    if (account.isClosed) return;
    const { updateCount } = account;
    const { companies, invitations } = await fetchDirectory(this.dependencies.api);
    if (updateCount !== account.updateCount) return this.refreshAccount(account);

    const lostCompanies = account.directory
      .getSnapshot()
      .companies.filter(({ id }) => !companies.some((company) => company.id === id));
    // A lost company stays listed until its data is erased, so an interrupted erasure is repeated.
    await account.update(() => ({
      isDownloaded: true,
      companies: [...companies, ...lostCompanies],
      invitations,
    }));
    for (const { id } of lostCompanies) await this.dropCompany(account, id);
  }

  private async dropCompany(account: AccountCompanies, companyId: string): Promise<void> {
    if (account.isClosed) return;
    const discardedChangeCount = await this.dependencies.writeQueue.discardPartition(companyId);
    for (const eraseCompany of this.erasers) await eraseCompany(companyId);
    await account.update(({ companies, removalNotices }) => {
      // An upload and a refresh can both find that the company is lost.
      const earlierNotice = removalNotices.find((notice) => notice.companyId === companyId);
      const companyName = companies.find(({ id }) => id === companyId)?.name ?? earlierNotice?.companyName;
      if (companyName === undefined) return {};
      const notice = {
        companyId,
        companyName,
        discardedChangeCount: discardedChangeCount + (earlierNotice?.discardedChangeCount ?? 0),
      };
      return {
        companies: companies.filter(({ id }) => id !== companyId),
        removalNotices: [...removalNotices.filter((other) => other !== earlierNotice), notice],
      };
    });
  }

  private publishState(): void {
    if (this.account === null) return this.state.setSnapshot(SIGNED_OUT_STATE);
    const directory = this.account.directory.getSnapshot();
    const { companies, selectedCompanyId } = directory;
    this.state.setSnapshot({
      ...directory,
      userId: this.account.userId,
      selectedCompany: companies.find(({ id }) => id === selectedCompanyId) ?? companies[0] ?? null,
      hasRefreshFailed: this.hasRefreshFailed,
    });
  }
}
