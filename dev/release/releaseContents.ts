import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const PHONE_ENTRY = "/index.ts";
const DEVELOPMENT_SOURCE_PATTERN = /^\/((dev|test|e2e|bench|server)\/|node_modules\/react-native-web\/)/;
/** Every test login is an address at example.com. */
const DEVELOPMENT_CODE_PATTERN = /[\w.+-]+@example\.com|["'](\.\.\/)+dev\/[^"']*/g;

/** Throws when there is no such file, so that a check cannot pass on a missing build. */
function listFiles(directory: string, extension: string): string[] {
  const fileNames = readdirSync(directory, { recursive: true, encoding: "utf8" }).filter((fileName) =>
    fileName.endsWith(extension),
  );
  if (fileNames.length === 0) throw new Error(`${directory} has no ${extension} file`);
  return fileNames.map((fileName) => path.join(directory, fileName));
}

/** Lists the development modules in the bundle that `expo export --source-maps` wrote for `platform`. */
export function findDevelopmentSources(exportDirectory: string, platform: string): string[] {
  const sources = listFiles(path.join(exportDirectory, "_expo/static/js", platform), ".map").flatMap(
    (mapPath): string[] => JSON.parse(readFileSync(mapPath, "utf8")).sources,
  );
  if (!sources.includes(PHONE_ENTRY)) throw new Error(`The ${platform} source map lacks ${PHONE_ENTRY}`);
  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}

/** Lists the test logins and the imports from dev/ in the compiled server. */
export function findDevelopmentCode(serverBuildDirectory: string): string[] {
  return listFiles(serverBuildDirectory, ".js").flatMap((filePath) =>
    (readFileSync(filePath, "utf8").match(DEVELOPMENT_CODE_PATTERN) ?? []).map(
      (match) => `${filePath}: ${match}`,
    ),
  );
}
