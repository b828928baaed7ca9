// From Android 12, `allowBackup="false"` no longer stops the copying of an app's
// data to a new phone. Only data extraction rules do.

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require("expo/config-plugins");
const path = require("node:path");

const nothing = {
  exclude: ["root", "file", "database", "sharedpref"].map((domain) => ({
    $: { domain, path: "." },
  })),
};
const RULES = {
  "data-extraction-rules": {
    "cloud-backup": nothing,
    "device-transfer": nothing,
  },
};

function referToRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    mod.modResults,
  );
  application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
  return mod;
}

async function writeRules(mod) {
  const file = path.join(
    mod.modRequest.platformProjectRoot,
    "app/src/main/res/xml/data_extraction_rules.xml",
  );
  await XML.writeXMLAsync({ path: file, xml: RULES });
  return mod;
}

module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, referToRules), [
    "android",
    writeRules,
  ]);
