import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { components } from "../../src/protocol/schema.generated";
import { StandInCatalogue } from "./StandInCatalogue";

type Schemas = components["schemas"];
type ResponseBody = Schemas["CataloguePage" | "CatalogueIndex" | "SearchResult" | "ErrorResponse"];

function createResponse(body: ResponseBody, status = 200): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { "Content-Type": "application/json", "X-Server-Time": String(Date.now()) },
  });
}

function createError(status: number, code: string): Response {
  return createResponse({ code, message: code }, status);
}

/** Answers the catalogue's endpoints from fixed JSON, for tests of the app without the real server. */
export class StandInServer {
  catalogue = new StandInCatalogue();
  /** The number of fixtures on a page of changes. */
  pageSize = 100;

  readonly handleRequest = async (request: Request): Promise<Response> => {
    const { pathname, searchParams } = new URL(request.url);
    const id = pathname.slice(pathname.lastIndexOf("/") + 1);
    if (pathname === "/catalogue") return this.getChanges(searchParams);
    if (pathname === "/catalogue/index") return createResponse(this.catalogue.createIndex());
    if (pathname.startsWith("/catalogue/brands/")) return this.getBrand(id);
    if (pathname.startsWith("/catalogue/fixtures/")) return this.getFixture(id);
    if (pathname === "/search") return this.searchFixtures(searchParams.get("q") ?? "");
    const file = pathname.startsWith("/media/") && this.catalogue.filesByKey.get(id);
    return file ? new Response(file) : createError(404, "not_found");
  };

  /** Serves `handleRequest` over HTTP on a free loopback port. */
  async listen(): Promise<{ url: string; close: () => Promise<void> }> {
    const server = createServer(async (request, response) => {
      const result = await this.handleRequest(new Request(`http://127.0.0.1${request.url}`));
      result.headers.forEach((value, name) => response.setHeader(name, value));
      response.writeHead(result.status).end(Buffer.from(await result.arrayBuffer()));
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    return {
      url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      close: async () => void (await once(server.close(), "close")),
    };
  }

  private getChanges(searchParams: URLSearchParams): Response {
    const since = searchParams.get("since") ?? "";
    if (since > this.catalogue.rows.cursor) return createError(409, "cursor_ahead");
    const changed = this.catalogue.rows.fixtures.filter(({ updatedAt }) => updatedAt > since);
    const start = Number(searchParams.get("pageToken"));
    const end = start + this.pageSize;
    const nextPageToken = end < changed.length ? String(end) : null;
    return createResponse({ ...this.catalogue.createPage(changed.slice(start, end)), nextPageToken });
  }

  private getBrand(id: string): Response {
    const brands = this.catalogue.rows.brands.filter((brand) => brand.id === id);
    if (brands.length === 0) return createError(404, "brand_not_found");
    return createResponse({ ...this.catalogue.createPage(this.catalogue.listFixtures(id)), brands });
  }

  private getFixture(id: string): Response {
    const fixtures = this.catalogue.listFixtures().filter((fixture) => fixture.id === id);
    if (fixtures.length === 0) return createError(404, "fixture_not_found");
    return createResponse(this.catalogue.createPage(fixtures));
  }

  private searchFixtures(text: string): Response {
    const isMatch = ({ name }: { name: string }): boolean => name.toLowerCase().includes(text.toLowerCase());
    return createResponse({ fixtures: this.catalogue.listSummaries().filter(isMatch) });
  }
}
