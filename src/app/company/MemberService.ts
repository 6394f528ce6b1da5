import type { Member, Role } from "../../domain/company/company";
import type { CompanyService } from "./CompanyService";
import { getCompanyParams } from "./fetchDirectory";

/** An owner's changes to a company's members. Each needs a connection. */
export class MemberService {
  constructor(private readonly companies: CompanyService) {}

  setRole(companyId: string, userId: string, role: Role): Promise<void> {
    const params = { path: { companyId, userId } };
    return this.changeMembers(companyId, (http) =>
      http.PATCH("/companies/{companyId}/members/{userId}", { params, body: { role } }),
    );
  }

  remove(companyId: string, userId: string): Promise<void> {
    const params = { path: { companyId, userId } };
    return this.changeMembers(companyId, (http) =>
      http.DELETE("/companies/{companyId}/members/{userId}", { params }),
    );
  }

  /** Makes `userId` an owner and the signed-in user a member. */
  transferOwnership(companyId: string, userId: string): Promise<void> {
    const params = getCompanyParams(companyId);
    return this.changeMembers(companyId, (http) =>
      http.POST("/companies/{companyId}/transfer", { params, body: { userId } }),
    );
  }

  private async changeMembers(
    companyId: string,
    call: Parameters<typeof this.companies.send<{ readonly members: readonly Member[] }>>[1],
  ): Promise<void> {
    const account = this.companies.getAccount();
    const { members } = await this.companies.send(companyId, call);
    const role = members.find(({ userId }) => userId === account.userId)?.role ?? "member";
    await account.updateCompany(companyId, ({ invites }) => ({
      members,
      role,
      invites: role === "owner" ? invites : [],
    }));
  }
}
