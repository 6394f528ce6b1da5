import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import type { Member } from "../../src/companies/companySchemas.js";
import { inventoryHistory, inventoryItems } from "../../src/inventory/inventoryTables.js";
import { publishTestFixture } from "../support/catalogue.js";
import {
  createTestCompany,
  createUserClient,
  describeFailure,
  type TestCompany,
  type UserClient,
} from "../support/companies.js";
import { createStockedCompany } from "../support/inventory.js";
import { useTestServer } from "../support/testServer.js";
import { createSignedInUser } from "../support/users.js";

const server = await useTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

async function fetchRoles(client: UserClient) {
  const { body } = await client.get("/members").expect(200);
  return Object.fromEntries(body.members.map((member: Member) => [member.userId, member.role]));
}

describe("companies", () => {
  test("the creator of a company is its owner", async () => {
    const client = createUserClient(server, await createSignedInUser(server));

    const { body } = await client.post("/companies", { name: " Stage Hire " }).expect(201);

    expect(body).toMatchObject({ name: "Stage Hire", ownerId: client.id, role: "owner", memberCount: 1 });
  });

  test("a replayed creation makes one company", async () => {
    const client = createUserClient(server, await createSignedInUser(server));
    const request = { id: randomUUID(), name: "Stage Hire" };

    await Promise.all([1, 2].map(() => client.post("/companies", request).expect(201)));

    expect((await client.get("/companies")).body.companies).toHaveLength(1);
  });

  test("creating a company with another company's ID does not join it", async () => {
    const client = createUserClient(server, await createSignedInUser(server));

    const response = await client.post("/companies", { id: company.id, name: "Mine" });

    expect(describeFailure(response)).toBe("409 id_in_use");
  });

  test.each([" ", "x".repeat(81)])("the name %j is refused", async (name) => {
    expect(describeFailure(await company.owner.patch("", { name }))).toBe("400 validation_failed");
  });

  test("members see a new name", async () => {
    await company.owner.patch("", { name: "Southern Lights" }).expect(200);

    expect((await company.member.get()).body.name).toBe("Southern Lights");
  });

  test("a freelancer lists each company with their own role in it", async () => {
    const freelancer = createUserClient(server, company.member);
    await freelancer.post("/companies", { name: "Solo" }).expect(201);

    expect((await freelancer.get("/companies")).body.companies).toMatchObject([
      { name: "Northern Lights", role: "member", ownerId: company.owner.id, memberCount: 2 },
      { name: "Solo", role: "owner", ownerId: freelancer.id, memberCount: 1 },
    ]);
  });

  test("deleting a company removes its inventory and history", async () => {
    const { id, owner } = await createStockedCompany(
      server,
      await publishTestFixture(server, { name: "Wash" }),
    );

    await owner.delete().expect(200);

    expect(await server.database.$count(inventoryItems, eq(inventoryItems.companyId, id))).toBe(0);
    expect(await server.database.$count(inventoryHistory, eq(inventoryHistory.companyId, id))).toBe(0);
  });
});

describe("members", () => {
  test("a removed member loses access at once", async () => {
    await company.owner.delete(`/members/${company.member.id}`).expect(200);

    expect(describeFailure(await company.member.get("/inventory"))).toBe("403 not_a_member");
  });

  test("the last owner cannot leave", async () => {
    expect(describeFailure(await company.owner.post("/leave"))).toBe("409 last_owner");
  });

  test("the last owner cannot become a member", async () => {
    const response = await company.owner.patch(`/members/${company.owner.id}`, { role: "member" });

    expect(describeFailure(response)).toBe("409 last_owner");
  });

  test("a transfer swaps the two roles", async () => {
    await company.owner.post("/transfer", { userId: company.member.id }).expect(200);

    expect(await fetchRoles(company.owner)).toEqual({
      [company.owner.id]: "member",
      [company.member.id]: "owner",
    });
  });

  test("ownership cannot go to a member of another company", async () => {
    const other = await createTestCompany(server);

    const response = await company.owner.post("/transfer", { userId: other.member.id });

    expect(describeFailure(response)).toBe("404 member_not_found");
  });

  test("an owner cannot transfer to themselves", async () => {
    expect(describeFailure(await company.owner.post("/transfer", { userId: company.owner.id }))).toBe(
      "409 same_member",
    );
  });

  test("of two owners leaving at once, one stays", { repeats: 8 }, async () => {
    const owners = [company.owner, await company.addMember("owner")];

    const responses = await Promise.all(owners.map((owner) => owner.post("/leave")));

    expect(responses.filter(({ ok }) => !ok).map(describeFailure)).toEqual(["409 last_owner"]);
  });

  test("of two owners removing each other at once, one stays", { repeats: 8 }, async () => {
    const second = await company.addMember("owner");

    const responses = await Promise.all([
      company.owner.delete(`/members/${second.id}`),
      second.delete(`/members/${company.owner.id}`),
    ]);

    expect(responses.filter(({ ok }) => !ok).map(describeFailure)).toEqual(["403 not_a_member"]);
  });
});

describe("accounts", () => {
  test("a sole owner cannot delete their account, and is told which companies prevent it", async () => {
    const { body } = await createUserClient(server, company.owner).delete("/account").expect(409);

    expect(body).toMatchObject({
      code: "sole_owner",
      details: { companies: [{ id: company.id, name: company.name }] },
    });
  });

  test("deleting an account removes its memberships", async () => {
    await createUserClient(server, company.member).delete("/account").expect(200);

    expect(await fetchRoles(company.owner)).toEqual({ [company.owner.id]: "owner" });
  });

  test(
    "an owner deleting their account while the other leaves never orphans the company",
    { repeats: 8 },
    async () => {
      const second = await company.addMember("owner");

      await Promise.all([createUserClient(server, company.owner).delete("/account"), second.post("/leave")]);

      expect(Object.values(await fetchRoles(company.member))).toEqual(["owner", "member"]);
    },
  );

  test("an account's export lists its memberships", async () => {
    const { body } = await createUserClient(server, company.member).get("/account/export").expect(200);

    expect(body.memberships).toMatchObject([
      { companyId: company.id, companyName: company.name, role: "member" },
    ]);
  });
});
