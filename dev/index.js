// The browser entry: the same app, handed stand-ins for what a browser lacks.

import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import { browserServices } from "./services.js";
import { App } from "../src/App.js";

function BrowserApp() {
  return <App services={browserServices} />;
}

registerRootComponent(BrowserApp);
