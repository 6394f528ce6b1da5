import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import openApiDocument from "../../openapi.json" with { type: "json" };
import { publishTestFixture } from "../support/catalogue.js";
import { createUserClient, describeFailure, type HttpMethod } from "../support/companies.js";
import { createStockedCompany } from "../support/inventory.js";
import { useTestServer } from "../support/testServer.js";
import { createEmailAddress, createSignedInUser } from "../support/users.js";

const server = await useTestServer();
const fixtureId = await publishTestFixture(server, { name: "Wash" });

async function createScenario() {
  const company = await createStockedCompany(server, fixtureId);
  const invitee = await createSignedInUser(server);
  const { body: invite } = await company.owner.post("/invites", { email: invitee.email }).expect(201);
  const otherOwner = await company.addMember("owner");
  const parameters: Record<string, string> = {
    companyId: company.id,
    userId: otherOwner.id,
    inviteId: invite.id,
  };
  // Owning another company must not help.
  const nonMember = await createSignedInUser(server);
  await createUserClient(server, nonMember).post("/companies", { name: "Other" }).expect(201);
  return {
    company,
    parameters,
    callers: { nonMember, invitee, member: company.member, owner: company.owner },
  };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;
type Caller = keyof Scenario["callers"];
type Audience = "anyUser" | "members" | "owners" | "invitee";

const ALLOWED = "allowed";
const NOT_A_MEMBER = "403 not_a_member";
const NOT_FOUND = "404 invite_not_found";
const EXPECTED_RESULTS: Record<Audience, Record<Caller, string>> = {
  anyUser: { nonMember: ALLOWED, invitee: ALLOWED, member: ALLOWED, owner: ALLOWED },
  members: { nonMember: NOT_A_MEMBER, invitee: NOT_A_MEMBER, member: ALLOWED, owner: ALLOWED },
  owners: { nonMember: NOT_A_MEMBER, invitee: NOT_A_MEMBER, member: "403 owner_required", owner: ALLOWED },
  invitee: { nonMember: NOT_FOUND, invitee: ALLOWED, member: NOT_FOUND, owner: NOT_FOUND },
};

const ROUTES: Record<string, [Audience, ((scenario: Scenario) => object | string)?]> = {
  "get /companies": ["anyUser"],
  "post /companies": ["anyUser", () => ({ name: "New" })],
  "get /companies/{companyId}": ["members"],
  "patch /companies/{companyId}": ["owners", () => ({ name: "Renamed" })],
  "delete /companies/{companyId}": ["owners"],
  "get /companies/{companyId}/members": ["members"],
  "patch /companies/{companyId}/members/{userId}": ["owners", () => ({ role: "member" })],
  "delete /companies/{companyId}/members/{userId}": ["owners"],
  "post /companies/{companyId}/transfer": ["owners", ({ parameters }) => ({ userId: parameters.userId })],
  "post /companies/{companyId}/leave": ["members"],
  "get /companies/{companyId}/invites": ["owners"],
  "post /companies/{companyId}/invites": ["owners", () => ({ email: createEmailAddress() })],
  "delete /companies/{companyId}/invites/{inviteId}": ["owners"],
  "get /companies/{companyId}/inventory": ["members"],
  "put /companies/{companyId}/inventory": [
    "members",
    ({ company }) => ({ writes: [company.createCount(1, 5)] }),
  ],
  "get /companies/{companyId}/inventory/history": ["members"],
  "get /companies/{companyId}/locations": ["members"],
  "post /companies/{companyId}/inventory/import/preview": ["members", () => "Fixture,Quantity\nWash,1"],
  "post /companies/{companyId}/inventory/import": [
    "members",
    () => ({ operationId: randomUUID(), rows: [{ fixtureId, locationName: "Van", quantity: 1, notes: "" }] }),
  ],
  "get /invites": ["anyUser"],
  "post /invites/{inviteId}/accept": ["invitee"],
  "post /invites/{inviteId}/decline": ["invitee"],
};

/** Routes that concern no company: the catalogue, sign-in and the caller's own account. */
const NON_COMPANY_ROUTE = / \/(health|catalogue|search|media|auth|account|support)(\/|$)/;
const PUBLIC_ROUTE = /^(get \/(health|catalogue|search|media)|post \/auth\/(code|signin))(\/|$)/;

const documentedRoutes = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => `${method} ${path}`),
);

function requestRoute(route: string, parameters: Record<string, string> = {}) {
  const [method, template] = route.split(" ") as [HttpMethod, string];
  return server.http[method](
    template.replace(/\{(\w+)\}/g, (_, name: string) => parameters[name] ?? randomUUID()),
  );
}

test("the access table lists every company route of the OpenAPI file", () => {
  const companyRoutes = documentedRoutes.filter((route) => !NON_COMPANY_ROUTE.test(route));

  expect(Object.keys(ROUTES).sort()).toEqual(companyRoutes.sort());
});

test.each(documentedRoutes.filter((route) => !PUBLIC_ROUTE.test(route)))(
  "%s refuses a signed-out caller",
  async (route) => {
    expect(describeFailure(await requestRoute(route))).toBe("401 unauthorized");
  },
);

describe.each(Object.entries(ROUTES))("%s", (route, [audience, createBody]) => {
  test.each(Object.entries(EXPECTED_RESULTS[audience]))(
    "called by %s is %s",
    async (caller, expectedResult) => {
      const scenario = await createScenario();

      const response = await requestRoute(route, scenario.parameters)
        .set("Authorization", scenario.callers[caller as Caller].authorization)
        .send(createBody?.(scenario));

      expect(response.ok ? ALLOWED : describeFailure(response)).toBe(expectedResult);
    },
  );
});

test.each([randomUUID(), "not-an-id"])(
  "the unknown company %s is answered like another's company",
  async (companyId) => {
    const client = createUserClient(server, await createSignedInUser(server));

    expect(describeFailure(await client.get(`/companies/${companyId}/inventory`))).toBe(NOT_A_MEMBER);
  },
);
