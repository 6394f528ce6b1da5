/** @jest-environment node */
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
const PREBUILD_TIMEOUT_MS = 300_000;
const directory = mkdtempSync(path.join(tmpdir(), "rigbook-prebuild-"));

function runExpo(commandLine, settings = {}) {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandLine.split(" ")], {
    cwd: directory,
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...settings,
    },
    encoding: "utf8",
    stdio: "pipe",
  });
}

const readFile = (filePath) => readFileSync(path.join(directory, filePath), "utf8");
const readManifest = () => readFile("android/app/src/main/AndroidManifest.xml");
const readInfoPlist = () => readFile("ios/Rigbook/Info.plist").replace(/>\s+</g, "><");

// Generates the native projects from the template in the expo package. It needs no SDK.
beforeAll(() => {
  for (const name of ["app.config.ts", "package.json", "assets", "plugins", "src/config"]) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, "node_modules"), path.join(directory, "node_modules"), "junction");
  runExpo("prebuild --no-install");
}, PREBUILD_TIMEOUT_MS);
afterAll(() => rmSync(directory, { recursive: true }));

describe("the Android project", () => {
  test("has the release's identifier", () => {
    expect(readFile("android/app/build.gradle")).toContain("applicationId 'app.rigbook'");
  });

  test("asks only for the network and vibration", () => {
    const permissions = [...readManifest().matchAll(/"android\.permission\.(\w+)"(?![^>]*"remove")/g)];
    expect(permissions.map(([, name]) => name)).toEqual(["ACCESS_NETWORK_STATE", "INTERNET", "VIBRATE"]);
  });

  test("blocks the other permissions that react-native-blob-util declares", () => {
    const libraryManifest = readFile(
      "node_modules/react-native-blob-util/android/src/main/AndroidManifest.xml",
    );
    for (const [permission] of libraryManifest.matchAll(/"android\.permission\.\w+"/g)) {
      expect(readManifest()).toContain(permission);
    }
  });

  test.each([
    ["forbids HTTP", 'android:usesCleartextTraffic="false"'],
    ["is not backed up", 'android:allowBackup="false"'],
    ["is never mirrored", 'android:supportsRtl="false"'],
    ["follows the device's orientation", 'android:screenOrientation="unspecified"'],
    ["reports the keyboard's height", 'android:windowSoftInputMode="adjustResize"'],
  ])("%s", (_, attribute) => {
    expect(readManifest()).toContain(attribute);
  });

  test("allows HTTP in a debug build", () => {
    expect(readFile("android/app/src/debug/AndroidManifest.xml")).toMatch(
      /android:usesCleartextTraffic="true".*tools:replace="android:usesCleartextTraffic"/,
    );
  });

  test("keeps its database out of a transfer to a new device", () => {
    const [, resourceName] = readManifest().match(/android:dataExtractionRules="@xml\/(\w+)"/);
    expect(readFile(`android/app/src/main/res/xml/${resourceName}.xml`)).toMatch(
      /<device-transfer>.*<exclude domain="database" path="\."\/>/s,
    );
  });

  test("lifts AsyncStorage's total", () => {
    expect(readFile("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=1048576");
  });
});

describe("the iOS project", () => {
  test("targets iPhone and iPad", () => {
    expect(readFile("ios/Rigbook.xcodeproj/project.pbxproj")).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  test.each(["UISupportedInterfaceOrientations", "UISupportedInterfaceOrientations~ipad"])(
    "lists portrait and landscape in %s",
    (key) => {
      const [, orientations] = readInfoPlist().match(`<key>${key}</key><array>(.*?)</array>`);
      expect(orientations).toMatch(/Portrait.*Landscape/);
    },
  );

  test("forbids HTTP, on the local network too", () => {
    expect(readInfoPlist()).toContain(
      "<key>NSAllowsArbitraryLoads</key><false/><key>NSAllowsLocalNetworking</key><false/>",
    );
  });

  test("asks for no permission but the one that expo-dev-client removes from release builds", () => {
    expect(readInfoPlist().match(/NS\w+UsageDescription/g)).toEqual(["NSLocalNetworkUsageDescription"]);
  });
});

test("the development variant may use HTTP on the local network on iOS", () => {
  const config = JSON.parse(runExpo("config --type introspect --json", { APP_VARIANT: "development" }));
  expect(config.ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});

test("the bundling step of a release build fails without an https address", () => {
  const settings = { EXPO_PUBLIC_API_URL: "http://api.example.com" };
  expect(() =>
    runExpo(
      "export:embed --platform android --dev false --entry-file index.ts --bundle-output bundle",
      settings,
    ),
  ).toThrow("EXPO_PUBLIC_API_URL must be an https URL");
});
