import { HttpStatus, Injectable } from "@nestjs/common";
import { and, eq, gt, type SQL, sql } from "drizzle-orm";
import { users } from "../accounts/accountTables.js";
import type { AuthenticatedUser } from "../auth/authDecorators.js";
import { CompanyAccess, type CompanyActor } from "../companies/CompanyAccess.js";
import { companies, memberships } from "../companies/companyTables.js";
import { MAX_PENDING_INVITE_COUNT } from "../config/limits.js";
import { Database, type QueryRunner, type Transaction } from "../database/Database.js";
import { ApiError } from "../http/ApiError.js";
import { MailQueue } from "../mail/MailQueue.js";
import type { CreateInvite, Invite } from "./inviteSchemas.js";
import { invites } from "./inviteTables.js";

const INVITE_LIFETIME_DAYS = 7;
const IS_UNANSWERED = eq(invites.status, "pending");
const IS_UNEXPIRED = gt(invites.expiresAt, sql`now()`);

async function selectInvites(runner: QueryRunner, ...filters: SQL[]): Promise<Invite[]> {
  const rows = await runner
    .select({
      id: invites.id,
      companyId: invites.companyId,
      companyName: companies.name,
      email: invites.email,
      status: sql<Invite["status"]>`
        case when ${IS_UNANSWERED} and not ${IS_UNEXPIRED} then 'expired' else ${invites.status} end`,
      invitedByName: users.displayName,
      createdAt: invites.createdAt,
      expiresAt: invites.expiresAt,
    })
    .from(invites)
    .innerJoin(companies, eq(companies.id, invites.companyId))
    .leftJoin(users, eq(users.id, invites.invitedBy))
    .where(and(...filters))
    .orderBy(invites.createdAt, invites.id);
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  }));
}

async function getInvite(runner: QueryRunner, inviteId: string, ...filters: SQL[]): Promise<Invite> {
  const [invite] = await selectInvites(runner, eq(invites.id, inviteId), ...filters);
  if (!invite) throw new ApiError(HttpStatus.NOT_FOUND, "invite_not_found", "inviteId was not found.");
  return invite;
}

async function setStatus(
  transaction: Transaction,
  invite: Invite,
  status: Invite["status"],
): Promise<Invite> {
  await transaction.update(invites).set({ status }).where(eq(invites.id, invite.id));
  return { ...invite, status };
}

function createClosedError({ status }: Invite): ApiError {
  const code = status === "expired" ? "invite_expired" : "invite_closed";
  return new ApiError(HttpStatus.CONFLICT, code, `The invite is already ${status}.`);
}

async function assertCanInvite(transaction: Transaction, companyId: string, email: string): Promise<void> {
  const [member] = await transaction
    .select({ id: users.id })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.companyId, companyId), eq(users.email, email)));
  if (member) throw new ApiError(HttpStatus.CONFLICT, "already_member", "email belongs to a member.");

  const isPending = and(eq(invites.companyId, companyId), IS_UNANSWERED, IS_UNEXPIRED);
  if ((await transaction.$count(invites, isPending)) >= MAX_PENDING_INVITE_COUNT) {
    const message = `The company has reached the limit of ${MAX_PENDING_INVITE_COUNT} pending invites.`;
    throw new ApiError(HttpStatus.CONFLICT, "invite_limit", message, { limit: MAX_PENDING_INVITE_COUNT });
  }
}

function formatInviteText({ invitedByName, companyName, email }: Invite): string {
  return [
    `${invitedByName} has invited you to join ${companyName} on Rigbook and share its fixture inventory.`,
    `To accept, open Rigbook, sign in as ${email} and go to the Company tab.`,
    `The invite expires in ${INVITE_LIFETIME_DAYS} days. If you were not expecting it, you can ignore this message.`,
  ].join("\n\n");
}

@Injectable()
export class InvitesService {
  constructor(
    private readonly database: Database,
    private readonly access: CompanyAccess,
    private readonly mailQueue: MailQueue,
  ) {}

  /** Includes expired invites, so that an owner can send them again. */
  listSentInvites(companyId: string): Promise<Invite[]> {
    return selectInvites(this.database, eq(invites.companyId, companyId), IS_UNANSWERED);
  }

  listReceivedInvites(email: string): Promise<Invite[]> {
    return selectInvites(this.database, eq(invites.email, email), IS_UNANSWERED, IS_UNEXPIRED);
  }

  createInvite(actor: CompanyActor, { id = crypto.randomUUID(), email }: CreateInvite): Promise<Invite> {
    const { companyId } = actor;
    return this.access.runLocked(actor, async (transaction) => {
      const [replayed] = await selectInvites(transaction, eq(invites.id, id));
      if (replayed?.companyId === companyId && replayed.email === email) return replayed;
      if (replayed) throw new ApiError(HttpStatus.CONFLICT, "id_in_use", "id belongs to another invite.");

      const addressFilters = [eq(invites.companyId, companyId), eq(invites.email, email)];
      const [previous] = await selectInvites(transaction, ...addressFilters, IS_UNANSWERED);
      if (previous?.status === "pending") return previous;
      await assertCanInvite(transaction, companyId, email);
      if (previous) await setStatus(transaction, previous, "expired");

      const expiresAt = sql`now() + make_interval(hours => ${INVITE_LIFETIME_DAYS * 24})`;
      await transaction.insert(invites).values({ id, companyId, email, invitedBy: actor.userId, expiresAt });
      const invite = await getInvite(transaction, id);
      await this.mailQueue.enqueue(transaction, {
        to: email,
        subject: `Join ${invite.companyName} on Rigbook`,
        text: formatInviteText(invite),
      });
      return invite;
    });
  }

  revokeInvite(actor: CompanyActor, inviteId: string): Promise<Invite> {
    return this.access.runLocked(actor, async (transaction) => {
      const invite = await getInvite(transaction, inviteId, eq(invites.companyId, actor.companyId));
      if (invite.status === "accepted" || invite.status === "declined") throw createClosedError(invite);
      return setStatus(transaction, invite, "revoked");
    });
  }

  /** Repeating an answer changes nothing, so an old invite cannot readmit a removed member. */
  answerInvite(user: AuthenticatedUser, inviteId: string, answer: "accepted" | "declined"): Promise<Invite> {
    return this.database.transaction(async (transaction) => {
      const { companyId } = await getInvite(transaction, inviteId, eq(invites.email, user.email));
      await this.access.lockCompany(transaction, companyId);
      // Read again: the invite may have been revoked during the wait for the lock.
      const invite = await getInvite(transaction, inviteId);
      if (invite.status === answer) return invite;
      if (invite.status !== "pending") throw createClosedError(invite);
      if (answer === "accepted") {
        await transaction.insert(memberships).values({ companyId, userId: user.id, role: "member" });
      }
      return setStatus(transaction, invite, answer);
    });
  }
}
