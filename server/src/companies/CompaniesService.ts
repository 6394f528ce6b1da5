import { HttpStatus, Injectable } from "@nestjs/common";
import { and, eq, type SQL, sql } from "drizzle-orm";
import { Database } from "../database/Database.js";
import { ApiError } from "../http/ApiError.js";
import { CompanyAccess, type CompanyActor, createNotAMemberError } from "./CompanyAccess.js";
import type { Company, CreateCompany } from "./companySchemas.js";
import { companies, memberships } from "./companyTables.js";

@Injectable()
export class CompaniesService {
  constructor(
    private readonly database: Database,
    private readonly access: CompanyAccess,
  ) {}

  async listCompanies(userId: string, filter?: SQL): Promise<Company[]> {
    const rows = await this.database
      .select({
        id: companies.id,
        name: companies.name,
        ownerId: sql<string>`(
          select user_id from ${memberships} owners
          where owners.company_id = ${companies.id} and owners.role = 'owner'
          order by owners.joined_at, owners.user_id limit 1)`,
        createdAt: companies.createdAt,
        role: memberships.role,
        memberCount: sql<number>`(
          select count(*)::int from ${memberships} members where members.company_id = ${companies.id})`,
      })
      .from(memberships)
      .innerJoin(companies, eq(companies.id, memberships.companyId))
      .where(and(eq(memberships.userId, userId), filter))
      .orderBy(companies.name, companies.id);
    return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  }

  async getCompany({ companyId, userId }: Pick<CompanyActor, "companyId" | "userId">): Promise<Company> {
    const [company] = await this.listCompanies(userId, eq(companies.id, companyId));
    if (!company) throw createNotAMemberError();
    return company;
  }

  async createCompany(userId: string, { id = crypto.randomUUID(), name }: CreateCompany): Promise<Company> {
    await this.database.transaction(async (transaction) => {
      const created = await transaction
        .insert(companies)
        .values({ id, name })
        .onConflictDoNothing()
        .returning();
      if (created.length > 0) {
        await transaction.insert(memberships).values({ companyId: id, userId, role: "owner" });
      }
    });
    const [company] = await this.listCompanies(userId, eq(companies.id, id));
    if (!company) throw new ApiError(HttpStatus.CONFLICT, "id_in_use", "id belongs to another company.");
    return company;
  }

  async renameCompany(actor: CompanyActor, name: string): Promise<Company> {
    await this.access.runLocked(actor, async (transaction) => {
      await transaction.update(companies).set({ name }).where(eq(companies.id, actor.companyId));
    });
    return this.getCompany(actor);
  }

  async deleteCompany(actor: CompanyActor): Promise<void> {
    await this.access.runLocked(actor, async (transaction) => {
      await transaction.delete(companies).where(eq(companies.id, actor.companyId));
    });
  }
}
