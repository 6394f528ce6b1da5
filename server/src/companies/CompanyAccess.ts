import { HttpStatus, Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import { Database, type QueryRunner, type Transaction } from "../database/Database.js";
import { ApiError } from "../http/ApiError.js";
import type { Role } from "./companySchemas.js";
import { companies, memberships } from "./companyTables.js";

/** The user who acts on a company, and the role that the route requires of them. */
export interface CompanyActor {
  readonly companyId: string;
  readonly userId: string;
  readonly requiredRole: Role;
}

export type LockedCompany = typeof companies.$inferSelect;

/** Also the answer for an unknown company, so that a response does not reveal which IDs exist. */
export function createNotAMemberError(): ApiError {
  return new ApiError(HttpStatus.FORBIDDEN, "not_a_member", "The user is not a member of the company.");
}

@Injectable()
export class CompanyAccess {
  constructor(private readonly database: Database) {}

  async assertRole(actor: CompanyActor, runner: QueryRunner = this.database): Promise<void> {
    const [membership] = await runner
      .select({ role: memberships.role })
      .from(memberships)
      .where(and(eq(memberships.companyId, actor.companyId), eq(memberships.userId, actor.userId)));
    if (!membership) throw createNotAMemberError();
    if (actor.requiredRole === "owner" && membership.role !== "owner") {
      throw new ApiError(HttpStatus.FORBIDDEN, "owner_required", "The user is not an owner of the company.");
    }
  }

  /**
   * Runs a change in a transaction that holds the company's row lock, so changes to one company
   * are serial. The role is checked again under the lock: it may have changed during the wait.
   */
  runLocked<Result>(
    actor: CompanyActor,
    applyChange: (transaction: Transaction, company: LockedCompany) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async (transaction) => {
      const company = await this.lockCompany(transaction, actor.companyId);
      if (!company) throw createNotAMemberError();
      await this.assertRole(actor, transaction);
      return applyChange(transaction, company);
    });
  }

  async lockCompany(transaction: Transaction, companyId: string): Promise<LockedCompany | undefined> {
    const [company] = await transaction
      .select()
      .from(companies)
      .where(eq(companies.id, companyId))
      .for("no key update");
    return company;
  }
}
