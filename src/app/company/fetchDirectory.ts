import type { Company, CompanyDirectory, Invite } from "../../domain/company/company";
import type { ApiClient } from "../../protocol/ApiClient";
import { hasErrorCode } from "../../protocol/ApiError";

export function getCompanyParams(companyId: string): { path: { companyId: string } } {
  return { path: { companyId } };
}

async function fetchInvites(api: ApiClient, companyId: string): Promise<readonly Invite[]> {
  const params = getCompanyParams(companyId);
  return (await api.send((http) => http.GET("/companies/{companyId}/invites", { params }))).invites;
}

/** Resolves to null when the user's membership ended after the list of companies was read. */
async function fetchCompany(
  api: ApiClient,
  { id, name, role }: Pick<Company, "id" | "name" | "role">,
): Promise<Company | null> {
  try {
    const [{ members }, invites] = await Promise.all([
      api.send((http) => http.GET("/companies/{companyId}/members", { params: getCompanyParams(id) })),
      role === "owner" ? fetchInvites(api, id) : [],
    ]);
    return { id, name, role, members, invites };
  } catch (error) {
    if (hasErrorCode(error, "not_a_member")) return null;
    throw error;
  }
}

export async function fetchDirectory(
  api: ApiClient,
): Promise<Pick<CompanyDirectory, "companies" | "invitations">> {
  const [{ companies }, { invites }] = await Promise.all([
    api.send((http) => http.GET("/companies")),
    api.send((http) => http.GET("/invites")),
  ]);
  const details = await Promise.all(companies.map((company) => fetchCompany(api, company)));
  return { companies: details.filter((company) => company !== null), invitations: invites };
}
