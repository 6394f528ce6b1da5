import { z } from "zod";
import type { ApiClient } from "../../protocol/ApiClient";
import { ApiError } from "../../protocol/ApiError";
import type { WriteChannel } from "../queue/writeKind";
import type { WriteQueue } from "../queue/WriteQueue";
import { COMPANY_ERROR_MESSAGES } from "./companyErrors";
import type { CompanyService } from "./CompanyService";
import { getCompanyParams } from "./fetchDirectory";

const invitePayloadSchema = z.object({ companyId: z.string(), email: z.string() }).readonly();
type InvitePayload = z.infer<typeof invitePayloadSchema>;

export interface QueuedInvite {
  readonly writeId: string;
  readonly email: string;
}

/** Invites that an owner sends, which queue offline, and the answers to invites that the user receives. */
export class InviteService {
  private readonly channel: WriteChannel<InvitePayload>;

  constructor(
    private readonly api: ApiClient,
    private readonly companies: CompanyService,
    writeQueue: WriteQueue,
  ) {
    this.channel = writeQueue.register({
      kind: "invite",
      payloadSchema: invitePayloadSchema,
      describe: ({ email }) => `Invite ${email}`,
      describeRefusal: (code) => COMPANY_ERROR_MESSAGES[code],
      getPartitionKey: ({ companyId }) => companyId,
      upload: (payload, writeId) => this.uploadInvite(payload, writeId),
    });
  }

  /** Resolves once the invite is stored for upload. */
  invite(companyId: string, email: string): Promise<void> {
    return this.channel.enqueue({ companyId, email: email.toLowerCase() });
  }

  listQueuedInvites(companyId: string): QueuedInvite[] {
    return this.channel
      .listWrites()
      .filter(({ payload, refusalCode }) => payload.companyId === companyId && refusalCode === null)
      .map(({ id, payload }) => ({ writeId: id, email: payload.email }));
  }

  async revoke(companyId: string, inviteId: string): Promise<void> {
    const account = this.companies.getAccount();
    const params = { path: { companyId, inviteId } };
    await this.refreshOnRefusal(
      this.companies.send(companyId, (http) =>
        http.DELETE("/companies/{companyId}/invites/{inviteId}", { params }),
      ),
    );
    await account.updateCompany(companyId, ({ invites }) => ({
      invites: invites.filter(({ id }) => id !== inviteId),
    }));
  }

  async accept(inviteId: string): Promise<void> {
    const params = { path: { inviteId } };
    await this.companies.join(() =>
      this.refreshOnRefusal(this.api.send((http) => http.POST("/invites/{inviteId}/accept", { params }))),
    );
    await this.removeInvitation(inviteId);
  }

  async decline(inviteId: string): Promise<void> {
    const params = { path: { inviteId } };
    await this.refreshOnRefusal(
      this.api.send((http) => http.POST("/invites/{inviteId}/decline", { params })),
    );
    await this.removeInvitation(inviteId);
  }

  private removeInvitation(inviteId: string): Promise<void> {
    return this.companies.getAccount().update(({ invitations }) => ({
      invitations: invitations.filter(({ id }) => id !== inviteId),
    }));
  }

  /** A refusal means that the cached invite is out of date. */
  private async refreshOnRefusal<T>(request: Promise<T>): Promise<T> {
    try {
      return await request;
    } catch (error) {
      if (error instanceof ApiError && error.kind === "refused")
        await this.companies.refresh().catch(() => undefined);
      throw error;
    }
  }

  private async uploadInvite({ companyId, email }: InvitePayload, writeId: string): Promise<void> {
    const account = this.companies.getAccount();
    const params = getCompanyParams(companyId);
    const invite = await this.companies.send(companyId, (http) =>
      http.POST("/companies/{companyId}/invites", { params, body: { id: writeId, email } }),
    );
    // A replay returns the invite as it is now, which may be answered already.
    const added = invite.status === "pending" ? [invite] : [];
    await account.updateCompany(companyId, ({ invites }) => ({
      invites: [...invites.filter((other) => other.email !== invite.email), ...added],
    }));
  }
}
