import { readFile } from "node:fs/promises";
import { createDemoCompany, DEMO_STOCK_PATH } from "../dev/demo/createDemoCompany";
import { signInThroughApi } from "../dev/demo/signInThroughApi";
import { createEmailAddress } from "./support/signIn";
import { expect, test } from "./support/test";

function createEmails() {
  return { owner: createEmailAddress("owner"), member: createEmailAddress("member") };
}

test("the demo member sees every row of the demo stock list", async ({ stack }) => {
  const emails = createEmails();
  const companyId = await createDemoCompany(stack, emails);
  const member = await signInThroughApi(stack, emails.member);

  const { items } = await member.send((http) =>
    http.GET("/companies/{companyId}/inventory", { params: { path: { companyId } } }),
  );

  expect(items).toHaveLength((await readFile(DEMO_STOCK_PATH, "utf8")).trim().split("\n").length - 1);
});

test("creating the demo company again keeps the first one", async ({ stack }) => {
  const emails = createEmails();
  const companyId = await createDemoCompany(stack, emails);

  expect(await createDemoCompany(stack, emails)).toBe(companyId);
});
