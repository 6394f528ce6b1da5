import { describe, expect, it } from "vitest";
import { type FixtureFile, parseFixtureFile, resolveParsedFiles } from "../../src/importers/index.js";
import { createFile, createOflFile, createQlcFile, createQlcMode } from "./files.js";

const resolveFiles = (...files: FixtureFile[]) => resolveParsedFiles(files.map(parseFixtureFile));

const createRedirect = (path: string) =>
  createFile(path, JSON.stringify({ name: "Old Wash", redirectTo: "example/wash-1" }));

describe("resolveParsedFiles", () => {
  const first = createQlcFile({ path: "a.qxf" });
  const conflicting = createQlcFile({
    path: "b.qxf",
    name: "WASH-1",
    modes: createQlcMode(["Dimmer", "Dimmer"]),
  });

  it("turns a redirect into an alias of its target", () => {
    const { fixtures } = resolveFiles(createRedirect("example/old.json"), createOflFile());
    expect(fixtures.map(({ record }) => record.aliases)).toEqual([["Old Wash"]]);
  });

  it("keeps the brand in the alias of another brand's redirect", () => {
    const { fixtures } = resolveFiles(createRedirect("other-brand/old.json"), createOflFile());
    expect(fixtures[0]?.record.aliases).toEqual(["Other Brand Old Wash"]);
  });

  it("skips a redirect whose target is not imported", () => {
    expect(resolveFiles(createRedirect("example/old.json")).skipped).toEqual([
      { path: "example/old.json", cause: 'redirects to "example/wash-1", which is not part of this import' },
    ]);
  });

  it("reports a file that defines a fixture differently from another file of its source", () => {
    expect(resolveFiles(first, conflicting).skipped).toEqual([
      { path: "b.qxf", cause: "Example WASH-1 is defined differently by a.qxf" },
    ]);
  });

  it("gives the same result in any order", () => {
    expect(resolveFiles(conflicting, first)).toEqual(resolveFiles(first, conflicting));
  });

  it("accepts an identical copy once", () => {
    expect(resolveFiles(first, { ...first, path: "copy.qxf" })).toMatchObject({
      fixtures: [{ path: "a.qxf" }],
      skipped: [],
    });
  });

  it("keeps one fixture's records from different sources", () => {
    expect(resolveFiles(first, createOflFile()).fixtures).toHaveLength(2);
  });

  it("keeps the good files beside a bad one", () => {
    expect(resolveFiles(createFile("0.qxf", "<"), first)).toMatchObject({
      fixtures: [{ path: "a.qxf" }],
      skipped: [{ path: "0.qxf" }],
    });
  });
});
