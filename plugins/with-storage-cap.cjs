// AsyncStorage on Android holds 6 MB in all unless this property raises it. A
// full history is 200 payloads of 2 MB, which escaping can double; the rest is
// for snippets. It is a ceiling, and reserves nothing.

const { AndroidConfig } = require("expo/config-plugins");

module.exports =
  AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
    [{ propName: "AsyncStorage_db_size_in_MB", propValueGetter: () => "1536" }],
    "withStorageCap",
  );
