// What `npm run build:phones` compiled, read from its source maps.

import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";

const readJson = (file) => JSON.parse(fs.readFileSync(`dist/${file}`, "utf8"));

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle is Hermes bytecode, with the device services and no stand-in`, () => {
    const { bundle } = readJson("metadata.json").fileMetadata[platform];
    assert.match(bundle, /\.hbc$/);
    const { sources } = readJson(`${bundle}.map`);
    assert.ok(sources.includes("/src/device/files.js"));
    const unwanted =
      /^\/(dev|e2e|scripts|test)\/|__tests__|idb-keyval|react-native-web/;
    assert.deepEqual(
      sources.filter((source) => unwanted.test(source)),
      [],
    );
  });
}
