import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { findDevelopmentCode, findDevelopmentSources } from "../../dev/release/releaseContents";

let directory;
beforeEach(() => void (directory = mkdtempSync(path.join(tmpdir(), "rigbook-release-"))));
afterEach(() => rmSync(directory, { recursive: true }));

function writeSourceMap(sources) {
  const bundleDirectory = path.join(directory, "_expo/static/js/ios");
  mkdirSync(bundleDirectory, { recursive: true });
  writeFileSync(path.join(bundleDirectory, "index.hbc.map"), JSON.stringify({ sources }));
}

test("a module from dev/ in a bundle is found", () => {
  writeSourceMap(["/index.ts", "/dev/index.tsx", "/node_modules/library/dev/index.js"]);
  expect(findDevelopmentSources(directory, "ios")).toEqual(["/dev/index.tsx"]);
});

test("a source map in another path format fails the check", () => {
  writeSourceMap(["index.ts", "dev/index.tsx"]);
  expect(() => findDevelopmentSources(directory, "ios")).toThrow("lacks /index.ts");
});

test.each(['const login = "owner@example.com";', 'import "../../dev/demo/createDemoCompany.js";'])(
  "the server code %s is found",
  (code) => {
    writeFileSync(path.join(directory, "main.js"), code);
    expect(findDevelopmentCode(directory)).toHaveLength(1);
  },
);

test("an empty server build fails the check", () => {
  expect(() => findDevelopmentCode(directory)).toThrow("has no .js file");
});
