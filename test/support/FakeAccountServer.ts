import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { StandInServer } from "../../dev/standInServer/StandInServer";
import type { components } from "../../src/protocol/schema.generated";
import { createErrorResponse, createJsonResponse, dropConnection } from "./responses";

type Schemas = components["schemas"];

export const VALID_CODE = "123456";
const PAGE_SIZE = 2;

/** One user's data, under the server's rules for revisions, replays and conflicts. */
class FakeAccount {
  readonly user: Schemas["User"];
  readonly plansById = new Map<string, Schemas["PlanRecord"]>();
  readonly favouritesById = new Map<string, Schemas["FavouriteRecord"]>();
  readonly ticketsById = new Map<string, unknown>();
  revision = 0;
  private readonly revisionsByOperationId = new Map<string, number>();

  constructor(email: string) {
    this.user = {
      id: randomUUID(),
      email,
      displayName: email.split("@")[0]!,
      createdAt: new Date().toISOString(),
    };
  }

  listPlanNames() {
    return [...this.plansById.values()].flatMap(({ plan }) => plan?.name ?? []).sort();
  }

  listFavouriteIds() {
    return [...this.favouritesById.values()].flatMap(({ favourite }) => favourite?.fixtureId ?? []).sort();
  }

  savePlan({ operationId, baseRevision, plan }: Schemas["SavePlanRequest"]) {
    return this.runOnce(operationId, () => {
      const { plan: stored, revision } = this.plansById.get(plan.id) ?? {};
      if (
        stored &&
        revision !== baseRevision &&
        !isDeepStrictEqual({ ...stored, updatedAt: plan.updatedAt }, plan)
      ) {
        const copy = { ...stored, id: randomUUID(), name: `${stored.name} (other version)` };
        this.storePlan(copy.id, copy, true);
      }
      this.storePlan(plan.id, plan);
    });
  }

  deletePlan(id: string, baseRevision: number) {
    const record = this.plansById.get(id);
    if (!record || (record.plan && record.revision === baseRevision)) this.storePlan(id, null);
    return this.plansById.get(id);
  }

  changeFavourites({ operationId, added, removedFixtureIds }: Schemas["ChangeFavouritesRequest"]) {
    const store = (fixtureId: string, favourite: Schemas["Favourite"] | null) =>
      this.favouritesById.set(fixtureId, { fixtureId, favourite, revision: ++this.revision });
    return this.runOnce(operationId, () => {
      for (const fixtureId of removedFixtureIds) store(fixtureId, null);
      for (const favourite of added) store(favourite.fixtureId, favourite);
    });
  }

  /** Puts the account back as a backup from before its first write has it. */
  restoreEmptyBackup() {
    for (const map of [this.plansById, this.favouritesById, this.revisionsByOperationId]) map.clear();
    this.revision = 0;
  }

  readPage(recordsById: ReadonlyMap<string, { revision: number }>, query: URLSearchParams) {
    const [since, checkpoint] = [Number(query.get("since")), query.get("checkpoint")];
    if (since > this.revision || (checkpoint && !this.revisionsByOperationId.has(checkpoint)))
      return createErrorResponse(409, "cursor_ahead");
    const changed = [...recordsById.values()].filter(({ revision }) => revision > since);
    const records = changed.sort((left, right) => left.revision - right.revision).slice(0, PAGE_SIZE);
    return createJsonResponse({
      records,
      cursor: records.at(-1)?.revision ?? since,
      checkpoint: [...this.revisionsByOperationId.keys()].at(-1) ?? null,
      hasMore: changed.length > PAGE_SIZE,
    });
  }

  private storePlan(id: string, plan: Schemas["Plan"] | null, isConflictCopy = false) {
    this.plansById.set(id, { id, plan, isConflictCopy, revision: ++this.revision });
  }

  private runOnce(operationId: string, write: () => void) {
    if (!this.revisionsByOperationId.has(operationId)) {
      write();
      this.revisionsByOperationId.set(operationId, this.revision);
    }
    return { revision: this.revisionsByOperationId.get(operationId) };
  }
}

/** The account routes in memory. The end-to-end tests run the same flows against the real server. */
export class FakeAccountServer {
  /** Replaces the response to a request such as "PUT /account/plans". `handle` applies the request. */
  readonly interceptors = new Map<string, (handle: () => Promise<Response>) => Promise<Response>>();
  readonly accountsByToken = new Map<string, FakeAccount>();
  private readonly accountsByEmail = new Map<string, FakeAccount>();
  private readonly catalogueServer = new StandInServer();

  readonly handleRequest = (request: Request) => {
    const route = `${request.method} ${new URL(request.url).pathname}`;
    const handle = () => this.handleRoute(route, request);
    return this.interceptors.get(route)?.(handle) ?? handle();
  };

  getAccount(email: string) {
    if (!this.accountsByEmail.has(email)) this.accountsByEmail.set(email, new FakeAccount(email));
    return this.accountsByEmail.get(email)!;
  }

  /** Applies the next request to `route`, and then fails it as a dropped connection does. */
  loseNextResponse(route: string) {
    this.interceptors.set(route, async (handle) => {
      this.interceptors.delete(route);
      await handle();
      return dropConnection();
    });
  }

  private async handleRoute(route: string, request: Request) {
    if (/^GET \/(catalogue|search|media)/.test(route)) return this.catalogueServer.handleRequest(request);
    const body = JSON.parse((await request.text()) || "null");
    if (route === "POST /auth/code") return createJsonResponse({ ok: true });
    if (route === "POST /auth/signin") return this.signIn(body);

    const token = request.headers.get("Authorization")?.replace("Bearer ", "") ?? "";
    const account = this.accountsByToken.get(token);
    if (!account) return createErrorResponse(401, "unauthorized");
    if (this.accountsByEmail.get(account.user.email) !== account)
      return createErrorResponse(401, "account_deleted");
    const { searchParams } = new URL(request.url);
    if (route.startsWith("DELETE /account/plans/")) {
      return createJsonResponse(
        account.deletePlan(route.split("/").at(-1)!, Number(searchParams.get("baseRevision"))),
      );
    }
    switch (route) {
      case "GET /account/plans":
        return account.readPage(account.plansById, searchParams);
      case "GET /account/favourites":
        return account.readPage(account.favouritesById, searchParams);
      case "PUT /account/plans":
        return createJsonResponse(account.savePlan(body));
      case "PATCH /account/favourites":
        return createJsonResponse(account.changeFavourites(body));
      case "GET /account":
      case "PATCH /account":
        return createJsonResponse(Object.assign(account.user, body));
      case "GET /account/export":
        return createJsonResponse({ user: account.user });
      case "POST /support":
        account.ticketsById.set(body.id, body);
        return createJsonResponse(body, 201);
      case "POST /auth/signout":
        this.accountsByToken.delete(token);
        return createJsonResponse({ ok: true });
      case "DELETE /account":
        this.accountsByEmail.delete(account.user.email);
        return createJsonResponse({ ok: true });
      case "GET /companies":
      case "GET /invites":
        return createJsonResponse({ companies: [], invites: [] });
      default:
        return createErrorResponse(404, "not_found");
    }
  }

  private signIn({ email, code }: Schemas["SignInRequest"]) {
    if (code !== VALID_CODE) {
      return createJsonResponse(
        { code: "code_incorrect", message: "", details: { remainingAttemptCount: 4 } },
        401,
      );
    }
    const token = randomUUID();
    this.accountsByToken.set(token, this.getAccount(email));
    return createJsonResponse({ token, user: this.getAccount(email).user });
  }
}
