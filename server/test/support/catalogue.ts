import type { BackOffice } from "../../src/backOffice/BackOffice.js";
import { publishRecord } from "../../src/backOffice/editFixtures.js";
import {
  catalogueIndexSchema,
  type CataloguePage,
  cataloguePageSchema,
} from "../../src/catalogue/catalogueSchemas.js";
import { MediaStore } from "../../src/media/MediaStore.js";
import type { TestServer } from "./testServer.js";

export function getBackOffice({ database, config }: TestServer): BackOffice {
  return { database, mediaStore: new MediaStore(config.mediaDirectory), reportProgress() {} };
}

export function createTestMode(footprint: number) {
  const channels = Array.from({ length: footprint }, (_, index) => ({ function: `Function ${index + 1}` }));
  return { name: `${footprint} channels`, channels };
}

/** Publishes an editor's record, by default of the brand "Test Brand" with one mode. Returns the fixture's ID. */
export async function publishTestFixture(
  server: TestServer,
  fields: { name: string } & Record<string, unknown>,
) {
  const record = { brand: "Test Brand", modes: [createTestMode(4)], ...fields };
  return (await publishRecord(getBackOffice(server), record)).fixtureId;
}

/** Fetches a catalogue page and checks it against the published schema. */
export async function fetchPage(server: TestServer, path: string, query = {}) {
  const { body } = await server.http.get(path).query(query).expect(200);
  return cataloguePageSchema.strict().parse(body);
}

export async function fetchFixture(server: TestServer, fixtureId: string) {
  const page = await fetchPage(server, `/catalogue/fixtures/${fixtureId}`);
  return { ...page.fixtures[0]!, modes: page.modes, channels: page.channels, media: page.media };
}

/** Follows `nextPageToken` to the end, as a device's sync does. */
export async function fetchChanges(server: TestServer, since?: string) {
  const pages: CataloguePage[] = [await fetchPage(server, "/catalogue", { since })];
  for (let pageToken; (pageToken = pages.at(-1)!.nextPageToken);) {
    pages.push(await fetchPage(server, "/catalogue", { since, pageToken }));
  }
  return {
    pages,
    brands: pages.flatMap((page) => page.brands),
    fixtures: pages.flatMap((page) => page.fixtures),
    cursor: pages.at(-1)!.cursor,
  };
}

export async function fetchIndex(server: TestServer) {
  return catalogueIndexSchema.parse((await server.http.get("/catalogue/index").expect(200)).body);
}

export async function fetchCursor(server: TestServer) {
  return (await fetchIndex(server)).cursor;
}
