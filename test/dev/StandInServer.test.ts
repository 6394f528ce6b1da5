import { once } from "node:events";
import { get } from "node:http";
import { json } from "node:stream/consumers";
import { StandInServer } from "../../dev/standInServer/StandInServer";

test("the stand-in serves its catalogue over HTTP", async () => {
  const server = new StandInServer();
  const { url, close } = await server.listen();

  const [response] = await once(get(`${url}/catalogue/index`, { agent: false }), "response");
  const body = await json(response);
  await close();

  expect(body).toEqual(server.catalogue.createIndex());
});
