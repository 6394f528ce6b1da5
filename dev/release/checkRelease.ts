import { findDevelopmentCode, findDevelopmentSources } from "./releaseContents";

const [exportDirectory, serverBuildDirectory] = process.argv.slice(2);
if (!exportDirectory || !serverBuildDirectory) {
  throw new Error("Usage: checkRelease.ts <exportDirectory> <serverBuildDirectory>");
}

const findings = [
  ...["android", "ios"].flatMap((platform) =>
    findDevelopmentSources(exportDirectory, platform).map((source) => `${platform} bundle: ${source}`),
  ),
  ...findDevelopmentCode(serverBuildDirectory),
];

if (findings.length > 0) {
  console.error(`The release contains development code:\n${findings.join("\n")}`);
  process.exitCode = 1;
} else {
  console.log("The bundles and the server build contain no development code.");
}
