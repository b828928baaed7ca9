// app.json blocks INTERNET in the main manifest. A debug build needs it to reach
// Metro, and a build type's own manifest outranks the main one.

const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");
const path = require("node:path");

const { Manifest, Permissions } = AndroidConfig;
const DEBUG_BUILD_TYPES = ["debug", "debugOptimized"];

module.exports = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      for (const buildType of DEBUG_BUILD_TYPES) {
        const file = path.join(
          mod.modRequest.platformProjectRoot,
          "app/src",
          buildType,
          "AndroidManifest.xml",
        );
        const manifest = await Manifest.readAndroidManifestAsync(file);
        Permissions.ensurePermission(manifest, "android.permission.INTERNET");
        await Manifest.writeAndroidManifestAsync(file, manifest);
      }
      return mod;
    },
  ]);
