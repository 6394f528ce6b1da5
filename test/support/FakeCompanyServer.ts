import { StandInServer } from "../../dev/standInServer/StandInServer";
import type { components } from "../../src/protocol/schema.generated";
import { FakeInventory } from "./FakeInventory";
import { createErrorResponse, createJsonResponse } from "./responses";
import { TEST_USER } from "./signedInDevice";

type Schemas = components["schemas"];
type Role = Schemas["Member"]["role"];

const WEEK_MS = 7 * 24 * 3_600_000;
const JOINED_AT = "2027-01-01T00:00:00.000Z";

export function buildInvite(email: string, overrides: Partial<Schemas["Invite"]> = {}): Schemas["Invite"] {
  return {
    id: `invite-${email}`,
    companyId: "Other Hire",
    companyName: "Other Hire",
    email,
    status: "pending",
    invitedByName: "Manager",
    createdAt: JOINED_AT,
    expiresAt: new Date(Date.now() + WEEK_MS).toISOString(),
    ...overrides,
  };
}

/** A company of TEST_USER and one colleague, called Member. */
function createCompany(id: string, role: Role) {
  const { id: userId, displayName, email } = TEST_USER;
  const colleague = { userId: "member", displayName: "Member", email: "member@example.com" };
  const members: Schemas["Member"][] = [
    { userId, displayName, email, role, joinedAt: JOINED_AT },
    { ...colleague, role: role === "owner" ? "member" : "owner", joinedAt: JOINED_AT },
  ];
  return { id, name: id, members, invites: [] as Schemas["Invite"][], inventory: new FakeInventory() };
}

type FakeCompany = ReturnType<typeof createCompany>;

function serializeCompany({ id, name, members }: FakeCompany) {
  return { id, name, role: members[0].role };
}

/** The company routes as TEST_USER sees them. Other routes go to the catalogue's stand-in. */
export class FakeCompanyServer {
  readonly companiesById = new Map<string, FakeCompany>();
  readonly catalogueServer = new StandInServer();
  invitations: Schemas["Invite"][] = [];

  addCompany(id: string, role: Role = "owner") {
    this.companiesById.set(id, createCompany(id, role));
    return this.companiesById.get(id)!;
  }

  readonly handleRequest = async (request: Request) => {
    const { pathname, searchParams } = new URL(request.url);
    const [collection, id, ...rest] = pathname.slice(1).split("/").map(decodeURIComponent);
    if (collection === "invites") return createJsonResponse(this.answerInvitations(id, rest[0]));
    if (collection !== "companies") return this.catalogueServer.handleRequest(request);

    const body = JSON.parse((await request.text()) || "null");
    if (id === undefined && body) {
      return createJsonResponse(
        serializeCompany(Object.assign(this.addCompany(body.id), { name: body.name })),
      );
    }
    if (id === undefined) {
      return createJsonResponse({ companies: [...this.companiesById.values()].map(serializeCompany) });
    }
    const company = this.companiesById.get(id);
    if (!company) return createErrorResponse(403, "not_a_member");
    const route = `${request.method} ${rest[0] ?? "company"}`;
    if (route === "GET inventory")
      return createJsonResponse(company.inventory.readPage(searchParams.get("since")));
    return createJsonResponse(this.answerCompanyRoute(company, route, rest[1], body));
  };

  private answerInvitations(id?: string, answer?: string) {
    const invite = this.invitations.find((invitation) => invitation.id === id);
    if (!invite) return { invites: this.invitations };
    this.invitations = this.invitations.filter((invitation) => invitation !== invite);
    return answer === "accept" ? serializeCompany(this.addCompany(invite.companyId, "member")) : invite;
  }

  private answerCompanyRoute(company: FakeCompany, route: string, childId: string, body) {
    switch (route) {
      case "PUT inventory":
        return company.inventory.applyBatch(body.writes);
      case "PATCH company":
        return serializeCompany(Object.assign(company, body));
      case "DELETE company":
      case "POST leave":
        return { ok: this.companiesById.delete(company.id) };
      case "POST invites":
        company.invites.push(buildInvite(body.email, { id: body.id }));
        return company.invites.at(-1);
      case "DELETE invites":
        company.invites = company.invites.filter(({ id }) => id !== childId);
        break;
      case "DELETE members":
        company.members = company.members.filter(({ userId }) => userId !== childId);
        break;
      case "PATCH members":
        company.members[1].role = body.role;
        break;
      case "POST transfer":
        company.members[0].role = "member";
        company.members[1].role = "owner";
    }
    return { members: company.members, invites: company.invites };
  }
}
