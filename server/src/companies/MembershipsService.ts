import { HttpStatus, Injectable } from "@nestjs/common";
import { and, desc, eq, inArray, ne, notExists, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { users } from "../accounts/accountTables.js";
import { Database, type Transaction } from "../database/Database.js";
import { ApiError } from "../http/ApiError.js";
import { CompanyAccess, type CompanyActor } from "./CompanyAccess.js";
import type { Member, Membership, Role } from "./companySchemas.js";
import { companies, memberships } from "./companyTables.js";

function matchMembership(companyId: string, userId: string): SQL | undefined {
  return and(eq(memberships.companyId, companyId), eq(memberships.userId, userId));
}

@Injectable()
export class MembershipsService {
  constructor(
    private readonly database: Database,
    private readonly access: CompanyAccess,
  ) {}

  /** Owners first, then by name. */
  async listMembers(companyId: string): Promise<Member[]> {
    const rows = await this.database
      .select({
        userId: users.id,
        displayName: users.displayName,
        email: users.email,
        role: memberships.role,
        joinedAt: memberships.joinedAt,
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(eq(memberships.companyId, companyId))
      .orderBy(desc(eq(memberships.role, "owner")), users.displayName, users.email);
    return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
  }

  async listMemberships(userId: string): Promise<Membership[]> {
    const rows = await this.database
      .select({
        companyId: companies.id,
        companyName: companies.name,
        role: memberships.role,
        joinedAt: memberships.joinedAt,
      })
      .from(memberships)
      .innerJoin(companies, eq(companies.id, memberships.companyId))
      .where(eq(memberships.userId, userId))
      .orderBy(companies.name);
    return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
  }

  changeRole(actor: CompanyActor, userId: string, role: Role): Promise<void> {
    return this.changeMember(actor, userId, async (transaction) => {
      await transaction.update(memberships).set({ role }).where(matchMembership(actor.companyId, userId));
    });
  }

  removeMember(actor: CompanyActor, userId: string): Promise<void> {
    return this.changeMember(actor, userId, async (transaction) => {
      await transaction.delete(memberships).where(matchMembership(actor.companyId, userId));
    });
  }

  async transferOwnership(actor: CompanyActor, userId: string): Promise<void> {
    if (userId === actor.userId) {
      throw new ApiError(HttpStatus.CONFLICT, "same_member", "userId must name another member.");
    }
    await this.changeMember(actor, userId, async (transaction) => {
      const { companyId } = actor;
      await transaction.update(memberships).set({ role: "owner" }).where(matchMembership(companyId, userId));
      await transaction
        .update(memberships)
        .set({ role: "member" })
        .where(matchMembership(companyId, actor.userId));
    });
  }

  /**
   * Returns the companies that have no owner but this user. The locks keep that answer true until
   * `transaction` ends, so the caller may delete the user when the list is empty.
   */
  async prepareAccountDeletion(
    transaction: Transaction,
    userId: string,
  ): Promise<{ id: string; name: string }[]> {
    const joinedCompanyIds = transaction
      .select({ id: memberships.companyId })
      .from(memberships)
      .where(eq(memberships.userId, userId));
    await transaction
      .select({ id: companies.id })
      .from(companies)
      .where(inArray(companies.id, joinedCompanyIds))
      .orderBy(companies.id)
      .for("no key update");
    // Blocks the user from creating or joining a company meanwhile.
    await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("update");

    const others = alias(memberships, "others");
    const otherOwners = transaction
      .select()
      .from(others)
      .where(and(eq(others.companyId, companies.id), eq(others.role, "owner"), ne(others.userId, userId)));
    return transaction
      .select({ id: companies.id, name: companies.name })
      .from(companies)
      .where(and(inArray(companies.id, joinedCompanyIds), notExists(otherOwners)))
      .orderBy(companies.name);
  }

  /** Applies a change to an existing member, and rolls it back if it leaves the company without an owner. */
  private changeMember(
    actor: CompanyActor,
    userId: string,
    applyChange: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    return this.access.runLocked(actor, async (transaction) => {
      if ((await transaction.$count(memberships, matchMembership(actor.companyId, userId))) === 0) {
        throw new ApiError(
          HttpStatus.NOT_FOUND,
          "member_not_found",
          "userId is not a member of the company.",
        );
      }
      await applyChange(transaction);
      const isOwner = and(eq(memberships.companyId, actor.companyId), eq(memberships.role, "owner"));
      if ((await transaction.$count(memberships, isOwner)) === 0) {
        throw new ApiError(HttpStatus.CONFLICT, "last_owner", "The company would have no owner.");
      }
    });
  }
}
