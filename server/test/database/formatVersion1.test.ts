import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { Client } from "pg";
import { afterAll, expect, test } from "vitest";
import { migrateDatabase } from "../../src/database/migrateDatabase.js";
import { createTemporaryDatabase } from "../support/databases.js";
import { SmtpListener } from "../support/SmtpListener.js";
import { startServer } from "../support/testServer.js";

const DIRECTORY = resolve(import.meta.dirname, "../files/format-1");

const temporaryDatabase = await createTemporaryDatabase();
const client = new Client({ connectionString: temporaryDatabase.url });
await client.connect();
await client.query(await readFile(resolve(DIRECTORY, "database.sql"), "utf8"));
await client.end();
await migrateDatabase(temporaryDatabase.url);

const smtp = await SmtpListener.start();
const server = await startServer({
  DATABASE_URL: temporaryDatabase.url,
  MEDIA_DIRECTORY: resolve(DIRECTORY, "media"),
  SMTP_URL: smtp.url,
});
afterAll(async () => {
  await server.close();
  await smtp.stop();
  await temporaryDatabase.drop();
});
const token = await readFile(resolve(DIRECTORY, "ownerToken.txt"), "utf8");

async function fetchBody(path: string) {
  return (await server.http.get(path).auth(token, { type: "bearer" }).expect(200)).body;
}

async function fetchCompanyBody(path: string) {
  const { companies } = await fetchBody("/companies");
  return fetchBody(`/companies/${companies[0].id}/${path}`);
}

function listNames(rows: { name: string }[]) {
  return rows.map(({ name }) => name).toSorted();
}

test("the index lists the published fixtures", async () => {
  expect(listNames((await fetchBody("/catalogue/index")).fixtures)).toEqual([
    "ColorSource PAR",
    "MAC Aura",
    "Sharpy",
  ]);
});

test("every brand downloads with a channel for each slot of its modes", async () => {
  const { brands } = await fetchBody("/catalogue/index");
  expect(brands).toHaveLength(3);
  for (const { id } of brands) {
    const { modes, channels } = await fetchBody(`/catalogue/brands/${id}`);
    expect(modes).not.toEqual([]);
    expect(channels).toHaveLength(
      modes.reduce((sum: number, mode: { footprint: number }) => sum + mode.footprint, 0),
    );
  }
});

test("a fixture is found, with its thumbnail", async () => {
  const { fixtures } = await fetchBody("/search?q=colorsource");
  await server.http
    .get(`/media/${fixtures[0].thumbnailKey}`)
    .expect(200)
    .expect("Content-Type", /^image/);
});

test("the account keeps its favourite, plan, membership and ticket", async () => {
  expect(await fetchBody("/account/export")).toMatchObject({
    user: { email: "owner@example.com" },
    favourites: [{ fixture: { name: "Sharpy" } }],
    plans: [
      { name: "Tour", rows: [{ fixtureName: "MAC Aura", quantity: 4, universe: 2, startAddress: 101 }] },
    ],
    memberships: [{ companyName: "Example Hire", role: "owner" }],
    supportTickets: [{ subject: "Sent ticket" }],
  });
});

test("the company keeps its members", async () => {
  expect((await fetchCompanyBody("members")).members).toMatchObject([
    { email: "owner@example.com", role: "owner" },
    { email: "member@example.com", role: "member" },
  ]);
});

test("the company keeps its pending invite", async () => {
  expect((await fetchCompanyBody("invites")).invites).toMatchObject([
    { email: "invited@example.com", status: "pending" },
  ]);
});

test("the inventory keeps its row and locations", async () => {
  expect(await fetchCompanyBody("inventory")).toMatchObject({
    items: [{ fixture: { name: "MAC Aura" }, quantity: 12, notes: "Cased", updatedByName: "member" }],
    locations: [{ name: "Lager München" }, { name: "Warehouse" }],
  });
});

test("the history keeps every write", async () => {
  expect((await fetchCompanyBody("inventory/history")).entries).toMatchObject([
    { newQuantity: 12, userName: "member" },
    { newQuantity: 11, userName: "owner" },
    { newQuantity: 10 },
    { action: "create_location" },
    { action: "create_location" },
  ]);
});

test("queued mail is delivered", async () => {
  expect((await smtp.waitForMessage("invited@example.com")).subject).toBe("Join Example Hire on Rigbook");
});
