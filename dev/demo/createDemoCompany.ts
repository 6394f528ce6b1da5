import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import type { ApiClient } from "../../src/protocol/ApiClient";
import { signInThroughApi, type StackUrls } from "./signInThroughApi";

export const DEMO_EMAILS = { owner: "owner@example.com", member: "member@example.com" };
export const DEMO_STOCK_PATH = path.join(__dirname, "stock.csv");

/** Imports the rows of the CSV `text` whose fixture the server matches. */
export async function importStock(owner: ApiClient, companyId: string, text: string): Promise<void> {
  const params = { path: { companyId } };
  const preview = await owner.send((http) =>
    http.POST("/companies/{companyId}/inventory/import/preview", {
      params,
      headers: { "Content-Type": "text/csv" },
      body: text,
      bodySerializer: (body) => body,
    }),
  );
  const rows = preview.rows.flatMap(({ fixtureIndex, locationIndex, quantity, notes }) => {
    const fixtureId = preview.fixtures[fixtureIndex]?.match?.id;
    const locationName = preview.locations[locationIndex]?.name;
    return fixtureId && locationName ? [{ fixtureId, locationName, quantity, notes }] : [];
  });
  await owner.send((http) =>
    http.POST("/companies/{companyId}/inventory/import", {
      params,
      body: { operationId: randomUUID(), rows },
    }),
  );
}

/**
 * Creates two ordinary accounts and a stocked company through the public API. Once the owner has
 * a company it changes nothing, so edits made during development stay. Resolves to the company's ID.
 */
export async function createDemoCompany(stack: StackUrls, emails = DEMO_EMAILS): Promise<string> {
  const owner = await signInThroughApi(stack, emails.owner);
  const [existing] = (await owner.send((http) => http.GET("/companies"))).companies;
  const companyId = existing?.id ?? (await createCompany(stack, owner, emails.member));
  await owner.send((http) => http.POST("/auth/signout"));
  return companyId;
}

async function createCompany(stack: StackUrls, owner: ApiClient, memberEmail: string): Promise<string> {
  const member = await signInThroughApi(stack, memberEmail);
  await owner.send((http) => http.PATCH("/account", { body: { displayName: "Demo Owner" } }));
  await member.send((http) => http.PATCH("/account", { body: { displayName: "Demo Member" } }));

  const { id: companyId } = await owner.send((http) =>
    http.POST("/companies", { body: { name: "Demo Lighting Hire" } }),
  );
  const { id: inviteId } = await owner.send((http) =>
    http.POST("/companies/{companyId}/invites", {
      params: { path: { companyId } },
      body: { email: memberEmail },
    }),
  );
  await member.send((http) => http.POST("/invites/{inviteId}/accept", { params: { path: { inviteId } } }));
  await member.send((http) => http.POST("/auth/signout"));
  await importStock(owner, companyId, await readFile(DEMO_STOCK_PATH, "utf8"));
  return companyId;
}
