import { defineConfig } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";

const OFFLINE = "Nothing leaves the phone: src/ makes no network call.";
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const NETWORK_METHODS = [
  ...NETWORK_GLOBALS,
  "sendBeacon",
  "openURL",
  "downloadFileAsync",
  "createDownloadTask",
  "upload",
  "createUploadTask",
];
const networkModules = {
  regex:
    "^(expo/fetch|expo-(network|updates|web-browser)|expo-file-system/legacy|axios|(node:)?(https?|net))$",
  message: OFFLINE,
};
const deviceModules = {
  regex:
    "/device/|async-storage|^expo-(clipboard|crypto|document-picker|file-system|sharing)",
  message: "Use the services that the entry point hands in.",
};
const uiModules = {
  regex: "^(react|expo|@expo|zustand)|/(components|screens|state|storage)/",
  message: "The core runs on plain Node too.",
};

const forbidImports = (...patterns) => ({
  "no-restricted-imports": ["error", { patterns }],
});

export default defineConfig([
  { name: "ignores", ignores: ["**/dist/", "**/.expo/", "android/", "ios/"] },
  expo,
  {
    name: "node",
    files: ["*.{js,cjs}", "{dev,e2e,plugins,scripts,test}/**"],
    languageOptions: { globals: globals.node },
  },
  {
    name: "offline",
    files: ["src/**", "index.js"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE })),
      ],
      "no-restricted-properties": [
        "error",
        ...NETWORK_METHODS.map((property) => ({ property, message: OFFLINE })),
      ],
      ...forbidImports(networkModules),
    },
  },
  {
    name: "services",
    files: ["src/**"],
    ignores: ["src/device/**"],
    rules: forbidImports(networkModules, deviceModules),
  },
  {
    name: "core",
    files: ["src/{generator,json,text}/**"],
    rules: forbidImports(networkModules, deviceModules, uiModules),
  },
  {
    name: "tests",
    files: ["**/__tests__/**", "test/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
