// The browser entry: the same app, handed stand-ins for what a browser lacks.

import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import { browserServices } from "./services.js";
import { createApp } from "../src/App.js";

registerRootComponent(createApp(browserServices));
