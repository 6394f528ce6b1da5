import { z } from "zod";
import { decodeDocument } from "../../src/storage/documentCodec";

const FORMAT = { schemaVersion: 2, schema: z.object({ name: z.string() }) };
const EARLIER_TEXT = JSON.stringify({ schemaVersion: 1, data: "Tour" });

test("a document of an earlier version is migrated when it is read", () => {
  const decoded = decodeDocument({ ...FORMAT, migrate: (name) => ({ name }) }, EARLIER_TEXT);
  expect(decoded).toEqual({ status: "valid", data: { name: "Tour" } });
});

test("a document of an earlier version without a migration is unreadable", () => {
  expect(decodeDocument(FORMAT, EARLIER_TEXT)).toEqual({ status: "damaged" });
});
