// Has Expo write the native projects into a temporary folder, which needs no
// SDK, and reads what a build would be made from.

import { AndroidConfig } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const root = path.resolve(__dirname, "../..");
const project = fs.mkdtempSync(path.join(os.tmpdir(), "bracewright-native-"));
const read = (file) => fs.readFileSync(path.join(project, file), "utf8");

async function readManifest(folder) {
  const file = path.resolve(
    project,
    "android/app/src",
    folder,
    "AndroidManifest.xml",
  );
  const { manifest } =
    await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  const permissions = (isRemoved) =>
    (manifest["uses-permission"] ?? [])
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }) => $["android:name"]);
  return {
    application: manifest.application?.[0].$,
    asked: permissions(false),
    removed: permissions(true),
  };
}

beforeAll(() => {
  for (const name of ["app.json", "package.json"])
    fs.copyFileSync(path.join(root, name), path.join(project, name));
  for (const name of ["assets", "node_modules", "plugins"]) {
    fs.symlinkSync(path.join(root, name), path.join(project, name), "junction");
  }
  execFileSync("npm", ["run", "expo", "--", "prebuild", "--no-install"], {
    cwd: project,
    stdio: "pipe",
  });
});

afterAll(() => fs.rmSync(project, { recursive: true }));

test("a release build asks for no Android permission, and strips those of every library", async () => {
  const { asked, removed } = await readManifest("main");
  expect(asked).toEqual([]);

  const { packages } = JSON.parse(
    fs.readFileSync(path.join(root, "package-lock.json"), "utf8"),
  );
  const libraries = Object.keys(packages)
    .map((name) => path.join(root, name, "android/src/main"))
    .filter((folder) =>
      fs.existsSync(path.join(folder, "AndroidManifest.xml")),
    );
  const wanted = (await Promise.all(libraries.map(readManifest))).flatMap(
    (each) => each.asked,
  );
  expect(wanted).toContain("android.permission.INTERNET");
  expect(removed).toEqual(expect.arrayContaining(wanted));
});

test("Android neither backs the data up nor copies it to a new phone", async () => {
  expect((await readManifest("main")).application).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
  expect(
    read("android/app/src/main/res/xml/data_extraction_rules.xml"),
  ).toMatch(/<device-transfer>[^]*<exclude domain="database"/);
});

test.each(["debug", "debugOptimized"])(
  "a %s build can reach Metro",
  async (buildType) => {
    expect((await readManifest(buildType)).asked).toContain(
      "android.permission.INTERNET",
    );
  },
);

test("iOS has no usage description and no backup of stored data", () => {
  const plist = read("ios/Bracewright/Info.plist");
  expect(plist).not.toContain("UsageDescription");
  expect(plist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/);
});

test("Android's storage cap fits a full history", () => {
  const [, megabytes] = read("android/gradle.properties").match(
    /^AsyncStorage_db_size_in_MB=(\d+)$/m,
  );
  expect(Number(megabytes)).toBeGreaterThan(200 * 2 * 2);
});

test("Android's splash screen and window are dark", () => {
  const colors = read("android/app/src/main/res/values/colors.xml");
  expect(colors).toContain('"splashscreen_background">#21222C');
  expect(colors).toContain('"activityBackground">#21222C');
});
