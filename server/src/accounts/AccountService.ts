import { HttpStatus, Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { FavouriteService } from "../accountSync/FavouriteService.js";
import { PlanService } from "../accountSync/PlanService.js";
import { MembershipsService } from "../companies/MembershipsService.js";
import { Database } from "../database/Database.js";
import { ApiError } from "../http/ApiError.js";
import { SupportService } from "../support/SupportService.js";
import type { AccountExport } from "./accountExportSchema.js";
import type { UpdateAccount, User } from "./accountSchemas.js";
import { users } from "./accountTables.js";

@Injectable()
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly favouriteService: FavouriteService,
    private readonly membershipsService: MembershipsService,
    private readonly planService: PlanService,
    private readonly supportService: SupportService,
  ) {}

  async updateAccount(user: User, { displayName }: UpdateAccount): Promise<User> {
    await this.database.update(users).set({ displayName }).where(eq(users.id, user.id));
    return { ...user, displayName };
  }

  /** Favourites, plans, memberships and support tickets are deleted by cascade. Sessions lose their user. */
  async deleteAccount(userId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      const companies = await this.membershipsService.prepareAccountDeletion(transaction, userId);
      if (companies.length > 0) {
        const message = "The user is the only owner of the companies in details.companies.";
        throw new ApiError(HttpStatus.CONFLICT, "sole_owner", message, { companies });
      }
      await transaction.delete(users).where(eq(users.id, userId));
    });
  }

  async exportAccount(user: User): Promise<AccountExport> {
    return {
      user,
      favourites: await this.favouriteService.listFavourites(user.id),
      plans: await this.planService.listPlans(user.id),
      memberships: await this.membershipsService.listMemberships(user.id),
      supportTickets: await this.supportService.listTickets(user.id),
    };
  }
}
