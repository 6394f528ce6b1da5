import type { Role } from "../../src/companies/companySchemas.js";
import { memberships } from "../../src/companies/companyTables.js";
import type { TestServer } from "./testServer.js";
import { createSignedInUser, type SignedInUser } from "./users.js";

export type HttpMethod = "get" | "post" | "put" | "patch" | "delete";

export function createUserClient(server: TestServer, user: SignedInUser, pathPrefix = "") {
  const createRequest =
    (method: HttpMethod) =>
    (path = "", body?: object) =>
      server.http[method](pathPrefix + path)
        .set("Authorization", user.authorization)
        .send(body);
  return {
    ...user,
    get: createRequest("get"),
    post: createRequest("post"),
    put: createRequest("put"),
    patch: createRequest("patch"),
    delete: createRequest("delete"),
  };
}

export type UserClient = ReturnType<typeof createUserClient>;

/** Creates a company with an owner and a member. Their request paths are relative to the company's. */
export async function createTestCompany(server: TestServer, name = "Northern Lights") {
  const ownerUser = await createSignedInUser(server);
  const { body } = await createUserClient(server, ownerUser).post("/companies", { name }).expect(201);
  const id: string = body.id;
  const createClient = (user: SignedInUser) => createUserClient(server, user, `/companies/${id}`);
  const addMember = async (role: Role = "member") => {
    const user = await createSignedInUser(server);
    await server.database.insert(memberships).values({ companyId: id, userId: user.id, role });
    return createClient(user);
  };
  return { id, name, owner: createClient(ownerUser), member: await addMember(), addMember, createClient };
}

export type TestCompany = Awaited<ReturnType<typeof createTestCompany>>;

/** The status and error code of a response, as "403 not_a_member". */
export function describeFailure(response: { status: number; body: { code?: string } }) {
  return `${response.status} ${response.body.code}`;
}
