import { randomUUID } from "node:crypto";
import type { Favourite } from "../../src/accountSync/favouriteSchemas.js";
import type { Plan } from "../../src/accountSync/planSchemas.js";
import type { TestServer } from "./testServer.js";
import type { SignedInUser } from "./users.js";

const TIMESTAMP = "2027-01-01T00:00:00.000Z";

export function buildPlan(overrides: Partial<Plan> = {}, rowCount = 1): Plan {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    id: randomUUID(),
    fixtureId: null,
    modeId: null,
    fixtureName: "Test fixture",
    brandName: "",
    modeName: "",
    footprint: 16,
    powerW: 260.5,
    weightKg: null,
    quantity: 1,
    universe: index + 1,
    startAddress: 1,
    gapChannels: 0,
    position: "LX1",
    firstFixtureNumber: null,
    isLocked: false,
    isSameAddress: false,
  }));
  return {
    id: randomUUID(),
    name: "Test plan",
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    rows,
    autoAddressOptions: { startUniverse: 1, gapChannels: 0 },
    powerOptions: { voltage: 230, breakerAmps: 16, loadLimitPercent: 80 },
    ...overrides,
  };
}

export function buildFavourite(): Favourite {
  const id = randomUUID();
  return {
    fixtureId: id,
    createdAt: TIMESTAMP,
    fixture: {
      id,
      brandId: randomUUID(),
      brandName: "Test brand",
      name: "Test fixture",
      aliases: [],
      type: "wash",
      bodyShape: "moving_wash",
      powerW: null,
      footprints: [16],
      thumbnailKey: null,
    },
  };
}

/** The favourite and plan routes, called as `user`. */
export function createAccountClient({ http }: TestServer, user: SignedInUser) {
  const headers = { Authorization: user.authorization };
  return {
    readPage: (collection: "favourites" | "plans", since = 0, checkpoint?: string) =>
      http.get(`/account/${collection}`).query({ since, checkpoint }).set(headers),
    changeFavourites: (added: Favourite[], removedFixtureIds: string[] = [], operationId = randomUUID()) =>
      http.patch("/account/favourites").set(headers).send({ operationId, added, removedFixtureIds }),
    savePlan: (plan: Plan, baseRevision = 0, operationId = randomUUID()) =>
      http.put("/account/plans").set(headers).send({ operationId, baseRevision, plan }),
    deletePlan: (planId: string, baseRevision: number) =>
      http.delete(`/account/plans/${planId}`).query({ baseRevision }).set(headers),
  };
}
